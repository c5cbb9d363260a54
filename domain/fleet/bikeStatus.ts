import type {Bike, BikeStatus} from '../schemas/fleet';

/** The stored status, except that an expired reservation is `available`. */
export function getBikeStatus(
  {status, reservedUntil}: Pick<Bike, 'status' | 'reservedUntil'>,
  nowMs: number,
): BikeStatus {
  const isReservationExpired =
    status === 'reserved' && reservedUntil !== null && reservedUntil <= nowMs;
  return isReservationExpired ? 'available' : status;
}
