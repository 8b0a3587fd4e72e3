import { useShallow } from 'zustand/react/shallow';

import { useAppStore } from '@/hooks/use-app-services';

/** The fix without its time, so that a device that stands still causes no render and no redraw. */
export function usePosition() {
  return useAppStore(
    'location',
    useShallow(
      ({ fix }) =>
        fix && { lat: fix.lat, lng: fix.lng, accuracyM: fix.accuracyM, isMocked: fix.isMocked },
    ),
  );
}
