import {screen} from '@testing-library/react-native';
import {createRectangle} from '../../../dev/seed/createGeofence';
import {getRideRef} from '../../../functions/src/data/rides';
import {pressButton} from '../../support/app/app';
import {
  advanceMinutes,
  endRide,
  launchAppInRide,
  moveRiderFromParkingArea,
  waitForChargedCents,
  waitForRideState,
} from '../../support/app/rideScreens';
import {setUpBackend} from '../../support/server/backend';
import {configureLock} from '../../support/server/lockSimulator';
import {submitOperatorAction} from '../../support/server/operatorPage';
import {
  DEFAULT_BLE_ID,
  getPositionEast,
} from '../../support/server/rideScenario';

const backend = setUpBackend();

const FEE_PROMPT = 'Ending here adds a $5.00 out-of-area fee.';

it('adds the fee line after the rider confirms it 60 m outside parking', async () => {
  const device = await launchAppInRide(backend);
  moveRiderFromParkingArea(device, 60);

  await pressButton('End ride');
  await screen.findByText(FEE_PROMPT);
  expect(await screen.findByText('Test Square')).toBeOnTheScreen();
  expect(screen.getByText('Parking 60 m away')).toBeOnTheScreen();

  await pressButton('Accept $5.00 fee');
  await pressButton('Lock and end ride');
  await pressButton('Skip');
  expect(await screen.findByText('Out-of-area fee')).toBeOnTheScreen();
  expect(await waitForChargedCents(backend)).toEqual([600]);
});

it('charges no fee 8 m outside a parking area', async () => {
  const device = await launchAppInRide(backend);
  moveRiderFromParkingArea(device, 8);

  await endRide();

  expect(await waitForChargedCents(backend)).toEqual([100]);
});

it('blocks ending outside the boundary until the rider is back inside', async () => {
  const device = await launchAppInRide(backend);
  moveRiderFromParkingArea(device, 3000);

  await pressButton('End ride');
  await screen.findByText('You can’t end your ride here');
  expect(screen.queryByText('Lock and end ride')).not.toBeOnTheScreen();

  moveRiderFromParkingArea(device, 0);
  expect(await screen.findByText('Lock and end ride')).toBeOnTheScreen();
});

it('ends without a fee when neither the phone nor the lock has a position', async () => {
  const device = await launchAppInRide(backend, {parkingAreas: []});
  await configureLock(backend, DEFAULT_BLE_ID, {position: null});
  device.location.setPosition(null);

  await endRide();

  expect(await waitForRideState(backend, 'ended')).toMatchObject({
    endPosition: null,
    totalCents: 100,
  });
});

it("asks for the fee when only the lock's position is outside parking", async () => {
  const device = await launchAppInRide(backend);
  device.location.setPosition(null);
  await configureLock(backend, DEFAULT_BLE_ID, {
    position: getPositionEast(500),
  });

  await pressButton('End ride');
  await screen.findByText(FEE_PROMPT);
  await pressButton('Accept $5.00 fee');
  await pressButton('Lock and end ride');

  expect(await waitForChargedCents(backend)).toEqual([600]);
});

it('stops the meter without showing "locked" when the lock stays open', async () => {
  await launchAppInRide(backend);
  advanceMinutes(backend, 10);
  await configureLock(backend, DEFAULT_BLE_ID, {fault: 'will_not_close'});

  await pressButton('End ride');
  await pressButton('Lock and end ride');
  await pressButton('Lock won’t close');
  await pressButton('End and report');
  await screen.findByText('How was your ride?');

  expect(screen.getByText(/The meter has stopped/)).toBeOnTheScreen();
  expect(screen.queryByText(/\blocked/i)).not.toBeOnTheScreen();
  expect(await waitForChargedCents(backend)).toEqual([400]);
  const {ticketId} = await waitForRideState(backend, 'ended');
  const {firestore} = backend;
  const [bike, ticket] = await firestore.getAll(
    firestore.doc('fleets/fleet-1/bikes/bike-04217'),
    firestore.doc(`tickets/${ticketId}`),
  );
  expect(bike?.get('status')).toBe('maintenance');
  expect(ticket?.get('state')).toBe('open');
});

it.each([
  ['at Pause', 0, 'Pause'],
  ['outside the boundary', 3000, 'End ride'],
])(
  'stops the meter of a lock that jams %s',
  async (_title, distanceMeters, button) => {
    moveRiderFromParkingArea(await launchAppInRide(backend), distanceMeters);
    await configureLock(backend, DEFAULT_BLE_ID, {fault: 'will_not_close'});

    await pressButton(button);
    await pressButton('Lock won’t close');
    await pressButton('End and report');

    expect(await screen.findByText('How was your ride?')).toBeOnTheScreen();
  },
);

