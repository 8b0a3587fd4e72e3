import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useShowToast } from '@/hooks/ui/use-overlays';
import { useAppServices } from '@/hooks/use-app-services';
import type { PickedDocument } from '@/libs/adapters/editor';
import { ApiError } from '@/libs/api/api-error';
import { limits } from '@/libs/api/generated/limits';
import type { Schemas } from '@/libs/api/types';
import { strings } from '@/libs/i18n/strings';

import { useUploadFile } from './use-upload-file';

interface PreviewRequest {
  file: PickedDocument;
  unit?: Schemas['ChecklistUnit'];
}

export type Checklist = PreviewRequest & Schemas['ChecklistPreview'];
export type ChecklistPreviewState = ReturnType<typeof useChecklistPreview>;

/** Picks a file and has the server read it. The last reading stays while its unit is changed. */
export function useChecklistPreview(exhibitionId: string) {
  const { editor } = useAppServices().adapters;
  const showToast = useShowToast();
  const uploadFile = useUploadFile<Schemas['ChecklistPreview']>();
  const [checklist, setChecklist] = useState<Checklist>();
  const { mutate, isPending, error, variables } = useMutation({
    async mutationFn({ file, unit }: PreviewRequest) {
      if ((file.byteCount ?? 0) > limits.maxChecklistBytes)
        throw new ApiError('file_too_large', 413);
      const path = `/exhibitions/${exhibitionId}/checklist/preview${unit ? `?unit=${unit}` : ''}`;
      setChecklist({ ...(await uploadFile(path, file)), file, unit });
    },
  });

  function readFile(file: PickedDocument | null) {
    if (!file) return;
    setChecklist(undefined);
    mutate({ file });
  }

  return {
    checklist,
    error,
    isReading: isPending,
    chooseFile: () =>
      void editor
        .pickDocument()
        .then(readFile, () => showToast(strings.editorVenue.checklist.pickerFailed)),
    chooseUnit: (unit: PreviewRequest['unit']) =>
      checklist && mutate({ file: checklist.file, unit }),
    retryPreview: () => variables && mutate(variables),
  };
}
