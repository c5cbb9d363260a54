import type {Firestore} from 'firebase-admin/firestore';
import {MAX_DAILY_FAULT_WAIVER_COUNT} from '../../../domain/limits';
import type {Ride} from '../../../domain/schemas/ride';
import {DAY_MS} from '../../../domain/time';
import {getRidesRef} from '../data/rides';

/** Decided when `ride` is created, so that the phone knows the answer offline. */
export async function canOfferFaultWaiver(
  firestore: Firestore,
  {userId, pricing, createdAt}: Ride,
): Promise<boolean> {
  if (pricing.faultWaiverSeconds === null) {
    return false;
  }
  const waivedRides = await getLaterRidesQuery(
    firestore,
    userId,
    createdAt - DAY_MS,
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
