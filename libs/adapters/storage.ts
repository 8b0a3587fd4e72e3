/** Synchronous, so that stored state is there on the first frame. */
export interface KeyValueStorage {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
}

export interface CacheStorage extends KeyValueStorage {
  getAllKeys(): string[];
}

/** The keychain or keystore. A read can throw, for example after an Android restore. */
export interface SecureStorage {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): Promise<void>;
}
