import { createStore } from 'zustand';

import type { KeyValueStorage } from '@/libs/adapters/storage';

export function createMapStore(_storage: KeyValueStorage) {
  return createStore(() => ({}));
}
