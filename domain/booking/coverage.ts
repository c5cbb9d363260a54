import {sortBy} from 'es-toolkit';
import type {Booking} from '../schemas/booking';
import type {Ride} from '../schemas/ride';
import {isBookingMember} from './booking';

/** An interval in which a paid booking makes a ride free. `endsAt` is exclusive. */
export interface Coverage {
  bookingId: string;
  organizerId: string;
  startsAt: number;
  endsAt: number;
}

/**
 * The intervals that cover the rider on the fleet and bike type of `ride`, by `startsAt`.
 * They can overlap, and can lie outside the ride. The booking that the ride started under
 * covers it even if `bookings` lacks it or the rider has left it.
 */
export function getRideCoverage(ride: Ride, bookings: Booking[]): Coverage[] {
  const {bookingId, bookingWindowEnd, payerUserId, createdAt, startedAt} = ride;
  const coverage = bookings
    .filter(({id}) => id !== bookingId)
    .flatMap(booking => getBookingCoverage(booking, ride) ?? []);
  if (bookingId !== null && bookingWindowEnd !== null) {
    coverage.push({
      bookingId,
      organizerId: payerUserId,
      startsAt: Math.min(createdAt, startedAt ?? createdAt),
      endsAt: bookingWindowEnd,
    });
  }
  return sortBy(coverage, ['startsAt']);
}

/** True when `booking` covers an instant of `ride` up to `nowMs`. */
export function isRideCovered(
  ride: Ride,
  booking: Booking,
  nowMs: number,
): boolean {
  const coverage = getBookingCoverage(booking, ride);
  return (
    coverage !== null &&
    coverage.startsAt <= (ride.endedAt ?? nowMs) &&
    coverage.endsAt > (ride.startedAt ?? nowMs)
  );
}

function getBookingCoverage(
  booking: Booking,
  {userId, fleetId, bikeType}: Ride,
): Coverage | null {
  const leftAt = isBookingMember(booking, userId)
    ? Infinity
    : booking.leftAtByUserId?.[userId];
  if (
    leftAt === undefined ||
    !booking.isPaid ||
    booking.state === 'cancelled' ||
    booking.fleetId !== fleetId ||
    booking.bikeType !== bikeType
  ) {
    return null;
  }
  const startsAt = Math.max(
    booking.windowStart,
    booking.paidAt ?? booking.createdAt,
    booking.acceptedAtByUserId?.[userId] ?? booking.createdAt,
  );
  const endsAt = Math.min(booking.windowEnd, leftAt);
  return startsAt < endsAt
    ? {
        bookingId: booking.id,
        organizerId: booking.organizerId,
        startsAt,
        endsAt,
      }
    : null;
}
