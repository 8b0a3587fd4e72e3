import type { LocationAdapter, LocationPermission } from '@/libs/adapters/location';

import { deviceStore, updateDevice } from '../device-store';

const FIX_INTERVAL_MS = 1000;

function getPermission(): Promise<LocationPermission> {
  const { permission, isPrecise } = deviceStore.getState();
  return Promise.resolve({ status: permission, isPrecise, canAskAgain: permission !== 'denied' });
}

// A real permission changes in the system settings, from which the user returns to the app.
deviceStore.subscribe((state, previous) => {
  if (state.permission !== previous.permission || state.isPrecise !== previous.isPrecise) {
    document.dispatchEvent(new Event('visibilitychange'));
  }
});

export const previewLocationAdapter: LocationAdapter = {
  getPermission,

  requestPermission() {
    const { permission, promptAnswer } = deviceStore.getState();
    if (permission === 'undetermined') updateDevice({ permission: promptAnswer });
    return getPermission();
  },

  watchPosition(onFix) {
    function reportFix() {
      const { position, accuracyM, isMocked } = deviceStore.getState();
      if (position) onFix({ ...position, accuracyM, isMocked, timestamp: Date.now() });
    }
    reportFix();
    const timer = setInterval(reportFix, FIX_INTERVAL_MS);
    const unsubscribe = deviceStore.subscribe(reportFix);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  },

  watchHeading(onHeading) {
    function reportHeading() {
      const { heading } = deviceStore.getState();
      if (heading !== null) onHeading(heading);
    }
    reportHeading();
    return deviceStore.subscribe(reportHeading);
  },
};
