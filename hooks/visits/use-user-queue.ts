import { useMemo } from 'react';

import { useAppStore } from '@/hooks/use-app-services';
import type { WriteQueue } from '@/libs/write-queue/write-queue';

/** The signed-in user's part of the write queue. */
export function useUserQueue(): WriteQueue {
  const userId = useAppStore('session', (state) => state.user?.id);
  const writes = useAppStore('writeQueue', (state) => state.writes);
  const refusals = useAppStore('writeQueue', (state) => state.refusals);
  return useMemo(
    () => ({
      writes: writes.filter((write) => write.userId === userId),
      refusals: refusals.filter((refusal) => refusal.userId === userId),
    }),
    [writes, refusals, userId],
  );
}

export function useIsWaitingToSend(exhibitionId: string): boolean {
  return useUserQueue().writes.some(({ exhibition }) => exhibition.id === exhibitionId);
}

export function useRefusal(exhibitionId: string) {
  return useUserQueue().refusals.find(({ exhibition }) => exhibition.id === exhibitionId);
}
