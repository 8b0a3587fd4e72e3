import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useLinkVerification, useSubmitSignInCode } from '@/hooks/account/use-sign-in';
import { useLeaveSignIn } from '@/hooks/account/use-sign-in-navigation';
import { useGoBack } from '@/hooks/ui/use-go-back';
import { getAccountErrorMessage } from '@/libs/account/account-errors';
import { hasStatus } from '@/libs/api/api-error';
import type { Schemas } from '@/libs/api/types';
import { strings } from '@/libs/i18n/strings';

import { CodeStep } from './CodeStep';
import { LinkRequestSteps } from './LinkRequestSteps';
import { StepLayout } from './StepLayout';

export function LinkVerification({ token }: { token: string }) {
  const { data: challengeToken, error, refetch } = useLinkVerification(token);
  const submitCode = useSubmitSignInCode();
  const leaveSignIn = useLeaveSignIn();
  const goBack = useGoBack();
  const isSignedIn = challengeToken === null;

  useFocusEffect(
    useCallback(() => {
      if (isSignedIn) leaveSignIn();
    }, [isSignedIn, leaveSignIn]),
  );

  async function finishSignIn(submission: Schemas['CodeSubmission']) {
    await submitCode(submission);
    leaveSignIn();
  }

  if (challengeToken) {
    const challenge = { challengeToken, onSubmit: finishSignIn, onCancel: goBack };
    return <CodeStep title={strings.account.code.title} challenge={challenge} />;
  }
  if (hasStatus(error, 410) || hasStatus(error, 400)) return <LinkRequestSteps isLinkExpired />;
  if (error) {
    return (
      <StepLayout
        icon="cloud-offline-outline"
        title={strings.account.link.failedTitle}
        message={getAccountErrorMessage(error)}
        actions={
          <Button
            variant="primary"
            size="large"
            label={strings.common.retry}
            onPress={() => void refetch()}
          />
        }
      />
    );
  }
  return (
    <Screen>
      <EmptyState icon="key-outline" message={strings.account.link.verifying} />
    </Screen>
  );
}
