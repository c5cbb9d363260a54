import {buildBooking} from '../../tests/support/builders/booking';
import {buildOperator, buildPricing} from '../../tests/support/builders/fleet';
import type {Booking} from '../schemas/booking';
import {HOUR_MS} from '../time';
import {
  calculateBookingPrice,
  calculateMaxBookingTotal,
  chooseUnlockableBooking,
  getBookingState,
  getCancellationRule,
  getPeakBookedQuantity,
  getUnlockBlocker,
  isBookingImminent,
} from './booking';

const {windowStart, windowEnd} = buildBooking();

it.each([
  {kind: 'half_day', dayCount: 1, quantity: 2, expectedCents: 2400},
  {kind: 'full_day', dayCount: 1, quantity: 1, expectedCents: 2500},
  {kind: 'multi_day', dayCount: 3, quantity: 2, expectedCents: 11000},
] as const)(
  'prices $quantity bikes for a $kind at $expectedCents',
  ({expectedCents, ...size}) => {
    expect(calculateBookingPrice(buildPricing(), size)).toBe(expectedCents);
  },
);

it('rounds the tax of the largest total half-up', () => {
  const booking = buildBooking({
    priceCents: 1200,
    operator: buildOperator({taxRatePct: 8.875}),
  });

  expect(calculateMaxBookingTotal(booking)).toBe(1307);
});

it('adds no tax to the largest total when pricesIncludeTax is true', () => {
  const operator = buildOperator({taxRatePct: 20, pricesIncludeTax: true});

  expect(calculateMaxBookingTotal(buildBooking({operator}))).toBe(1200);
});

describe('chooseUnlockableBooking', () => {
  const unpaid = buildBooking({id: 'unpaid', isPaid: false});
  const paid = buildBooking({id: 'paid'});

  it.each([
    ['prefers a paid booking', [unpaid, paid], undefined, 'paid'],
    ['prefers the chosen booking', [unpaid, paid], 'unpaid', 'unpaid'],
    ['falls back to an unpaid booking', [unpaid], 'paid', 'unpaid'],
  ])('%s', (_title, bookings, chosenId, expectedId) => {
    expect(
      chooseUnlockableBooking(bookings, 'organizer', chosenId, windowStart)?.id,
    ).toBe(expectedId);
  });
});

describe('getPeakBookedQuantity', () => {
  const bookings = [
    {windowStart: 0, windowEnd: 10, quantity: 2},
    {windowStart: 10, windowEnd: 20, quantity: 3},
    {windowStart: 15, windowEnd: 30, quantity: 4},
  ];

  it.each([
    ['does not sum adjacent windows', 0, 15, 3],
    ['sums overlapping windows', 0, 30, 7],
    ['counts a booking that contains the window', 2, 4, 2],
    ['ignores an overlap that ends where the window starts', 20, 40, 4],
    ['is 0 without an overlap', 30, 40, 0],
  ])('%s', (_title, start, end, expectedQuantity) => {
    expect(
      getPeakBookedQuantity(bookings, {windowStart: start, windowEnd: end}),
    ).toBe(expectedQuantity);
  });
});

type Case = [
  title: string,
  overrides: Partial<Booking>,
  nowMs: number,
  expected: string | null,
];

describe('getBookingState', () => {
  it.each<Case>([
    ['is the stored state until windowEnd', {}, windowEnd - 1, 'confirmed'],
    ['is completed from windowEnd', {}, windowEnd, 'completed'],
    [
      'stays active while a ride is open',
      {state: 'active', openRideIds: ['ride-1']},
      windowEnd,
      'active',
    ],
    ['stays cancelled', {state: 'cancelled'}, windowEnd, 'cancelled'],
  ])('%s', (_title, overrides, nowMs, expected) => {
    expect(getBookingState(buildBooking(overrides), nowMs)).toBe(expected);
  });
});

describe('getUnlockBlocker', () => {
  it.each<Case>([
    ['blocks before windowStart', {}, windowStart - 1, 'booking_not_started'],
    ['allows a start at windowStart', {}, windowStart, null],
    ['blocks at windowEnd', {}, windowEnd, 'booking_ended'],
    [
      'blocks a cancelled booking',
      {state: 'cancelled'},
      windowStart,
      'booking_cancelled',
    ],
    [
      'blocks a pending prepayment',
      {state: 'pending_payment'},
      windowStart,
      'booking_payment_pending',
    ],
    [
      'blocks when open rides equal quantity',
      {openRideIds: ['ride-1']},
      windowStart,
      'booking_bikes_in_use',
    ],
  ])('%s', (_title, overrides, nowMs, expected) => {
    expect(getUnlockBlocker(buildBooking(overrides), nowMs)).toBe(expected);
  });
});

describe('isBookingImminent', () => {
  const group = {riderUserIds: ['organizer', 'invitee']};
  const unanswered = {...group, pendingUserIds: ['invitee']};

  it.each<[string, Partial<Booking>, number, boolean]>([
    ['is false over an hour ahead', group, windowStart - HOUR_MS - 1, false],
    ['is true an hour ahead', group, windowStart - HOUR_MS, true],
    ['is false in the window for a member', group, windowStart, false],
    ['is true in the window before the answer', unanswered, windowStart, true],
    ['is false after the window', unanswered, windowEnd, false],
  ])('%s', (_title, overrides, nowMs, expected) => {
    expect(isBookingImminent(buildBooking(overrides), 'invitee', nowMs)).toBe(
      expected,
    );
  });
});

describe('getCancellationRule', () => {
  it.each<Case>([
    ['is allowed before windowStart', {}, windowStart - 1, 'allowed'],
    [
      'depends on the bikes from windowStart',
      {},
      windowStart,
      'if_no_bike_available',
    ],
    [
      'is allowed in the window while unpaid',
      {payMode: 'at_unlock', isPaid: false},
      windowStart,
      'allowed',
    ],
    [
      'is allowed after a failed unlock',
      {hasFailedUnlock: true},
      windowStart,
      'allowed',
    ],
    [
      'is allowed after the window when the unlock failed',
      {hasFailedUnlock: true},
      windowEnd,
      'allowed',
    ],
    [
      'is refused after a ride',
      {hasFailedUnlock: true, endedRideCount: 1},
      windowStart,
      'refused',
    ],
    [
      'is refused during a ride',
      {openRideIds: ['ride-1']},
      windowStart,
      'refused',
    ],
    ['is refused after an unused window', {}, windowEnd, 'refused'],
  ])('%s', (_title, overrides, nowMs, expected) => {
    expect(getCancellationRule(buildBooking(overrides), nowMs)).toBe(expected);
  });
});
