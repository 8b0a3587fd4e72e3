import type { CacheStorage, SecureStorage } from '@/libs/adapters/storage';

/** One of the phone's stores, as the localStorage keys that start with `prefix`. */
export function createPreviewStorage(prefix: string): CacheStorage & SecureStorage {
  return {
    getItem: (key) => localStorage.getItem(prefix + key),
    setItem: (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: (key) => Promise.resolve(localStorage.removeItem(prefix + key)),
    getAllKeys: () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}
