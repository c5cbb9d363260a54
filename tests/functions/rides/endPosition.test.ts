import {expectRefusal} from '../../support/server/refusals';
import {
  endRide,
  requestRide,
  sendCommand,
  startActiveRide,
  submitEvent,
} from '../../support/server/rides';
import {
  getDefaultLock,
  getPositionEast,
  loadDefaultBike,
  operateOverBluetooth,
  seedRideScenario,
  setMinute,
} from '../../support/server/rideScenario';
import {setUpServer} from '../../support/server/server';
import {readReceipt} from '../../support/server/settlement';

const server = setUpServer();

const OUT_OF_AREA = getPositionEast(70);
const OUTSIDE_BOUNDARY = getPositionEast(2100);

async function startTenMinuteRide(overrides = {}) {
  await seedRideScenario(server, overrides);
  const ride = await startActiveRide(server);
  setMinute(server, 10);
  return ride;
}

it('charges no fee 8 m outside a parking area, even when one was confirmed', async () => {
  const ride = await endRide(server, await startTenMinuteRide(), {
    position: getPositionEast(18),
    confirmedFeeCents: 500,
  });

  expect(ride).toMatchObject({
    totalCents: 400,
    endParkingAreaId: 'area-1',
    needsReview: false,
  });
});

it('leaves the lock open 60 m outside a parking area until the fee is confirmed', async () => {
  const ride = await startTenMinuteRide();

  await expectRefusal(
    endRide(server, ride, {position: OUT_OF_AREA}),
    'out_of_area_fee_unconfirmed',
  );

  expect(getDefaultLock(server).getState()).toBe('open');
});

it('adds a confirmed fee outside the daily cap', async () => {
  const ride = await startTenMinuteRide();
  setMinute(server, 90);

  await endRide(server, ride, {position: OUT_OF_AREA, confirmedFeeCents: 500});

  const receipt = await readReceipt(server, ride.id);
  expect(receipt.lines.at(-1)).toMatchObject({
    kind: 'out_of_area_fee',
    cents: 500,
  });
  expect(receipt.totalCents).toBe(2000);
});

it('refuses to end outside the boundary', async () => {
  await expectRefusal(
    endRide(server, await startTenMinuteRide(), {
      position: OUTSIDE_BOUNDARY,
      confirmedFeeCents: 500,
    }),
    'outside_boundary',
  );
});

it('ends inside the boundary of a fleet that has no parking areas', async () => {
  const ride = await startTenMinuteRide({parkingAreas: []});
  await expectRefusal(endRide(server, ride), 'out_of_area_fee_unconfirmed');

  const endedRide = await endRide(server, ride, {confirmedFeeCents: 500});

  expect(endedRide).toMatchObject({state: 'ended', totalCents: 900});
});

it('asks for no confirmation when the fee is 0', async () => {
  const ride = await startTenMinuteRide({fleet: {outOfAreaFeeCents: 0}});

  const endedRide = await endRide(server, ride, {position: OUT_OF_AREA});

  expect(endedRide).toMatchObject({totalCents: 400, needsReview: false});
});

it('checks the position of the lock when the phone has none', async () => {
  const ride = await startTenMinuteRide();
  getDefaultLock(server).configure({position: OUT_OF_AREA});

  await expectRefusal(
    endRide(server, ride, {position: null}),
    'out_of_area_fee_unconfirmed',
  );
});

it('ends without a fee and marks the ride when there is no position at all', async () => {
  const ride = await endRide(server, await startTenMinuteRide(), {
    position: null,
  });

  expect(ride).toMatchObject({
    totalCents: 400,
    endPosition: null,
    reviewReasons: ['no_end_position'],
  });
});

it('marks the ride when the lock is far from the phone', async () => {
  const ride = await startTenMinuteRide();
  getDefaultLock(server).configure({position: getPositionEast(900)});

  expect(await endRide(server, ride)).toMatchObject({
    totalCents: 400,
    reviewReasons: ['position_mismatch'],
  });
});

it('shows the bike at the position of its lock, not of the phone that ended the ride', async () => {
  const ride = await startTenMinuteRide();
  getDefaultLock(server).configure({position: getPositionEast(900)});

  await endRide(server, ride);

  expect(await loadDefaultBike(server)).toMatchObject(getPositionEast(900));
});

it('accepts a signed end from outside the boundary, with no fee and a mark', async () => {
  await seedRideScenario(server);
  const session = await requestRide(server);
  await sendCommand(server, session.ride, 'unlock');
  setMinute(server, 10);
  const event = operateOverBluetooth(server, session, 'end', {
    position: OUTSIDE_BOUNDARY,
  });

  const {ride} = await submitEvent(server, session.ride, event);

  expect(ride).toMatchObject({
    totalCents: 400,
    reviewReasons: ['outside_boundary'],
  });
});

it.each([
  {position: OUT_OF_AREA, confirmedFeeCents: 500},
  {position: OUTSIDE_BOUNDARY, confirmedFeeCents: 0},
])(
  'does not judge an end by where the rider repeats it after a lost reply: %j',
  async endDetails => {
    const ride = await startTenMinuteRide();
    getDefaultLock(server).configure({fault: 'lost_reply'});
    await expectRefusal(endRide(server, ride), 'lock_unreachable');
    getDefaultLock(server).configure({fault: null});
    setMinute(server, 13);

    const endedRide = await endRide(server, ride, endDetails);

    expect(endedRide).toMatchObject({state: 'ended', totalCents: 400});
  },
);
