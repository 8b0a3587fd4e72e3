import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { useAppServices } from '@/hooks/use-app-services';
import { formatDate, toIsoDate } from '@/libs/dates/dates';
import { strings } from '@/libs/i18n/strings';

import type { FormFieldProps } from './form-field-props';
import { PickerButton } from './PickerButton';

interface FormDateFieldProps<Values extends FieldValues, Output> extends FormFieldProps<
  Values,
  Output
> {
  minimumDate?: string;
  onChange?: (date: string, previousDate: string) => void;
}

/** Holds YYYY-MM-DD, or '' until a date is chosen. */
export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  minimumDate,
  onChange,
}: FormDateFieldProps<Values, Output>) {
  const { DatePicker } = useAppServices().adapters.editor;
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const [today] = useState(() => toIsoDate(Date.now()));
  const date: string = field.value;
  const pickerDate = date || today;

  return (
    <View>
      <PickerButton
        label={label}
        hint={hint}
        error={fieldState.error?.message}
        leadingIcon="calendar-outline"
        text={date ? formatDate(date) : strings.editorExhibition.form.choose}
        isPlaceholder={!date}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePicker
          label={label}
          value={minimumDate && pickerDate < minimumDate ? minimumDate : pickerDate}
          minimumDate={minimumDate || undefined}
          onChange={(nextDate) => {
            field.onChange(nextDate);
            onChange?.(nextDate, date);
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}
