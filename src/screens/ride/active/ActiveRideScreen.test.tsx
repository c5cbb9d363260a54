import {screen} from '@testing-library/react-native';
import {MINUTE_MS} from '../../../../domain/time';
import {
  advanceTimers,
  renderOfflineRide,
} from '../../../../tests/support/app/offlineRide';
import {
  buildPricing,
  buildTariff,
  buildZone,
} from '../../../../tests/support/builders/fleet';
import {
  buildRide,
  RIDE_STARTED_AT,
} from '../../../../tests/support/builders/ride';
import {Text} from '../../../components/layout/Text';
import {ScreenName} from '../../../routes/screenName';
import {ActiveRideCard} from './ActiveRideCard';

jest.mock('firebase/firestore', () => ({
  ...jest.requireActual('firebase/firestore'),
  onSnapshot: () => jest.fn(),
}));
jest.mock('../../../components/layout/Text', () => {
  const textModule = jest.requireActual('../../../components/layout/Text');
  return {...textModule, Text: jest.fn(textModule.Text)};
});

beforeEach(() => jest.useFakeTimers({now: RIDE_STARTED_AT + 5000}));
afterEach(() => jest.useRealTimers());

it("re-renders only the timer's characters when a second passes", async () => {
  const renderText = jest.mocked(Text);
  await renderOfflineRide();
  expect(screen.getByRole('timer', {name: '00:05'})).toBeOnTheScreen();
  renderText.mockClear();

  await advanceTimers(1000);

  const renderedTexts = renderText.mock.calls.map(([props]) => props.children);
  expect(renderedTexts).toEqual(['0', '0', ':', '0', '6']);
});

it.each([
  [10.5, 'Rises to $3.00 in 4 min'],
  [14.5, 'Rises to $3.00 in under a minute'],
  [15.5, 'Rises to $4.00 in 14 min'],
])(
  'shows the next block of a tariff at minute %d',
  async (minute, expectedText) => {
    jest.setSystemTime(RIDE_STARTED_AT + minute * MINUTE_MS);

    await renderOfflineRide({
      ride: {pricing: buildPricing({tariff: buildTariff()})},
    });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

it('shows no price rise for a per-minute rate', async () => {
  await renderOfflineRide();

  expect(screen.queryByText(/^Rises to/)).not.toBeOnTheScreen();
});

describe('ActiveRideCard', () => {
  const routes = {[ScreenName.Tabs]: ActiveRideCard};

  it('shows the rule of the current zone', async () => {
    await renderOfflineRide({routes, geometry: {zones: [buildZone()]}});

    expect(screen.getByText('No parking')).toBeOnTheScreen();
  });

  it('shows a failed ride whose meter runs', async () => {
    await renderOfflineRide({
      routes,
      ride: {
        state: 'failed',
        failureReason: 'cancelled',
        reportAllowance: null,
        log: buildRide().log,
      },
    });

    expect(screen.getByText('Your bike is unlocked')).toBeOnTheScreen();
  });
});
