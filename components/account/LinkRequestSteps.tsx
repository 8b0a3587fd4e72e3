import { useController, useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { useLinkRequest } from '@/hooks/account/use-link-request';
import { useAppStore } from '@/hooks/use-app-services';
import { hasStatus } from '@/libs/api/api-error';
import { strings } from '@/libs/i18n/strings';

import { IconList } from './IconList';
import { LinkSentStep } from './LinkSentStep';
import { StepLayout } from './StepLayout';

const texts = strings.account.email;

const BENEFITS = [
  { icon: 'earth-outline', text: texts.benefits.search },
  { icon: 'checkmark-done-outline', text: texts.benefits.visits },
  { icon: 'thumbs-up-outline', text: texts.benefits.reviews },
] as const;

/** Asks for an address, and then for the link that was mailed to it to be opened. */
export function LinkRequestSteps({ isLinkExpired = false }: { isLinkExpired?: boolean }) {
  const linkEmail = useAppStore('session', (state) => state.linkEmail);
  const linkRequest = useLinkRequest();
  const { control, handleSubmit } = useForm({ defaultValues: { email: linkEmail ?? '' } });
  const { field, fieldState } = useController({
    control,
    name: 'email',
    rules: { required: true },
  });
  const submit = handleSubmit(({ email }) => {
    if (!linkRequest.isPending) linkRequest.mutate(email.trim());
  });

  if (linkRequest.isSuccess) {
    return <LinkSentStep email={linkRequest.variables} onChangeAddress={linkRequest.reset} />;
  }

  const isAddressRefused = hasStatus(linkRequest.error, 400);
  const { link, resend } = strings.account;
  return (
    <StepLayout
      title={isLinkExpired ? link.expiredTitle : texts.title}
      message={isLinkExpired ? link.expiredMessage : texts.message}
      error={!isAddressRefused && linkRequest.error}
      actions={
        <Button
          variant="primary"
          size="large"
          label={isLinkExpired ? resend.label : texts.submit}
          loading={linkRequest.isPending}
          onPress={submit}
        />
      }>
      <Field
        label={texts.label}
        placeholder={texts.placeholder}
        value={field.value}
        onChangeText={(email) => {
          field.onChange(email);
          if (linkRequest.isError) linkRequest.reset();
        }}
        onSubmitEditing={() => submit()}
        error={fieldState.invalid || isAddressRefused ? texts.invalid : undefined}
        autoFocus={!isLinkExpired}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      {!isLinkExpired && <IconList items={BENEFITS} />}
    </StepLayout>
  );
}
