import {isHoldingBike} from '../../../domain/ride/rideState';
import type {Dependencies} from '../core/dependencies';
import {getRidesRef} from '../data/rides';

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
        // The bike of a failed ride returns to this position when its lock is idle.
        startPosition: isHoldingBike(ride.data())
          ? ride.data().startPosition
          : null,
        endPosition: null,
        endParkingAreaId: null,
        startPhotoUrl: null,
        endPhotoUrl: null,
      }),
    ),
  );
}
