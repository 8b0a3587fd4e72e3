import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { KeyValueStorage } from '@/libs/adapters/storage';
import { filterTodaysFixes, type EntranceFix } from '@/libs/visits/entrance-fixes';

interface EntranceFixState {
  entranceFixes: EntranceFix[];
  /** Keeps the day's first fix for each user and venue. */
  keepFix: (entranceFix: EntranceFix) => void;
  discardExpired: () => void;
  discardForUser: (userId: string) => void;
}

export function createEntranceFixStore(storage: KeyValueStorage) {
  return createStore<EntranceFixState>()(
    persist(
      (set, get) => ({
        entranceFixes: [],
        keepFix(entranceFix) {
          const todaysFixes = filterTodaysFixes(get().entranceFixes, Date.now());
          const isKept = todaysFixes.some(
            ({ userId, venueId }) =>
              userId === entranceFix.userId && venueId === entranceFix.venueId,
          );
          if (!isKept) set({ entranceFixes: [...todaysFixes, entranceFix] });
        },
        discardExpired: () =>
          set({ entranceFixes: filterTodaysFixes(get().entranceFixes, Date.now()) }),
        discardForUser: (userId) =>
          set({ entranceFixes: get().entranceFixes.filter((kept) => kept.userId !== userId) }),
      }),
      { name: 'entrance-fixes', version: 1, storage: createJSONStorage(() => storage) },
    ),
  );
}
