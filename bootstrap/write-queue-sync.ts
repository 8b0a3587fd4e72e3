import { focusManager, type QueryClient } from '@tanstack/react-query';

import type { AppServices } from '@/hooks/use-app-services';
import { getVisitPagesQueryOptions } from '@/hooks/visits/visit-queries';
import { updateCachesAfterWrite } from '@/hooks/visits/visit-cache-updates';
import { strings } from '@/libs/i18n/strings';
import { createQueueRunner } from '@/libs/write-queue/queue-runner';
import { sendWrite } from '@/libs/write-queue/send-write';

/** Sends the signed-in user's queued visits and reviews whenever they may get through. */
export function startWriteQueueSync(services: AppServices, queryClient: QueryClient): () => void {
  const { connectivity, entranceFixes, overlay, session, writeQueue } = services.stores;
  const getUserId = () => session.getState().user?.id;

  /** Makes My Visits available offline even if the member has not opened it. */
  function prefetchVisits() {
    if (getUserId()) void queryClient.prefetchInfiniteQuery(getVisitPagesQueryOptions(services));
  }

  const runner = createQueueRunner({
    getNextWrite: () => writeQueue.getState().writes.find(({ userId }) => userId === getUserId()),
    async sendWrite(write) {
      const result = await sendWrite(services.api, write);
      if (write.userId === getUserId())
        updateCachesAfterWrite(services, queryClient, write, result);
    },
    onSent(write) {
      writeQueue.getState().complete(write);
      prefetchVisits();
    },
    onRefused(write, code) {
      writeQueue.getState().refuse(write, code);
      if (write.userId !== getUserId()) return;
      const title = strings.visits.refusalTitles[write.kind](write.exhibition.title);
      overlay.getState().showToast(strings.visits.refusalToast(title));
    },
  });
  const flush = () => void runner.flush();

  const stopFunctions = [
    runner.stop,
    writeQueue.subscribe(flush),
    focusManager.subscribe((isFocused) => {
      if (!isFocused) return;
      entranceFixes.getState().discardExpired();
      flush();
    }),
    connectivity.subscribe(({ isOffline }, previous) => {
      if (previous.isOffline && !isOffline) runner.flushSoon();
    }),
    session.subscribe(({ token }, previous) => {
      if (token === previous.token) return;
      if (previous.user) entranceFixes.getState().discardForUser(previous.user.id);
      prefetchVisits();
      flush();
    }),
  ];
  entranceFixes.getState().discardExpired();
  prefetchVisits();
  flush();

  return () => stopFunctions.forEach((stop) => stop());
}
