import {screen} from '@testing-library/react-native';
import {
  pressButtons,
  renderOfflineRide,
} from '../../../../tests/support/app/offlineRide';
import {buildPricing} from '../../../../tests/support/builders/fleet';
import {RIDE_STARTED_AT} from '../../../../tests/support/builders/ride';

jest.mock('firebase/firestore', () => ({
  ...jest.requireActual('firebase/firestore'),
  onSnapshot: () => jest.fn(),
}));

afterEach(() => jest.useRealTimers());

it.each([
  [179, 'offered', 1],
  [181, 'offered', 0],
  [0, null, 0],
] as const)(
  'at second %i of 180 with faultWaiver %s, shows %i waiver offers',
  async (second, faultWaiver, expectedCount) => {
    jest.useFakeTimers({now: RIDE_STARTED_AT + second * 1000});
    await renderOfflineRide({
      ride: {faultWaiver, pricing: buildPricing({faultWaiverSeconds: 180})},
    });

    await pressButtons('End ride');

    expect(screen.getByText('Lock and end ride')).toBeOnTheScreen();
    expect(
      screen.queryAllByText('Something’s wrong with this bike'),
    ).toHaveLength(expectedCount);
  },
);
