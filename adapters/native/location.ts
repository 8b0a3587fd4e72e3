import * as Location from 'expo-location';

import type { LocationAdapter, LocationFix, LocationPermission } from '@/libs/adapters/location';

const LAST_KNOWN_MAX_AGE_MS = 5 * 60_000;

function toPermission(response: Location.LocationPermissionResponse): LocationPermission {
  return {
    status: response.status,
    isPrecise: response.ios?.accuracy !== 'reduced' && response.android?.accuracy !== 'coarse',
    canAskAgain: response.canAskAgain,
  };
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
 * sensor is missing or switched off; the screens show that state as "no fix" or "no heading".
 */
function toUnsubscribe(pending: Promise<Location.LocationSubscription>): () => void {
  const subscription = pending.catch(() => null);
  return () => void subscription.then((resolved) => resolved?.remove());
}

export const nativeLocationAdapter: LocationAdapter = {
  getPermission: async () => toPermission(await Location.getForegroundPermissionsAsync()),

  requestPermission: async () => toPermission(await Location.requestForegroundPermissionsAsync()),

  watchPosition(onFix) {
    Location.getLastKnownPositionAsync({ maxAge: LAST_KNOWN_MAX_AGE_MS }).then(
      (location) => location && onFix(toFix(location)),
      () => null,
    );
    return toUnsubscribe(
      Location.watchPositionAsync(
        // A distanceInterval of 0 keeps fixes fresh for a visitor who stands still at the door.
        { accuracy: Location.Accuracy.High, timeInterval: 1000, distanceInterval: 0 },
        (location) => onFix(toFix(location)),
      ),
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
