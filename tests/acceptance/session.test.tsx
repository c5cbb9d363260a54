import {screen} from '@testing-library/react-native';
import {getUserRef} from '../../functions/src/data/users';
import {launchApp, restartApp} from '../support/app/app';
import {setUpBackend} from '../support/server/backend';
import {seedUser} from '../support/server/seed';

const backend = setUpBackend();

it('stays signed in after a restart without a connection', async () => {
  const user = await seedUser(backend);
  const device = await launchApp(backend, {userId: user.id});
  await screen.findByRole('tab', {name: 'Trips'});

  device.network.setMode('offline');
  await restartApp(backend, device);

  expect(await screen.findByRole('tab', {name: 'Trips'})).toBeOnTheScreen();
});

it('stays signed in while the user document is invalid', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const user = await seedUser(backend);
  const userRef = getUserRef(backend.firestore, user.id);
  await userRef.update({walletBalanceCents: 0.5});
  await launchApp(backend, {userId: user.id});
  await screen.findByRole('button', {name: 'Try again'});

  await userRef.update({walletBalanceCents: 50});

  expect(await screen.findByRole('tab', {name: 'Trips'})).toBeOnTheScreen();
});
