import * as Location from 'expo-location';

import type { LocationAdapter, LocationFix, LocationPermission } from '@/libs/adapters/location';

const LAST_KNOWN_MAX_AGE_MS = 5 * 60_000;

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  timeInterval: 1000,
  // Keeps fixes fresh for a visitor who stands still at the entrance.
  distanceInterval: 0,
  // The dialog backgrounds the app, and the return starts a new watcher: declining would reopen it.
  mayShowUserSettingsDialog: false,
};

/** Android keeps the permission granted while the device's location is off; iOS reports a denial. */
async function toPermission(
  response: Location.LocationPermissionResponse,
): Promise<LocationPermission> {
  const isSwitchedOff =
    response.status === 'granted' && !(await Location.hasServicesEnabledAsync());
  return {
    status: isSwitchedOff ? 'denied' : response.status,
    isPrecise: response.ios?.accuracy !== 'reduced' && response.android?.accuracy !== 'coarse',
    canAskAgain: response.canAskAgain,
  };
}

async function requestPermission(): Promise<LocationPermission> {
  const response = await Location.requestForegroundPermissionsAsync();
  // Android's prompt to switch location on, if it is off. It rejects when the user declines.
  if (response.status === 'granted') await Location.enableNetworkProviderAsync().catch(() => null);
  return toPermission(response);
}

function toFix({ coords, timestamp, mocked }: Location.LocationObject): LocationFix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    // iOS marks an invalid fix with a negative accuracy.
    accuracyM: coords.accuracy === null || coords.accuracy < 0 ? Infinity : coords.accuracy,
    timestamp,
    isMocked: mocked === true,
  };
}

/**
 * A watcher can resolve after its screen has gone, so removal waits for it. It rejects when the
 * sensor is unavailable; the screens show that state as "no fix" or "no heading".
 */
function toUnsubscribe(pending: Promise<Location.LocationSubscription>): () => void {
  const subscription = pending.catch(() => null);
  return () => void subscription.then((resolved) => resolved?.remove());
}

export const nativeLocationAdapter: LocationAdapter = {
  getPermission: async () => toPermission(await Location.getForegroundPermissionsAsync()),

  requestPermission,

  watchPosition(onFix) {
    Location.getLastKnownPositionAsync({ maxAge: LAST_KNOWN_MAX_AGE_MS }).then(
      (location) => location && onFix(toFix(location)),
      () => null,
    );
    return toUnsubscribe(
      Location.watchPositionAsync(WATCH_OPTIONS, (location) => onFix(toFix(location))),
    );
  },

  watchHeading(onHeading) {
    return toUnsubscribe(
      Location.watchHeadingAsync(({ trueHeading, magHeading }) =>
        // Exactly -1 means unavailable; Android reports other negative values as valid headings.
        onHeading(trueHeading === -1 ? magHeading : trueHeading),
      ),
    );
  },
};
