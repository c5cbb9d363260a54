import {connectAuthEmulator} from 'firebase/auth';
import {connectFirestoreEmulator} from 'firebase/firestore';
import {connectFunctionsEmulator} from 'firebase/functions';
import type {FirebaseClient} from '../../src/config/firebase';
import {
  type BackendAddresses,
  DEVELOPMENT_BASE_PORT,
  getBackendAddresses,
} from './addresses';

export const DEVELOPMENT_FIREBASE_OPTIONS = {
  projectId: getBackendAddresses(DEVELOPMENT_BASE_PORT).projectId,
  apiKey: 'development-api-key',
};

export function connectEmulators(
  {auth, firestore, functions}: FirebaseClient,
  {host, ports, authUrl}: BackendAddresses,
): void {
  connectAuthEmulator(auth, authUrl, {disableWarnings: true});
  connectFirestoreEmulator(firestore, host, ports.firestore);
  connectFunctionsEmulator(functions, host, ports.functions);
}
