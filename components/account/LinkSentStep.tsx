import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useLinkRequest } from '@/hooks/account/use-link-request';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { strings } from '@/libs/i18n/strings';

import { ResendButton } from './ResendButton';
import { StepLayout } from './StepLayout';

interface LinkSentStepProps {
  email: string;
  onChangeAddress: () => void;
}

export function LinkSentStep({ email, onChangeAddress }: LinkSentStepProps) {
  const texts = strings.account.linkSent;
  const linkRequest = useLinkRequest();
  useAnnouncement(texts.title);
  return (
    <StepLayout
      icon="mail-unread-outline"
      title={texts.title}
      message={
        <>
          {texts.message} <Text bold>{email}</Text>
        </>
      }
      actions={
        <>
          <ResendButton onResend={() => linkRequest.mutateAsync(email)} />
          <Button variant="plain" label={texts.changeAddress} onPress={onChangeAddress} />
        </>
      }>
      <Text color="textSecondary">{texts.hint}</Text>
    </StepLayout>
  );
}
