import {createAction, type Reducer} from '@reduxjs/toolkit';
import {
  createMigrate,
  type MigrationManifest,
  type Persistor,
  persistReducer,
} from 'redux-persist';
import type {StorageService} from '../services/device';
import {createGuardedStorage} from './guardedStorage';

/** Resets every slice that holds a user's data. */
export const userDataCleared = createAction('session/userDataCleared');

export function resetOnUserDataCleared<State>(
  reducer: Reducer<State>,
): Reducer<State> {
  return (state, action) =>
    reducer(userDataCleared.match(action) ? undefined : state, action);
}

interface SliceFormat {
  /** Incrementing it requires an entry in `migrations` and a test. */
  version: number;
  migrations?: MigrationManifest;
  /** The minimum interval between two writes, for a slice that changes often. */
  throttleMs?: number;
}

export function createPersistence(deviceStorage: StorageService) {
  const {removeUnreadItems, ...storage} = createGuardedStorage(deviceStorage);
  const writeErrorsByKey = new Map<string, Error>();

  /** Each slice has its own storage row, so a read failure affects only that slice. */
  function persistSlice<State>(
    {name, reducer}: {name: string; reducer: Reducer<State>},
    {version, migrations = {}, throttleMs}: SliceFormat,
  ) {
    return persistReducer<State>(
      {
        key: name,
        storage,
        version,
        migrate: createMigrate(migrations),
        throttle: throttleMs,
        // The default timeout rehydrates with nothing, and the next write would erase the row.
        timeout: 0,
        writeFailHandler: error => writeErrorsByKey.set(name, error),
      },
      resetOnUserDataCleared(reducer),
    );
  }

  /** `persistor.flush()` alone resolves even when a write failed. */
  async function flushStorage(persistor: Persistor): Promise<void> {
    writeErrorsByKey.clear();
    await persistor.flush();
    for (const [key, error] of writeErrorsByKey) {
      throw new Error(`Writing storage key ${key} failed: ${error.message}`);
    }
  }

  return {persistSlice, flushStorage, removeUnreadItems};
}

export type PersistSlice = ReturnType<typeof createPersistence>['persistSlice'];
