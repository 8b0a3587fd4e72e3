import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { KeyValueStorage } from '@/libs/adapters/storage';
import type { Schemas } from '@/libs/api/types';

interface BookmarkState {
  /** Whole exhibitions by id, so that they stay readable offline whatever the cache evicts. */
  exhibitions: Record<string, Schemas['Exhibition']>;
  /** Adds the bookmark, or brings its copy up to date. */
  putBookmark: (exhibition: Schemas['Exhibition']) => void;
  removeBookmark: (exhibitionId: string) => void;
}

export function createBookmarkStore(storage: KeyValueStorage) {
  return createStore<BookmarkState>()(
    persist(
      (set) => ({
        exhibitions: {},
        // Bookmarks outlive a sign-out, so the copy holds nothing of the member's.
        putBookmark: (exhibition) =>
          set(({ exhibitions }) => ({
            exhibitions: {
              ...exhibitions,
              [exhibition.id]: { ...exhibition, visit: null, review: null },
            },
          })),
        removeBookmark: (exhibitionId) =>
          set(({ exhibitions }) => ({
            exhibitions: Object.fromEntries(
              Object.entries(exhibitions).filter(([id]) => id !== exhibitionId),
            ),
          })),
      }),
      { name: 'bookmarks', version: 1, storage: createJSONStorage(() => storage) },
    ),
  );
}
