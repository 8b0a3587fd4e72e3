import { useRouter } from 'expo-router';

import { useGoBack } from '@/hooks/ui/use-go-back';
import { useConfirm, useShowToast } from '@/hooks/ui/use-overlays';
import { useUnsavedChangesGuard } from '@/hooks/ui/use-unsaved-changes-guard';
import { useAppServices } from '@/hooks/use-app-services';
import { unwrapResponse } from '@/libs/api/api-client';
import { describeVisibility } from '@/libs/editor/exhibition-visibility';
import type { EditorExhibition } from '@/libs/editor/types';
import { playSuccessHaptic } from '@/libs/haptics/haptics';
import { strings } from '@/libs/i18n/strings';

import type { DeleteOptions } from './use-delete-record';
import type { ExhibitionFormState } from './use-exhibition-form';

const texts = strings.editorExhibition;

/** What the Exhibition Form's buttons do. It also guards the form's unsaved changes. */
export function useExhibitionActions(
  exhibition: EditorExhibition | undefined,
  { save, hasChanges }: ExhibitionFormState,
) {
  const { api } = useAppServices();
  const router = useRouter();
  const goBack = useGoBack();
  const confirm = useConfirm();
  const showToast = useShowToast();
  const navigateUnguarded = useUnsavedChangesGuard(hasChanges);

  function reportSuccess(message: string): void {
    playSuccessHaptic();
    showToast(message);
  }

  /** The preview is the visitor's own screen, which shows what the server has. */
  async function previewExhibition(): Promise<void> {
    const openPreview = ({ id }: EditorExhibition) => router.navigate(`/exhibitions/${id}`);
    if (exhibition && !hasChanges) return openPreview(exhibition);
    const isPublic = exhibition !== undefined && exhibition.phase !== 'draft';
    if (!isPublic || (await confirm(texts.saveBeforePreview))) await save(openPreview);
  }

  async function unpublishExhibition(): Promise<void> {
    const { title, message, action: confirmLabel, done } = texts.unpublish;
    if (await confirm({ title, message, confirmLabel })) {
      await save(() => reportSuccess(done), 'draft');
    }
  }

  function getDeleteOptions({ id, title, walls }: EditorExhibition): DeleteOptions {
    const params = { path: { id } };
    return {
      title: texts.remove.title(title),
      message: texts.remove.message(walls.length, walls.flatMap((wall) => wall.works).length),
      sendRequest: () => unwrapResponse(api.DELETE('/exhibitions/{id}', { params })),
      onDeleted() {
        showToast(texts.remove.done);
        navigateUnguarded(goBack);
      },
    };
  }

  return {
    previewExhibition,
    unpublishExhibition,
    getDeleteOptions,
    closeForm: goBack,
    saveChanges: () => save(() => reportSuccess(texts.saved)),
    publishExhibition: () =>
      save((saved) => reportSuccess(texts.published(describeVisibility(saved))), 'published'),
  };
}
