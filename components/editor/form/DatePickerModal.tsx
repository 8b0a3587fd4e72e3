import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import type { DatePickerProps } from '@/libs/adapters/editor';
import { strings } from '@/libs/i18n/strings';

import { PickerModal } from './PickerModal';

/** Presents an inline calendar. "Done" also accepts the date that the calendar opened on. */
export function DatePickerModal({
  label,
  value,
  onChange,
  onClose,
  children,
}: DatePickerProps & { children: ReactNode }) {
  return (
    <PickerModal title={label} onClose={onClose}>
      {children}
      <Button
        variant="primary"
        label={strings.editorExhibition.form.done}
        onPress={() => {
          onChange(value);
          onClose();
        }}
      />
    </PickerModal>
  );
}
