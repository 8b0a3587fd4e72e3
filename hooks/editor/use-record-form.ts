import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { useGoBack } from '@/hooks/ui/use-go-back';
import { useShowToast } from '@/hooks/ui/use-overlays';
import { useUnsavedChangesGuard } from '@/hooks/ui/use-unsaved-changes-guard';
import { playSuccessHaptic } from '@/libs/haptics/haptics';

import { useFormSubmit } from './use-form-submit';
import { useInvalidateListings } from './use-invalidate-listings';

interface RecordFormOptions<Values extends FieldValues, Output, Saved> {
  /** `newId` is the same on every attempt, so that a retried create leaves one record. */
  sendRequest: (values: Output, newId: string) => Promise<Saved>;
  savedMessage: string;
  /** Leaves the screen after a save. The default goes back. */
  onSaved?: (saved: Saved) => void;
  errorMapping?: Parameters<typeof useFormSubmit<Values, Output>>[1];
}

/** The life cycle of a form that closes once it is saved, and asks before it discards changes. */
export function useRecordForm<Values extends FieldValues, Output, Saved>(
  form: UseFormReturn<Values, unknown, Output>,
  { sendRequest, savedMessage, onSaved, errorMapping }: RecordFormOptions<Values, Output, Saved>,
) {
  const [newId] = useState(randomUUID);
  const goBack = useGoBack();
  const showToast = useShowToast();
  const invalidateListings = useInvalidateListings();
  const submit = useFormSubmit(form, errorMapping);
  const navigateUnguarded = useUnsavedChangesGuard(form.formState.isDirty);

  function save(): void {
    void submit(async (values) => {
      const saved = await sendRequest(values, newId);
      playSuccessHaptic();
      showToast(savedMessage);
      invalidateListings();
      navigateUnguarded(() => (onSaved ? onSaved(saved) : goBack()));
    });
  }

  return {
    save,
    closeForm: () => navigateUnguarded(goBack),
    isSaving: form.formState.isSubmitting,
  };
}
