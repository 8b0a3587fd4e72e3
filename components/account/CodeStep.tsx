import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { spacing, typography } from '@/constants/theme';
import { useContactSupport } from '@/hooks/account/use-contact-support';
import { useResendCode } from '@/hooks/account/use-mfa';
import type { PendingChallenge } from '@/hooks/account/use-protected-mutation';
import { useFontScale } from '@/hooks/ui/use-font-scale';
import { getAccountErrorMessage } from '@/libs/account/account-errors';
import { hasErrorCode } from '@/libs/api/api-error';
import { bounds } from '@/libs/api/generated/limits';
import { strings } from '@/libs/i18n/strings';
import { normalizeDigits } from '@/libs/text/digits';

import { ResendButton } from './ResendButton';
import { StepLayout } from './StepLayout';

const CODE_LENGTH = bounds.CodeSubmission.code.maxLength;

interface CodeStepProps {
  title: string;
  challenge: PendingChallenge;
  /** The number as the user has just typed it. An enrolled number is not known to the app. */
  newPhoneNumber?: string;
}

export function CodeStep({ title, challenge, newPhoneNumber }: CodeStepProps) {
  const texts = strings.account.code;
  const { challengeToken, onSubmit, onCancel } = challenge;
  const [code, setCode] = useState('');
  const submission = useMutation({
    mutationFn: onSubmit,
    // A refused code is cleared; after any other failure the same code can be retried.
    onError(error) {
      if (hasErrorCode(error, 'wrong_code') || hasErrorCode(error, 'code_expired')) setCode('');
    },
  });
  const fontSize = typography.title.fontSize * useFontScale('title');
  const resendCode = useResendCode(challengeToken);
  const contactSupport = useContactSupport();

  // The field has no maxLength, which would cut a pasted "123 456" before its space is removed.
  function changeCode(text: string) {
    const digits = normalizeDigits(text).replace(/\D/g, '').slice(0, CODE_LENGTH);
    if (digits === code || submission.isPending) return;
    setCode(digits);
    if (digits.length === CODE_LENGTH) submission.mutate({ challengeToken, code: digits });
    else submission.reset();
  }

  async function requestNewCode() {
    await resendCode();
    setCode('');
    submission.reset();
  }

  return (
    <StepLayout
      title={title}
      message={newPhoneNumber ? texts.sentTo(newPhoneNumber) : texts.sentToEnrolledPhone}
      onBack={onCancel}
      actions={
        <Button
          variant="primary"
          size="large"
          label={texts.submit}
          disabled={code.length < CODE_LENGTH}
          loading={submission.isPending}
          onPress={() => submission.mutate({ challengeToken, code })}
        />
      }>
      <Field
        label={texts.label}
        value={code}
        onChangeText={changeCode}
        error={submission.error ? getAccountErrorMessage(submission.error) : undefined}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        style={[styles.code, { fontSize }]}
      />
      <ResendButton onResend={requestNewCode} />
      {!newPhoneNumber && (
        <Button
          variant="plain"
          label={texts.lostPhone}
          onPress={() => contactSupport(texts.lostPhoneSubject)}
        />
      )}
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  code: {
    paddingVertical: spacing.sm,

    letterSpacing: spacing.xs,
    textAlign: 'center',
  },
});
