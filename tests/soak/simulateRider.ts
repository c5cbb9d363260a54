import {addTestCard} from '../../dev/seed/addTestCard';
import {respondToInvite} from '../../functions/src/bookings/respondToInvite';
import {payOutstandingBalance} from '../../functions/src/payments/payOutstandingBalance';
import {getInviteId} from '../support/server/bookings';
import {TEST_CARDS} from '../support/server/payments';
import {getRefusalReason} from '../support/server/refusals';
import {isProcessorDown} from './faults';
import {type Rider, sendRequest} from './requests';
import {CARD_NUMBERS} from './seedSoakData';
import {simulateBooking} from './simulateBooking';
import {simulateRide} from './simulateRide';
import type {SoakFleet} from './soakContext';

const MAX_REFUSALS_PER_TRIP = 20;

interface Population {
  riders: Rider[];
  fleets: SoakFleet[];
}

/**
 * Runs until the server has accepted `tripCount` trips. `yield` waits for the next step,
 * and `yield 'suspend'` for the next round.
 */
export async function* simulateRider(
  rider: Rider,
  tripCount: number,
  population: Population,
) {
  let refusalCount = 0;
  while (countTrips(rider) < tripCount) {
    try {
      yield* simulateTrip(rider, population);
    } catch (error) {
      const reason = getRefusalReason(error);
      rider.context.incrementCount('Requests', 'refused');
      refusalCount += 1;
      if (refusalCount > tripCount * MAX_REFUSALS_PER_TRIP) {
        throw new Error(`userId ${rider.userId} is blocked by ${reason}`);
      }
      if (reason === 'card_declined' || reason === 'balance_outstanding') {
        await payBalance(rider).catch(getRefusalReason);
      }
      if (reason === 'ride_in_progress' || isProcessorDown(rider.context)) {
        yield 'suspend';
      }
    }
    yield;
  }
}

function countTrips({userId, context}: Rider): number {
  return (
    context.rides.filter(ride => ride.userId === userId).length +
    context.bookings.filter(booking => booking.organizerId === userId).length
  );
}

async function* simulateTrip(rider: Rider, {riders, fleets}: Population) {
  const {userId, context, random, plannedBookings} = rider;
  if (random.drawBoolean(0.15)) {
    await sendRequest(rider, addTestCard, random.drawItem(CARD_NUMBERS));
  }

  const fleet = random.drawBoolean(0.8)
    ? rider.preferredFleet
    : random.drawItem(fleets);
  const nowMs = context.getCurrentTimeMs();
  const booking = plannedBookings.find(({windowStart}) => windowStart <= nowMs);
  if (booking) {
    plannedBookings.splice(plannedBookings.indexOf(booking), 1);
    if (booking.organizerId !== userId) {
      await sendRequest(rider, respondToInvite, {
        inviteId: getInviteId(booking.id, userId),
        response: 'accepted',
      });
    }
    yield* simulateRide(rider, booking.fleet, booking);
  } else if (random.drawBoolean(0.25)) {
    yield* simulateBooking(rider, fleet, riders);
  } else {
    yield* simulateRide(rider, fleet, null);
  }
}

/** Half of the riders keep the declined card, which may only need 3-D Secure. */
async function payBalance(rider: Rider): Promise<void> {
  if (rider.random.drawBoolean(0.5)) {
    await sendRequest(rider, addTestCard, TEST_CARDS.visa);
  }
  await sendRequest(rider, payOutstandingBalance, {});
}
