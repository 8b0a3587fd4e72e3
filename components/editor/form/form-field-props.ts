import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';

/** Binds a field to one value of a react-hook-form form whose schema produces `Output`. */
export interface FormFieldProps<Values extends FieldValues, Output, Value = string> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, Value>;
  label: string;
  hint?: string;
}
