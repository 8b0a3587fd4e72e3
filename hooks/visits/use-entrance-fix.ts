import { useAppStore } from '@/hooks/use-app-services';
import { useNow } from '@/hooks/use-now';
import type { ExhibitionOutline } from '@/libs/map/exhibition-outline';
import { findEntranceFix, getEntrances } from '@/libs/visits/entrance-fixes';

/** The fix that was kept today at the entrance of the exhibition's venue or fair. */
export function useEntranceFix(exhibition: ExhibitionOutline) {
  const userId = useAppStore('session', (state) => state.user?.id);
  const now = useNow();
  return useAppStore('entranceFixes', ({ entranceFixes }) =>
    userId ? findEntranceFix(entranceFixes, userId, getEntrances(exhibition), now) : undefined,
  );
}
