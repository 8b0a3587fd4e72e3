import { QueryObserver, type QueryClient } from '@tanstack/react-query';

import { CURRENT_USER_QUERY_KEY } from '@/hooks/account/use-current-user';
import type { AppServices } from '@/hooks/use-app-services';
import { unwrapResponse } from '@/libs/api/api-client';
import { strings } from '@/libs/i18n/strings';

/** Sends the device's units if they changed, and takes the account's state. */
async function syncUser({ api, stores }: AppServices, signal: AbortSignal) {
  const body = { unitsPref: stores.settings.getState().units };
  const user = await unwrapResponse(
    stores.session.getState().hasUnsyncedUnits
      ? api.PATCH('/me', { body, signal })
      : api.GET('/me', { signal }),
  );
  // A newer choice of units, or another session, has superseded this response.
  if (signal.aborted) return user;
  stores.session.setState({ hasUnsyncedUnits: false });
  stores.session.getState().updateUser(user);
  stores.settings.getState().setUnits(user.unitsPref);
  return user;
}

/**
 * Keeps the stored user and the units in step with the account. As a query, this repeats when the
 * app returns to the foreground and when the server is reachable again.
 */
export function startSessionSync(services: AppServices, queryClient: QueryClient): () => void {
  const { session, settings, recentSearches, overlay } = services.stores;
  let stopObserving: (() => void) | undefined;

  function observeUser() {
    const { user } = session.getState();
    stopObserving?.();
    queryClient.removeQueries({ queryKey: CURRENT_USER_QUERY_KEY });
    if (!user) return;
    stopObserving = new QueryObserver(queryClient, {
      queryKey: CURRENT_USER_QUERY_KEY,
      queryFn: ({ signal }) => syncUser(services, signal),
      // A refresh cancels the request in flight only when the query has data.
      initialData: user,
      staleTime: 0,
    }).subscribe(() => {});
  }

  const unsubscribe = session.subscribe(({ token, user }, previous) => {
    if (token === previous.token) return;
    if (previous.user && previous.user.id !== user?.id) recentSearches.getState().clearCities();
    if (!user) overlay.getState().showToast(strings.account.signedOut);
    // An account that has no preference takes the one that the guest chose.
    if (user?.unitsPref === 'auto' && settings.getState().units !== 'auto') {
      session.setState({ hasUnsyncedUnits: true });
    }
    observeUser();
  });
  observeUser();

  return () => {
    unsubscribe();
    stopObserving?.();
  };
}
