import {type FirebaseOptions, initializeApp} from 'firebase/app';
import {type Auth, initializeAuth, type Persistence} from 'firebase/auth';
import {type Firestore, initializeFirestore} from 'firebase/firestore';
import {type Functions, getFunctions} from 'firebase/functions';
import {FUNCTIONS_REGION} from '../../domain/callables';

export interface FirebaseClient {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

interface FirebaseClientSettings {
  options: FirebaseOptions;
  /** Where Auth keeps the session. */
  persistence: Persistence;
  /** Distinguishes several clients in one process. */
  appName?: string;
}

export function createFirebaseClient({
  options,
  persistence,
  appName,
}: FirebaseClientSettings): FirebaseClient {
  const app = initializeApp(options, appName);
  return {
    auth: initializeAuth(app, {persistence}),
    // Streaming connections fail on some React Native network stacks.
    firestore: initializeFirestore(app, {experimentalForceLongPolling: true}),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}
