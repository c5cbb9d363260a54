import {isHoldingBike} from '../../../domain/ride/rideState';
import type {Dependencies} from '../core/dependencies';
import {writeEachDocument} from '../core/firestore';
import {getRidesRef} from '../data/rides';

/** Rides stay as financial records, without positions or photos. */
export async function eraseRides(
  {firestore}: Dependencies,
  userId: string,
): Promise<void> {
  await writeEachDocument(
    getRidesRef(firestore).where('userId', '==', userId),
    ride =>
      ride.ref.update({
        // The bike of a failed ride returns to this position when its lock is idle.
        startPosition: isHoldingBike(ride.data())
          ? ride.data().startPosition
          : null,
        lockPosition: null,
        phonePosition: null,
        standstill: null,
        unansweredCommands: [],
        endPosition: null,
        endParkingAreaId: null,
        endParkingAreaName: null,
        startPhotoUrl: null,
        endPhotoUrl: null,
      }),
  );
}
