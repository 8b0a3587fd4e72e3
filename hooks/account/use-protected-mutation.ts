import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useAppServices } from '@/hooks/use-app-services';
import { unwrapResponse } from '@/libs/api/api-client';
import { hasErrorCode } from '@/libs/api/api-error';
import type { Schemas } from '@/libs/api/types';

export interface PendingChallenge {
  challengeToken: string;
  onSubmit: (submission: Schemas['CodeSubmission']) => Promise<void>;
  onCancel: () => void;
}

/**
 * Runs an action that the server may refuse until a fresh code is entered. In that case a code is
 * texted and `challenge` is set; submitting it runs the action again.
 */
export function useProtectedMutation<Variables = void>(
  runAction: (variables: Variables) => Promise<void>,
) {
  const { api } = useAppServices();
  const [deferredAction, setDeferredAction] = useState<{
    challengeToken: string;
    variables: Variables;
  }>();
  const { mutate, reset, isPending, error } = useMutation({
    async mutationFn(variables: Variables) {
      try {
        await runAction(variables);
      } catch (actionError) {
        if (!hasErrorCode(actionError, 'code_required')) throw actionError;
        const { challengeToken } = await unwrapResponse(api.POST('/auth/mfa/challenge'));
        setDeferredAction({ challengeToken, variables });
      }
    },
  });

  const challenge: PendingChallenge | undefined = deferredAction && {
    challengeToken: deferredAction.challengeToken,
    async onSubmit(body) {
      await unwrapResponse(api.POST('/auth/mfa/reauthenticate', { body }));
      setDeferredAction(undefined);
      mutate(deferredAction.variables);
    },
    onCancel: () => setDeferredAction(undefined),
  };
  return { mutate, reset, isPending, error, challenge };
}
