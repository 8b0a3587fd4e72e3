import { useForm } from 'react-hook-form';

import { useGoBack } from '@/hooks/ui/use-go-back';
import { useConfirm, useShowToast } from '@/hooks/ui/use-overlays';
import { useUnsavedChangesGuard } from '@/hooks/ui/use-unsaved-changes-guard';
import { useAppStore } from '@/hooks/use-app-services';
import { useRefusal } from '@/hooks/visits/use-user-queue';
import { playSuccessHaptic } from '@/libs/haptics/haptics';
import { strings } from '@/libs/i18n/strings';
import type { ReviewInput, Write } from '@/libs/write-queue/write-queue';

import type { ReviewSubject } from './use-review-subject';

/** Saving and deleting only queue a write, so neither waits for the network. */
export function useReviewForm({ userId, entry: { exhibition, review } }: ReviewSubject) {
  const texts = strings.reviews;
  const goBack = useGoBack();
  const confirm = useConfirm();
  const showToast = useShowToast();
  const enqueue = useAppStore('writeQueue', (state) => state.enqueue);
  const isOffline = useAppStore('connectivity', (state) => state.isOffline);
  const initialReview = useRefusal(exhibition.id)?.unsentReview ?? review;
  const { control, handleSubmit, formState } = useForm<ReviewInput>({
    defaultValues: { thumb: initialReview?.thumb, text: initialReview?.text ?? '' },
  });
  const leaveWithoutPrompt = useUnsavedChangesGuard(formState.isDirty);

  function submitWrite(write: Write, toast: string) {
    enqueue({ ...write, userId, exhibition });
    playSuccessHaptic();
    showToast(toast);
    leaveWithoutPrompt(goBack);
  }

  const saveReview = handleSubmit(({ thumb, text }) =>
    submitWrite(
      { kind: 'review-save', review: { thumb, text: text.trim() } },
      isOffline ? texts.savedOffline : texts.saved,
    ),
  );

  async function deleteReview() {
    if (await confirm({ ...texts.confirmDelete, isDestructive: true })) {
      submitWrite({ kind: 'review-delete' }, texts.deleted);
    }
  }

  return { control, saveReview, deleteReview };
}
