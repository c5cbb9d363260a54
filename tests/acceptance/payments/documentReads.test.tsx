import {waitFor} from '@testing-library/react-native';
import type * as FirestoreSdk from 'firebase/firestore';
import {pressButton} from '../../support/app/app';
import {expectText, launchAppAtTabs} from '../../support/app/walletScreens';
import {buildLedgerEntry, buildReceipt} from '../../support/builders/payment';
import {clearFirestore, connectBackend} from '../../support/server/backend';
import {seedUser} from '../../support/server/seed';
import {testAddresses} from '../../support/server/testAddresses';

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

// A project without triggers, in which the emulator writes faster.
const backend = connectBackend({...testAddresses, projectId: 'demo-reads'});

/** Writes a receipt and a ledger entry for each index in [startIndex, endIndex). */
async function seedEntries(
  startIndex: number,
  endIndex: number,
  {receipt, ledgerEntry}: {receipt: object; ledgerEntry: object},
) {
  const {firestore} = backend;
  const batch = firestore.batch();
  for (let index = startIndex; index < endIndex; index += 1) {
    const fields = {id: `ride-${index}`, createdAt: index};
    batch.set(firestore.doc(`receipts/${fields.id}`), {...receipt, ...fields});
    batch.set(firestore.doc(`users/rider/ledger/${fields.id}`), {
      ...ledgerEntry,
      ...fields,
    });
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
  // This project has no callables either, so the app's start-up calls log a 404.
  jest.spyOn(console, 'warn').mockImplementation();
  await seedUser(backend);
  await seedEntries(9900, 10_000, {
    receipt: buildReceipt(),
    ledgerEntry: buildLedgerEntry(),
  });
});
afterEach(() => clearFirestore(backend.addresses));
afterAll(() => backend.firestore.terminate());

it('reads as many documents for History and Wallet at 10,000 entries as at 100', async () => {
  expect(await countDocumentReads('Trips', 'History')).toBe(21);
  expect(await countDocumentReads('Wallet')).toBe(20);

  // Only the fields that the queries filter on, because complete documents are slow to write.
  await seedEntries(0, 9900, {
    receipt: {userId: 'rider', isInHistory: true},
    ledgerEntry: {},
  });

  expect(await countDocumentReads('Trips', 'History')).toBe(21);
  expect(await countDocumentReads('Wallet')).toBe(20);
});

it('reads one more page for "Show more"', async () => {
  await countDocumentReads('Wallet');

  await pressButton('Show more');

  await waitFor(() => expect(mockReadPaths.size).toBe(40));
});
