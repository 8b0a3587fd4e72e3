import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import type { EditorWork } from '@/libs/editor/types';
import type { WorkFlags } from '@/libs/editor/work-flags';
import { getCenterHeightCm } from '@/libs/editor/work-position';
import { describeWorkStatus } from '@/libs/editor/work-status';
import { strings } from '@/libs/i18n/strings';
import type { SceneWork } from '@/libs/wall/scene';

import { DirectionButtons } from '../DirectionButtons';

const texts = strings.editorExhibition.walls.layout;
const DEFAULT_STEP_CM = 10;
const STEP_OPTIONS = [1, DEFAULT_STEP_CM].map((value) => ({ value, label: texts.stepSize(value) }));

interface WorkControlsProps {
  sceneWork: SceneWork<EditorWork>;
  flags: WorkFlags;
  /** Selects the work `offset` positions to the right. Undefined if the wall has no other. */
  onSelectNeighbor?: (offset: number) => void;
  onMoveBy: (rightCm: number, upCm: number) => void;
}

/** Selects and moves works without dragging. */
export function WorkControls({ sceneWork, flags, onSelectNeighbor, onMoveBy }: WorkControlsProps) {
  const [stepCm, setStepCm] = useState(DEFAULT_STEP_CM);
  const { work } = sceneWork;
  const status = describeWorkStatus(work, flags);
  const position = texts.position(
    Math.round(sceneWork.xCm),
    Math.round(getCenterHeightCm(sceneWork)),
  );
  useAnnouncement([work.title, position, status].join('. '));

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconButton
          plain
          icon="chevron-back"
          label={texts.previousWork}
          disabled={!onSelectNeighbor}
          onPress={() => onSelectNeighbor?.(-1)}
        />
        <View style={styles.caption}>
          <Text variant="cardTitle" italic centered numberOfLines={1}>
            {work.title}
          </Text>
          <Text
            variant="small"
            color={flags.has(work.id) ? 'accentText' : 'textSecondary'}
            centered>
            {status}
          </Text>
        </View>
        <IconButton
          plain
          icon="chevron-forward"
          label={texts.nextWork}
          disabled={!onSelectNeighbor}
          onPress={() => onSelectNeighbor?.(1)}
        />
      </View>
      <View style={[styles.row, styles.wrapping]}>
        <View style={styles.row}>
          <DirectionButtons
            isHorizontalOnly={work.displayType === 'floor'}
            onStep={(right, up) => onMoveBy(right * stepCm, up * stepCm)}
          />
        </View>
        <ChipGroup label={texts.step} options={STEP_OPTIONS} value={stepCm} onChange={setStepCm} />
      </View>
      <Text variant="small" color="textSecondary" centered>
        {position}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xxs },
  wrapping: { flexWrap: 'wrap', gap: spacing.xs },
  caption: { flex: 1 },
});