it('blocks ending from a parking area when the bike is paused outside the boundary', async () => {
  const device = await launchAppInRide(backend);
  moveRiderFromParkingArea(device, 3000);
  await pressButton('Pause');
  await screen.findByText('Paused');
  moveRiderFromParkingArea(device, 0);

  await pressButton('End ride');

  expect(
    await screen.findByText(/The bike is paused outside/),
  ).toBeOnTheScreen();
});

it('shows the nearest valid end position in a no-parking zone offline', async () => {
  const device = await launchAppInRide(backend, {
    zones: [
      {kind: 'no_parking', polygon: createRectangle(getPositionEast(500), 200)},
    ],
  });
  device.network.setMode('offline');
  device.location.setPosition(getPositionEast(555));

  await pressButton('End ride');

  await screen.findByText('You can’t end your ride here');
  expect(screen.getByText('Nearest allowed spot: 50 m east')).toBeOnTheScreen();
});

it('shows "Park anywhere in the zone" for a free-floating fleet', async () => {
  await launchAppInRide(backend, {
    parkingAreas: [],
    fleet: {outOfAreaFeeCents: 0},
  });

  expect(
    await screen.findByText('Park anywhere in the zone'),
  ).toBeOnTheScreen();
});

it('shows a fee that was accepted offline on the waiting receipt', async () => {
  const device = await launchAppInRide(backend);
  device.network.setMode('offline');
  moveRiderFromParkingArea(device, 60);

  await pressButton('End ride');
  await pressButton('Accept $5.00 fee');
  await pressButton('Lock and end ride');
  await pressButton('Lock via Bluetooth');
  await pressButton('Skip');

  expect(await screen.findByText('Out-of-area fee')).toBeOnTheScreen();
});

it('opens Feedback when a failed End is retried from Active ride', async () => {
  const device = await launchAppInRide(backend);
  device.network.setMode('offline');
  await pressButton('End ride');
  await pressButton('Lock and end ride');
  await screen.findByText('Ride not ended yet');

  await pressButton('Back');
  await pressButton('Lock via Bluetooth');

  expect(await screen.findByText('How was your ride?')).toBeOnTheScreen();
});

it("ends at the phone's position after a manual close", async () => {
  await launchAppInRide(backend);
  const lock = backend.lockGateway.getLock(DEFAULT_BLE_ID);
  lock.configure({fault: 'closes_by_hand'});
  await pressButton('End ride');
  await pressButton('Lock and end ride');
  await screen.findByText('Close the lock by hand');

  lock.closeByHand();
  await pressButton('I’ve closed it');

  expect((await waitForRideState(backend, 'ended')).endParkingAreaId).toBe(
    'area-1',
  );
});

it('warns that the meter continues when reportAllowance is null', async () => {
  const device = await launchAppInRide(backend);
  const {id, revision} = await waitForRideState(backend, 'active');
  await getRideRef(backend.firestore, id).update({
    reportAllowance: null,
    revision: revision + 1,
  });
  await configureLock(backend, DEFAULT_BLE_ID, {fault: 'unreachable'});
  device.bluetoothLock.setFailure('powered_off');

  await pressButton('Pause');
  await pressButton('Lock won’t close');

  await screen.findByText('The meter keeps running');
  expect(screen.getByText('Open a ticket')).toBeOnTheScreen();
});

it('prompts for isAtBike when the lock closed without a position', async () => {
  await launchAppInRide(backend);
  backend.lockGateway.getLock(DEFAULT_BLE_ID).closeByHand();

  await pressButton('End ride');
  await pressButton('I’m somewhere else');
  await pressButton('Lock and end ride');

  expect((await waitForRideState(backend, 'ended')).endPosition).toBeNull();
});

it('offers "End anyway" for a paused ride whose lock is unreachable', async () => {
  const device = await launchAppInRide(backend);
  await pressButton('Pause');
  await screen.findByText('Resume');
  advanceMinutes(backend, 5);
  await configureLock(backend, DEFAULT_BLE_ID, {fault: 'unreachable'});
  device.bluetoothLock.setFailure('lock_not_found');
  await pressButton('End ride');
  await pressButton('Lock and end ride');

  await pressButton('End anyway');
  await pressButton('End and report');

  expect(await screen.findByText('How was your ride?')).toBeOnTheScreen();
});

it('shows that the ride has ended after end_ride from the operator page', async () => {
  await launchAppInRide(backend);
  const {id, fleetId, bikeId} = await waitForRideState(backend, 'active');

  await submitOperatorAction(backend, 'rides/endRide', {
    rideId: id,
    fleetId,
    bikeId,
  });

  expect(
    await screen.findByText(/The operator ended your ride/),
  ).toBeOnTheScreen();
});
