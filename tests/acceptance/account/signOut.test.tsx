import {screen, waitFor} from '@testing-library/react-native';
import {createFakeDevice} from '../../../dev/fakes/fakeDevice';
import {createMemoryStorage} from '../../../dev/fakes/memoryStorage';
import {DEFAULT_LOCALE} from '../../../domain/localization/locale';
import {DAY_MS} from '../../../domain/time';
import {launchApp, pressButton, pressTab} from '../../support/app/app';
import {signInWithEmail} from '../../support/app/onboarding';
import {launchAppInRide, waitForRideState} from '../../support/app/rideScreens';
import {setUpBackend} from '../../support/server/backend';
import {seedUser} from '../../support/server/seed';
import {INITIAL_TIME_MS} from '../../support/server/server';

const backend = setUpBackend();

async function openSignOutDialog() {
  await pressTab('Profile');
  await pressButton('Sign out');
}

async function signOut() {
  await openSignOutDialog();
  await pressButton('Yes, sign out');
  await screen.findByRole('button', {name: 'Send code'});
}

it('clears the stored data, the keychain and the reminders', async () => {
  const storage = createMemoryStorage();
  const keychain = createMemoryStorage();
  const device = createFakeDevice({...backend, storage, keychain});
  const user = await seedUser(backend, {id: 'departing'});
  await launchApp(backend, {userId: user.id, device});
  await waitFor(() =>
    expect(JSON.stringify(storage.getItems())).toContain('departing'),
  );
  await keychain.setItem('lockTokens', '{}');
  await device.reminders.replaceReminders(DEFAULT_LOCALE, 'ride', [
    {
      id: 'reminder',
      title: 'Title',
      body: 'Body',
      target: {kind: 'ride'},
      triggerAt: INITIAL_TIME_MS + DAY_MS,
    },
  ]);

  await signOut();

  await waitFor(() =>
    expect(JSON.stringify(storage.getItems())).not.toContain('departing'),
  );
  expect(keychain.getItems()).toEqual({});
  expect(device.reminders.getReminders()).toEqual([]);
});

it('lets the same rider sign in again without onboarding', async () => {
  const user = await seedUser(backend);
  await launchApp(backend, {userId: user.id});
  await signOut();

  await signInWithEmail(backend, user.email);

  expect(await screen.findByRole('tab', {name: 'Map'})).toBeOnTheScreen();
});

describe('during a ride with a queued event', () => {
  async function pauseRideOffline() {
    const device = await launchAppInRide(backend);
    device.network.setMode('offline');
    await pressButton('Pause');
    await pressButton(/via Bluetooth/);
    await screen.findByRole('button', {name: 'Resume'});
    await pressButton('Back');
    return device;
  }

  it('refuses a sign-out that would discard the queue', async () => {
    const device = await pauseRideOffline();

    await openSignOutDialog();
    await screen.findByText('Finish your ride first');
    device.network.setMode('online');

    expect(
      screen.queryByRole('button', {name: 'Yes, sign out'}),
    ).not.toBeOnTheScreen();
    expect((await waitForRideState(backend, 'paused')).userId).toBe('rider');
  });

  it('refuses to delete the account', async () => {
    await pauseRideOffline();

    await pressTab('Profile');
    await pressButton('Delete account');

    expect(
      await screen.findByText(/once your ride has ended/),
    ).toBeOnTheScreen();
    expect(
      screen.getByRole('button', {name: 'Delete my account'}),
    ).toBeDisabled();
  });
});
