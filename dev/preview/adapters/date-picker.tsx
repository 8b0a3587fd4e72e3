import { DatePickerModal } from '@/components/editor/form/DatePickerModal';
import { fonts, spacing, typography } from '@/constants/theme';
import type { DatePickerProps } from '@/libs/adapters/editor';

export function PreviewDatePicker(props: DatePickerProps) {
  return (
    <DatePickerModal {...props}>
      <input
        type="date"
        aria-label={props.label}
        defaultValue={props.value}
        min={props.minimumDate}
        onChange={({ target }) => target.value && props.onChange(target.value)}
        style={{ padding: spacing.sm, fontFamily: fonts.sans, fontSize: typography.large.fontSize }}
      />
    </DatePickerModal>
  );
}
