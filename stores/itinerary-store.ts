import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { KeyValueStorage } from '@/libs/adapters/storage';
import type { Schemas } from '@/libs/api/types';

interface ActiveItinerary {
  itinerary: Schemas['Itinerary'];
  /** The waypoint to walk to; the number of waypoints once the last has been reached. */
  nextWaypointIndex: number;
}

interface ItineraryState {
  /** The server's latest plan, until the user starts it. */
  proposal: Schemas['Itinerary'] | null;
  active: ActiveItinerary | null;
  start: (itinerary: Schemas['Itinerary']) => void;
  /** Marks the waypoint at `index` as reached or skipped. */
  passWaypoint: (index: number) => void;
  end: () => void;
}

export function createItineraryStore(storage: KeyValueStorage) {
  return createStore<ItineraryState>()(
    persist(
      (set) => ({
        proposal: null,
        active: null,
        start: (itinerary) => set({ active: { itinerary, nextWaypointIndex: 0 } }),
        passWaypoint: (index) =>
          set(({ active }) => ({ active: active && { ...active, nextWaypointIndex: index + 1 } })),
        end: () => set({ active: null }),
      }),
      {
        name: 'itinerary',
        version: 1,
        storage: createJSONStorage(() => storage),
        partialize: ({ active }) => ({ active }),
      },
    ),
  );
}
