interface KeyValueStore {
  /** Resolves with null for a missing key. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Unencrypted storage. Android cannot read back a value above about 2 MB. */
export type StorageService = KeyValueStore;

/** Encrypted storage for the session and for lock tokens. */
export type KeychainService = KeyValueStore;
