import { zodResolver } from '@hookform/resolvers/zod';
import { useQueryClient } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useAppServices } from '@/hooks/use-app-services';
import { useNow } from '@/hooks/use-now';
import { unwrapResponse } from '@/libs/api/api-client';
import type { Schemas } from '@/libs/api/types';
import { toIsoDate } from '@/libs/dates/dates';
import {
  createExhibitionFormSchema,
  getNewExhibitionFormValues,
  toExhibitionFormValues,
  type ExhibitionFormValues,
} from '@/libs/editor/exhibition-form';
import type { EditorExhibition, EditorVenue } from '@/libs/editor/types';
import { strings } from '@/libs/i18n/strings';

import { getEditorExhibitionKey } from './use-editor-exhibition-query';
import { useFormSubmit } from './use-form-submit';
import { useImageField } from './use-image-field';
import { useInvalidateListings } from './use-invalidate-listings';

export interface ExhibitionFormOptions {
  /** For a new exhibition, the id that it will get, so that a retry creates no second record. */
  exhibitionId: string;
  /** Undefined until the first save. */
  exhibition: EditorExhibition | undefined;
  venue: EditorVenue;
  onCreated: () => void;
}

export type ExhibitionFormState = ReturnType<typeof useExhibitionForm>;

export function useExhibitionForm(options: ExhibitionFormOptions) {
  const { exhibitionId: id, exhibition, venue, onCreated } = options;
  const { api } = useAppServices();
  const queryClient = useQueryClient();
  const invalidateListings = useInvalidateListings();
  const today = toIsoDate(useNow(), venue.utcOffsetMinutes);
  const cover = useImageField(exhibition?.customCoverImageUrl ?? null);
  const savedValues = exhibition && toExhibitionFormValues(exhibition);
  const form = useForm({
    resolver: zodResolver(createExhibitionFormSchema(venue)),
    defaultValues: savedValues ?? getNewExhibitionFormValues(venue, today),
    // A refetch updates the fields that the editor has not touched.
    values: savedValues,
    resetOptions: { keepDirtyValues: true },
  });
  const submit = useFormSubmit(form, { messagesByCode: strings.editorExhibition.image.errors });

  function sendExhibition(body: Omit<Schemas['ExhibitionInput'], 'id' | 'venueId'>) {
    return unwrapResponse(
      exhibition
        ? api.PATCH('/exhibitions/{id}', { params: { path: { id } }, body })
        : api.POST('/exhibitions', { body: { ...body, id, venueId: venue.id } }),
    );
  }

  /** Shows the saved values, except in the fields that were edited while the save was pending. */
  function resetFields(saved: EditorExhibition, submittedValues: ExhibitionFormValues): void {
    const currentValues = form.getValues();
    form.reset(toExhibitionFormValues(saved), { keepDirtyValues: false, keepFieldsRef: true });
    for (const name of Object.keys(currentValues) as (keyof ExhibitionFormValues)[]) {
      const value = currentValues[name];
      if (value !== submittedValues[name]) form.setValue(name, value, { shouldDirty: true });
    }
  }

  /** Saves the fields, with a new `status` if given. `onSaved` runs only on success. */
  function save(
    onSaved: (saved: EditorExhibition) => void,
    status?: Schemas['ExhibitionInput']['status'],
  ): Promise<void> {
    return submit(async (values) => {
      Keyboard.dismiss();
      const submittedValues = form.getValues();
      const coverImageUrl = await cover.resolveImageUrl();
      const saved = await sendExhibition({ ...values, coverImageUrl, status });
      queryClient.setQueryData(getEditorExhibitionKey(id), saved);
      invalidateListings();
      resetFields(saved, submittedValues);
      cover.clearChange();
      if (!exhibition) onCreated();
      onSaved(saved);
    });
  }

  const { isDirty, isSubmitting } = form.formState;
  return {
    form,
    cover,
    today,
    save,
    hasChanges: isDirty || cover.hasChanged,
    isSubmitting,
    isBusy: isSubmitting || cover.isPreparing,
    /** Walls, works and imports need a record, so a new exhibition is first saved as a draft. */
    runWhenCreated: (action: () => void) => (exhibition ? action() : void save(action)),
  };
}
