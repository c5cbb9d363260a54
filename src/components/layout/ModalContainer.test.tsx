import {act, render, screen} from '@testing-library/react-native';
import Modal from 'react-native-modal';
import {setPlatform} from '../../../tests/support/app/nativeSystem';
import {ModalContainer} from './ModalContainer';

const onHidden = jest.fn();

function createContainer(isVisible: boolean) {
  return (
    <ModalContainer
      isVisible={isVisible}
      position="bottom"
      onClose={() => {}}
      onHidden={onHidden}>
      {null}
    </ModalContainer>
  );
}

beforeEach(() => {
  onHidden.mockClear();
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

it.each(['android', 'ios'] as const)('calls onHidden once on %s', async os => {
  setPlatform(os);
  render(createContainer(true));
  await act(() => jest.advanceTimersByTimeAsync(1000));

  screen.rerender(createContainer(false));
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(onHidden).toHaveBeenCalledTimes(1);
});

it('does not call onHidden on iOS before the native dismissal', () => {
  setPlatform('ios');
  render(createContainer(true));

  screen.UNSAFE_getByType(Modal).props.onModalHide?.();

  expect(onHidden).not.toHaveBeenCalled();
});
