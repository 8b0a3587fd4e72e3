import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { useShowToast } from '@/hooks/ui/use-overlays';
import { useAppServices } from '@/hooks/use-app-services';
import { unwrapResponse } from '@/libs/api/api-client';
import type { EditorExhibition, EditorWall, EditorWork } from '@/libs/editor/types';
import { findWallWithSpace, getNewWallSize, type WorkShape } from '@/libs/editor/wall-assignment';
import { getWallName } from '@/libs/editor/wall-form';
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

const { image: imageTexts, walls: wallTexts, work: workTexts } = strings.editorExhibition;

export interface WorkFormOptions {
  exhibition: EditorExhibition;
  /** Undefined for a new work. */
  work?: EditorWork;
  /** The first wall that is tried for a new work. */
  startWallId?: string;
}

export function useWorkForm({ exhibition, work, startWallId }: WorkFormOptions) {
  const { api } = useAppServices();
  const showToast = useShowToast();
  const refreshExhibition = useRefreshExhibition(exhibition.id);
  // Chosen once, so that a retry creates no second record.
  const [newIds] = useState(() => ({ wall: randomUUID(), work: randomUUID() }));
  const image = useImageField(work?.imageUrl ?? null);
  const savedValues = work && toWorkFormValues(work);
  const form = useForm({
    resolver: zodResolver(workFormSchema),
    defaultValues: savedValues ?? getNewWorkFormValues(exhibition),
    values: savedValues,
    resetOptions: { keepDirtyValues: true },
  });
  const submit = useFormSubmit(form, {
    messagesByCode: { ...imageTexts.errors, ...wallTexts.errors },
  });

  async function findOrCreateWall(wallId: string, shape: WorkShape): Promise<EditorWall> {
    const { walls } = exhibition;
    // An attempt whose response was lost may have created the wall or the work already.
    const wall =
      walls.find(({ id }) => id === wallId) ??
      walls.find(({ works }) => works.some(({ id }) => id === newIds.work)) ??
      findWallWithSpace(walls, startWallId, shape);
    if (wall) return wall;
    const params = { path: { id: exhibition.id } };
    const body = { ...getNewWallSize(walls, shape), id: newIds.wall };
    return unwrapResponse(api.POST('/exhibitions/{id}/walls', { params, body }));
  }

  async function createWork({ wallId, ...values }: WorkFormOutput): Promise<EditorWork> {
    const imageUrl = await image.resolveImageUrl();
    const wall = await findOrCreateWall(wallId, values);
    const body = { ...values, imageUrl, id: newIds.work };
    const params = { path: { id: wall.id } };
    const saved = await unwrapResponse(api.POST('/walls/{id}/works', { params, body }));
    showToast(workTexts.added(values.title, getWallName(wall)));
    return saved;
  }

  async function updateWork(id: string, values: WorkFormOutput): Promise<EditorWork> {
    const body = { ...values, imageUrl: await image.resolveImageUrl() };
    return unwrapResponse(api.PATCH('/works/{id}', { params: { path: { id } }, body }));
  }

  function save(onSaved: (saved: EditorWork) => void): Promise<void> {
    return submit(async (values) => {
      const saved = await (work ? updateWork(work.id, values) : createWork(values));
      await refreshExhibition();
      playSuccessHaptic();
      onSaved(saved);
    });
  }

  const { isDirty, isSubmitting } = form.formState;
  return { form, image, save, hasChanges: isDirty || image.hasChanged, isSubmitting };
}
