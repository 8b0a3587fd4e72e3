import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useAppStore } from '@/hooks/use-app-services';

export const CURRENT_USER_QUERY_KEY = ['current-user'];

/** The signed-in user, or null for a guest. It is known on the first frame, also offline. */
export function useCurrentUser() {
  return useAppStore('session', (state) => state.user);
}

/** Reloads the user, for example after `editorVenueIds` has changed. Never rejects. */
export function useRefreshCurrentUser(): () => Promise<void> {
  const queryClient = useQueryClient();
  return useCallback(
    () => queryClient.invalidateQueries({ queryKey: CURRENT_USER_QUERY_KEY }),
    [queryClient],
  );
}
