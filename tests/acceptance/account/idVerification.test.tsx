import {screen, waitFor} from '@testing-library/react-native';
import {launchApp, pressButton, pressTab} from '../../support/app/app';
import {setUpBackend} from '../../support/server/backend';
import {submitIdPhotos} from '../../support/server/idCheck';
import {submitOperatorAction} from '../../support/server/operatorPage';
import {seedCard} from '../../support/server/payments';
import {seedFleet, seedUser} from '../../support/server/seed';
import {readNotifications} from '../../support/server/supportRequests';

const backend = setUpBackend();
const userId = 'rider';

beforeEach(() => seedUser(backend, {id: userId}));

async function openIdVerification() {
  const device = await launchApp(backend, {userId});
  await pressTab('Profile');
  await pressButton(/ID verification/);
  return device;
}

async function submitBothPhotos() {
  await pressButton('Take photo: Front of your ID');
  await pressButton('Take photo: Selfie');
  await pressButton('Submit for review');
}

describe('Start at a fleet with requiresId', () => {
  beforeEach(async () => {
    await seedFleet(backend, {fleet: {requiresId: true}});
    await seedCard(backend, userId);
    await launchApp(backend, {userId});
    await pressButton(/^E-bike 04217/);
    await pressButton('Start ride');
  });

  it('opens ID verification', async () => {
    expect(
      await screen.findByRole('heading', {name: 'ID verification'}),
    ).toBeOnTheScreen();
  });

  it('is enabled after the ID is verified', async () => {
    await submitBothPhotos();
    await screen.findByText('We’re reviewing your ID');
    await submitOperatorAction(backend, 'id-checks/verifyId', {userId});
    await screen.findByText('You’re verified');
    await pressButton('Back to the bike');

    expect(
      await screen.findByRole('button', {name: 'Start ride'}),
    ).toBeEnabled();
    expect(
      screen.queryByRole('button', {name: 'Verify ID'}),
    ).not.toBeOnTheScreen();
  });
});

it('accepts new photos after a rejection with a reason', async () => {
  await submitIdPhotos(backend, userId);
  await openIdVerification();

  await submitOperatorAction(backend, 'id-checks/rejectId', {
    userId,
    rejectionReason: 'The photo is blurred.',
  });
  await screen.findByText('The photo is blurred.');
  await submitBothPhotos();

  expect(await screen.findByText('We’re reviewing your ID')).toBeOnTheScreen();
});

it('marks the notification as read when its result is on screen', async () => {
  await submitIdPhotos(backend, userId);
  await openIdVerification();

  await submitOperatorAction(backend, 'id-checks/verifyId', {userId});

  await waitFor(async () =>
    expect(await readNotifications(backend)).toMatchObject([
      {readAt: expect.any(Number)},
    ]),
  );
});
