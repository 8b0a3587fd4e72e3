import { useController, useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { useMfaEnrollment } from '@/hooks/account/use-mfa';
import { hasStatus } from '@/libs/api/api-error';
import { strings } from '@/libs/i18n/strings';

import { CodeStep } from './CodeStep';
import { StepLayout } from './StepLayout';

export function PhoneEnrollmentScreen() {
  const { phone: texts, code: codeTexts } = strings.account;
  const { enrollment, confirmation } = useMfaEnrollment();
  const { control, handleSubmit } = useForm({ defaultValues: { phoneNumber: '' } });
  const { field, fieldState } = useController({
    control,
    name: 'phoneNumber',
    rules: { required: true },
  });

  const challenge = confirmation ?? enrollment.challenge;
  if (challenge) {
    return (
      <CodeStep
        key={challenge.challengeToken}
        title={confirmation ? codeTexts.title : codeTexts.confirmTitle}
        challenge={challenge}
        newPhoneNumber={confirmation && field.value.trim()}
      />
    );
  }

  const isNumberRefused = hasStatus(enrollment.error, 400);
  return (
    <StepLayout
      title={texts.title}
      message={texts.message}
      error={!isNumberRefused && enrollment.error}
      actions={
        <Button
          variant="primary"
          size="large"
          label={texts.submit}
          loading={enrollment.isPending}
          onPress={handleSubmit(({ phoneNumber }) => enrollment.mutate(phoneNumber))}
        />
      }>
      <Field
        label={texts.label}
        placeholder={texts.placeholder}
        hint={texts.hint}
        value={field.value}
        onChangeText={(phoneNumber) => {
          field.onChange(phoneNumber);
          if (enrollment.error) enrollment.reset();
        }}
        error={fieldState.invalid || isNumberRefused ? texts.invalid : undefined}
        autoFocus
        inputMode="tel"
        autoComplete="tel"
      />
    </StepLayout>
  );
}
