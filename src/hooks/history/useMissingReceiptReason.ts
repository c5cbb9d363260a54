import type {Ride} from '../../../domain/schemas/ride';
import {useRideQueue} from '../ride/useRide';

export type MissingReceiptReason =
  | 'ride_open'
  | 'ride_failed'
  | 'awaiting_sync'
  | 'paid_by_organizer'
  | 'preparing';

/** Why the rider has no receipt for `ride`. */
export function useMissingReceiptReason(ride: Ride): MissingReceiptReason {
  const {queuedEvents} = useRideQueue();
  if (ride.state === 'failed') {
    return 'ride_failed';
  }
  if (ride.endedAt === null) {
    return 'ride_open';
  }
  if (queuedEvents.some(event => event.rideId === ride.id)) {
    return 'awaiting_sync';
  }
  if (ride.payerUserId !== ride.userId) {
    return 'paid_by_organizer';
  }
  return 'preparing';
}
