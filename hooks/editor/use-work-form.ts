import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { useAppServices } from '@/hooks/use-app-services';
import { unwrapResponse } from '@/libs/api/api-client';
import type { EditorExhibition, EditorWork } from '@/libs/editor/types';
import { DEFAULT_WALL_SIZE } from '@/libs/editor/wall-form';
import {
  getNewWorkFormValues,
  toWorkFormValues,
  workFormSchema,
  type WorkFormOutput,
} from '@/libs/editor/work-form';
import { playSuccessHaptic } from '@/libs/haptics/haptics';
import { strings } from '@/libs/i18n/strings';

import { useRefreshExhibition } from './use-editor-exhibition-query';
import { useFormSubmit } from './use-form-submit';
import { useImageField } from './use-image-field';

const { image: imageTexts, walls: wallTexts } = strings.editorExhibition;

export interface WorkFormOptions {
  exhibition: EditorExhibition;
  /** Undefined for a new work. */
  work?: EditorWork;
  /** The wall that a new work starts on. */
  wallId?: string;
}

export function useWorkForm({ exhibition, work, wallId: initialWallId }: WorkFormOptions) {
  const { api } = useAppServices();
  const refreshExhibition = useRefreshExhibition(exhibition.id);
  // Chosen once, so that a retry creates no second record.
  const [newIds] = useState(() => ({ wall: randomUUID(), work: randomUUID() }));
  const image = useImageField(work?.imageUrl ?? null);
  const savedValues = work && toWorkFormValues(work);
  const form = useForm({
    resolver: zodResolver(workFormSchema),
    defaultValues: savedValues ?? getNewWorkFormValues(exhibition, initialWallId),
    values: savedValues,
    resetOptions: { keepDirtyValues: true },
  });
  const submit = useFormSubmit(form, {
    messagesByCode: { ...imageTexts.errors, ...wallTexts.errors },
  });

  async function createFirstWall(): Promise<string> {
    const params = { path: { id: exhibition.id } };
    const body = { ...DEFAULT_WALL_SIZE, id: newIds.wall };
    return (await unwrapResponse(api.POST('/exhibitions/{id}/walls', { params, body }))).id;
  }

  async function sendWork({ wallId, ...values }: WorkFormOutput): Promise<EditorWork> {
    const fields = { ...values, imageUrl: await image.resolveImageUrl() };
    const params = { path: { id: work?.id ?? (wallId || (await createFirstWall())) } };
    return unwrapResponse(
      work
        ? api.PATCH('/works/{id}', { params, body: { ...fields, wallId } })
        : api.POST('/walls/{id}/works', { params, body: { ...fields, id: newIds.work } }),
    );
  }

  function save(onSaved: (saved: EditorWork) => void): Promise<void> {
    return submit(async (values) => {
      const saved = await sendWork(values);
      await refreshExhibition();
      playSuccessHaptic();
      onSaved(saved);
    });
  }

  const { isDirty, isSubmitting } = form.formState;
  return { form, image, save, hasChanges: isDirty || image.hasChanged, isSubmitting };
}
