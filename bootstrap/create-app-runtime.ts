import type { QueryClient } from '@tanstack/react-query';

import type { AppServices } from '@/hooks/use-app-services';
import type { DeviceAdapters } from '@/libs/adapters/device-adapters';
import { createApiClient } from '@/libs/api/api-client';
import { createQueryClient } from '@/libs/api/query-client';
import { createStores } from '@/stores/create-stores';

import { startConnectivitySync } from './connectivity-sync';
import { startForegroundSync } from './foreground-sync';
import { restoreQueryCache, startPrivateQueryReset } from './query-persistence';
import { startSessionSync } from './session-sync';
import { startWriteQueueSync } from './write-queue-sync';

export interface AppRuntime {
  services: AppServices;
  queryClient: QueryClient;
  /** Starts the background subscriptions. Returns the function that stops them. */
  start: () => () => void;
}

export function createAppRuntime(adapters: DeviceAdapters): AppRuntime {
  const stores = createStores(adapters);
  const api = createApiClient({
    baseUrl: adapters.apiUrl,
    fetch: adapters.network.fetch,
    getToken: () => stores.session.getState().token,
    onUnauthorized: () => stores.session.getState().endSession(),
    onReachabilityChange: (isReachable) =>
      stores.connectivity.setState({ isOffline: !isReachable }),
  });
  const services = { adapters, api, stores };
  const queryClient = createQueryClient();

  // Before the first render, so that cached data paints on the first frame.
  restoreQueryCache(services, queryClient);

  function start() {
    const stopFunctions = [
      startConnectivitySync(services, queryClient),
      startForegroundSync(services),
      startPrivateQueryReset(services, queryClient),
      startSessionSync(services, queryClient),
      startWriteQueueSync(services, queryClient),
    ];
    return () => stopFunctions.forEach((stop) => stop());
  }

  return { services, queryClient, start };
}
