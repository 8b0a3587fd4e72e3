import { useMutation } from '@tanstack/react-query';

import { useConfirm, useShowToast } from '@/hooks/ui/use-overlays';
import { useAppServices } from '@/hooks/use-app-services';
import { unwrapResponse } from '@/libs/api/api-client';
import { getEditorErrorMessage } from '@/libs/editor/form-errors';
import type { EditorWall } from '@/libs/editor/types';
import { playSuccessHaptic } from '@/libs/haptics/haptics';
import { strings } from '@/libs/i18n/strings';

import { useRefreshExhibition } from './use-editor-exhibition-query';

/** "Hang evenly". It asks first, because it replaces positions that were set by hand. */
export function useEvenLayout(wall: EditorWall, onApplied?: () => void) {
  const { api } = useAppServices();
  const confirm = useConfirm();
  const showToast = useShowToast();
  const refreshExhibition = useRefreshExhibition(wall.exhibitionId);
  const { mutate, isPending } = useMutation({
    mutationFn: (id: string) =>
      unwrapResponse(api.POST('/walls/{id}/layout', { params: { path: { id } } })),
    async onSuccess() {
      await refreshExhibition();
      playSuccessHaptic();
      onApplied?.();
    },
    onError: (error) => showToast(getEditorErrorMessage(error)),
  });

  async function applyEvenLayout(): Promise<void> {
    if (await confirm(strings.editorExhibition.walls.evenLayout)) mutate(wall.id);
  }

  return { applyEvenLayout, isApplying: isPending };
}
