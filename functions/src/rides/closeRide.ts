import type {Ride} from '../../../domain/schemas/ride';
import {recordBookedRideClose} from '../bookings/bookingRides';
import type {Dependencies} from '../core/dependencies';
import type {Transaction} from '../core/transaction';
import {getOpenRideRef} from '../data/rides';
import {queueTicket} from '../support/tickets';
import {endLocationShares} from './locationShares/locationShares';

/** The writes for a ride that has just ended or failed. */
export async function closeRide(
  transaction: Transaction,
  dependencies: Dependencies,
  ride: Ride,
): Promise<void> {
  const {firestore} = dependencies;
  const {id: rideId, userId, ticketId} = ride;
  await Promise.all([
    endLocationShares(transaction, firestore, rideId),
    recordBookedRideClose(transaction, dependencies, ride),
  ]);

  transaction.delete(getOpenRideRef(firestore, userId));
  if (ticketId) {
    queueTicket(transaction, dependencies, {
      id: ticketId,
      userId,
      subject: 'Lock won’t close',
      body: `The lock of bike ${ride.bikeCode} wouldn’t close when I ended my ride.`,
      ride,
    });
  }
}
