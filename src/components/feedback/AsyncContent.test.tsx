import {fireEvent, render, screen} from '@testing-library/react-native';
import {Text} from '../layout/Text';
import type {LoadStatus} from '../types';
import {AsyncContent} from './AsyncContent';

function renderContent(props: {status: LoadStatus; hasContent: boolean}) {
  const onRetry = jest.fn();
  render(
    <AsyncContent {...props} onRetry={onRetry}>
      <Text>Rides</Text>
    </AsyncContent>,
  );
  return {onRetry};
}

describe('AsyncContent', () => {
  it('shows only a spinner while loading without content', () => {
    renderContent({status: 'loading', hasContent: false});

    expect(screen.getByRole('progressbar', {name: 'Loading'})).toBeVisible();
    expect(screen.queryByText('Rides')).not.toBeOnTheScreen();
  });

  it('renders children when ready without content', () => {
    renderContent({status: 'ready', hasContent: false});

    expect(screen.getByText('Rides')).toBeVisible();
  });

  it.each([
    ['offline', 'You’re offline'],
    ['error', 'We couldn’t load this'],
  ] as const)(
    'offers a retry for status %s without content',
    (status, expectedTitle) => {
      const {onRetry} = renderContent({status, hasContent: false});

      fireEvent.press(screen.getByRole('button', {name: 'Try again'}));

      expect(screen.getByRole('heading', {name: expectedTitle})).toBeVisible();
      expect(onRetry).toHaveBeenCalledTimes(1);
    },
  );

  it.each([
    ['offline', 'Offline. May be out of date.'],
    ['error', 'Couldn’t refresh.'],
  ] as const)(
    'keeps content under a banner for status %s',
    (status, expectedMessage) => {
      renderContent({status, hasContent: true});

      expect(screen.getByRole('status')).toHaveTextContent(expectedMessage);
      expect(screen.getByText('Rides')).toBeVisible();
    },
  );
});
