import {configureStore, createSlice} from '@reduxjs/toolkit';
import {type Persistor, persistStore} from 'redux-persist';
import {createMemoryStorage} from '../../dev/fakes/memoryStorage';
import type {StorageService} from '../services/device';
import {createPersistence, userDataCleared} from './persistence';

const counterSlice = createSlice({
  name: 'counter',
  initialState: {count: 0},
  reducers: {incremented: ({count}) => ({count: count + 1})},
});

async function openStore(storage: StorageService) {
  const {persistSlice, flushStorage, removeUnreadItems} =
    createPersistence(storage);
  const store = configureStore({
    reducer: persistSlice(counterSlice, {version: 1}),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({serializableCheck: false}),
  });
  const persistor = await new Promise<Persistor>(resolve => {
    const startedPersistor = persistStore(store, null, () =>
      resolve(startedPersistor),
    );
  });
  return {...store, removeUnreadItems, flush: () => flushStorage(persistor)};
}

it('restores a flushed slice in a new store', async () => {
  const storage = createMemoryStorage();
  const store = await openStore(storage);
  store.dispatch(counterSlice.actions.incremented());
  await store.flush();

  const reopenedStore = await openStore(storage);

  expect(reopenedStore.getState().count).toBe(1);
});

it('erases a stored slice on userDataCleared', async () => {
  const storage = createMemoryStorage();
  const store = await openStore(storage);
  store.dispatch(counterSlice.actions.incremented());
  await store.flush();

  store.dispatch(userDataCleared());
  await store.flush();

  expect((await openStore(storage)).getState().count).toBe(0);
});

it('rejects a flush whose write failed', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const store = await openStore({
    ...createMemoryStorage(),
    setItem: () => Promise.reject(new Error('Disk full')),
  });
  store.dispatch(counterSlice.actions.incremented());

  await expect(store.flush()).rejects.toThrow(
    'Writing storage key counter failed: Disk full',
  );
});

describe('when reading the stored row fails', () => {
  async function createStorageWithCount() {
    const storage = createMemoryStorage();
    const store = await openStore(storage);
    store.dispatch(counterSlice.actions.incremented());
    await store.flush();
    return storage;
  }

  function rejectReads(storage: StorageService): StorageService {
    jest.spyOn(console, 'warn').mockImplementation();
    return {...storage, getItem: () => Promise.reject(new Error('I/O error'))};
  }

  it('restores the slice if the second read succeeds', async () => {
    const storage = await createStorageWithCount();
    jest
      .spyOn(storage, 'getItem')
      .mockRejectedValueOnce(new Error('I/O error'));

    expect((await openStore(storage)).getState().count).toBe(1);
  });

  it('keeps the row for the next launch', async () => {
    const storage = await createStorageWithCount();

    const store = await openStore(rejectReads(storage));
    await store.flush();

    expect((await openStore(storage)).getState().count).toBe(1);
  });

  it('erases the row on removeUnreadItems', async () => {
    const storage = await createStorageWithCount();
    const store = await openStore(rejectReads(storage));

    await store.removeUnreadItems();

    expect((await openStore(storage)).getState().count).toBe(0);
  });
});
