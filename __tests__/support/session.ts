import type { Schemas } from '@/libs/api/types';
import { createSessionStore } from '@/stores/session-store';

import { createMemoryStorage } from './memory-storage';

export function buildUser(values: Partial<Schemas['User']> = {}): Schemas['User'] {
  return {
    id: 'user-1',
    email: 'member@vernimap.test',
    mfaEnabled: false,
    unitsPref: 'auto',
    editorVenueIds: [],
    createdAt: '2027-01-04T10:00:00.000Z',
    ...values,
  };
}

/** The storages of a phone on which `user` has signed in. Pass them to renderApp as `adapters`. */
export function createSignedInStorages(user = buildUser()) {
  const storages = { storage: createMemoryStorage(), secureStorage: createMemoryStorage() };
  createSessionStore(storages.storage, storages.secureStorage)
    .getState()
    .startSession({ sessionToken: `token-${user.id}`, user });
  return storages;
}
