import {waitFor} from '@testing-library/react-native';
import type * as FirestoreSdk from 'firebase/firestore';
import {pressButton} from '../../support/app/app';
import {expectText, launchAppAtTabs} from '../../support/app/walletScreens';
import {buildLedgerEntry, buildReceipt} from '../../support/builders/payment';
import {setUpBackend} from '../../support/server/backend';
import {seedUser} from '../../support/server/seed';

const mockReadPaths = new Set<string>();

// Records the path of each document that a query returns, and changes no behaviour.
jest.mock('firebase/firestore', () => {
  const sdk = jest.requireActual<typeof FirestoreSdk>('firebase/firestore');
  function recordPaths<Snapshot>(snapshot: Snapshot) {
    if (snapshot instanceof sdk.QuerySnapshot) {
      snapshot.forEach(({ref}) => mockReadPaths.add(ref.path));
    }
    return snapshot;
  }
  return {
    ...sdk,
    getDocsFromServer: (query: FirestoreSdk.Query) =>
      sdk.getDocsFromServer(query).then(recordPaths),
    onSnapshot: (
      query: FirestoreSdk.Query,
      options: FirestoreSdk.SnapshotListenOptions,
      onNext: CallableFunction,
      onError: () => void,
    ) =>
      sdk.onSnapshot(
        query,
        options,
        snapshot => onNext(recordPaths(snapshot)),
        onError,
      ),
  };
});

const backend = setUpBackend();

/** Writes `entryCount` receipts and as many ledger entries. */
async function seedEntries(entryCount: number) {
  const {firestore} = backend;
  const batch = firestore.batch();
  for (let index = 0; index < entryCount; index += 1) {
    const fields = {id: `ride-${index}`, createdAt: index};
    batch.set(firestore.doc(`receipts/${fields.id}`), buildReceipt(fields));
    batch.set(
      firestore.doc(`users/rider/ledger/${fields.id}`),
      buildLedgerEntry(fields),
    );
  }
  await batch.commit();
}

/** The number of distinct documents that queries return from launch until the list shows. */
async function countDocumentReads(...tabNames: string[]) {
  mockReadPaths.clear();
  await launchAppAtTabs(backend, ...tabNames);
  await expectText('Show more');
  return mockReadPaths.size;
}

beforeEach(async () => {
  await seedUser(backend);
  await seedEntries(100);
});

it('reads only the first page for History when there are 100 receipts', async () => {
  expect(await countDocumentReads('Trips', 'History')).toBe(21);
});

it('reads only the first page for Wallet when there are 100 ledger entries', async () => {
  expect(await countDocumentReads('Wallet')).toBe(20);
});

it('reads one more page for "Show more"', async () => {
  await countDocumentReads('Wallet');

  await pressButton('Show more');

  await waitFor(() => expect(mockReadPaths.size).toBe(40));
});
