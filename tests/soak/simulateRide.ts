import {randomUUID} from 'node:crypto';
import type {RideSession} from '../../domain/callables/rides';
import {HOUR_MS} from '../../domain/time';
import {reserveBike} from '../../functions/src/rides/reservations/reserveBike';
import {startRide} from '../../functions/src/rides/startRide';
import {buildEndDetails} from '../support/builders/ride';
import {getPositionEast} from '../support/server/rideScenario';
import {type Rider, sendRequest} from './requests';
import {OUT_OF_AREA_FEE_CENTS} from './seedSoakData';
import {createSimulatedPhone} from './simulatedPhone';
import type {BookingRecord, RideRecord, SoakFleet} from './soakContext';

/** A phone with rate 0 never syncs the ride. */
const ONLINE_RATES = [1, 1, 1, 1, 1, 1, 0.5, 0.5, 0.5, 0];

const OUT_OF_AREA_END = {
  position: getPositionEast(100),
  confirmedFeeCents: OUT_OF_AREA_FEE_CENTS,
};

/** Each `yield` waits for the next clock step. */
export async function* simulateRide(
  rider: Rider,
  fleet: SoakFleet,
  booking: BookingRecord | null,
) {
  const {userId, context, random} = rider;
  const bikeKey = {fleetId: fleet.id, bikeId: random.drawItem(fleet.bikes).id};
  if (!booking && random.drawBoolean(0.1)) {
    await sendRequest(rider, reserveBike, {
      ...bikeKey,
      requestId: randomUUID(),
    });
    context.incrementCount('reservations');
    // The reservation expires in about half of the steps.
    yield;
  }
  const session = await sendRequest(rider, startRide, {
    ...bikeKey,
    requestId: randomUUID(),
    bookingId: booking?.id ?? null,
    startPhotoId: null,
  });
  const {id, bleId} = session.ride;
  // startRide returns the rider's earlier ride on this bike while that is still open.
  if (context.rides.some(ride => ride.id === id)) {
    return;
  }
  // Without a chosen booking, the server can select a paid one.
  const paidBooking = context.bookings.find(
    candidate => candidate.id === session.ride.bookingId,
  );
  const record = {
    id,
    userId,
    fleet,
    bleId,
    booking: booking ?? paidBooking ?? null,
    confirmedFeeCents: 0,
  };
  context.rides.push(record);
  yield* operateLock(rider, session, record);
}

async function* operateLock(
  rider: Rider,
  session: RideSession,
  record: RideRecord,
) {
  const {context, random} = rider;
  const onlineRate = random.drawItem(ONLINE_RATES);
  const phone = createSimulatedPhone(rider, session, onlineRate);

  if (random.drawBoolean(0.06)) {
    // Without a cancellation, the unlock token expires.
    if (random.drawBoolean(0.5)) {
      await phone.sendEvent({kind: 'cancellation', reportedAt: null});
    }
    return;
  }

  await phone.performAction('unlock');
  yield;
  const pauseCount = random.drawItem([0, 0, 0, 0, 1, 2]);
  for (let index = 0; index < pauseCount; index += 1) {
    await phone.performAction('pause');
    yield;
    await phone.performAction('resume');
    yield;
  }

  while (isWindowEndingSoon(rider, record.booking)) {
    yield;
  }

  const endDetails = buildEndDetails(
    random.drawBoolean(0.1) ? OUT_OF_AREA_END : {},
  );
  await phone.performAction('end', endDetails);
  if (onlineRate === 0) {
    context.incrementCount('unsynced rides');
    return;
  }
  if (!random.drawBoolean(onlineRate)) {
    yield;
  }
  await phone.syncEvents();
  record.confirmedFeeCents = endDetails.confirmedFeeCents;
}

/** Such a ride continues past `windowEnd`, so that late time is billed. */
function isWindowEndingSoon({context}: Rider, booking: BookingRecord | null) {
  const remainingMs =
    (booking?.windowEnd ?? 0) - context.server.clock.getCurrentTimeMs();
  return remainingMs > 0 && remainingMs < 2 * HOUR_MS;
}
