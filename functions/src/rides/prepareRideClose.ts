import type {Transaction} from 'firebase-admin/firestore';
import type {Ride} from '../../../domain/schemas/ride';
import {prepareBookedRideClose} from '../bookings/bookingRides';
import type {Dependencies} from '../core/dependencies';
import {getOpenRideRef} from '../data/rides';
import {queueTicket} from '../support/tickets';
import {prepareLocationShareEnd} from './locationShares/locationShares';

/** Reads for a ride that has just ended or failed. Call the result after the last read. */
export async function prepareRideClose(
  transaction: Transaction,
  dependencies: Dependencies,
  ride: Ride,
): Promise<() => void> {
  const {firestore} = dependencies;
  const {id: rideId, userId, bookingId, ticketId} = ride;
  const [endLocationShares, recordClosedRide] = await Promise.all([
    prepareLocationShareEnd(transaction, firestore, rideId),
    bookingId === null
      ? null
      : prepareBookedRideClose(transaction, dependencies, bookingId),
  ]);

  return function writeRideClose() {
    transaction.delete(getOpenRideRef(firestore, userId));
    endLocationShares();
    recordClosedRide?.(ride);
    if (ticketId) {
      queueTicket(transaction, dependencies, {
        id: ticketId,
        userId,
        subject: 'Lock won’t close',
        body: `The lock of bike ${ride.bikeCode} wouldn’t close when I ended my ride.`,
        ride,
      });
    }
  };
}
