import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { KeyValueStorage } from '@/libs/adapters/storage';
import type { CitySummary } from '@/libs/search/city-params';

const MAX_RECENT_CITY_COUNT = 5;

interface RecentSearchesState {
  /** Newest first. */
  cities: CitySummary[];
  addCity: (city: CitySummary) => void;
  clearCities: () => void;
}

export function createRecentSearchesStore(storage: KeyValueStorage) {
  return createStore<RecentSearchesState>()(
    persist(
      (set, get) => ({
        cities: [],
        addCity({ geoId, name, region, country }) {
          const otherCities = get().cities.filter((city) => city.geoId !== geoId);
          set({
            cities: [{ geoId, name, region, country }, ...otherCities].slice(
              0,
              MAX_RECENT_CITY_COUNT,
            ),
          });
        },
        clearCities: () => set({ cities: [] }),
      }),
      { name: 'recent-searches', version: 1, storage: createJSONStorage(() => storage) },
    ),
  );
}
