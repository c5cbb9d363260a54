import {applyRideEvent} from '../../../domain/ride/rideState';
import type {LockAcknowledgement} from '../../../domain/schemas/lock';
import type {EndDetails, Ride} from '../../../domain/schemas/ride';
import type {Dependencies} from '../core/dependencies';
import {prepareRideEnd} from './prepareRideEnd';
import {updateRide} from './updateRide';

/** `acknowledgements` are verified already. `endDetails` is null when the phone has not reported. */
export async function recordAcknowledgements(
  dependencies: Dependencies,
  ride: Ride,
  acknowledgements: LockAcknowledgement[],
  endDetails: EndDetails | null = null,
): Promise<Ride> {
  const end = acknowledgements.find(({action}) => action === 'end');
  const completeEnd =
    end && (await prepareRideEnd(dependencies, ride, endDetails, end.position));
  return updateRide(dependencies, ride.id, storedRide => {
    const nextRide = acknowledgements.reduce(
      (result, acknowledgement) =>
        applyRideEvent(result, {
          kind: 'acknowledgement',
          acknowledgement,
          endDetails,
        }),
      storedRide,
    );
    return completeEnd?.(storedRide, nextRide) ?? nextRide;
  });
}
