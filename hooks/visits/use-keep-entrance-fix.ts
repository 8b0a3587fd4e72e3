import { useEffect } from 'react';

import { useAppServices, useAppStore } from '@/hooks/use-app-services';
import type { Entrance } from '@/libs/visits/entrance-fixes';
import { isQualifyingFix } from '@/libs/visits/visit-qualification';

/** Keeps a member's fix when they pass one of `entrances`. Does not render on a fix. */
export function useKeepEntranceFix(entrances: Entrance[]): void {
  const { entranceFixes, location } = useAppServices().stores;
  const userId = useAppStore('session', (state) => state.user?.id);

  useEffect(() => {
    if (!userId) return;
    const keepQualifyingFix = () => {
      const { fix } = location.getState();
      for (const entrance of entrances) {
        if (fix && isQualifyingFix(fix, entrance, Date.now())) {
          entranceFixes.getState().keepFix({ userId, venueId: entrance.id, fix });
        }
      }
    };
    keepQualifyingFix();
    return location.subscribe(keepQualifyingFix);
  }, [entrances, entranceFixes, location, userId]);
}
