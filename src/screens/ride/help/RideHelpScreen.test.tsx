import {screen} from '@testing-library/react-native';
import {
  pressButtons,
  renderOfflineRide,
} from '../../../../tests/support/app/offlineRide';
import type {Ride} from '../../../../domain/schemas/ride';
import {HOUR_MS} from '../../../../domain/time';
import {
  buildOperator,
  buildPricing,
} from '../../../../tests/support/builders/fleet';
import {RIDE_STARTED_AT} from '../../../../tests/support/builders/ride';
import {showToast} from '../../../config/toast';

jest.mock('../../../config/toast');
jest.mock('firebase/firestore', () => ({
  ...jest.requireActual('firebase/firestore'),
  onSnapshot: () => jest.fn(),
}));

beforeEach(() => jest.useFakeTimers({now: RIDE_STARTED_AT + 5000}));
afterEach(() => jest.useRealTimers());

async function openHelp(rowName: string | RegExp, ride?: Partial<Ride>) {
  const device = await renderOfflineRide({ride});
  await pressButtons('Get help with this ride', rowName);
  return device;
}

describe('Can’t end', () => {
  it.each([
    ['available', /We’ll stop the meter/],
    [null, /the meter runs until the lock closes/],
  ] as const)(
    'describes a stuck lock when reportAllowance is %s',
    async (reportAllowance, expectedText) => {
      await openHelp('Can’t end', {reportAllowance});

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  it('describes "End anyway" for a paused ride', async () => {
    await openHelp('Can’t end', {state: 'paused'});

    expect(screen.getByText(/choose “End anyway”/)).toBeOnTheScreen();
  });

  it('opens End ride directly above Active ride', async () => {
    await openHelp('Can’t end');

    await pressButtons('End ride');
    expect(screen.getByText('Lock and end ride')).toBeOnTheScreen();

    await pressButtons('Back');
    expect(screen.getByText('Riding')).toBeOnTheScreen();
  });

  it('offers Bluetooth for a pause', async () => {
    await openHelp('Can’t end');

    await pressButtons('Pause ride');

    expect(screen.getByText('Pause via Bluetooth')).toBeOnTheScreen();
  });
});

describe('Bike problem', () => {
  it('opens the fault step during the waiver offer', async () => {
    await openHelp('Bike problem', {
      faultWaiver: 'offered',
      pricing: buildPricing({faultWaiverSeconds: 180}),
    });

    await pressButtons('End for free');

    expect(screen.getByText('Lock and end for free')).toBeOnTheScreen();
  });

  it.each([
    ['the offer has ended', 'offered', 1],
    ['no waiver is left', null, 180],
  ] as const)(
    'states the usual price when %s',
    async (_title, faultWaiver, faultWaiverSeconds) => {
      await openHelp('Bike problem', {
        faultWaiver,
        pricing: buildPricing({faultWaiverSeconds}),
      });

      expect(screen.getByText(/The usual price applies/)).toBeOnTheScreen();
    },
  );
});

describe('Crash', () => {
  it("dials the emergency number of the fleet's country", async () => {
    const {dialer} = await openHelp('Crash', {timezone: 'Pacific/Auckland'});

    await pressButtons('Call 111');

    expect(dialer.getDialedNumbers()).toEqual(['111']);
  });

  it('shows the number when the device cannot call', async () => {
    const {dialer} = await openHelp('Crash');
    jest.spyOn(dialer, 'dialNumber').mockRejectedValue(new Error('No dialer'));

    await pressButtons('Call 112');

    expect(showToast).toHaveBeenCalledWith({
      tone: 'warning',
      message: 'The call didn’t start. You can dial 112 on any phone.',
    });
  });
});

describe('Phone running low', () => {
  const pauses = [{startedAt: RIDE_STARTED_AT + 1000, endedAt: null}];
  const coverage = [
    {startsAt: RIDE_STARTED_AT, endsAt: RIDE_STARTED_AT + HOUR_MS},
  ];

  it.each<[string, Partial<Ride>, RegExp]>([
    ['an on-demand', {}, /30 minutes. You pay for those minutes/],
    [
      'a paused',
      {state: 'paused', sequenceNumber: 2, pauses},
      /after a 24-hour pause/,
    ],
    ['a booked', {coverage}, /booked time costs nothing extra/],
  ])('describes the timeout of %s ride', async (_title, ride, expectedText) => {
    await openHelp('Phone running low', ride);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('Call the operator', () => {
  it('dials supportPhone', async () => {
    const {dialer} = await openHelp(/Call the operator/, {
      operator: buildOperator({supportPhone: '+1 (503) 555-0177'}),
    });

    expect(dialer.getDialedNumbers()).toEqual(['+15035550177']);
  });

  it('shows a message when supportPhone is null', async () => {
    await renderOfflineRide();

    await pressButtons('Get help with this ride');

    expect(
      screen.getByText('Test Operator lists no phone number.'),
    ).toBeOnTheScreen();
  });
});
