import { useRouter } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useCurrentUser } from '@/hooks/account/use-current-user';
import { useMfaDeactivation } from '@/hooks/account/use-mfa';
import { useConfirm } from '@/hooks/ui/use-overlays';
import { strings } from '@/libs/i18n/strings';

import { CodeStep } from './CodeStep';
import { StepLayout } from './StepLayout';

export function SecurityScreen() {
  const texts = strings.account.security;
  const router = useRouter();
  const confirm = useConfirm();
  const isOn = useCurrentUser()?.mfaEnabled ?? false;
  const deactivation = useMfaDeactivation();
  const openEnrollment = () => router.push('/account/phone');

  async function disableMfa() {
    const isConfirmed = await confirm({
      title: texts.turnOffTitle,
      message: texts.turnOffMessage,
      confirmLabel: texts.turnOffConfirm,
      isDestructive: true,
    });
    if (isConfirmed) deactivation.mutate();
  }

  if (deactivation.challenge) {
    return (
      <CodeStep title={strings.account.code.confirmTitle} challenge={deactivation.challenge} />
    );
  }
  return (
    <StepLayout
      headerTitle={texts.title}
      icon={isOn ? 'shield-checkmark' : 'shield-outline'}
      title={texts.status(isOn)}
      message={isOn ? texts.whenOn : texts.whenOff}
      error={deactivation.error}
      actions={
        isOn ? (
          <>
            <Button label={texts.changeNumber} onPress={openEnrollment} />
            <Button
              variant="destructive"
              label={texts.turnOff}
              loading={deactivation.isPending}
              onPress={() => void disableMfa()}
            />
          </>
        ) : (
          <Button variant="primary" size="large" label={texts.turnOn} onPress={openEnrollment} />
        )
      }>
      <Notice icon="eye-off-outline" message={texts.numberPrivacy} />
    </StepLayout>
  );
}
