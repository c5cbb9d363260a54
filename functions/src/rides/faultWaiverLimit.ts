import type {Firestore} from 'firebase-admin/firestore';
import {MAX_DAILY_FAULT_WAIVER_COUNT} from '../../../domain/limits';
import type {Ride} from '../../../domain/schemas/ride';
import {DAY_MS} from '../../../domain/time';
import type {Dependencies} from '../core/dependencies';
import {getRidesRef} from '../data/rides';

/** Read when a ride is created, so that the phone has the result offline. */
export async function hasFaultWaiverLeft(
  {firestore, getCurrentTimeMs}: Dependencies,
  userId: string,
): Promise<boolean> {
  const waivedRides = await getLaterRidesQuery(
    firestore,
    userId,
    getCurrentTimeMs() - DAY_MS,
  )
    .where('faultWaiver', 'in', ['pending', 'granted'])
    .limit(MAX_DAILY_FAULT_WAIVER_COUNT)
    .get();
  return waivedRides.size < MAX_DAILY_FAULT_WAIVER_COUNT;
}

/** The user's next start did not count an unused offer, so granting it could exceed the limit. */
export async function isFaultWaiverSuperseded(
  firestore: Firestore,
  {userId, faultWaiver, createdAt}: Ride,
): Promise<boolean> {
  const nextRideQuery = getLaterRidesQuery(firestore, userId, createdAt).limit(
    1,
  );
  return faultWaiver === 'offered' && !(await nextRideQuery.get()).empty;
}

function getLaterRidesQuery(
  firestore: Firestore,
  userId: string,
  instantMs: number,
) {
  return getRidesRef(firestore)
    .where('userId', '==', userId)
    .where('createdAt', '>', instantMs)
    .orderBy('createdAt', 'desc');
}
