import {screen} from '@testing-library/react-native';
import {launchApp, restartApp} from '../support/app';
import {setUpBackend} from '../support/backend';
import {seedUser} from '../support/seed';

const backend = setUpBackend();

it('stays signed in after a restart without a connection', async () => {
  const user = await seedUser(backend);
  const device = await launchApp(backend, {userId: user.id});
  await screen.findByRole('tab', {name: 'Trips'});

  device.network.setMode('offline');
  await restartApp(backend, device);

  expect(await screen.findByRole('tab', {name: 'Trips'})).toBeOnTheScreen();
});
