import {range} from 'es-toolkit';
import {buildBooking} from '../../tests/support/builders/booking';
import {DEFAULT_LOCALE} from '../localization/locale';
import {
  formatCancellationDeadline,
  formatFirstDayRemainder,
  formatUnlockHours,
} from './bookingConditions';
import {formatDeadline} from './bookingFormat';

/** Saturday 15 May 2027, in UTC. */
function getInstant(time: string): number {
  return Date.parse(`2027-05-15T${time}:00Z`);
}

const hours = range(7).map(weekday => ({
  weekday,
  open: '07:00',
  close: '19:00',
}));
const fullDay = buildBooking({
  kind: 'full_day',
  windowStart: getInstant('00:00'),
  windowEnd: getInstant('24:00'),
});

describe('formatUnlockHours', () => {
  it.each([
    ['18:30', '22:30', 'Unlock before the fleet closes at 19:00.'],
    ['00:00', '24:00', 'Unlock from 07:00 until the fleet closes at 19:00.'],
    ['05:00', '09:00', 'The fleet opens at 07:00.'],
    ['20:00', '24:00', 'The fleet is closed for the rest of this booking.'],
    ['15:00', '19:00', null],
  ])('returns for %s to %s: %s', (startTime, endTime, expected) => {
    const booking = buildBooking({
      hours,
      windowStart: getInstant(startTime),
      windowEnd: getInstant(endTime),
    });

    expect(formatUnlockHours(DEFAULT_LOCALE, booking, 0)).toBe(expected);
  });

  it('returns null for a fleet without hours', () => {
    expect(formatUnlockHours(DEFAULT_LOCALE, fullDay, 0)).toBeNull();
  });
});

describe('formatFirstDayRemainder', () => {
  it.each([
    [getInstant('23:55'), '5 minutes left: it ends at midnight tonight.'],
    [getInstant('12:00'), '12 hours left: it ends at midnight tonight.'],
    [0, null],
  ])('returns at %i: %s', (nowMs, expected) => {
    expect(formatFirstDayRemainder(DEFAULT_LOCALE, fullDay, nowMs)).toBe(
      expected,
    );
  });
});

describe('formatCancellationDeadline', () => {
  it.each([
    ['12:00', '12:00', 'Not refundable after 13:00 today.'],
    ['12:55', '12:55', 'Not refundable after 13:05 today.'],
    [
      '12:00',
      '13:00',
      'Not refundable, unless no bike is available or one won’t unlock.',
    ],
  ])(
    'returns for a prepayment of %s at %s: %s',
    (createdTime, time, expected) => {
      expect(
        formatCancellationDeadline(
          DEFAULT_LOCALE,
          buildBooking(),
          getInstant(createdTime),
          getInstant(time),
        ),
      ).toBe(expected);
    },
  );

  it('states the unlock deadline for payMode at_unlock', () => {
    const booking = buildBooking({payMode: 'at_unlock'});

    expect(
      formatCancellationDeadline(
        DEFAULT_LOCALE,
        booking,
        0,
        getInstant('12:00'),
      ),
    ).toBe('Cancelled at no cost if nobody unlocks by 17:00 today.');
  });
});

describe('formatDeadline', () => {
  it.each([
    ['2027-05-15T17:00Z', '17:00 today'],
    ['2027-05-16T00:00Z', 'midnight tonight'],
    ['2027-05-16T03:00Z', '03:00 tomorrow'],
    ['2027-05-17T00:00Z', 'midnight tomorrow night'],
    ['2027-05-21T17:00Z', 'Fri 17:00'],
    ['2027-05-22T00:00Z', 'midnight on Friday night'],
    ['2027-05-22T17:00Z', 'Sat 22 May, 17:00'],
    ['2027-05-30T00:00Z', 'the end of Sat 29 May'],
  ])('formats %s as "%s"', (deadline, expected) => {
    expect(
      formatDeadline(
        DEFAULT_LOCALE,
        Date.parse(deadline),
        'UTC',
        getInstant('12:00'),
      ),
    ).toBe(expected);
  });

  it('counts a 23-hour day as one day', () => {
    expect(
      formatDeadline(
        DEFAULT_LOCALE,
        Date.parse('2027-03-29T08:00Z'),
        'Europe/Berlin',
        Date.parse('2027-03-28T12:00Z'),
      ),
    ).toBe('10:00 tomorrow');
  });
});
