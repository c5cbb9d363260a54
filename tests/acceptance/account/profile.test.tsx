import {screen} from '@testing-library/react-native';
import {loadUser} from '../../../functions/src/data/users';
import {
  fillField,
  launchApp,
  pressButton,
  pressTab,
} from '../../support/app/app';
import {setUpBackend} from '../../support/server/backend';
import {waitForEmailCode} from '../../support/server/emailCode';
import {waitForMail} from '../../support/server/inbox';
import {seedUser} from '../../support/server/seed';

const backend = setUpBackend();

async function openEditProfile() {
  await seedUser(backend, {id: 'rider'});
  const device = await launchApp(backend, {userId: 'rider'});
  await pressTab('Profile');
  await pressButton(/Edit profile/);
  return device;
}

it('saves the name, and the phone number in E.164', async () => {
  await openEditProfile();

  await fillField('Full name', ' Renamed  Rider ');
  await fillField('Phone (optional)', '+1 (503) 555-0142');
  await pressButton('Save');

  expect(
    await screen.findByRole('button', {name: /Edit profile: Renamed Rider/}),
  ).toBeOnTheScreen();
  expect((await loadUser(backend.firestore, 'rider')).phone).toBe(
    '+15035550142',
  );
});

it('shows the failure and keeps the text when a save has no connection', async () => {
  const device = await openEditProfile();
  await fillField('Full name', 'Renamed Rider');
  device.network.setMode('offline');

  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'You’re offline. Check your connection and try again.',
  );
  expect(screen.getByLabelText('Full name')).toHaveDisplayValue(
    'Renamed Rider',
  );
});

it('changes the email with a code sent to the new address', async () => {
  await openEditProfile();

  await pressButton('Change email');
  await fillField('New email', 'Moved@Example.com');
  await pressButton('Send code');
  await fillField('Code', await waitForEmailCode(backend, 'moved@example.com'));

  expect(
    await screen.findByDisplayValue('moved@example.com'),
  ).toHaveAccessibleName('Email');
  expect((await waitForMail(backend, 'rider@example.com')).text).toContain(
    'now uses moved@example.com',
  );
});
