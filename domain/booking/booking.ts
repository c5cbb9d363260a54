import {sortBy} from 'es-toolkit';
import {calculatePercentage} from '../billing/money';
import type {
  Booking,
  BookingState,
  BookingTerms,
  BookingWindow,
} from '../schemas/booking';
import type {BookingPrices} from '../schemas/pricing';
import type {User} from '../schemas/user';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../time';

/** How long before its window a booking's bikes are withheld from on-demand riders. */
export const BIKE_HOLD_LEAD_MS = HOUR_MS;

export const UNLOCK_DEADLINE_DELAY_MS = DAY_MS;
const CANCELLATION_GRACE_MS = 10 * MINUTE_MS;

export function calculateBookingPrice(
  pricing: BookingPrices,
  {kind, dayCount, quantity}: Pick<Booking, 'kind' | 'dayCount' | 'quantity'>,
): number {
  const centsPerBike = {
    half_day: pricing.halfDayCents,
    full_day: pricing.fullDayCents,
    multi_day: pricing.fullDayCents + pricing.perExtraDayCents * (dayCount - 1),
  };
  return centsPerBike[kind] * quantity;
}

/** The total with tax and without coupons. */
export function calculateMaxBookingTotal({
  priceCents,
  operator,
}: BookingTerms): number {
  return operator.pricesIncludeTax
    ? priceCents
    : priceCents + calculatePercentage(priceCents, operator.taxRatePct);
}

/** The largest quantity that `bookings` hold at one instant of the window. */
export function getPeakBookedQuantity(
  bookings: (BookingWindow & {quantity: number})[],
  {windowStart, windowEnd}: BookingWindow,
): number {
  const changes = bookings
    .filter(
      booking =>
        booking.windowStart < windowEnd && booking.windowEnd > windowStart,
    )
    .flatMap(booking => [
      {instant: booking.windowStart, delta: booking.quantity},
      {instant: booking.windowEnd, delta: -booking.quantity},
    ]);
  let bookedQuantity = 0;
  let peakQuantity = 0;
  // At one instant, ends sort before starts, so adjacent windows do not overlap.
  for (const {delta} of sortBy(changes, ['instant', 'delta'])) {
    bookedQuantity += delta;
    peakQuantity = Math.max(peakQuantity, bookedQuantity);
  }
  return peakQuantity;
}

/** A booking before its payment and its invites. */
export function createBookingDocument(
  id: string,
  terms: BookingTerms,
  organizer: Pick<User, 'id' | 'name'>,
  nowMs: number,
): Booking {
  return {
    ...terms,
    id,
    organizerId: organizer.id,
    organizerName: organizer.name,
    state: terms.payMode === 'prepaid' ? 'pending_payment' : 'confirmed',
    declineReason: null,
    isPaid: false,
    riderUserIds: [organizer.id],
    pendingUserIds: [],
    openRideIds: [],
    endedRideCount: 0,
    hasFailedUnlock: false,
    createdAt: nowMs,
    closedAt: null,
  };
}

export function isConfirmedOrActive(state: BookingState): boolean {
  return state === 'confirmed' || state === 'active';
}

/** The instant at which an unpaid booking that nobody has unlocked is cancelled. */
export function getUnlockDeadline({
  windowStart,
  windowEnd,
}: BookingWindow): number {
  return Math.min(windowStart + UNLOCK_DEADLINE_DELAY_MS, windowEnd);
}

/** The instant until which a booking without a ride can be cancelled unconditionally. */
export function getRefundDeadline(
  {windowStart}: BookingWindow,
  createdAt: number,
): number {
  return Math.max(windowStart, createdAt + CANCELLATION_GRACE_MS);
}

/** The stored state, or the closed state that the scheduled job is about to write. */
export function getBookingState(booking: Booking, nowMs: number): BookingState {
  if (
    booking.state === 'confirmed' &&
    !booking.isPaid &&
    nowMs >= getUnlockDeadline(booking)
  ) {
    return 'cancelled';
  }
  const isFinished =
    isConfirmedOrActive(booking.state) &&
    booking.windowEnd <= nowMs &&
    booking.openRideIds.length === 0;
  return isFinished ? 'completed' : booking.state;
}

