import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { useCurrentUser } from '@/hooks/account/use-current-user';
import { useGoBack } from '@/hooks/ui/use-go-back';
import { strings } from '@/libs/i18n/strings';

import { LinkVerification } from './LinkVerification';
import { StepLayout } from './StepLayout';

/** Opened by a sign-in link. It consumes the token only once a signed-in user has agreed to switch. */
export function LinkScreen({ token }: { token: string }) {
  const texts = strings.account.link;
  const user = useCurrentUser();
  const [isSwitchAllowed, setIsSwitchAllowed] = useState(user === null);
  const goBack = useGoBack();

  if (isSwitchAllowed || !user) return <LinkVerification token={token} />;
  return (
    <StepLayout
      icon="swap-horizontal-outline"
      title={texts.switchTitle}
      message={texts.switchMessage(user.email)}
      actions={
        <>
          <Button variant="primary" size="large" label={texts.switchCancel} onPress={goBack} />
          <Button label={texts.switchConfirm} onPress={() => setIsSwitchAllowed(true)} />
        </>
      }
    />
  );
}
