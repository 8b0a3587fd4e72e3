import { useController, type FieldValues } from 'react-hook-form';

import { Field, type FieldProps } from '@/components/ui/Field';

import type { FormFieldProps } from './form-field-props';

export type FormTextFieldProps<Values extends FieldValues, Output> = FormFieldProps<
  Values,
  Output
> &
  Omit<FieldProps, 'value' | 'error' | 'counter' | 'ref' | 'onBlur'> & {
    /** Shows "74 / 5000". Unlike `maxLength`, it does not cut pasted text short. */
    counterLimit?: number;
  };

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  counterLimit,
  onChangeText,
  ...fieldProps
}: FormTextFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const text: string = value;
  return (
    <Field
      {...fieldProps}
      ref={ref}
      value={text}
      error={fieldState.error?.message}
      counter={counterLimit ? `${[...text].length} / ${counterLimit}` : undefined}
      onBlur={onBlur}
      onChangeText={(nextText) => {
        onChange(nextText);
        onChangeText?.(nextText);
      }}
    />
  );
}
