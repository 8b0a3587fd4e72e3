import { createSessionStore } from '@/stores/session-store';

import { createMemoryStorage } from '../support/memory-storage';
import { buildUser, createSignedInStorages } from '../support/session';

const GUEST = { token: null, user: null };

it('restores the session after a restart', () => {
  const { storage, secureStorage } = createSignedInStorages();

  expect(createSessionStore(storage, secureStorage).getState()).toMatchObject({
    token: 'token-user-1',
    user: buildUser(),
  });
});

it('keeps the token out of the ordinary storage', () => {
  const { storage } = createSignedInStorages();

  expect(storage.getAllKeys().map(storage.getItem).join()).not.toContain('token-user-1');
});

it('starts as a guest when only the keychain has survived a reinstall', () => {
  const { secureStorage } = createSignedInStorages();

  expect(createSessionStore(createMemoryStorage(), secureStorage).getState()).toMatchObject(GUEST);
});

it('starts as a guest when the secure storage throws after a restore', () => {
  const { storage, secureStorage } = createSignedInStorages();
  secureStorage.getItem = () => {
    throw new Error('Could not decrypt the value');
  };

  expect(createSessionStore(storage, secureStorage).getState()).toMatchObject(GUEST);
});

it('removes the token and the user from the phone when the session ends', () => {
  const { storage, secureStorage } = createSignedInStorages();

  createSessionStore(storage, secureStorage).getState().endSession();

  expect(secureStorage.getAllKeys()).toEqual([]);
  expect(storage.getItem('session')).not.toContain(buildUser().email);
});

it('ignores a user that arrives after the session has ended', () => {
  const store = createSessionStore(createMemoryStorage(), createMemoryStorage());

  store.getState().updateUser(buildUser());

  expect(store.getState().user).toBeNull();
});
