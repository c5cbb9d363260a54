import {buildRide, RIDE_STARTED_AT} from '../../tests/support/builders/ride';
import {MINUTE_MS} from '../time';
import {convertLockTime, deriveTimeline} from './rideTimeline';

function getInstant(minute: number) {
  return RIDE_STARTED_AT + minute * MINUTE_MS;
}

// The lock opened at minute 0 and paused at minute 4. In between, its clock was set back by 10 minutes.
describe('a lag that was measured after a backward clock step', () => {
  const entry = {
    transport: 'ble',
    receivedAt: getInstant(12),
    idleAt: null,
  } as const;
  const ride = buildRide({
    createdAt: getInstant(0),
    lockClockLagMs: 10 * MINUTE_MS,
    log: [
      {
        ...entry,
        action: 'unlock',
        sequenceNumber: 1,
        lockTimeMs: getInstant(0),
      },
      {
        ...entry,
        action: 'pause',
        sequenceNumber: 2,
        lockTimeMs: getInstant(-6),
      },
    ],
  });

  it('does not shift the entries before the step', () => {
    expect(deriveTimeline(ride).startedAt).toBe(getInstant(0));
  });

  it('does not date an event of minute 50 later than it occurred', () => {
    const lockTime = {lockTimeMs: getInstant(40), receivedAt: getInstant(90)};

    expect(convertLockTime(ride, lockTime)).toBe(getInstant(46));
  });
});
