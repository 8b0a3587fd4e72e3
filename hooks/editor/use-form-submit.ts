import { useRef } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import { ApiError } from '@/libs/api/api-error';
import {
  getEditorErrorMessage,
  getRejectedParameters,
  type MessagesByCode,
} from '@/libs/editor/form-errors';
import { strings } from '@/libs/i18n/strings';

interface ErrorMapping<Values extends FieldValues> {
  messagesByCode?: MessagesByCode;
  /** Shows a code's message by a field. A problem that names its parameter needs no entry. */
  fieldsByCode?: Partial<Record<string, FieldPath<Values>>>;
}

/**
 * Returns `submit(save)`, which validates the form and passes its parsed values to `save`. It
 * ignores calls during a submission. If `save` rejects, the values stay and the error is shown by
 * its field, or else by `FormError`.
 */
export function useFormSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  { messagesByCode, fieldsByCode }: ErrorMapping<Values> = {},
): (save: (values: Output) => Promise<unknown>) => Promise<void> {
  const isSubmitting = useRef(false);

  function showServerError(error: unknown) {
    const code = error instanceof ApiError ? error.code : '';
    const fields = [fieldsByCode?.[code], ...getRejectedParameters(error)].filter(
      (name): name is FieldPath<Values> => name !== undefined && name in form.getValues(),
    );
    const message = messagesByCode?.[code] ?? strings.editorExhibition.form.errors.rejected;
    fields.forEach((name, index) => form.setError(name, { message }, { shouldFocus: index === 0 }));
    if (fields.length > 0) return;
    form.setError('root', { message: getEditorErrorMessage(error, messagesByCode) });
  }

  return async (save) => {
    if (isSubmitting.current) return;
    isSubmitting.current = true;
    await form.handleSubmit((values) => save(values).catch(showServerError))();
    isSubmitting.current = false;
  };
}
