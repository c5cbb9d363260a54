import {getRideMeter} from '../../domain/ride/rideMeter';
import {DAY_MS, MINUTE_MS} from '../../domain/time';
import {openBookingsReceived} from '../../src/redux/features/bookingSlice';
import {performRideAction} from '../../src/redux/features/ride/performRideAction';
import {syncRideEvents} from '../../src/redux/features/ride/rideQueue';
import {
  recoverRideSession,
  startRide,
} from '../../src/redux/features/ride/rideSession';
import {rideReceived} from '../../src/redux/features/ride/rideSlice';
import {
  selectRideAttempt,
  selectRideGeometry,
} from '../../src/redux/features/ride/selectors';
import {
  createRidePhone,
  END_REQUEST,
  type RidePhone,
} from '../support/app/ridePhone';
import {buildBooking} from '../support/builders/booking';
import {DEFAULT_BIKE_KEY, requestRide} from '../support/server/rides';
import {
  getDefaultLock,
  getPositionEast,
  seedRideScenario,
} from '../support/server/rideScenario';
import {INITIAL_TIME_MS, setUpServer} from '../support/server/server';

const server = setUpServer();

let phone: RidePhone;

beforeEach(async () => {
  await seedRideScenario(server);
  phone = await createRidePhone(server);
  await phone.dispatch(
    startRide({...DEFAULT_BIKE_KEY, requestId: 'request-1'}),
  );
});
afterEach(() => phone.closeApp());

function unlockBike(transport: 'network' | 'ble') {
  return phone.dispatch(performRideAction({action: 'unlock'}, transport));
}

describe('unlocking', () => {
  it('takes two round trips from the start, also with a double tap', async () => {
    await Promise.all([unlockBike('network'), unlockBike('network')]);

    expect(phone.getRide()?.state).toBe('active');
    expect(phone.sentRequests.map(({name}) => name)).toEqual([
      'startRide',
      'submitRideEvent',
    ]);
  });

  it('keeps the tokens in the keychain and out of plain storage', async () => {
    expect(await phone.keychain.getItem('lockTokens')).toContain(
      'rideSessionToken',
    );
    expect(await phone.storage.getItem('persist:ride')).not.toContain(
      'rideSessionToken',
    );
  });

  it('offers Bluetooth at once when the phone is offline', async () => {
    phone.network.setMode('offline');

    await unlockBike('network');

    expect(phone.select(selectRideAttempt)).toMatchObject({
      isBluetoothOffered: true,
      failure: {reason: 'no_connection'},
    });
  });

  it('offers Bluetooth at once when the gateway cannot reach the lock', async () => {
    getDefaultLock(server).configure({fault: 'unreachable'});

    await unlockBike('network');

    expect(phone.select(selectRideAttempt)).toMatchObject({
      isBluetoothOffered: true,
      failure: {reason: 'lock_unreachable'},
    });
  });

  it('offers Bluetooth after 10 s while the network attempt is still pending', async () => {
    jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask']});
    const unlock = unlockBike('network');
    jest.advanceTimersByTime(9_999);
    const earlyAttempt = phone.select(selectRideAttempt);
    jest.advanceTimersByTime(1);
    const lateAttempt = phone.select(selectRideAttempt);
    jest.useRealTimers();
    await unlock;

    expect(earlyAttempt?.isBluetoothOffered).toBe(false);
    expect(lateAttempt).toMatchObject({
      isPending: true,
      isBluetoothOffered: true,
    });
  });

  it('keeps the network path when Bluetooth is not permitted', async () => {
    phone.bluetoothLock.setFailure('unauthorized');
    await unlockBike('ble');
    expect(phone.select(selectRideAttempt)?.failure).toEqual({
      reason: 'bluetooth_unauthorized',
    });

    await unlockBike('network');

    expect(phone.getRide()?.state).toBe('active');
  });

  it('fails the ride offline when the token has expired', async () => {
    phone.network.setMode('offline');
    phone.advanceTime(5 * MINUTE_MS);

    await unlockBike('ble');

    expect(phone.getRide()).toMatchObject({
      state: 'failed',
      failureReason: 'token_expired',
    });
  });

  it.each([
    ['network', DAY_MS],
    ['network', -DAY_MS],
    ['ble', DAY_MS],
    ['ble', -DAY_MS],
  ] as const)(
    'succeeds over %s after the phone clock has moved by %i ms',
    async (transport, errorMs) => {
      phone.clock.advanceTime(errorMs);

      await unlockBike(transport);

      expect(phone.getRide()?.startedAt).toBe(INITIAL_TIME_MS);
    },
  );

  it('works over Bluetooth on a reinstalled app that has recovered its ride', async () => {
    const {ride} = await requestRide(server);
    await phone.closeApp();
    phone = await createRidePhone(server);
    phone.dispatch(rideReceived(ride));

    await phone.dispatch(recoverRideSession());
    await unlockBike('ble');

    expect(phone.getRide()?.state).toBe('active');
    expect(phone.select(selectRideGeometry)?.parkingAreas).toHaveLength(1);
  });
});

it('stops the running cost when a stored booking opens during the ride', async () => {
  await unlockBike('network');
  const booking = buildBooking({
    organizerId: 'rider',
    riderUserIds: ['rider'],
    windowStart: INITIAL_TIME_MS + 5 * MINUTE_MS,
  });

  phone.dispatch(openBookingsReceived([booking]));

  const ride = phone.getRide();
  expect(
    ride && getRideMeter(ride, INITIAL_TIME_MS + 40 * MINUTE_MS).costCents,
  ).toBe(250);
});

describe('ending offline', () => {
  beforeEach(async () => {
    await unlockBike('network');
    phone.network.setMode('offline');
  });

  async function getEndFailureReason() {
    await phone.dispatch(performRideAction(END_REQUEST, 'ble'));
    return phone.select(selectRideAttempt)?.failure?.reason;
  }

  it.each([
    [70, 'out_of_area_fee_unconfirmed'],
    [2100, 'outside_boundary'],
  ])('leaves the lock open %i m east with %s', async (eastMeters, reason) => {
    phone.location.setPosition(getPositionEast(eastMeters));

    expect(await getEndFailureReason()).toBe(reason);
    expect(getDefaultLock(server).getState()).toBe('open');
  });

  it('checks the position of the lock when the fix is stale', async () => {
    phone.location.setPosition(getPositionEast(0), {ageMs: MINUTE_MS});
    getDefaultLock(server).configure({position: getPositionEast(70)});

    expect(await getEndFailureReason()).toBe('out_of_area_fee_unconfirmed');
  });

  it('submits no position and pays no fee without a fix', async () => {
    phone.location.setPosition(null);
    await phone.dispatch(performRideAction(END_REQUEST, 'ble'));

    phone.network.setMode('online');
    await phone.dispatch(syncRideEvents());

    expect(phone.getRide()).toMatchObject({endPosition: null, totalCents: 100});
  });

  it('reports a lock that does not close', async () => {
    getDefaultLock(server).configure({fault: 'will_not_close'});

    expect(await getEndFailureReason()).toBe('lock_did_not_close');
  });
});
