import { createStore } from 'zustand';

import type { KeyValueStorage } from '@/libs/adapters/storage';

export function createRecentSearchesStore(_storage: KeyValueStorage) {
  return createStore(() => ({}));
}
