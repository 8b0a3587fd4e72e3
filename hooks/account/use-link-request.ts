import { useMutation } from '@tanstack/react-query';

import { useAppServices } from '@/hooks/use-app-services';
import { unwrapResponse } from '@/libs/api/api-client';

/** Has a sign-in link mailed to an address. */
export function useLinkRequest() {
  const { api, stores } = useAppServices();
  return useMutation({
    mutationFn: (email: string) => unwrapResponse(api.POST('/auth/link', { body: { email } })),
    onSuccess: (_data, email) => stores.session.setState({ linkEmail: email }),
  });
}
