import {act, render, screen} from '@testing-library/react-native';
import Toast from 'react-native-toast-message';
import {showToast, toastConfig} from './toast';

jest.useFakeTimers();

describe('showToast', () => {
  it('shows the message until the timeout', () => {
    render(<Toast config={toastConfig} />);

    act(() => showToast({tone: 'success', message: 'Card added'}));
    expect(screen.getByRole('status')).toHaveTextContent('Card added');
    act(() => jest.advanceTimersByTime(4000));

    expect(screen.queryByRole('status')).not.toBeOnTheScreen();
  });
});
