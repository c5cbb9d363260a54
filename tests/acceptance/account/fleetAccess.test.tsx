import {screen} from '@testing-library/react-native';
import {launchApp} from '../../support/app/app';
import {setUpBackend} from '../../support/server/backend';
import {submitOperatorAction} from '../../support/server/operatorPage';
import {seedFleet, seedUser} from '../../support/server/seed';

const backend = setUpBackend();

it('shows the bikes of a private fleet that the operator page granted', async () => {
  await seedUser(backend);
  await seedFleet(backend, {fleet: {private: true}});

  await submitOperatorAction(backend, 'fleet-access/grantAccess', {
    userId: 'rider',
    fleetId: 'fleet-1',
  });
  await launchApp(backend, {userId: 'rider'});

  expect(
    await screen.findByRole('button', {name: /^E-bike 04217/}),
  ).toBeOnTheScreen();
});
