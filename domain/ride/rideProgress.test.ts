import {buildRide} from '../../tests/support/builders/ride';
import {formatTimer, getRideReminderTime} from './rideProgress';

describe('formatTimer', () => {
  it.each([
    [0, '00:00'],
    [59_999, '00:59'],
    [725_000, '12:05'],
    [3_723_000, '1:02:03'],
    [90_000_000, '25:00:00'],
  ])('formats %i ms as %s', (durationMs, expected) => {
    expect(formatTimer(durationMs)).toBe(expected);
  });
});

describe('getRideReminderTime', () => {
  it('is an hour after the unlock', () => {
    expect(getRideReminderTime(buildRide({startedAt: 0}))).toBe(3_600_000);
  });

  it('is an hour after the current pause began', () => {
    const pauses = [{startedAt: 1000, endedAt: null}];
    const ride = buildRide({state: 'paused', startedAt: 0, pauses});

    expect(getRideReminderTime(ride)).toBe(3_601_000);
  });

  it('is an hour after the last resume', () => {
    const pauses = [{startedAt: 1000, endedAt: 5000}];
    const ride = buildRide({startedAt: 0, pauses});

    expect(getRideReminderTime(ride)).toBe(3_605_000);
  });

  it('is null once the ride has ended', () => {
    expect(getRideReminderTime(buildRide({state: 'ending'}))).toBeNull();
  });
});
