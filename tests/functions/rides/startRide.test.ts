import {
  consumeRateLimit,
  countRemainingUses,
} from '../../../functions/src/core/rateLimit';
import {runTransaction} from '../../../functions/src/core/transaction';
import {getPhotoRef} from '../../../functions/src/data/photos';
import {getRidesRef} from '../../../functions/src/data/rides';
import {getUserRef} from '../../../functions/src/data/users';
import {
  seedCard,
  setProcessorFault,
  TEST_CARDS,
} from '../../support/server/payments';
import {expectRefusal} from '../../support/server/refusals';
import {
  endRide,
  requestRide,
  sendCommand,
  startActiveRide,
} from '../../support/server/rides';
import {
  collectChargedCents,
  loadDefaultBike,
  operateOverBluetooth,
  SECOND_BIKE,
  seedRiderWithCard,
  seedRideScenario,
  setMinute,
} from '../../support/server/rideScenario';
import {setUpServer} from '../../support/server/server';

const server = setUpServer();

it('returns an unlocking ride whose token lasts 5 minutes, and reserves the bike', async () => {
  await seedRideScenario(server);

  const {ride} = await requestRide(server);

  expect(ride).toMatchObject({
    state: 'unlocking',
    startedAt: null,
    unlockTokenExpiresAt: Date.parse('2027-05-10T08:05:00Z'),
  });
  expect((await loadDefaultBike(server)).status).toBe('reserved');
});

it.each([
  ['agreement_required', {agreementVersion: '2020-01'}],
  ['balance_outstanding', {outstandingBalanceCents: 400}],
  ['payment_method_required', {defaultPaymentMethodId: null}],
] as const)('refuses with %s for the user %j', async (reason, user) => {
  await seedRideScenario(server);
  await getUserRef(server.firestore, 'rider').update(user);

  await expectRefusal(requestRide(server), reason);
});

it.each([
  {reason: 'id_required' as const, fleet: {requiresId: true}},
  {reason: 'fleet_not_found' as const, fleet: {private: true}},
  {reason: 'start_photo_required' as const, fleet: {requiresPhotos: true}},
  {
    reason: 'fleet_closed' as const,
    fleet: {hours: [{weekday: 2, open: '07:00', close: '22:00'}]},
  },
])('refuses with $reason for the fleet $fleet', async ({reason, fleet}) => {
  await seedRideScenario(server, {fleet});

  await expectRefusal(requestRide(server), reason);
});

it.each(['reserved', 'in_use', 'maintenance'] as const)(
  'refuses a bike whose status is %s',
  async status => {
    await seedRideScenario(server, {bikes: [{status}]});

    await expectRefusal(requestRide(server), 'bike_unavailable');
  },
);

it('refuses a bike that does not exist', async () => {
  await seedRideScenario(server);

  await expectRefusal(
    requestRide(server, 'rider', {bikeId: 'missing'}),
    'bike_unavailable',
  );
});

it('leaves the bike available when the card is declined', async () => {
  await seedRideScenario(server);
  await seedCard(server, 'rider', TEST_CARDS.frozen);

  await expectRefusal(requestRide(server), 'card_declined');

  expect((await loadDefaultBike(server)).status).toBe('available');
});

it('refuses the 31st start in an hour, counting declined ones', async () => {
  await seedRideScenario(server);
  await seedCard(server, 'rider', TEST_CARDS.frozen);
  await runTransaction(server.firestore, transaction =>
    consumeRateLimit(
      transaction,
      server.dependencies,
      'startAndReserveRequests',
      'rider',
      29,
    ),
  );
  await expectRefusal(requestRide(server), 'card_declined');

  await expectRefusal(requestRide(server), 'rate_limited', {
    retryAfterSeconds: 3600,
  });
});

it('counts a start that is refused with fleet_not_found', async () => {
  await seedRideScenario(server, {fleet: {private: true}});

  await expectRefusal(requestRide(server), 'fleet_not_found');

  expect(
    await countRemainingUses(
      server.dependencies,
      'startAndReserveRequests',
      'rider',
    ),
  ).toBe(29);
});

it('creates no ride when the card verification has an unknown outcome', async () => {
  await seedRideScenario(server);
  await setProcessorFault(server, {operation: 'verify', kind: 'server_error'});

  await expectRefusal(requestRide(server), 'processor_timeout');

  expect((await getRidesRef(server.firestore).get()).size).toBe(0);
});

it('stores startPhotoUrl before the photo is uploaded', async () => {
  await seedRideScenario(server, {fleet: {requiresPhotos: true}});

  const {ride} = await requestRide(server, 'rider', {startPhotoId: 'photo-1'});

  expect(ride.startPhotoUrl).toBe(
    getPhotoRef(server.firestore, 'rider', 'photo-1').path,
  );
});

it('returns the first ride for a repeated request id, also after it has ended', async () => {
  await seedRideScenario(server);
  const request = {requestId: 'request-1'};
  const ride = await startActiveRide(server, 'rider', request);
  await endRide(server, ride);

  const repeat = await requestRide(server, 'rider', request);

  expect(repeat.ride).toMatchObject({id: ride.id, state: 'ended'});
});

it('returns the first ride for a repeated request id after the fleet has become invalid', async () => {
  await seedRideScenario(server);
  const {ride} = await requestRide(server, 'rider', {requestId: 'request-1'});
  await server.firestore.doc('fleets/fleet-1').update({timezone: 'Mars'});

  const repeat = await requestRide(server, 'rider', {requestId: 'request-1'});

  expect(repeat.ride.id).toBe(ride.id);
});

it('does not return the ride to another user with the same request id', async () => {
  await seedRideScenario(server);
  await seedRiderWithCard(server, 'other');
  await requestRide(server, 'rider', {requestId: 'request-1'});

  await expectRefusal(
    requestRide(server, 'other', {requestId: 'request-1'}),
    'bike_unavailable',
  );
});

it('returns the paused ride to a rider who starts their own bike, with no second unlock fee', async () => {
  await seedRideScenario(server);
  const ride = await startActiveRide(server);
  setMinute(server, 10);
  await sendCommand(server, ride, 'pause');

  const repeat = await requestRide(server);
  await endRide(server, repeat.ride);

  expect(repeat.ride).toMatchObject({id: ride.id, state: 'paused'});
  expect(await collectChargedCents(server)).toEqual([400]);
});

it('refuses a second bike during a ride', async () => {
  await seedRideScenario(server);
  await startActiveRide(server);

  await expectRefusal(
    requestRide(server, 'rider', SECOND_BIKE),
    'ride_in_progress',
  );
});

it('starts a second bike when the first lock has ended its ride unreported', async () => {
  await seedRideScenario(server);
  const session = await requestRide(server);
  operateOverBluetooth(server, session, 'unlock');
  operateOverBluetooth(server, session, 'end');

  const {ride} = await requestRide(server, 'rider', SECOND_BIKE);

  expect(ride).toMatchObject({bikeCode: '00002', state: 'unlocking'});
});
