// Imports no pricing or checkout function, so that a defect in one cannot cancel out.
import type {BookingWindow} from '../../domain/schemas/booking';
import type {Operator} from '../../domain/schemas/fleet';
import type {LockAcknowledgement} from '../../domain/schemas/lock';
import {MINUTE_MS} from '../../domain/time';
import {type FinalState, getLockLog} from './finalState';
import {COUPONS, PRICING} from './seedSoakData';
import type {BookingRecord, RideRecord, SoakContext} from './soakContext';

interface ExpectedBill {
  receiptId: string;
  userId: string;
  operator: Operator;
  subtotalCents: number;
}

const BOOKING_CENTS_BY_KIND = {
  half_day: Number(PRICING.halfDayCents),
  full_day: Number(PRICING.fullDayCents),
  multi_day: Number(PRICING.fullDayCents) + Number(PRICING.perExtraDayCents),
};

/** What each user owes according to the locks' logs and the riders' requests. */
export function getExpectedBills(
  context: SoakContext,
  state: FinalState,
): ExpectedBill[] {
  const unlockedRides = context.rides.filter(
    ride => getLockLog(context, ride)[0]?.action === 'unlock',
  );
  const isPayable = (booking: BookingRecord) =>
    unlockedRides.some(ride => ride.booking === booking) ||
    (booking.draft.payMode === 'prepaid' &&
      !booking.isCancelled &&
      !state.bookings.find(({id}) => id === booking.id)?.declineReason);

  return [
    ...unlockedRides.flatMap(ride => getRideBills(context, state, ride)),
    ...context.bookings.filter(isPayable).map(getBookingBill),
  ].filter(bill => bill.subtotalCents > 0);
}

export function calculateExpectedTotal(
  {subtotalCents, operator}: ExpectedBill,
  couponCodes: string[],
): number {
  let netCents = subtotalCents;
  for (const {code, amountOffCents, percentOff} of COUPONS) {
    if (couponCodes.includes(code)) {
      netCents -=
        amountOffCents ?? Math.round((subtotalCents * (percentOff ?? 0)) / 100);
    }
  }
  netCents = Math.max(0, netCents);
  return netCents + Math.round((netCents * operator.taxRatePct) / 100);
}

function getBookingBill({id, organizerId, fleet, draft}: BookingRecord) {
  return {
    receiptId: id,
    userId: organizerId,
    operator: fleet.operator,
    subtotalCents: BOOKING_CENTS_BY_KIND[draft.period.kind] * draft.quantity,
  };
}

/** No ride of the run lasts 24 hours, so the cap applies once. */
function getRideBills(
  context: SoakContext,
  state: FinalState,
  ride: RideRecord,
) {
  const {booking} = ride;
  const log = getLockLog(context, ride);
  const freeWindows = getFreeWindows(state, ride);
  const openMs = getOpenMs(log, freeWindows);
  const isUnlockFree =
    booking || isInWindow(log[0]?.lockTimeMs ?? 0, freeWindows);
  const uncappedCents =
    (isUnlockFree ? 0 : PRICING.unlockFeeCents) +
    Math.ceil(openMs / MINUTE_MS) * PRICING.perMinuteCents;
  const userId = booking?.organizerId ?? ride.userId;
  const bill = {
    receiptId: userId === ride.userId ? ride.id : `${ride.id}-organizer`,
    userId,
    operator: ride.fleet.operator,
    subtotalCents: Math.min(uncappedCents, PRICING.dailyCapCents ?? Infinity),
  };
  // A fee that syncs after the settlement has its own receipt.
  const feeBill = {
    ...bill,
    receiptId: `${ride.id}-fee`,
    subtotalCents: ride.confirmedFeeCents,
  };
  return state.receipts.some(({id}) => id === feeBill.receiptId)
    ? [bill, feeBill]
    : [{...bill, subtotalCents: bill.subtotalCents + feeBill.subtotalCents}];
}

function getFreeWindows(
  {bookings}: FinalState,
  {userId, fleet, booking: startBooking}: RideRecord,
): BookingWindow[] {
  const windows = bookings
    .filter(
      booking =>
        booking.isPaid &&
        booking.state !== 'cancelled' &&
        booking.fleetId === fleet.id &&
        booking.riderUserIds.includes(userId) &&
        !booking.pendingUserIds.includes(userId),
    )
    .map(({windowStart, windowEnd, paidAt = 0, acceptedAtByUserId}) => ({
      windowStart: Math.max(
        windowStart,
        paidAt,
        acceptedAtByUserId?.[userId] ?? 0,
      ),
      windowEnd,
    }));
  return [
    ...windows,
    {windowStart: 0, windowEnd: startBooking?.windowEnd ?? 0},
  ];
}

function isInWindow(instantMs: number, windows: BookingWindow[]): boolean {
  return windows.some(
    ({windowStart, windowEnd}) =>
      windowStart <= instantMs && instantMs < windowEnd,
  );
}

/** The time outside `freeWindows` for which the lock was open. */
function getOpenMs(
  log: LockAcknowledgement[],
  freeWindows: BookingWindow[],
): number {
  const instants = [
    ...log.map(({lockTimeMs}) => lockTimeMs),
    ...freeWindows.flatMap(({windowStart, windowEnd}) => [
      windowStart,
      windowEnd,
    ]),
  ].sort((left, right) => left - right);
  let openMs = 0;
  for (const [index, instantMs] of instants.entries()) {
    const action = log
      .filter(({lockTimeMs}) => lockTimeMs <= instantMs)
      .at(-1)?.action;
    const isOpen = action === 'unlock' || action === 'resume';
    if (isOpen && !isInWindow(instantMs, freeWindows)) {
      openMs += (instants[index + 1] ?? instantMs) - instantMs;
    }
  }
  return openMs;
}
