import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { spacing } from '@/constants/theme';
import type { EditorWall } from '@/libs/editor/types';
import { getWallName, getWallSizeLabel } from '@/libs/editor/wall-form';
import { strings } from '@/libs/i18n/strings';

export function WallHeading({ wall, onEdit }: { wall: EditorWall; onEdit: () => void }) {
  return (
    <View style={styles.row}>
      <SectionLabel style={styles.label}>
        {`${getWallName(wall)} · ${getWallSizeLabel(wall)}`}
      </SectionLabel>
      <Button
        size="small"
        variant="plain"
        label={strings.editorExhibition.walls.editWall}
        onPress={onEdit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginVertical: -spacing.xs },
  label: { flex: 1 },
});
