import {screen} from '@testing-library/react-native';
import {CURRENT_AGREEMENT_VERSION} from '../../../domain/account/user';
import {SECOND_MS} from '../../../domain/time';
import {getUsersRef} from '../../../functions/src/data/users';
import {
  fillField,
  launchApp,
  pressButton,
  restartApp,
} from '../../support/app/app';
import {
  completeAgreement,
  completeContactInfo,
  completeOnboarding,
  requestCodeInApp,
  signInWithEmail,
} from '../../support/app/onboarding';
import {setUpBackend} from '../../support/server/backend';
import {
  getIncorrectCode,
  waitForEmailCode,
} from '../../support/server/emailCode';
import {seedUser} from '../../support/server/seed';

const backend = setUpBackend();

async function expectMapTab() {
  expect(await screen.findByRole('tab', {name: 'Map'})).toBeOnTheScreen();
}

it('takes a new rider from an email address to the map', async () => {
  await launchApp(backend);

  await signInWithEmail(backend, ' New.Rider@Example.com ');
  await completeOnboarding('New Rider');

  await expectMapTab();
  const {docs} = await getUsersRef(backend.firestore).get();
  expect(docs.map(user => user.data())).toMatchObject([
    {
      email: 'new.rider@example.com',
      name: 'New Rider',
      agreementVersion: CURRENT_AGREEMENT_VERSION,
      agreementSignedName: 'New Rider',
      agreementSignedAt: expect.any(Number),
    },
  ]);
});

it('shows the remaining attempt count after an incorrect code', async () => {
  await launchApp(backend);
  const code = await requestCodeInApp(backend, 'rider@example.com');

  await fillField('Code', getIncorrectCode(code));

  expect(
    await screen.findByText('That code isn’t right. 4 attempts left.'),
  ).toBeOnTheScreen();
});

it('offers a resend only after 30 seconds', async () => {
  const device = await launchApp(backend);
  await requestCodeInApp(backend, 'rider@example.com');
  expect(
    screen.queryByRole('button', {name: 'Resend code'}),
  ).not.toBeOnTheScreen();

  device.clock.advanceTime(30 * SECOND_MS);

  expect(
    await screen.findByRole('button', {name: 'Resend code'}),
  ).toBeEnabled();
});

it('accepts the code after a restart within 10 minutes', async () => {
  const {email} = await seedUser(backend);
  const device = await launchApp(backend);
  const code = await requestCodeInApp(backend, email);
  backend.clock.advanceTime(599 * SECOND_MS);

  await restartApp(backend, device);
  await fillField('Code', code);

  await expectMapTab();
});

it('opens the email form after a restart once the code has expired', async () => {
  const device = await launchApp(backend);
  await requestCodeInApp(backend, 'rider@example.com');
  backend.clock.advanceTime(600 * SECOND_MS);

  await restartApp(backend, device);

  expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
});

it('accepts the emailed code when the reply to its request was lost', async () => {
  const {email} = await seedUser(backend);
  const device = await launchApp(backend);
  device.network.setMode('losing_replies');
  await fillField('Email', email);
  await pressButton('Send code');

  await pressButton('I already have a code');
  device.network.setMode('online');
  await fillField('Code', await waitForEmailCode(backend, email));

  await expectMapTab();
});

it('resumes at the agreement after a restart', async () => {
  const device = await launchApp(backend);
  await signInWithEmail(backend, 'new.rider@example.com');
  await completeContactInfo('New Rider');
  await screen.findByLabelText('Signature');

  await restartApp(backend, device);

  expect(await screen.findByText('Step 2 of 3')).toBeOnTheScreen();
});

it('requires both the typed name and the checkbox', async () => {
  const user = await seedUser(backend, {agreementVersion: null});
  await launchApp(backend, {userId: user.id});

  await pressButton('Sign and continue');

  expect(
    await screen.findByText('Type your full name to sign.'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Check the box to agree.')).toBeOnTheScreen();
});

it('refuses "." as a signature', async () => {
  const user = await seedUser(backend, {agreementVersion: null});
  await launchApp(backend, {userId: user.id});

  await completeAgreement('.');

  expect(
    await screen.findByText('Type your full name to sign.'),
  ).toBeOnTheScreen();
});

it('asks only for a new signature when the agreement version changes', async () => {
  const user = await seedUser(backend, {agreementVersion: '2026-01'});
  await launchApp(backend, {userId: user.id});
  await screen.findByText(/We’ve updated the agreement/);

  await completeAgreement('Test Rider');

  await expectMapTab();
});

it('lets a rider sign out during onboarding', async () => {
  const user = await seedUser(backend, {name: ''});
  await launchApp(backend, {userId: user.id});
  await screen.findByText('About you');

  await pressButton('Sign out');
  await pressButton('Yes, sign out');

  expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
});
