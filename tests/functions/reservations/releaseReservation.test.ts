import {deleteAccount} from '../../../functions/src/account/deleteAccount';
import {eraseAccount} from '../../../functions/src/account/eraseAccount';
import {cancelReservation} from '../../../functions/src/rides/reservations/cancelReservation';
import {expectRefusal} from '../../support/server/refusals';
import {
  flagDefaultBikeForMaintenance,
  loadRiderReservation,
  requestReservation,
  RESERVABLE_FLEET,
} from '../../support/server/reservations';
import {requestRide} from '../../support/server/rides';
import {
  loadDefaultBike,
  SECOND_BIKE,
  seedRiderWithCard,
  seedRideScenario,
  setMinute,
} from '../../support/server/rideScenario';
import {setUpServer} from '../../support/server/server';

const server = setUpServer();
let reservationId: string;

beforeEach(async () => {
  await seedRideScenario(server, RESERVABLE_FLEET);
  await seedRiderWithCard(server, 'other');
  reservationId = (await requestReservation(server)).id;
});

function requestCancellation(userId = 'rider') {
  return cancelReservation(server.dependencies, userId, {reservationId});
}

async function expectReleased() {
  expect(await loadRiderReservation(server)).toBeNull();
  expect(await loadDefaultBike(server)).toMatchObject({
    status: 'available',
    reservedUntil: null,
  });
}

describe('starting', () => {
  it('turns the reservation into a ride that outlasts expiresAt', async () => {
    setMinute(server, 9);
    await requestRide(server);
    setMinute(server, 11);

    expect(await loadRiderReservation(server)).toBeNull();
    await expectRefusal(requestRide(server, 'other'), 'bike_unavailable');
  });

  it('refuses every other rider', async () => {
    setMinute(server, 9);

    await expectRefusal(requestRide(server, 'other'), 'bike_unavailable');
    await expectRefusal(
      requestReservation(server, 'other'),
      'bike_unavailable',
    );
  });

  it('refuses a rider whose own reservation has the same expiresAt', async () => {
    await requestReservation(server, 'other', SECOND_BIKE);

    await expectRefusal(requestRide(server, 'other'), 'bike_unavailable');
  });

  it('releases the reserved bike when the holder starts another', async () => {
    await requestRide(server, 'rider', SECOND_BIKE);

    await expectReleased();
  });
});

describe('expiry', () => {
  beforeEach(() => setMinute(server, 10));

  it('lets another rider start at expiresAt, with no job run', async () => {
    expect((await requestRide(server, 'other')).ride.state).toBe('unlocking');
  });

  it('does not let the former holder affect the next reservation', async () => {
    const {expiresAt} = await requestReservation(server, 'other');

    await expectRefusal(requestRide(server), 'bike_unavailable');
    await requestCancellation();

    expect(await loadDefaultBike(server)).toMatchObject({
      status: 'reserved',
      reservedUntil: expiresAt,
    });
  });
});

describe('cancelling', () => {
  it('releases the bike', async () => {
    await requestCancellation();

    await expectReleased();
  });

  it('refuses a repeat with reservation_not_found', async () => {
    await requestCancellation();

    await expectRefusal(requestCancellation(), 'reservation_not_found');
  });

  it('refuses a repeat that arrives after the next reservation', async () => {
    await requestCancellation();
    const nextReservation = await requestReservation(server);

    await expectRefusal(requestCancellation(), 'reservation_not_found');

    expect(await loadRiderReservation(server)).toEqual(nextReservation);
  });

  it('refuses another user', async () => {
    await expectRefusal(requestCancellation('other'), 'reservation_not_found');

    expect(await loadDefaultBike(server)).toMatchObject({status: 'reserved'});
  });
});

describe('maintenance', () => {
  beforeEach(() => flagDefaultBikeForMaintenance(server));

  it('refuses the holder', async () => {
    await expectRefusal(requestRide(server), 'bike_unavailable');
  });

  it('lets the holder reserve another bike at once', async () => {
    expect(
      await requestReservation(server, 'rider', SECOND_BIKE),
    ).toMatchObject(SECOND_BIKE);
  });

  it('remains the status after a cancellation', async () => {
    await requestCancellation();

    expect(await loadDefaultBike(server)).toMatchObject({
      status: 'maintenance',
    });
  });
});

it('releases the bike when the account is deleted', async () => {
  await deleteAccount(server.dependencies, 'rider');
  await eraseAccount(server.dependencies, 'rider');

  await expectReleased();
});
