import type {StorageService} from '../../src/services/device';

interface MemoryStorage extends StorageService {
  getItems(): Record<string, string>;
}

/** Serves as a StorageService or as a KeychainService. */
export function createMemoryStorage(): MemoryStorage {
  const items = new Map<string, string>();
  return {
    getItem: async key => items.get(key) ?? null,
    async setItem(key, value) {
      items.set(key, value);
    },
    async removeItem(key) {
      items.delete(key);
    },
    getItems: () => Object.fromEntries(items),
  };
}
