import type { DeviceAdapters } from '@/libs/adapters/device-adapters';

import { createBookmarkStore } from './bookmark-store';
import { createConnectivityStore } from './connectivity-store';
import { createEntranceFixStore } from './entrance-fix-store';
import { createItineraryStore } from './itinerary-store';
import { createLocationStore } from './location-store';
import { createMapStore } from './map-store';
import { createOverlayStore } from './overlay-store';
import { createRecentSearchesStore } from './recent-searches-store';
import { createSessionStore } from './session-store';
import { createSettingsStore } from './settings-store';
import { createWriteQueueStore } from './write-queue-store';

export function createStores({ location, storage, secureStorage }: DeviceAdapters) {
  return {
    bookmarks: createBookmarkStore(storage),
    connectivity: createConnectivityStore(),
    entranceFixes: createEntranceFixStore(storage),
    itinerary: createItineraryStore(storage),
    location: createLocationStore(location),
    map: createMapStore(storage),
    overlay: createOverlayStore(),
    recentSearches: createRecentSearchesStore(storage),
    session: createSessionStore(storage, secureStorage),
    settings: createSettingsStore(storage),
    writeQueue: createWriteQueueStore(storage),
  };
}

export type AppStores = ReturnType<typeof createStores>;
