import {delay} from 'es-toolkit';
import type {StorageService} from '../services/device';

const READ_RETRY_DELAY_MS = 300;

/**
 * After a failed read, redux-persist writes the slice's initial state over the
 * stored row. This storage retries the read once, and if that fails too, skips
 * the row's writes: the slice works from memory, and the next launch reads the row.
 */
export function createGuardedStorage(storage: StorageService) {
  const unreadKeys = new Set<string>();

  async function retryRead(key: string): Promise<string | null> {
    await delay(READ_RETRY_DELAY_MS);
    try {
      return await storage.getItem(key);
    } catch (error) {
      console.warn(`Reading storage key ${key} failed:`, error);
      unreadKeys.add(key);
      return null;
    }
  }

  return {
    getItem: (key: string) => storage.getItem(key).catch(() => retryRead(key)),
    async setItem(key: string, value: string) {
      if (!unreadKeys.has(key)) {
        await storage.setItem(key, value);
      }
    },
    removeItem: (key: string) => storage.removeItem(key),
    async removeUnreadItems() {
      const keys = [...unreadKeys];
      unreadKeys.clear();
      await Promise.all(keys.map(key => storage.removeItem(key)));
    },
  };
}
