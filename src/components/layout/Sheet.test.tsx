import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {Sheet} from './Sheet';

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
});
