import { createStore } from 'zustand';

import type { KeyValueStorage } from '@/libs/adapters/storage';

export function createEntranceFixStore(_storage: KeyValueStorage) {
  return createStore(() => ({}));
}