/** True for the organizer and for each rider who accepted an invite. */
export function isBookingMember(booking: Booking, userId: string): boolean {
  return (
    booking.riderUserIds.includes(userId) &&
    !booking.pendingUserIds.includes(userId)
  );
}

/** There are at most `quantity` members, so only a former member's ride can exceed it. */
export function hasFormerMembers({leftAtByUserId = {}}: Booking): boolean {
  return Object.keys(leftAtByUserId).length > 0;
}

/** The organizer counts towards `quantity`. */
export function getMaxInviteCount({quantity}: {quantity: number}): number {
  return quantity - 1;
}

/** Why no rider can be invited to `booking` or join it, or null. */
export function getInviteBlocker(booking: Booking, nowMs: number) {
  if (getBookingState(booking, nowMs) === 'cancelled') {
    return 'booking_cancelled';
  }
  if (booking.state === 'completed' || booking.windowEnd <= nowMs) {
    return 'booking_ended';
  }
  return booking.state === 'pending_payment' ? 'booking_payment_pending' : null;
}

/** Why no member can start a ride under `booking`, or null. */
export function getUnlockBlocker(booking: Booking, nowMs: number) {
  const inviteBlocker = getInviteBlocker(booking, nowMs);
  if (inviteBlocker) {
    return inviteBlocker;
  }
  if (nowMs < booking.windowStart) {
    return 'booking_not_started';
  }
  return booking.openRideIds.length >= booking.quantity
    ? 'booking_bikes_in_use'
    : null;
}

/** The booking that a start by `userId` uses: `chosenBookingId`, else a paid one, else an unpaid one. */
export function chooseUnlockableBooking(
  bookings: Booking[],
  userId: string,
  chosenBookingId: string | undefined,
  nowMs: number,
): Booking | null {
  const candidates = bookings.filter(
    booking =>
      isBookingMember(booking, userId) && !getUnlockBlocker(booking, nowMs),
  );
  return (
    candidates.find(({id}) => id === chosenBookingId) ??
    candidates.find(({isPaid}) => isPaid) ??
    candidates[0] ??
    null
  );
}

/**
 * True when `userId` could mistake an on-demand ride for one under `booking`: its window
 * opens soon, or it is open and the user has not accepted the invite.
 */
export function isBookingImminent(
  booking: Booking,
  userId: string,
  nowMs: number,
): boolean {
  if (getInviteBlocker(booking, nowMs)) {
    return false;
  }
  return nowMs < booking.windowStart
    ? booking.windowStart - nowMs <= BIKE_HOLD_LEAD_MS
    : !isBookingMember(booking, userId);
}

type CancellationRule = 'allowed' | 'if_no_bike_available' | 'refused';

/** A cancellation always refunds in full, so this is the whole refund policy. */
export function getCancellationRule(
  booking: Booking,
  nowMs: number,
): CancellationRule {
  const hasRideBegun =
    booking.openRideIds.length > 0 || booking.endedRideCount > 0;
  const state = getBookingState(booking, nowMs);
  if (state === 'cancelled' || hasRideBegun) {
    return 'refused';
  }
  if (nowMs < getRefundDeadline(booking, booking.createdAt)) {
    return 'allowed';
  }
  if (state === 'completed') {
    // An at-unlock booking without a ride is refunded when it completes.
    const isRefundDue =
      booking.payMode === 'prepaid' && booking.hasFailedUnlock;
    return isRefundDue ? 'allowed' : 'refused';
  }
  const isRefundable =
    booking.payMode === 'at_unlock' ||
    !booking.isPaid ||
    booking.hasFailedUnlock;
  return isRefundable ? 'allowed' : 'if_no_bike_available';
}
