import type {Bike, BikeKey} from '../schemas/fleet';
import type {Reservation} from '../schemas/reservation';

/** `revoked`: the operator has removed the bike or changed its status. */
type ReservationStatus = 'active' | 'expired' | 'revoked';

export function isSameBike({fleetId, bikeId}: BikeKey, bike: Bike): boolean {
  return fleetId === bike.fleetId && bikeId === bike.id;
}

/** A bike's document never names a rider, so `reservedUntil` is what links it to `reservation`. */
export function isBikeHeldBy(
  bike: Bike,
  reservation: Reservation | null,
): boolean {
  return (
    reservation !== null &&
    isSameBike(reservation, bike) &&
    bike.status === 'reserved' &&
    bike.reservedUntil === reservation.expiresAt
  );
}

/** `bike` is null when it does not exist, and undefined when its current state is unknown. */
export function getReservationStatus(
  reservation: Reservation,
  bike: Bike | null | undefined,
  nowMs: number,
): ReservationStatus {
  if (nowMs >= reservation.expiresAt) {
    return 'expired';
  }
  if (bike === undefined) {
    return 'active';
  }
  return bike && isBikeHeldBy(bike, reservation) ? 'active' : 'revoked';
}
