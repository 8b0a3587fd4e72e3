import { createWriteQueueStore } from '@/stores/write-queue-store';
import type { QueuedWrite } from '@/libs/write-queue/write-queue';

import { createProblem, failToConnect } from './fake-api';
import { EXHIBITION_ID } from './fixtures';
import { renderApp } from './render-app';
import { createSignedInStorages } from './session';
import { buildVisitPage } from './visit-fixtures';

export const EXHIBITION_PATH = `/exhibitions/${EXHIBITION_ID}`;

type MemberAppOptions = Parameters<typeof renderApp>[1] & { queuedWrites?: QueuedWrite[] };

export const failTemporarily = () => createProblem(429, 'rate_limited');

/** Renders the app for a signed-in member who by default has no visits. */
export function renderMemberApp(
  url: string,
  { queuedWrites = [], ...options }: MemberAppOptions = {},
) {
  const storages = createSignedInStorages();
  queuedWrites.forEach(createWriteQueueStore(storages.storage).getState().enqueue);
  return renderApp(url, {
    ...options,
    adapters: { ...storages, ...options.adapters },
    api: {
      'GET /me/visits': buildVisitPage([]),
      'GET /me/visited-ids': { exhibitionIds: [], venueIds: [] },
      [`GET ${EXHIBITION_PATH}/reviews`]: { reviews: [], nextCursor: null, reviewCount: 0 },
      ...options.api,
    },
  });
}

export type MemberApp = Awaited<ReturnType<typeof renderMemberApp>>;

/** Starts the app again on the same storages, with a server that cannot be reached. */
export async function restartOffline(app: MemberApp, url: string) {
  await app.unmount();
  const { storage, secureStorage, cacheStorage } = app.adapters;
  const network = { fetch: failToConnect, watchConnection: () => () => {} };
  return renderApp(url, { adapters: { storage, secureStorage, cacheStorage, network } });
}
