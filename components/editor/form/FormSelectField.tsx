import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { strings } from '@/libs/i18n/strings';

import type { FormFieldProps } from './form-field-props';
import { OptionPicker, type SelectOption } from './OptionPicker';
import { PickerButton } from './PickerButton';

interface FormSelectFieldProps<Values extends FieldValues, Output> extends FormFieldProps<
  Values,
  Output
> {
  /** An option with the value '' stands for "none". */
  options: readonly SelectOption[];
  onChange?: (value: string) => void;
}

/** One of many options, chosen from a list that becomes searchable when it is long. */
export function FormSelectField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
  onChange,
}: FormSelectFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const selection = options.find((option) => option.value === field.value);

  return (
    <View>
      <PickerButton
        label={label}
        hint={hint}
        error={fieldState.error?.message}
        trailingIcon="chevron-down"
        text={selection?.label ?? strings.editorExhibition.form.choose}
        isPlaceholder={!selection?.value}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionPicker
          title={label}
          options={options}
          value={field.value}
          onSelect={(value) => {
            field.onChange(value);
            onChange?.(value);
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}
