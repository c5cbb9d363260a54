import {getReactNativePersistence, type Persistence} from 'firebase/auth';
import type {KeychainService} from '../services/storage';

export function createKeychainPersistence(
  keychain: KeychainService,
): Persistence {
  return getReactNativePersistence(keychain);
}
