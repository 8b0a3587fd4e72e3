import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { spacing } from '@/constants/theme';
import { useWallForm } from '@/hooks/editor/use-wall-form';
import type { EditorExhibition, EditorWall } from '@/libs/editor/types';
import { getWallName } from '@/libs/editor/wall-form';
import { strings } from '@/libs/i18n/strings';

import { FormError } from '../form/FormError';
import { FormNumberField } from '../form/FormNumberField';
import { FormRow } from '../form/FormRow';
import { PickerModal } from '../form/PickerModal';

const { walls: texts, work: workTexts } = strings.editorExhibition;

interface WallFormModalProps {
  exhibition: EditorExhibition;
  /** Undefined for a new wall. */
  wall: EditorWall | undefined;
  onSaved: (wallId: string) => void;
  onDelete: (wall: EditorWall) => void;
  onClose: () => void;
}

export function WallFormModal({
  exhibition,
  wall,
  onSaved,
  onDelete,
  onClose,
}: WallFormModalProps) {
  const { form, save, wallCount, isSubmitting } = useWallForm(exhibition, wall);
  const { control } = form;

  return (
    <PickerModal title={wall ? getWallName(wall) : texts.form.newHeading} onClose={onClose}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.fields}>
        <FormRow>
          <FormNumberField control={control} name="widthCm" label={workTexts.width} />
          <FormNumberField control={control} name="heightCm" label={workTexts.height} />
        </FormRow>
        {wallCount > 1 && (
          <FormNumberField
            control={control}
            name="position"
            label={texts.form.position(wallCount)}
            inputMode="numeric"
          />
        )}
      </ScrollView>
      <FormError control={control} />
      <FormRow>
        {wall && (
          <Button
            variant="destructive"
            label={texts.remove.action}
            onPress={() => onDelete(wall)}
          />
        )}
        <Button
          variant="primary"
          label={texts.form.save}
          loading={isSubmitting}
          onPress={() => save(onSaved)}
        />
      </FormRow>
    </PickerModal>
  );
}

const styles = StyleSheet.create({ fields: { gap: spacing.md, paddingBottom: spacing.xxs } });
