import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {KeychainService, StorageService} from '../device';

// Android rejects an empty username.
const USERNAME = 'anyspoke';
const INITIALIZED_STORAGE_KEY = 'isKeychainInitialized';

export function createNativeKeychain(storage: StorageService): KeychainService {
  const initialization = removePreviousInstallationItems(storage).catch(error =>
    console.warn('Keychain initialization failed', error),
  );
  return {
    async getItem(key) {
      await initialization;
      const credentials = await getGenericPassword({
        service: encodeService(key),
      });
      return credentials ? credentials.password : null;
    },
    async setItem(key, value) {
      await initialization;
      await setGenericPassword(USERNAME, value, {
        service: encodeService(key),
        // Auth refreshes its token during a ride, while the phone is locked.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
    },
    async removeItem(key) {
      await initialization;
      await resetGenericPassword({service: encodeService(key)});
    },
  };
}

/** iOS deletes `storage` with the app, but keeps its keychain items. */
async function removePreviousInstallationItems(
  storage: StorageService,
): Promise<void> {
  if ((await storage.getItem(INITIALIZED_STORAGE_KEY)) !== null) {
    return;
  }
  for (const service of await getAllGenericPasswordServices()) {
    await resetGenericPassword({service});
  }
  await storage.setItem(INITIALIZED_STORAGE_KEY, 'true');
}

/** A service holds one item, and on Android its name is also a keystore alias. */
function encodeService(key: string): string {
  return key.replace(
    /[^A-Za-z0-9.-]/g,
    character => `_${character.charCodeAt(0).toString(16)}_`,
  );
}
