import {
  inMemoryPersistence,
  type Persistence,
  signInWithCustomToken,
} from 'firebase/auth';
import {randomUUID} from 'node:crypto';
import {
  connectEmulators,
  DEVELOPMENT_FIREBASE_OPTIONS,
} from '../../../dev/backend/connectEmulators';
import {
  createFirebaseClient,
  type FirebaseClient,
} from '../../../src/config/firebase';
import type {TestBackend} from '../server/backend';

interface ClientOptions {
  /** Signs the client in as this user. */
  userId?: string;
  persistence?: Persistence;
  appName?: string;
}

/** The app's own Firebase client. Close it with `deleteApp(client.auth.app)`. */
export async function connectFirebaseClient(
  {addresses, dependencies}: TestBackend,
  {
    userId,
    persistence = inMemoryPersistence,
    appName = randomUUID(),
  }: ClientOptions = {},
): Promise<FirebaseClient> {
  const client = createFirebaseClient({
    options: {...DEVELOPMENT_FIREBASE_OPTIONS, projectId: addresses.projectId},
    persistence,
    appName,
  });
  connectEmulators(client, addresses);
  if (userId) {
    const token = await dependencies.auth.createCustomToken(userId);
    await signInWithCustomToken(client.auth, token);
  }
  return client;
}
