import {setGenericPassword} from 'react-native-keychain';
import {createMemoryStorage} from '../../../dev/fakes/memoryStorage';
import {createNativeKeychain} from './keychain';

interface ItemOptions {
  service: string;
}

const mockPasswordsByService = new Map<string, string>();

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  STORAGE_TYPE: {AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth'},
  setGenericPassword: jest.fn(
    async (_username: string, password: string, {service}: ItemOptions) =>
      mockPasswordsByService.set(service, password),
  ),
  getGenericPassword: async ({service}: ItemOptions) =>
    mockPasswordsByService.has(service) && {
      password: mockPasswordsByService.get(service),
    },
  resetGenericPassword: async ({service}: ItemOptions) =>
    mockPasswordsByService.delete(service),
  getAllGenericPasswordServices: async () => [...mockPasswordsByService.keys()],
}));

const SESSION_KEY = 'firebase:authUser:key:[DEFAULT]';

it('resolves with null for a missing key', async () => {
  const keychain = createNativeKeychain(createMemoryStorage());

  expect(await keychain.getItem('missing')).toBeNull();
});

it('keeps the session when another key is removed', async () => {
  const keychain = createNativeKeychain(createMemoryStorage());
  await keychain.setItem(SESSION_KEY, 'session');
  await keychain.setItem('__sak', '1');

  await keychain.removeItem('__sak');

  expect(await keychain.getItem('__sak')).toBeNull();
  expect(await keychain.getItem(SESSION_KEY)).toBe('session');
});

it('stores an item under an encoded service, readable on a locked phone', async () => {
  await createNativeKeychain(createMemoryStorage()).setItem(
    SESSION_KEY,
    'session',
  );

  expect(setGenericPassword).toHaveBeenLastCalledWith('anyspoke', 'session', {
    service: 'firebase_3a_authUser_3a_key_3a__5b_DEFAULT_5d_',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

it('keeps items across a restart', async () => {
  const storage = createMemoryStorage();
  await createNativeKeychain(storage).setItem(SESSION_KEY, 'session');

  expect(await createNativeKeychain(storage).getItem(SESSION_KEY)).toBe(
    'session',
  );
});

it('removes the items of a previous installation', async () => {
  await createNativeKeychain(createMemoryStorage()).setItem(
    SESSION_KEY,
    'session',
  );

  const reinstalledKeychain = createNativeKeychain(createMemoryStorage());

  expect(await reinstalledKeychain.getItem(SESSION_KEY)).toBeNull();
});
