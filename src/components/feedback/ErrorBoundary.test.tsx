import {fireEvent, render, screen} from '@testing-library/react-native';
import {Text} from '../layout/Text';
import {ErrorBoundary} from './ErrorBoundary';

function renderFailingChild() {
  const Child = jest.fn().mockImplementation(() => {
    throw new Error('Render failure');
  });
  render(
    <ErrorBoundary>
      <Child />
    </ErrorBoundary>,
  );
  return Child;
}

describe('ErrorBoundary', () => {
  beforeEach(() => {
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => {});
  });

  afterEach(() => {
    jest.mocked(console.error).mockRestore();
  });

  it('shows the recovery screen when a child throws', () => {
    renderFailingChild();

    expect(
      screen.getByRole('heading', {name: 'Something went wrong'}),
    ).toBeVisible();
    expect(screen.getByText(/ride in progress, it’s safe/)).toBeVisible();
  });

  it('remounts children on "Try again"', () => {
    renderFailingChild().mockImplementation(() => <Text>Map</Text>);

    fireEvent.press(screen.getByRole('button', {name: 'Try again'}));

    expect(screen.getByText('Map')).toBeVisible();
  });
});
