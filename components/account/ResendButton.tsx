import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { useShowToast } from '@/hooks/ui/use-overlays';
import { useNow } from '@/hooks/use-now';
import { getAccountErrorMessage } from '@/libs/account/account-errors';
import { strings } from '@/libs/i18n/strings';

/** The server sends five messages an hour, which a few quick presses would use up. */
const COOLDOWN_SECONDS = 30;

/** Mount it when the first message has been sent. */
export function ResendButton({ onResend }: { onResend: () => Promise<unknown> }) {
  const texts = strings.account.resend;
  const showToast = useShowToast();
  const now = useNow(1000);
  const [sentAt, setSentAt] = useState(now);
  const { mutate, isPending } = useMutation({
    mutationFn: onResend,
    onSuccess() {
      setSentAt(now);
      showToast(texts.done);
    },
    onError: (error) => showToast(getAccountErrorMessage(error)),
  });
  const remainingSeconds = COOLDOWN_SECONDS - Math.round((now - sentAt) / 1000);

  return (
    <Button
      label={remainingSeconds > 0 ? texts.countdown(remainingSeconds) : texts.label}
      disabled={remainingSeconds > 0}
      loading={isPending}
      onPress={() => mutate()}
    />
  );
}
