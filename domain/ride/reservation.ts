import {getClosingTime} from '../fleet/fleetHours';
import type {Bike, BikeKey, Fleet} from '../schemas/fleet';
import type {Pricing} from '../schemas/pricing';
import type {Reservation} from '../schemas/reservation';
import {MINUTE_MS} from '../time';

export function isSameBike(
  {fleetId, bikeId}: BikeKey,
  bike: Pick<Bike, 'fleetId' | 'id'>,
): boolean {
  return fleetId === bike.fleetId && bikeId === bike.id;
}

/** A bike's document never names a rider, so `reservedUntil` is what links it to `reservation`. */
export function isBikeHeldBy(
  bike: Pick<Bike, 'fleetId' | 'id' | 'status' | 'reservedUntil'>,
  reservation: Reservation | null,
): boolean {
  return (
    reservation !== null &&
    isSameBike(reservation, bike) &&
    bike.status === 'reserved' &&
    bike.reservedUntil === reservation.expiresAt
  );
}

/**
 * The `expiresAt` of a reservation made at `nowMs`; null without `reservationMinutes`.
 * It is at most the closing time, after which the start would be refused.
 */
export function getReservationExpiry(
  fleet: Pick<Fleet, 'hours' | 'timezone'>,
  {reservationMinutes}: Pick<Pricing, 'reservationMinutes'>,
  nowMs: number,
): number | null {
  return reservationMinutes === null
    ? null
    : Math.min(
        nowMs + reservationMinutes * MINUTE_MS,
        getClosingTime(fleet, nowMs) ?? Infinity,
      );
}
