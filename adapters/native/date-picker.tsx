import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import { DatePickerModal } from '@/components/editor/form/DatePickerModal';
import { useTheme } from '@/hooks/ui/use-theme';
import type { DatePickerProps } from '@/libs/adapters/editor';
import { toIsoDate } from '@/libs/dates/dates';

/** The pickers work in the device's time zone. Noon exists on every day, unlike midnight. */
function toLocalNoon(isoDate: string): Date {
  return new Date(`${isoDate}T12:00:00`);
}

function getPickerOptions({ value, minimumDate }: DatePickerProps) {
  return {
    mode: 'date' as const,
    value: toLocalNoon(value),
    minimumDate: minimumDate ? toLocalNoon(minimumDate) : undefined,
  };
}

export function IosDatePicker(props: DatePickerProps) {
  const { scheme, colors } = useTheme();
  return (
    <DatePickerModal {...props}>
      <DateTimePicker
        {...getPickerOptions(props)}
        display="inline"
        themeVariant={scheme}
        accentColor={colors.accentText}
        onValueChange={(_event, date) => props.onChange(toIsoDate(date.getTime()))}
      />
    </DatePickerModal>
  );
}

/** Uses the imperative API, because the component reopens its dialog when a handler changes. */
export function AndroidDatePicker(props: DatePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...getPickerOptions(props),
      onValueChange(_event, date) {
        props.onChange(toIsoDate(date.getTime()));
        props.onClose();
      },
      onDismiss: props.onClose,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);
  return null;
}
