import {
  buildAcknowledgement,
  buildEndDetails,
  buildRide,
  buildUnlockingRide,
  RIDE_STARTED_AT,
} from '../../tests/support/builders/ride';
import type {RideAction} from '../schemas/lock';
import type {RideEvent} from '../schemas/ride';
import {MINUTE_MS} from '../time';
import {getRideMeter} from './rideMeter';
import {applyRideEvent, getPauseDeadline} from './rideState';

function getInstant(minute: number) {
  return RIDE_STARTED_AT + minute * MINUTE_MS;
}

function buildEvent(
  action: RideAction,
  sequenceNumber: number,
  minute: number,
): RideEvent {
  return {
    kind: 'acknowledgement',
    acknowledgement: buildAcknowledgement({
      action,
      sequenceNumber,
      lockTimeMs: getInstant(minute),
    }),
    endDetails: null,
  };
}

const pausedRide = applyRideEvent(buildRide(), buildEvent('pause', 2, 5));

describe('applyRideEvent', () => {
  it('starts the ride at the time and over the transport of the unlock', () => {
    const ride = applyRideEvent(
      buildUnlockingRide(),
      buildEvent('unlock', 1, 2),
    );

    expect(ride).toMatchObject({
      state: 'active',
      startedAt: getInstant(2),
      unlockMethod: 'ble',
    });
  });

  it('closes the pause of a ride that ends while paused', () => {
    expect(applyRideEvent(pausedRide, buildEvent('end', 3, 7))).toMatchObject({
      state: 'ending',
      pausedSeconds: 120,
      pauses: [{startedAt: getInstant(5), endedAt: getInstant(7)}],
    });
  });

  it.each([
    ['a duplicate', buildEvent('pause', 2, 5)],
    ['a gap in the sequence', buildEvent('end', 4, 9)],
    ['a cancellation', {kind: 'cancellation', reason: 'cancelled'} as const],
  ])('leaves a paused ride unchanged by %s', (_description, event) => {
    expect(applyRideEvent(pausedRide, event)).toBe(pausedRide);
  });

  it('ignores the acknowledgement of another ride', () => {
    const ride = buildRide({id: 'ride-2'});

    expect(applyRideEvent(ride, buildEvent('pause', 2, 5))).toBe(ride);
  });

  it('does not stop the meter of a stuck lock before its last acknowledgement', () => {
    const ride = applyRideEvent(pausedRide, {
      kind: 'stuck_lock',
      reportedAt: getInstant(1),
      endDetails: buildEndDetails(),
    });

    expect(ride.endedAt).toBe(getInstant(5));
  });
});

describe('getPauseDeadline', () => {
  it('is 24 hours after the pause of an on-demand ride began', () => {
    expect(getPauseDeadline(pausedRide)).toBe(
      Date.parse('2027-05-11T08:05:00Z'),
    );
  });

  it('is 24 hours after the window of a booked ride', () => {
    const bookingWindowEnd = Date.parse('2027-05-13T00:00:00Z');

    expect(getPauseDeadline({...pausedRide, bookingWindowEnd})).toBe(
      Date.parse('2027-05-14T00:00:00Z'),
    );
  });
});

describe('getRideMeter', () => {
  it('charges nothing before the lock opens', () => {
    expect(getRideMeter(buildUnlockingRide(), getInstant(3)).costCents).toBe(0);
  });

  it.each([1, 5, 500])(
    'shows the cost at the pause when nowMs is minute %i',
    minute => {
      expect(getRideMeter(pausedRide, getInstant(minute)).costCents).toBe(250);
    },
  );
});
