import { useState } from 'react';

import { useGoBack } from '@/hooks/ui/use-go-back';
import { useShowToast } from '@/hooks/ui/use-overlays';
import { useAppServices } from '@/hooks/use-app-services';
import { unwrapResponse } from '@/libs/api/api-client';
import type { Schemas } from '@/libs/api/types';
import { playSuccessHaptic } from '@/libs/haptics/haptics';
import { strings } from '@/libs/i18n/strings';

import { useProtectedMutation, type PendingChallenge } from './use-protected-mutation';

function useApplyMfaChange(): (user: Schemas['User']) => void {
  const { session } = useAppServices().stores;
  const showToast = useShowToast();
  return (user) => {
    session.getState().updateUser(user);
    if (!user.mfaEnabled) showToast(strings.account.security.turnedOff);
    playSuccessHaptic();
  };
}

/** Enrols a number. `confirmation` is set once a code has been texted to it. */
export function useMfaEnrollment() {
  const { api, adapters } = useAppServices();
  const applyChange = useApplyMfaChange();
  const goBack = useGoBack();
  const [confirmation, setConfirmation] = useState<PendingChallenge>();

  async function confirmCode(body: Schemas['CodeSubmission']) {
    applyChange(await unwrapResponse(api.POST('/auth/mfa/confirm', { body })));
    goBack();
  }

  const enrollment = useProtectedMutation(async (phoneNumber: string) => {
    const body = { phoneNumber, regionCode: adapters.system.getRegionCode() ?? undefined };
    const { challengeToken } = await unwrapResponse(api.POST('/auth/mfa/enroll', { body }));
    setConfirmation({
      challengeToken,
      onSubmit: confirmCode,
      onCancel: () => setConfirmation(undefined),
    });
  });
  return { enrollment, confirmation };
}

export function useMfaDeactivation() {
  const { api } = useAppServices();
  const applyChange = useApplyMfaChange();
  return useProtectedMutation(async () =>
    applyChange(await unwrapResponse(api.POST('/auth/mfa/disable'))),
  );
}

export function useResendCode(challengeToken: string): () => Promise<unknown> {
  const { api } = useAppServices();
  return () => unwrapResponse(api.POST('/auth/mfa/resend', { body: { challengeToken } }));
}
