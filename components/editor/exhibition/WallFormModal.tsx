import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { spacing } from '@/constants/theme';
import { useWallForm } from '@/hooks/editor/use-wall-form';
import { useConfirmDiscard } from '@/hooks/ui/use-unsaved-changes-guard';
import { useAppStore } from '@/hooks/use-app-services';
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
  const { form, save, wallCount, hasChanges, isSubmitting } = useWallForm(exhibition, wall);
  const { control } = form;
  const confirmDiscard = useConfirmDiscard();
  const isDialogOpen = useAppStore('overlay', (state) => state.dialog !== null);
  // A Modal would cover the dialog. The form keeps its values while the fields are unmounted.
  if (isDialogOpen) return null;

  async function requestClose() {
    if (!hasChanges || (await confirmDiscard())) onClose();
  }

  return (
    <PickerModal title={wall ? getWallName(wall) : texts.form.newHeading} onClose={requestClose}>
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
