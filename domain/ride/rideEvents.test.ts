import fc from 'fast-check';
import {
  buildAcknowledgement,
  buildEndDetails,
  buildRide,
  buildUnlockingRide,
  RIDE_STARTED_AT,
} from '../../tests/support/builders/ride';
import type {RideAction} from '../schemas/lock';
import type {Ride, RideEvent} from '../schemas/ride';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../time';
import {applyRideEvent} from './rideEvents';
import {getRideMeter} from './rideMeter';
import {applyLockStatus, getIdleTime, getTimeoutDeadline} from './rideTimeouts';

function getInstant(minute: number) {
  return RIDE_STARTED_AT + minute * MINUTE_MS;
}

function applyAction(
  ride: Ride,
  action: RideAction,
  lockTimeMs: number,
  {receivedAt = lockTimeMs, sequenceNumber = ride.sequenceNumber + 1} = {},
): Ride {
  const acknowledgement = buildAcknowledgement({
    action,
    sequenceNumber,
    lockTimeMs,
  });
  return applyRideEvent(
    ride,
    {kind: 'acknowledgement', acknowledgement, endDetails: null},
    receivedAt,
  );
}

const pausedRide = applyAction(buildRide(), 'pause', getInstant(5));

describe('applyRideEvent', () => {
  it('starts the ride at the time and over the transport of the unlock', () => {
    expect(
      applyAction(buildUnlockingRide(), 'unlock', getInstant(2)),
    ).toMatchObject({
      state: 'active',
      startedAt: getInstant(2),
      unlockMethod: 'ble',
    });
  });

  it('starts at minute 2 when a lock that is an hour slow opened then', () => {
    const ride = applyAction(
      buildUnlockingRide(),
      'unlock',
      getInstant(2) - HOUR_MS,
      {receivedAt: getInstant(5)},
    );
    const status = {
      lockTimeMs: getInstant(5) - HOUR_MS,
      position: null,
      isStationary: false,
    };

    expect(applyLockStatus(ride, status, getInstant(5)).startedAt).toBe(
      getInstant(2),
    );
  });

  it('closes the pause of a ride that ends while paused', () => {
    expect(applyAction(pausedRide, 'end', getInstant(7))).toMatchObject({
      state: 'ending',
      pausedSeconds: 120,
      pauses: [{startedAt: getInstant(5), endedAt: getInstant(7)}],
    });
  });

  it('ignores a duplicate acknowledgement', () => {
    const options = {sequenceNumber: 2, receivedAt: getInstant(9)};

    expect(applyAction(pausedRide, 'pause', getInstant(5), options)).toEqual(
      pausedRide,
    );
  });

  it('ignores the cancellation of a ride that its rider paused', () => {
    const event = {kind: 'cancellation', reportedAt: null} as const;

    expect(applyRideEvent(pausedRide, event, getInstant(6))).toEqual(
      pausedRide,
    );
  });

  it.each([
    [1, 8],
    [500, 20],
  ])(
    'bounds a stuck-lock report for minute %i to minute %i',
    (minute, expectedMinute) => {
      const ride = applyRideEvent(
        applyAction(pausedRide, 'resume', getInstant(8)),
        {
          kind: 'stuck_lock',
          reportedAt: getInstant(minute),
          endDetails: buildEndDetails(),
        },
        getInstant(20),
      );

      expect(ride.endedAt).toBe(getInstant(expectedMinute));
    },
  );
});

