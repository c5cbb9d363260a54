import {buildBooking} from '../../tests/support/builders/booking';
import {buildRide} from '../../tests/support/builders/ride';
import type {Booking} from '../schemas/booking';
import {getRideCoverage} from './coverage';

const ride = buildRide({userId: 'invitee', createdAt: 150, startedAt: 150});
const booking = buildBooking({
  windowStart: 100,
  windowEnd: 200,
  riderUserIds: ['organizer', 'invitee'],
});

it.each<[string, Partial<Booking>, number, number]>([
  ['starts at windowStart', {paidAt: 50}, 100, 200],
  ['starts at a later payment', {paidAt: 120}, 120, 200],
  [
    'starts at a later acceptance',
    {paidAt: 120, acceptedAtByUserId: {invitee: 130}},
    130,
    200,
  ],
  [
    'ends when the rider left',
    {riderUserIds: ['organizer'], leftAtByUserId: {invitee: 160}},
    100,
    160,
  ],
])('%s', (_title, overrides, startsAt, endsAt) => {
  expect(getRideCoverage(ride, [{...booking, ...overrides}])).toEqual([
    {bookingId: 'booking-1', organizerId: 'organizer', startsAt, endsAt},
  ]);
});

it.each<Partial<Booking>>([
  {isPaid: false},
  {state: 'cancelled'},
  {fleetId: 'fleet-2'},
  {bikeType: 'cargo'},
  {pendingUserIds: ['invitee']},
  {riderUserIds: ['organizer']},
])('is empty for a booking with %j', overrides => {
  expect(getRideCoverage(ride, [{...booking, ...overrides}])).toEqual([]);
});

it('includes the booking that the ride started under without its document', () => {
  const bookedRide = {
    ...ride,
    bookingId: 'booking-1',
    bookingWindowEnd: 200,
    payerUserId: 'organizer',
  };

  expect(getRideCoverage(bookedRide, [])).toEqual([
    {
      bookingId: 'booking-1',
      organizerId: 'organizer',
      startsAt: 150,
      endsAt: 200,
    },
  ]);
});
