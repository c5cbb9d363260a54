import {
  decideFaultWaiver,
  refuseFaultWaiver,
} from '../../../domain/ride/faultWaiver';
import {decideRideEnd} from '../../../domain/ride/rideEnd';
import {isRideOpen, markForReview} from '../../../domain/ride/rideState';
import type {Position} from '../../../domain/schemas/common';
import type {EndDetails, Ride} from '../../../domain/schemas/ride';
import type {Dependencies} from '../core/dependencies';
import {getPhotoRef} from '../data/photos';
import {loadEndLocation} from './rideGeometry';

/** Returns the function that adds position, fee, photo, waiver and review marks to a ride that ends. */
export async function prepareRideEnd(
  {firestore}: Dependencies,
  {fleetId, userId, outOfAreaFeeCents, requiresPhotos}: Ride,
  endDetails: EndDetails | null,
  lockPosition: Position | null,
) {
  const phonePosition = endDetails?.position ?? null;
  // The map shows the bike here, and a paused ride can be ended from the rider's home.
  const endPosition = lockPosition ?? phonePosition;
  const expectsFaultWaiver = endDetails?.expectsFaultWaiver ?? false;
  const {reviewReasons, ...decision} = decideRideEnd({
    phonePosition,
    lockPosition,
    location: await loadEndLocation(
      firestore,
      fleetId,
      phonePosition ?? lockPosition,
    ),
    outOfAreaFeeCents: expectsFaultWaiver ? 0 : outOfAreaFeeCents,
    confirmedFeeCents: endDetails?.confirmedFeeCents ?? 0,
  });
  const endPhotoUrl = endDetails?.endPhotoId
    ? getPhotoRef(firestore, userId, endDetails.endPhotoId).path
    : null;
  if (requiresPhotos && endDetails && !endPhotoUrl) {
    reviewReasons.push('no_end_photo');
  }

  function applyEndDetails(previousRide: Ride, nextRide: Ride): Ride {
    if (isRideOpen(previousRide) && nextRide.state === 'ending') {
      return markForReview(
        {...nextRide, ...decision, endPosition, endPhotoUrl},
        ...reviewReasons,
      );
    }
    // A phone that reports after the lock's log was billed fills gaps, and adds no fee.
    return {
      ...nextRide,
      endPosition: nextRide.endPosition ?? endPosition,
      endPhotoUrl: nextRide.endPhotoUrl ?? endPhotoUrl,
    };
  }

  return function completeEnd(previousRide: Ride, nextRide: Ride): Ride {
    const isPhoneUnsynced =
      endDetails === null &&
      (isRideOpen(previousRide) || previousRide.faultWaiver === 'pending');
    const ride = decideFaultWaiver(applyEndDetails(previousRide, nextRide), {
      isPhoneUnsynced,
    });
    return expectsFaultWaiver && ride.faultWaiver !== 'granted'
      ? refuseFaultWaiver(ride)
      : ride;
  };
}
