import {buildPricing} from '../../tests/support/builders/fleet';
import {buildRide, RIDE_STARTED_AT} from '../../tests/support/builders/ride';
import {finishedRideSchema, type Ride} from '../schemas/ride';
import {canEndWithFaultWaiver, decideFaultWaiver} from './faultWaiver';
import {getRideBills} from './rideBills';

const reportedRide = buildRide({
  pricing: buildPricing({faultWaiverSeconds: 180}),
  faultWaiver: 'offered',
  faultCategory: 'brakes',
});

function getInstant(second: number) {
  return RIDE_STARTED_AT + second * 1000;
}

function decideEnd(second: number, overrides: Partial<Ride> = {}): Ride {
  return decideFaultWaiver({
    ...reportedRide,
    endedAt: getInstant(second),
    ...overrides,
  });
}

it.each([
  [280, true],
  [281, false],
])('allows a waived end command at second %i: %s', (second, expected) => {
  expect(canEndWithFaultWaiver(reportedRide, getInstant(second))).toBe(
    expected,
  );
});

it.each([
  [300, {}, 'granted'],
  [301, {}, 'offered'],
  [900, {jammedAt: getInstant(300)}, 'granted'],
  [900, {jammedAt: getInstant(301)}, 'offered'],
  [60, {faultCategory: null}, 'offered'],
  [60, {faultWaiver: null}, null],
])(
  'sets faultWaiver at second %i with %j to %s',
  (second, overrides, expected) => {
    expect(decideEnd(second, overrides).faultWaiver).toBe(expected);
  },
);

it('bills the organizer nothing for the late time and fee of a waived ride', () => {
  const ride = decideEnd(60, {
    bookingId: 'booking-1',
    bookingWindowEnd: RIDE_STARTED_AT,
    payerUserId: 'organizer',
    chargedFeeCents: 500,
  });

  expect(getRideBills(finishedRideSchema.parse(ride))).toMatchObject({
    riderBill: {lines: [{cents: 0}, {cents: 30}, {cents: -30}]},
    organizerBill: null,
  });
});
