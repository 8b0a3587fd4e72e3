import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { MapCamera } from '@/libs/adapters/map';
import type { KeyValueStorage } from '@/libs/adapters/storage';
import type { Schemas } from '@/libs/api/types';

export type ListContent =
  { type: 'venuesInView'; venueIds?: never } | { type: 'pressedVenues'; venueIds: string[] };

export type SheetContent =
  ListContent | { type: 'venue'; venueId: string; parentList?: ListContent };

interface MapState {
  filter: Schemas['ExhibitionFilter'];
  isOpenNowOnly: boolean;
  sheet: SheetContent | null;
  /** A camera move that the Map screen makes once it is in front. */
  requestedCamera: MapCamera | null;
  focusNotice: string | null;
  /** Once set, the first position fix no longer recentres the map. */
  hasUserChosenView: boolean;
  isLocationPromptDismissed: boolean;
  /** Where venues last loaded. Kept across launches, for use offline. */
  lastCamera: MapCamera | null;
  /** Flies the map to `camera`, and shows `notice` there until the user moves on. */
  focusOn: (camera: MapCamera, notice?: string) => void;
  /** Opens a venue's sheet from another screen. */
  selectVenue: (venueId: string) => void;
  openSheet: (sheet: SheetContent) => void;
  /** Opens a venue's sheet from the list that is open, to which `goBackInSheet` returns. */
  openListedVenue: (venueId: string) => void;
  /** Closes the sheet if it was not opened from a list. */
  goBackInSheet: () => void;
  closeSheet: () => void;
  resetFilters: () => void;
}

const DEFAULT_FILTERS = { filter: 'all', isOpenNowOnly: false } as const;

export function getParentList(sheet: SheetContent | null): ListContent | null {
  return (sheet?.type === 'venue' && sheet.parentList) || null;
}

/** The list that is open, or that the open venue was chosen from. */
export function getList(sheet: SheetContent | null): ListContent | null {
  return sheet?.type === 'venue' ? getParentList(sheet) : sheet;
}

export function createMapStore(storage: KeyValueStorage) {
  return createStore<MapState>()(
    persist(
      (set) => ({
        ...DEFAULT_FILTERS,
        sheet: null,
        requestedCamera: null,
        focusNotice: null,
        hasUserChosenView: false,
        isLocationPromptDismissed: false,
        lastCamera: null,
        // Filters are reset for both, because they could hide what the user asked to see.
        focusOn: (camera, notice) =>
          set({
            ...DEFAULT_FILTERS,
            sheet: null,
            requestedCamera: camera,
            focusNotice: notice ?? null,
            hasUserChosenView: true,
          }),
        selectVenue: (venueId) =>
          set({ ...DEFAULT_FILTERS, sheet: { type: 'venue', venueId }, hasUserChosenView: true }),
        openSheet: (sheet) => set({ sheet, hasUserChosenView: true }),
        openListedVenue: (venueId) =>
          set(({ sheet }) => ({
            sheet: { type: 'venue', venueId, parentList: getList(sheet) ?? undefined },
          })),
        goBackInSheet: () => set(({ sheet }) => ({ sheet: getParentList(sheet) })),
        closeSheet: () => set({ sheet: null }),
        resetFilters: () => set(DEFAULT_FILTERS),
      }),
      {
        name: 'map',
        version: 1,
        storage: createJSONStorage(() => storage),
        partialize: ({ lastCamera }) => ({ lastCamera }),
      },
    ),
  );
}
