import { useQuery } from '@tanstack/react-query';

import { useAppServices, type AppServices } from '@/hooks/use-app-services';
import { unwrapResponse } from '@/libs/api/api-client';
import type { Schemas } from '@/libs/api/types';
import { playSuccessHaptic } from '@/libs/haptics/haptics';
import { strings } from '@/libs/i18n/strings';

async function replaceSession({ api, stores }: AppServices, session: Schemas['Session']) {
  // If this fails, the replaced session expires on the server once it has been idle long enough.
  if (stores.session.getState().token) await api.POST('/auth/sign-out').catch(() => null);
  stores.session.getState().startSession(session);
  stores.overlay.getState().showToast(strings.account.signedInAs(session.user.email));
  playSuccessHaptic();
}

/**
 * Verifies a link's token, and yields a challenge token, or null once signed in. The token works
 * once, and the system can deliver a link twice: as a query, all its observers share one request.
 */
export function useLinkVerification(token: string) {
  const services = useAppServices();
  return useQuery({
    queryKey: ['link-verification', token],
    async queryFn() {
      const result = await unwrapResponse(services.api.POST('/auth/verify', { body: { token } }));
      if ('challengeToken' in result) return result.challengeToken;
      await replaceSession(services, result);
      return null;
    },
    retry: false,
    retryOnMount: false,
    refetchOnWindowFocus: false,
    staleTime: Infinity,
    gcTime: 0,
  });
}

export function useSubmitSignInCode(): (body: Schemas['CodeSubmission']) => Promise<void> {
  const services = useAppServices();
  return async (body) =>
    replaceSession(services, await unwrapResponse(services.api.POST('/auth/mfa/verify', { body })));
}
