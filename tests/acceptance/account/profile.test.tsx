import {act, screen, waitFor} from '@testing-library/react-native';
import {createFakeDevice} from '../../../dev/fakes/fakeDevice';
import {getUserRef, loadUser} from '../../../functions/src/data/users';
import {
  fillField,
  launchApp,
  pressButton,
  pressControl,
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

it('parses a phone number without a country code in the region of the phone locale', async () => {
  const device = await openEditProfile();
  await act(async () => device.locale.setLanguageTag('en-GB'));

  await fillField('Phone (optional)', '020 7946 0958');
  await pressButton('Save');

  await screen.findByText('Profile saved.');
  expect((await loadUser(backend.firestore, 'rider')).phone).toBe(
    '+442079460958',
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

describe('language', () => {
  async function launchSignedInApp() {
    await seedUser(backend, {id: 'rider'});
    const device = await launchApp(backend, {userId: 'rider'});
    await pressTab('Profile');
    return device;
  }

  it("requests the sign-in mail in the phone's language", async () => {
    const device = createFakeDevice(backend);
    device.locale.setLanguageTag('fr-FR');
    await launchApp(backend, {device});

    await fillField(/e-?mail/i, 'new@example.com');
    await pressButton(/code/);

    expect((await waitForMail(backend, 'new@example.com')).subject).toMatch(
      /^\d{6} est votre code Anyspoke$/,
    );
  });

  it("follows a change of the phone's language", async () => {
    const device = await launchSignedInApp();

    act(() => device.locale.setLanguageTag('de-AT'));

    expect(await screen.findByRole('tab', {name: 'Fahrten'})).toBeOnTheScreen();
    await waitFor(async () =>
      expect(
        (await loadUser(backend.firestore, 'rider')).phoneLocale,
      ).toMatchObject({language: 'de', formatTag: 'de-AT'}),
    );
  });

  it('keeps the chosen language after an offline restart', async () => {
    const device = await launchSignedInApp();
    await pressButton('Language');
    await pressControl('radio', 'Español');
    await screen.findByRole('heading', {name: 'Idioma'});
    await waitFor(async () =>
      expect(await device.storage.getItem('persist:session')).toContain(
        'languageChoice',
      ),
    );

    device.network.setMode('offline');
    await restartApp(backend, device);

    expect(await screen.findByRole('tab', {name: 'Viajes'})).toBeOnTheScreen();
  });
});

it.each([
  ['Français', 'fr'],
  ['English', null],
])(
  'shows %s on the signed agreement when agreementLanguage is %s',
  async (expectedName, agreementLanguage) => {
    await seedUser(backend, {
      id: 'rider',
      languageChoice: 'de',
      agreementLanguage,
    });
    await launchApp(backend, {userId: 'rider'});

    await pressTab('Profil');
    await pressButton('Mietvertrag');

    expect(await screen.findByText(expectedName)).toBeOnTheScreen();
  },
);
