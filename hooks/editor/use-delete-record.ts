import { useMutation } from '@tanstack/react-query';

import { useConfirm, useShowToast } from '@/hooks/ui/use-overlays';
import { hasStatus } from '@/libs/api/api-error';
import { getEditorErrorMessage, type MessagesByCode } from '@/libs/editor/form-errors';
import { strings } from '@/libs/i18n/strings';

import { useInvalidateListings } from './use-invalidate-listings';

export interface DeleteOptions {
  title: string;
  /** Says what goes with the record. */
  message: string;
  sendRequest: () => Promise<unknown>;
  onDeleted?: () => void;
  messagesByCode?: MessagesByCode;
}

/** `deleteRecord` asks first, then deletes. A failure is shown as a toast. */
export function useDeleteRecord() {
  const confirm = useConfirm();
  const showToast = useShowToast();
  const invalidateListings = useInvalidateListings();
  const { mutate, isPending } = useMutation({
    mutationFn: ({ sendRequest }: DeleteOptions) =>
      sendRequest().catch((error: unknown) => {
        // A retry after a lost response finds the record deleted already.
        if (!hasStatus(error, 404)) throw error;
      }),
    onSuccess(_body, { onDeleted }) {
      onDeleted?.();
      invalidateListings();
    },
    onError: (error, { messagesByCode }) => showToast(getEditorErrorMessage(error, messagesByCode)),
  });

  async function deleteRecord(options: DeleteOptions): Promise<void> {
    const { title, message } = options;
    const confirmLabel = strings.editorExhibition.form.delete;
    if (await confirm({ title, message, confirmLabel, isDestructive: true })) mutate(options);
  }

  return { deleteRecord, isDeleting: isPending };
}
