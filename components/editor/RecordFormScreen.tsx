import type { ReactNode } from 'react';
import type { Control, FieldValues } from 'react-hook-form';

import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { strings } from '@/libs/i18n/strings';

import { FormError } from './form/FormError';

interface RecordFormScreenProps<Values extends FieldValues, Output> {
  title: string;
  control: Control<Values, unknown, Output>;
  saveLabel?: string;
  isSaving: boolean;
  onSave: () => void;
  children: ReactNode;
}

/** A scrolling form whose one action, with the reason it failed, stays in view. */
export function RecordFormScreen<Values extends FieldValues, Output>({
  title,
  control,
  saveLabel = strings.editorVenue.save,
  isSaving,
  onSave,
  children,
}: RecordFormScreenProps<Values, Output>) {
  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScrollBody>{children}</ScrollBody>
      <ActionBar>
        <FormError control={control} />
        <Button
          variant="primary"
          size="large"
          label={saveLabel}
          loading={isSaving}
          onPress={onSave}
        />
      </ActionBar>
    </Screen>
  );
}
