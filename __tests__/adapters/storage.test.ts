import * as SecureStore from 'expo-secure-store';

import { nativeCacheStorage, nativeSecureStorage, nativeStorage } from '@/adapters/native/storage';

// MMKV switches to its own in-memory implementation under Jest.
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('expo-secure-store', () => ({
  getItem: jest.fn(),
  setItem: jest.fn(),
  deleteItemAsync: jest.fn(),
}));
jest.mock('expo-sqlite/kv-store', () => ({
  SQLiteStorage: class {
    values = new Map();
    getItemSync = (key) => this.values.get(key) ?? null;
    setItemSync = (key, value) => this.values.set(key, value);
    removeItemSync = (key) => this.values.delete(key);
    getAllKeysSync = () => [...this.values.keys()];
  },
}));

describe.each([
  ['settings storage', nativeStorage],
  ['cache storage', nativeCacheStorage],
])('%s', (_name, storage) => {
  it('reads what it wrote', () => {
    storage.setItem('written', 'value');
    expect(storage.getItem('written')).toBe('value');
  });

  it('reads a removed key as null', () => {
    storage.setItem('removed', 'value');
    storage.removeItem('removed');
    expect(storage.getItem('removed')).toBeNull();
  });
});

it('keeps settings and the write queue out of the cache', () => {
  nativeStorage.setItem('queue', 'value');
  expect(nativeCacheStorage.getAllKeys()).not.toContain('queue');
});

it('writes secrets to the secure store', () => {
  nativeSecureStorage.setItem('token', 'secret');
  expect(SecureStore.setItem).toHaveBeenCalledWith('token', 'secret');
});
