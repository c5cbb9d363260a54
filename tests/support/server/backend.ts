import type {Firestore} from 'firebase-admin/firestore';
import type {BackendAddresses} from '../../../dev/backend/addresses';
import {createLocalDependencies} from '../../../dev/backend/localDependencies';
import type {Dependencies} from '../../../functions/src/core/dependencies';
import {testAddresses} from './testAddresses';

export interface TestBackend {
  addresses: BackendAddresses;
  dependencies: Dependencies;
  firestore: Firestore;
}

export function connectBackend(addresses = testAddresses): TestBackend {
  const dependencies = createLocalDependencies(addresses);
  return {addresses, dependencies, firestore: dependencies.firestore};
}

export async function clearFirestore({
  firestoreUrl,
  projectId,
}: BackendAddresses): Promise<void> {
  await fetch(
    `${firestoreUrl}/emulator/v1/projects/${projectId}/databases/(default)/documents`,
    {method: 'DELETE'},
  );
}

/** Empties the database, the card processor and the locks, and marks all mail read. */
export async function resetBackend({addresses}: TestBackend): Promise<void> {
  await clearFirestore(addresses);
  await Promise.all([
    // Not DELETE: maildev crashes when a message arrives during a deletion.
    fetch(`${addresses.inboxUrl}/email/read-all`, {method: 'PATCH'}),
    fetch(`${addresses.cardProcessorUrl}/simulator/reset`, {method: 'POST'}),
    fetch(`${addresses.lockGatewayUrl}/simulator/reset`, {method: 'POST'}),
  ]);
}

/** The backend that the app talks to, with live triggers. It is reset before each test. */
export function setUpBackend(): TestBackend {
  const backend = connectBackend();
  beforeEach(() => resetBackend(backend));
  afterAll(() => backend.firestore.terminate());
  return backend;
}
