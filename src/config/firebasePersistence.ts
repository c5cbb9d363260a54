import {getReactNativePersistence, type Persistence} from 'firebase/auth';
import type {KeychainService} from '../services/device';

export function createKeychainPersistence(
  keychain: KeychainService,
): Persistence {
  return getReactNativePersistence(keychain);
}
