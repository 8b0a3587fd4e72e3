import { createStore } from 'zustand';

import type { KeyValueStorage } from '@/libs/adapters/storage';

export function createWriteQueueStore(_storage: KeyValueStorage) {
  return createStore(() => ({}));
}
