import type {Dependencies} from '../core/dependencies';
import {getRidesRef} from './references';

/** Rides stay as financial records, without where the rider went. */
export async function eraseRides(
  {firestore}: Dependencies,
  userId: string,
): Promise<void> {
  const {docs} = await getRidesRef(firestore)
    .where('userId', '==', userId)
    .get();
  await Promise.all(
    docs.map(ride =>
      ride.ref.update({
        // A bike that is still reserved returns to this position; the rider never left it.
        startPosition:
          ride.data().sequenceNumber === 0 ? ride.data().startPosition : null,
        endPosition: null,
        endParkingAreaId: null,
        startPhotoUrl: null,
        endPhotoUrl: null,
      }),
    ),
  );
}
