import {screen} from '@testing-library/react-native';
import {getUserRef, loadUser} from '../../../functions/src/data/users';
import {
  fillField,
  launchApp,
  pressButton,
  pressTab,
  restartApp,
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

it('saves normalized contact info', async () => {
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

it('keeps a phone number that another phone saved during an edit of the name', async () => {
  await openEditProfile();
  await fillField('Full name', 'Renamed Rider');
  await getUserRef(backend.firestore, 'rider').update({phone: '+442079460958'});
  await screen.findByDisplayValue('+44 20 7946 0958');

  await pressButton('Save');

  await screen.findByText('Profile saved.');
  expect(await loadUser(backend.firestore, 'rider')).toMatchObject({
    name: 'Renamed Rider',
    phone: '+442079460958',
  });
});

it('accepts the code of an email change after a restart', async () => {
  const device = await openEditProfile();
  await pressButton('Change email');
  await fillField('New email', 'moved@example.com');
  await pressButton('Send code');
  await screen.findByLabelText('Code');
  const code = await waitForEmailCode(backend, 'moved@example.com');

  await restartApp(backend, device);
  await fillField('Code', code);

  expect(
    await screen.findByDisplayValue('moved@example.com'),
  ).toHaveAccessibleName('Email');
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
