import { Button } from '@/components/ui/Button';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useCurrentUser } from '@/hooks/account/use-current-user';
import { useAccountDeletion } from '@/hooks/account/use-end-session';
import { useConfirm } from '@/hooks/ui/use-overlays';
import { strings } from '@/libs/i18n/strings';

import { CodeStep } from './CodeStep';
import { IconList } from './IconList';
import { StepLayout } from './StepLayout';

const texts = strings.account.deletion;

const MEMBER_ITEMS = [
  { icon: 'checkmark-done-outline', text: texts.visits },
  { icon: 'thumbs-up-outline', text: texts.reviews },
  { icon: 'mail-outline', text: texts.contact },
] as const;
const EDITOR_ITEMS = [...MEMBER_ITEMS, { icon: 'create-outline', text: texts.editor }] as const;

export function DeleteAccountScreen() {
  const user = useCurrentUser();
  const confirm = useConfirm();
  const deletion = useAccountDeletion();

  async function deleteAccount() {
    const isConfirmed = await confirm({
      title: texts.confirmTitle,
      message: texts.confirmMessage,
      confirmLabel: texts.confirm,
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  if (!user) return null;
  if (deletion.challenge) {
    return <CodeStep title={strings.account.code.confirmTitle} challenge={deletion.challenge} />;
  }
  return (
    <StepLayout
      title={texts.title}
      message={texts.message(user.email)}
      error={deletion.error}
      actions={
        <Button
          variant="destructive"
          size="large"
          label={texts.label}
          loading={deletion.isPending}
          onPress={() => void deleteAccount()}
        />
      }>
      <SectionLabel>{texts.sectionLabel}</SectionLabel>
      <IconList items={user.editorVenueIds.length > 0 ? EDITOR_ITEMS : MEMBER_ITEMS} />
    </StepLayout>
  );
}