describe('a stuck-lock report for minute 10 that syncs at minute 50', () => {
  function buildJamEvent(minute: number): RideEvent {
    const fields = {action: 'end', lockTimeMs: getInstant(minute)} as const;
    return {
      kind: 'refusal',
      refusal: {...buildAcknowledgement(fields), error: 'mechanism_fault'},
    };
  }
  const pauseEvent: RideEvent = {
    kind: 'acknowledgement',
    acknowledgement: buildAcknowledgement({
      action: 'pause',
      sequenceNumber: 2,
      lockTimeMs: getInstant(40),
    }),
    endDetails: null,
  };
  const reportEvent: RideEvent = {
    kind: 'stuck_lock',
    reportedAt: getInstant(10),
    endDetails: buildEndDetails(),
  };

  it.each([
    ['arrives before a later pause', [buildJamEvent(10), pauseEvent]],
    ['arrives after a later pause', [pauseEvent, buildJamEvent(10)]],
    ['arrives after a later jam', [buildJamEvent(40), buildJamEvent(10)]],
    ['has a lockTimeMs that is 2 minutes fast', [buildJamEvent(12)]],
  ])('uses no allowance when its jam %s', (_description, events) => {
    const ride = [...events, reportEvent].reduce(
      (result, event) => applyRideEvent(result, event, getInstant(50)),
      buildRide(),
    );

    expect(ride).toMatchObject({
      endedAt: getInstant(10),
      reportAllowance: 'available',
    });
  });
});

describe('a ride that is booked until minute 240', () => {
  const booking = {bookingId: 'booking-1', bookingWindowEnd: getInstant(240)};

  it('times out 24 hours after the window', () => {
    expect(getTimeoutDeadline({...pausedRide, ...booking})).toBe(
      Date.parse('2027-05-11T12:00:00Z'),
    );
  });

  it.each([
    [239, null],
    [245, getInstant(240)],
  ])(
    'with a standstill until minute %i has the idle time %s',
    (minute, expected) => {
      const ride = buildRide({
        ...booking,
        standstill: {startedAt: getInstant(10), position: null},
        lockReadAt: getInstant(minute),
      });

      expect(getIdleTime(ride)).toBe(expected);
    },
  );
});

describe("the bounds on the lock's clock", () => {
  const ACTIONS = [
    'unlock',
    'pause',
    'resume',
    'pause',
    'resume',
    'end',
  ] as const;
  const RUN_OPTIONS = {seed: 20270510, numRuns: 2000};
  const offsetArbitrary = fc.oneof(
    fc.integer({min: -HOUR_MS, max: HOUR_MS}),
    fc.integer({min: -10_000, max: 10_000}).map(dayCount => dayCount * DAY_MS),
  );
  const stepsArbitrary = fc.array(
    fc.record({
      delayMs: fc.nat(HOUR_MS),
      syncDelayMs: fc.oneof(fc.nat(1000), fc.nat(DAY_MS)),
    }),
    {minLength: ACTIONS.length, maxLength: ACTIONS.length},
  );

  function replayRide(
    steps: {delayMs: number; syncDelayMs: number}[],
    getOffsetMs: (index: number) => number,
  ) {
    let ride = buildUnlockingRide();
    let timeMs = ride.createdAt;
    let receivedAt = timeMs;
    let openMs = 0;
    for (const [index, action] of ACTIONS.entries()) {
      const {delayMs = 0, syncDelayMs = 0} = steps[index] ?? {};
      timeMs += delayMs;
      openMs += ride.state === 'active' ? delayMs : 0;
      receivedAt = Math.max(receivedAt, timeMs + syncDelayMs);
      ride = applyAction(ride, action, timeMs + getOffsetMs(index), {
        receivedAt,
      });
    }
    return {ride, openMs, receivedAt, ridingMs: getRideMeter(ride, 0).ridingMs};
  }

  it('keep the true durations under any constant offset', () => {
    fc.assert(
      fc.property(stepsArbitrary, offsetArbitrary, (steps, offsetMs) => {
        const {openMs, ridingMs} = replayRide(steps, () => offsetMs);

        expect(ridingMs).toBe(openMs);
      }),
      RUN_OPTIONS,
    );
  });

  it('keep the ride between its creation and its last receipt under any step', () => {
    fc.assert(
      fc.property(
        stepsArbitrary,
        offsetArbitrary,
        offsetArbitrary,
        fc.nat(5),
        (steps, oldMs, newMs, stepIndex) => {
          const {ride, receivedAt} = replayRide(steps, index =>
            index < stepIndex ? oldMs : newMs,
          );

          expect(ride.startedAt).toBeGreaterThanOrEqual(ride.createdAt);
          expect(ride.endedAt).toBeLessThanOrEqual(receivedAt);
        },
      ),
      RUN_OPTIONS,
    );
  });
});
