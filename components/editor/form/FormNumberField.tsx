import type { FieldValues } from 'react-hook-form';

import { FormTextField, type FormTextFieldProps } from './FormTextField';

/** Holds the text as typed; `createLengthSchema` reads it, with a decimal point or comma. */
export function FormNumberField<Values extends FieldValues, Output>(
  props: FormTextFieldProps<Values, Output>,
) {
  return <FormTextField inputMode="decimal" autoCorrect={false} selectTextOnFocus {...props} />;
}
