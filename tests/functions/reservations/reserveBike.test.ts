import {range} from 'es-toolkit';
import {getBikeRef} from '../../../functions/src/data/fleets';
import {getFleetAccessRef} from '../../../functions/src/data/users';
import {cancelReservation} from '../../../functions/src/rides/reservations/cancelReservation';
import {seedCard, TEST_CARDS} from '../../support/server/payments';
import {expectRefusal, getRefusalReason} from '../../support/server/refusals';
import {
  loadRiderReservation,
  requestReservation,
  RESERVABLE_FLEET,
} from '../../support/server/reservations';
import {DEFAULT_BIKE_KEY, requestRide} from '../../support/server/rides';
import {
  collectChargedCents,
  loadDefaultBike,
  SECOND_BIKE,
  seedRiderWithCard,
  seedRideScenario,
  setMinute,
} from '../../support/server/rideScenario';
import {seedFleet, seedFleetAccess, seedUser} from '../../support/server/seed';
import {setUpServer} from '../../support/server/server';

const server = setUpServer();

beforeEach(() => seedRideScenario(server, RESERVABLE_FLEET));

async function collectRefusalReasons(requests: Promise<unknown>[]) {
  return (await Promise.allSettled(requests)).flatMap(result =>
    result.status === 'rejected' ? [getRefusalReason(result.reason)] : [],
  );
}

it('changes only status and reservedUntil of the bike', async () => {
  const bike = await loadDefaultBike(server);

  await requestReservation(server);

  expect(await loadDefaultBike(server)).toEqual({
    ...bike,
    status: 'reserved',
    reservedUntil: Date.parse('2027-05-10T08:10:00Z'),
  });
});

it('charges nothing', async () => {
  await requestReservation(server);

  expect(await collectChargedCents(server)).toEqual([]);
});

describe('in a fleet that closes at 08:05', () => {
  const closingFleet = {
    ...RESERVABLE_FLEET,
    fleet: {hours: [{weekday: 1, open: '07:00', close: '08:05'}]},
  };

  beforeEach(() => seedFleet(server, closingFleet));

  it('sets expiresAt to the closing time', async () => {
    expect((await requestReservation(server)).expiresAt).toBe(
      Date.parse('2027-05-10T08:05:00Z'),
    );
  });

  it('refuses the holder of a revoked reservation after another rider has reserved its bike', async () => {
    await seedRiderWithCard(server, 'other');
    await requestReservation(server);
    await getBikeRef(server.firestore, DEFAULT_BIKE_KEY).update({
      status: 'available',
    });
    setMinute(server, 1);
    await requestReservation(server, 'other');

    await expectRefusal(requestRide(server), 'bike_unavailable');
  });
});

describe('requirements', () => {
  it('needs reservationMinutes in the pricing', async () => {
    await seedFleet(server);

    await expectRefusal(requestReservation(server), 'reservation_not_offered');
  });

  it.each([
    ['fleet_not_found' as const, {private: true}],
    ['id_required' as const, {requiresId: true}],
    [
      'fleet_closed' as const,
      {hours: [{weekday: 3, open: '07:00', close: '08:00'}]},
    ],
  ])('refuses with %s like a start', async (reason, fleet) => {
    await seedFleet(server, {...RESERVABLE_FLEET, fleet});

    await expectRefusal(requestReservation(server), reason);
  });

  it.each([
    ['agreement_required', {agreementVersion: null}],
    ['balance_outstanding', {outstandingBalanceCents: 100}],
    ['payment_method_required', {}],
  ] as const)('refuses with %s like a start', async (reason, user) => {
    await seedUser(server, {id: 'other', ...user});

    await expectRefusal(requestReservation(server, 'other'), reason);
  });

  it('needs a card that the processor approves', async () => {
    await seedCard(server, 'rider', TEST_CARDS.frozen);

    await expectRefusal(requestReservation(server), 'card_declined');
  });
});

describe('limits', () => {
  it('allows none during a ride', async () => {
    await requestRide(server, 'rider', SECOND_BIKE);

    await expectRefusal(requestReservation(server), 'ride_in_progress');
  });

  it('allows one at a time', async () => {
    await requestReservation(server, 'rider', SECOND_BIKE);

    await expectRefusal(requestReservation(server), 'reservation_exists');
  });

  it('ignores a reservation in a fleet to which the rider has lost access', async () => {
    await seedFleet(server, {
      ...RESERVABLE_FLEET,
      fleet: {id: 'fleet-2', private: true},
    });
    await seedFleetAccess(server, 'rider', 'fleet-2');
    await requestReservation(server, 'rider', {fleetId: 'fleet-2'});
    await getFleetAccessRef(server.firestore, 'rider', 'fleet-2').delete();

    expect((await requestReservation(server)).fleetId).toBe('fleet-1');
  });

  it('allows three an hour, expired and cancelled ones included', async () => {
    await requestReservation(server);
    setMinute(server, 10);
    await requestReservation(server);
    setMinute(server, 20);
    const {id} = await requestReservation(server);
    await cancelReservation(server.dependencies, 'rider', {reservationId: id});

    await expectRefusal(requestReservation(server), 'rate_limited', {
      retryAfterSeconds: 2400,
    });
    setMinute(server, 60);
    expect(await requestReservation(server)).toMatchObject({bikeCode: '04217'});
  });
});

describe('repeats', () => {
  it('does not extend a reservation when its bike is requested again', async () => {
    const reservation = await requestReservation(server);
    setMinute(server, 9);

    expect(await requestReservation(server)).toEqual(reservation);
  });

  it('does not renew an expired reservation for its own requestId', async () => {
    const request = {requestId: 'request-1'};
    const reservation = await requestReservation(server, 'rider', request);
    setMinute(server, 11);

    expect(await requestReservation(server, 'rider', request)).toEqual(
      reservation,
    );
  });

  it('returns one reservation to simultaneous requests for one bike', async () => {
    const [first, second] = await Promise.all([
      requestReservation(server),
      requestReservation(server),
    ]);

    expect(second).toEqual(first);
  });
});

describe('races', () => {
  it('leaves exactly one holder when 10 reservations race 10 starts', async () => {
    const userIds = range(20).map(index => `rider-${index}`);
    for (const userId of userIds) {
      await seedRiderWithCard(server, userId);
    }

    const reasons = await collectRefusalReasons(
      userIds.map((userId, index) =>
        (index % 2 ? requestRide : requestReservation)(server, userId),
      ),
    );

    const rides = await server.firestore.collection('rides').get();
    const reservations = await server.firestore
      .collection('reservations')
      .get();
    expect(reasons).toEqual(Array(19).fill('bike_unavailable'));
    expect(rides.size + reservations.size).toBe(1);
  });

  it('gives one bike to a rider who reserves two at once', async () => {
    expect(
      await collectRefusalReasons([
        requestReservation(server),
        requestReservation(server, 'rider', SECOND_BIKE),
      ]),
    ).toEqual(['reservation_exists']);
  });

  it('leaves no reservation to a rider who starts another bike at the same time', async () => {
    await Promise.allSettled([
      requestReservation(server),
      requestRide(server, 'rider', SECOND_BIKE),
    ]);

    expect(await loadRiderReservation(server)).toBeNull();
    expect(await loadDefaultBike(server)).toMatchObject({status: 'available'});
  });
});
