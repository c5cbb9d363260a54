import {
  act,
  fireEvent,
  render,
  screen,
  within,
} from '@testing-library/react-native';
import {useState} from 'react';
import {Dimensions, ScrollView} from 'react-native';
import {Sheet} from './Sheet';
import {Text} from './Text';

function ClosableSheet({onHidden}: {onHidden(): void}) {
  const [isVisible, setIsVisible] = useState(true);
  return (
    <Sheet
      isVisible={isVisible}
      title="E-bike 104"
      onClose={() => setIsVisible(false)}
      onHidden={onHidden}
    />
  );
}

const finishAnimations = () => act(async () => jest.advanceTimersByTime(1000));

jest.useFakeTimers();
afterEach(() => jest.restoreAllMocks());

describe('Sheet', () => {
  it('calls onHidden only after the closing animation', async () => {
    const onHidden = jest.fn();
    render(<ClosableSheet onHidden={onHidden} />);
    await finishAnimations();

    fireEvent.press(screen.getByRole('button', {name: 'Close'}));
    expect(onHidden).not.toHaveBeenCalled();
    await finishAnimations();

    expect(onHidden).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('E-bike 104')).not.toBeOnTheScreen();
  });

  it('renders footer outside the ScrollView at fontScale 2', async () => {
    jest
      .spyOn(Dimensions, 'get')
      .mockReturnValue({width: 320, height: 568, scale: 2, fontScale: 2});
    render(
      <Sheet
        isVisible
        title="E-bike 104"
        footer={<Text>Start ride</Text>}
        onClose={jest.fn()}
      />,
    );
    await finishAnimations();

    const scrollView = within(screen.UNSAFE_getByType(ScrollView));
    expect(screen.getByText('Start ride')).toBeOnTheScreen();
    expect(scrollView.queryByText('Start ride')).not.toBeOnTheScreen();
  });
});
