import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { useAppServices } from '@/hooks/use-app-services';
import { unwrapResponse } from '@/libs/api/api-client';
import type { EditorExhibition, EditorWall } from '@/libs/editor/types';
import { createWallFormSchema, toWallFormValues } from '@/libs/editor/wall-form';
import { playSuccessHaptic } from '@/libs/haptics/haptics';
import { strings } from '@/libs/i18n/strings';

import { useRefreshExhibition } from './use-editor-exhibition-query';
import { useFormSubmit } from './use-form-submit';

/** `wall` is undefined for a new wall. */
export function useWallForm(exhibition: EditorExhibition, wall: EditorWall | undefined) {
  const { api } = useAppServices();
  const refreshExhibition = useRefreshExhibition(exhibition.id);
  // Chosen once, so that a retry creates no second wall.
  const [id] = useState(() => wall?.id ?? randomUUID());
  const wallCount = exhibition.walls.filter((other) => other.id !== id).length + 1;
  const form = useForm({
    resolver: zodResolver(createWallFormSchema(wallCount)),
    defaultValues: toWallFormValues(wall, exhibition.walls),
  });
  const submit = useFormSubmit(form, { messagesByCode: strings.editorExhibition.walls.errors });

  function save(onSaved: (wallId: string) => void): Promise<void> {
    return submit(async (body) => {
      const params = { path: { id: wall ? id : exhibition.id } };
      await unwrapResponse(
        wall
          ? api.PATCH('/walls/{id}', { params, body })
          : api.POST('/exhibitions/{id}/walls', { params, body: { ...body, id } }),
      );
      await refreshExhibition();
      playSuccessHaptic();
      onSaved(id);
    });
  }

  const { isDirty, isSubmitting } = form.formState;
  return { form, save, wallCount, hasChanges: isDirty, isSubmitting };
}
