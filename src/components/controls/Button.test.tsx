import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Button} from './Button';

const getButton = () => screen.getByRole('button', {name: 'Pay'});

describe('Button', () => {
  it('calls onPress once for two presses in the same frame', () => {
    const onPress = jest.fn(() => new Promise(() => {}));
    render(<Button label="Pay" onPress={onPress} />);

    act(() => {
      fireEvent.press(getButton());
      fireEvent.press(getButton());
    });

    expect(onPress).toHaveBeenCalledTimes(1);
    expect(getButton()).toBeBusy();
  });

  it('accepts another press after the promise settles', async () => {
    const onPress = jest.fn(async () => {});
    render(<Button label="Pay" onPress={onPress} />);

    await act(async () => fireEvent.press(getButton()));
    await act(async () => fireEvent.press(getButton()));

    expect(onPress).toHaveBeenCalledTimes(2);
  });

  it.each(['isDisabled', 'isLoading'])(
    'ignores a press when %s is true',
    propName => {
      const onPress = jest.fn();
      render(<Button label="Pay" onPress={onPress} {...{[propName]: true}} />);

      fireEvent.press(getButton());

      expect(onPress).not.toHaveBeenCalled();
      expect(getButton()).toBeDisabled();
    },
  );
});
