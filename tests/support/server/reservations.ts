import {randomUUID} from 'node:crypto';
import type {CallableInput} from '../../../domain/callables';
import type {Reservation} from '../../../domain/schemas/reservation';
import {getBikeRef} from '../../../functions/src/data/fleets';
import {getReservationRef} from '../../../functions/src/data/rides';
import {reserveBike} from '../../../functions/src/rides/reservations/reserveBike';
import type {TestBackend} from './backend';
import {DEFAULT_BIKE_KEY} from './rides';

export const RESERVABLE_FLEET = {pricing: {reservationMinutes: 10}};

/** Calls `reserveBike` for the default bike. */
export async function requestReservation(
  {dependencies}: TestBackend,
  userId = 'rider',
  overrides: Partial<CallableInput<'reserveBike'>> = {},
): Promise<Reservation> {
  const input = {...DEFAULT_BIKE_KEY, requestId: randomUUID(), ...overrides};
  return (await reserveBike(dependencies, userId, input)).reservation;
}

export async function loadRiderReservation({firestore}: TestBackend) {
  return (await getReservationRef(firestore, 'rider').get()).data() ?? null;
}

export function flagDefaultBikeForMaintenance({firestore}: TestBackend) {
  return getBikeRef(firestore, DEFAULT_BIKE_KEY).update({
    status: 'maintenance',
  });
}
