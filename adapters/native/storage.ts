import * as SecureStore from 'expo-secure-store';
import { SQLiteStorage } from 'expo-sqlite/kv-store';
import { createMMKV } from 'react-native-mmkv';

import type { CacheStorage, KeyValueStorage, SecureStorage } from '@/libs/adapters/storage';

const mmkv = createMMKV({ id: 'vernimap' });

// Android's SQLite fails on concurrent opens, so the app has one instance.
const cacheDatabase = new SQLiteStorage('vernimap-cache.db');

export const nativeStorage: KeyValueStorage = {
  getItem: (key) => mmkv.getString(key) ?? null,
  setItem: (key, value) => mmkv.set(key, value),
  removeItem: (key) => void mmkv.remove(key),
};

export const nativeCacheStorage: CacheStorage = {
  getItem: (key) => cacheDatabase.getItemSync(key),
  setItem: (key, value) => cacheDatabase.setItemSync(key, value),
  removeItem: (key) => void cacheDatabase.removeItemSync(key),
  getAllKeys: () => cacheDatabase.getAllKeysSync(),
};

export const nativeSecureStorage: SecureStorage = {
  getItem: (key) => SecureStore.getItem(key),
  setItem: (key, value) => SecureStore.setItem(key, value),
  removeItem: (key) => SecureStore.deleteItemAsync(key),
};
