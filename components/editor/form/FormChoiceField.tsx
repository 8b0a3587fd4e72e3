import { useController, type FieldValues } from 'react-hook-form';

import { ChipGroup } from '@/components/ui/ChipGroup';
import { FieldFrame } from '@/components/ui/FieldFrame';

import type { FormFieldProps } from './form-field-props';

/** One of a few options, all visible as chips. */
export function FormChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
}: FormFieldProps<Values, Output> & { options: readonly { value: string; label: string }[] }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <ChipGroup<string>
        label={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
}
