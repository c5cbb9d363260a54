import {screen} from '@testing-library/react-native';
import type {NetworkMode} from '../../../dev/fakes/fakeNetwork';
import {deleteAccount} from '../../../functions/src/account/deleteAccount';
import {getAccountDeletionsRef} from '../../../functions/src/data/users';
import {launchApp, pressButton, pressTab} from '../../support/app/app';
import {setUpBackend} from '../../support/server/backend';
import {findDocumentPaths} from '../../support/server/readDocuments';
import {seedUser} from '../../support/server/seed';
import {waitUntil} from '../../support/waitUntil';

const backend = setUpBackend();
// Not "rider", which `findDocumentPaths` would also match in unrelated paths and fields.
const userId = 'departing';

async function confirmDeletion(mode: NetworkMode = 'online') {
  const {network} = await launchApp(backend, {userId});
  await pressTab('Profile');
  await pressButton('Delete account');
  await screen.findByText('What we keep');
  await pressButton('Delete my account');
  network.setMode(mode);
  await pressButton('Yes, delete it');
}

function waitForErasure() {
  return waitUntil(
    async () => (await getAccountDeletionsRef(backend.firestore).get()).empty,
  );
}

it('erases every document of the user', async () => {
  await seedUser(backend, {id: userId});

  await confirmDeletion();

  expect(
    await screen.findByRole('button', {name: 'Send code'}),
  ).toBeOnTheScreen();
  await waitForErasure();
  expect(await findDocumentPaths(backend, /departing/)).toEqual([]);
});

it('disables "Keep my account" while the deletion is in flight', async () => {
  await seedUser(backend, {id: userId});

  await confirmDeletion('unresponsive');

  expect(screen.getByRole('button', {name: 'Keep my account'})).toBeDisabled();
});

it('gives the reason when a balance is unpaid', async () => {
  await seedUser(backend, {id: userId, outstandingBalanceCents: 400});

  await confirmDeletion();

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'You have an unpaid balance. Pay it under Wallet first.',
  );
});

it('signs the phone out when the account is deleted on another phone', async () => {
  await seedUser(backend, {id: userId});
  await launchApp(backend, {userId});
  await screen.findByRole('tab', {name: 'Map'});

  await deleteAccount(backend.dependencies, userId);
  await waitForErasure();

  expect(
    await screen.findByRole('button', {name: 'Send code'}),
  ).toBeOnTheScreen();
});
