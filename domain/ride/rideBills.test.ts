import {buildRide, RIDE_STARTED_AT} from '../../tests/support/builders/ride';
import {finishedRideSchema, type Ride} from '../schemas/ride';
import {MINUTE_MS} from '../time';
import {getRideBills} from './rideBills';

/** The window ends at minute 60. */
function getBookedBills(endMinute: number, overrides: Partial<Ride>) {
  const ride = buildRide({
    bookingId: 'booking-1',
    bookingWindowEnd: RIDE_STARTED_AT + 60 * MINUTE_MS,
    endedAt: RIDE_STARTED_AT + endMinute * MINUTE_MS,
    ...overrides,
  });
  return getRideBills(finishedRideSchema.parse(ride));
}

it('charges nobody for a booked ride inside its window', () => {
  expect(getBookedBills(60, {payerUserId: 'organizer'})).toMatchObject({
    riderBill: {lines: [{kind: 'booking_coverage', cents: 0}]},
    organizerBill: null,
  });
});

it('puts the late time of an organizer on their own bill', () => {
  expect(getBookedBills(70, {})).toMatchObject({
    riderBill: {lines: [{cents: 0}, {kind: 'late_time', cents: 300}]},
    organizerBill: null,
  });
});

it('bills the late time and the fee of an invited rider to the organizer', () => {
  const bills = getBookedBills(70, {
    payerUserId: 'organizer',
    chargedFeeCents: 500,
  });

  expect(bills).toMatchObject({
    riderBill: {userId: 'rider', lines: [{cents: 0}]},
    organizerBill: {
      userId: 'organizer',
      lines: [
        {kind: 'late_time', cents: 300},
        {kind: 'out_of_area_fee', cents: 500},
      ],
    },
  });
});
