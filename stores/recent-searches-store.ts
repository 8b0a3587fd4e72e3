import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { KeyValueStorage } from '@/libs/adapters/storage';
import type { Schemas } from '@/libs/api/types';

const MAX_RECENT_CITY_COUNT = 5;

/** What stays true of a result; its count and its lock do not. */
export type RecentCity = Pick<Schemas['CityResult'], 'geoId' | 'name' | 'region' | 'country'>;

interface RecentSearchesState {
  /** Newest first. */
  cities: RecentCity[];
  addCity: (city: RecentCity) => void;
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
