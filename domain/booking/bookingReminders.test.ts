import {buildBooking} from '../../tests/support/builders/booking';
import {DEFAULT_LOCALE} from '../localization/locale';
import {getBookingReminders} from './bookingReminders';

it('reminds an hour before a half-day and 30 minutes before its end', () => {
  expect(
    getBookingReminders(DEFAULT_LOCALE, [buildBooking()], 'organizer'),
  ).toMatchObject([
    {
      title: 'Your booking is coming up',
      triggerAt: Date.parse('2027-05-15T12:00:00Z'),
    },
    {
      title: 'Your booking ends soon',
      triggerAt: Date.parse('2027-05-15T16:30:00Z'),
    },
  ]);
});

it('reminds of a full day on the evening before and on its own evening', () => {
  const booking = buildBooking({
    kind: 'full_day',
    windowStart: Date.parse('2027-05-15T00:00:00Z'),
    windowEnd: Date.parse('2027-05-16T00:00:00Z'),
  });

  expect(
    getBookingReminders(DEFAULT_LOCALE, [booking], 'organizer'),
  ).toMatchObject([
    {triggerAt: Date.parse('2027-05-14T18:00:00Z')},
    {triggerAt: Date.parse('2027-05-15T22:00:00Z')},
  ]);
});

it('has no reminder for a user in pendingUserIds', () => {
  const booking = buildBooking({
    riderUserIds: ['organizer', 'invitee'],
    pendingUserIds: ['invitee'],
  });

  expect(getBookingReminders(DEFAULT_LOCALE, [booking], 'invitee')).toEqual([]);
});
