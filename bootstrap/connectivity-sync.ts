import type { QueryClient } from '@tanstack/react-query';

import type { AppServices } from '@/hooks/use-app-services';

const PROBE_INTERVAL_MS = 10_000;

/**
 * While offline, probes the server; the API client records each answer in the connectivity store.
 * Once the server is back, reloads what is on screen.
 */
export function startConnectivitySync(
  { adapters, api, stores }: AppServices,
  queryClient: QueryClient,
) {
  function probeServer() {
    if (stores.connectivity.getState().isOffline) api.GET('/health').catch(() => null);
  }

  let lastRefetchAt = 0;
  let refetchTimer: ReturnType<typeof setTimeout> | undefined;

  // Throttled: when one request gets no answer and another does, each refetch would cause the next.
  function scheduleRefetch() {
    const delayMs = Math.max(0, lastRefetchAt + PROBE_INTERVAL_MS - Date.now());
    clearTimeout(refetchTimer);
    refetchTimer = setTimeout(() => {
      lastRefetchAt = Date.now();
      void queryClient.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false });
    }, delayMs);
  }

  const probeTimer = setInterval(probeServer, PROBE_INTERVAL_MS);
  const stopWatching = adapters.network.watchConnection((isConnected) =>
    isConnected ? probeServer() : stores.connectivity.setState({ isOffline: true }),
  );
  const unsubscribe = stores.connectivity.subscribe((state, previous) => {
    if (previous.isOffline && !state.isOffline) scheduleRefetch();
  });

  return () => {
    clearInterval(probeTimer);
    clearTimeout(refetchTimer);
    stopWatching();
    unsubscribe();
  };
}
