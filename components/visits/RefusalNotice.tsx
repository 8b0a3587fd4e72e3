import { Notice } from '@/components/ui/Notice';
import { useOpenComposer } from '@/hooks/reviews/use-open-composer';
import { useConfirm } from '@/hooks/ui/use-overlays';
import { useAppStore } from '@/hooks/use-app-services';
import { strings } from '@/libs/i18n/strings';
import type { Refusal } from '@/libs/write-queue/write-queue';

const reasonsByCode: Partial<Record<string, string>> = strings.visits.refusalReasons;

/** Says why the server refused a write, and holds the review's text until the member dismisses it. */
export function RefusalNotice({ refusal }: { refusal: Refusal }) {
  const { kind, code, exhibition, unsentReview } = refusal;
  const confirm = useConfirm();
  const dismissRefusal = useAppStore('writeQueue', (state) => state.dismissRefusal);
  const openComposer = useOpenComposer(exhibition.id);

  async function dismiss() {
    if (
      !unsentReview?.text ||
      (await confirm({ ...strings.reviews.confirmDiscard, isDestructive: true }))
    ) {
      dismissRefusal(refusal);
    }
  }

  const reason = reasonsByCode[code] ?? strings.visits.unknownRefusal;
  const canEdit = kind === 'review-save' && code !== 'not_found' && code !== 'visit_required';
  return (
    <Notice
      tone="error"
      title={strings.visits.refusalTitles[kind](exhibition.title)}
      message={
        unsentReview?.text ? `${reason}\n${strings.visits.keptText(unsentReview.text)}` : reason
      }
      actions={[
        ...(canEdit ? [{ label: strings.reviews.edit, onPress: openComposer }] : []),
        { label: strings.visits.dismiss, onPress: () => void dismiss() },
      ]}
    />
  );
}
