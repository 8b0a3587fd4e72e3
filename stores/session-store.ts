import { createStore } from 'zustand';

import type { KeyValueStorage, SecureStorage } from '@/libs/adapters/storage';

interface SessionState {
  token: string | null;
  endSession: () => void;
}

export function createSessionStore(_storage: KeyValueStorage, _secureStorage: SecureStorage) {
  return createStore<SessionState>()((set) => ({
    token: null,
    endSession: () => set({ token: null }),
  }));
}
