import type { LocationFix, LocationPermission } from '@/libs/adapters/location';

export interface FakeLocationOptions {
  /** Null for a device that never gets a fix. */
  position?: (Partial<LocationFix> & { lat: number; lng: number }) | null;
  permission?: Partial<LocationPermission>;
}

export const START_POSITION = { lat: 60.1685, lng: 24.944 };

export function createFakeLocation(options: FakeLocationOptions) {
  let position = options.position === undefined ? START_POSITION : options.position;
  let permission: LocationPermission = {
    status: 'granted',
    isPrecise: true,
    canAskAgain: true,
    ...options.permission,
  };
  const positionListeners = new Set<(fix: LocationFix) => void>();
  const headingListeners = new Set<(degrees: number) => void>();

  function moveTo(next: FakeLocationOptions['position']) {
    position = next;
    if (!next) return;
    const fix = { accuracyM: 10, isMocked: false, timestamp: Date.now(), ...next };
    positionListeners.forEach((listener) => listener(fix));
  }

  return {
    moveTo,
    turnTo: (degrees: number) => headingListeners.forEach((listener) => listener(degrees)),
    getWatcherCount: () => positionListeners.size + headingListeners.size,
    getPermission: async () => permission,
    requestPermission: async () => (permission = { ...permission, status: 'granted' }),
    watchPosition(listener: (fix: LocationFix) => void) {
      positionListeners.add(listener);
      moveTo(position);
      return () => void positionListeners.delete(listener);
    },
    watchHeading(listener: (degrees: number) => void) {
      headingListeners.add(listener);
      return () => void headingListeners.delete(listener);
    },
  };
}
