import { createStore } from 'zustand';

import type { LocationAdapter, LocationFix, LocationPermission } from '@/libs/adapters/location';

interface LocationState {
  /** Null until the system has answered. */
  permission: LocationPermission | null;
  fix: LocationFix | null;
  refreshPermission: () => Promise<void>;
  requestPermission: () => Promise<void>;
  /** All callers share one position watcher. Returns the function that releases it. */
  startTracking: () => () => void;
}

export function createLocationStore(location: LocationAdapter) {
  let trackerCount = 0;
  let stopWatching: (() => void) | null = null;

  return createStore<LocationState>()((set, get) => {
    function setPermission(permission: LocationPermission) {
      set(permission.status === 'granted' ? { permission } : { permission, fix: null });
    }

    // The last known position can arrive after a live one.
    function setFixIfNewer(fix: LocationFix) {
      if (fix.timestamp >= (get().fix?.timestamp ?? 0)) set({ fix });
    }

    return {
      permission: null,
      fix: null,
      refreshPermission: async () => setPermission(await location.getPermission()),
      requestPermission: async () => setPermission(await location.requestPermission()),
      startTracking() {
        if (++trackerCount === 1) stopWatching = location.watchPosition(setFixIfNewer);
        return () => {
          if (--trackerCount === 0) stopWatching?.();
        };
      },
    };
  });
}
