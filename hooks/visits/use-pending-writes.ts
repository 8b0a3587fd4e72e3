import { useAppStore } from '@/hooks/use-app-services';

import { useUserQueue } from './use-user-queue';

/** What a sign-out would lose: queued writes, and the text of refused reviews. */
export function usePendingWrites() {
  const discardForUser = useAppStore('writeQueue', (state) => state.discardForUser);
  const { writes, refusals } = useUserQueue();
  const userId = useAppStore('session', (state) => state.user?.id);
  return {
    pendingWriteCount: writes.length + refusals.filter(({ unsentReview }) => unsentReview).length,
    discardUserWrites() {
      if (userId) discardForUser(userId);
    },
  };
}
