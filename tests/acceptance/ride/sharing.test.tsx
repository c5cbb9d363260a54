import {screen} from '@testing-library/react-native';
import {
  getLocationSharesRef,
  getRideRef,
} from '../../../functions/src/data/rides';
import {createLocationShare} from '../../../functions/src/rides/locationShares/createLocationShare';
import {revokeLocationShare} from '../../../functions/src/rides/locationShares/revokeLocationShare';
import {fillField, launchApp, pressButton} from '../../support/app/app';
import {endRide, launchAppInRide} from '../../support/app/rideScreens';
import {buildRide} from '../../support/builders/ride';
import {setUpBackend} from '../../support/server/backend';
import {seedUser} from '../../support/server/seed';
import {INITIAL_TIME_MS} from '../../support/server/server';
import {waitUntil} from '../../support/waitUntil';

const backend = setUpBackend();

beforeEach(() => seedUser(backend, {id: 'viewer'}));

async function loadShare() {
  return (await getLocationSharesRef(backend.firestore).get()).docs[0]?.data();
}

async function startSharedRide() {
  const device = await launchAppInRide(backend);
  await pressButton(/Share location/);
  await fillField('Their email', 'Viewer@example.com ');
  await pressButton('Start sharing');
  await waitUntil(async () => (await loadShare())?.lastLat);
  return device;
}

describe('the rider', () => {
  it('enables background location updates', async () => {
    const {location} = await startSharedRide();

    expect(location.areBackgroundUpdatesEnabled()).toBe(true);
  });

  it('writes a position at most every 10 s', async () => {
    const {clock, location} = await startSharedRide();
    const writtenLatitudes: unknown[] = [];
    const unsubscribe = getLocationSharesRef(backend.firestore).onSnapshot(
      ({docs}) => writtenLatitudes.push(docs[0]?.data().lastLat),
    );
    await waitUntil(() => writtenLatitudes.length);

    location.setPosition({lat: 1, lng: 1});
    location.setPosition({lat: 2, lng: 2});
    await waitUntil(() => {
      clock.advanceTime(10_000);
      return writtenLatitudes.includes(2);
    });
    unsubscribe();

    expect(writtenLatitudes).not.toContain(1);
  });

  it('stops sharing with a viewer', async () => {
    const {location} = await startSharedRide();

    await pressButton('Stop sharing with viewer@example.com');

    await waitUntil(async () => (await loadShare())?.active === false);
    expect((await loadShare())?.lastLat).toBeNull();
    expect(location.areBackgroundUpdatesEnabled()).toBe(false);
  });

  it('sends no position after Stop was pressed offline', async () => {
    const {location, network} = await startSharedRide();
    network.setMode('offline');

    await pressButton('Stop sharing with viewer@example.com');
    await waitUntil(() => !location.areBackgroundUpdatesEnabled());
    network.setMode('online');

    await waitUntil(async () => (await loadShare())?.active === false);
    expect(location.areBackgroundUpdatesEnabled()).toBe(false);
  });

  it('stops sharing by ending the ride', async () => {
    const {location} = await startSharedRide();
    await pressButton('Back');

    await endRide();

    expect(await loadShare()).toMatchObject({active: false, lastLat: null});
    expect(location.areBackgroundUpdatesEnabled()).toBe(false);
  });
});

describe('the viewer', () => {
  let shareId: string;

  beforeEach(async () => {
    const {dependencies, firestore} = backend;
    await seedUser(backend, {id: 'rider'});
    await getRideRef(firestore, 'ride-1').set(buildRide());
    ({shareId} = await createLocationShare(dependencies, 'rider', {
      requestId: 'request-1',
      rideId: 'ride-1',
      email: 'viewer@example.com',
    }));
    await launchApp(backend, {userId: 'viewer'});
    await pressButton(/^Alerts/);
    await pressButton(/Test Rider is sharing a ride with you/);
    await screen.findByText('Waiting for Test Rider');
    await getLocationSharesRef(firestore)
      .doc(shareId)
      .update({lastLat: 1, lastLng: 1, updatedAt: INITIAL_TIME_MS - 180_000});
    await screen.findByLabelText('Location of Test Rider');
  });

  it('sees the age of the latest position', () => {
    expect(screen.getByText('Updated 3 minutes ago')).toBeOnTheScreen();
  });

  it('sees no position after the share is revoked', async () => {
    await revokeLocationShare(backend.dependencies, 'rider', {shareId});

    await screen.findByText('Sharing has ended');
    expect(
      screen.queryByLabelText('Location of Test Rider'),
    ).not.toBeOnTheScreen();
  });
});
