import { useState } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { WallPreview } from '@/components/wall/WallPreview';
import { gutter, outlineWidth, pressedOpacity, spacing } from '@/constants/theme';
import type { EditorWall } from '@/libs/editor/types';
import { DEFAULT_WALL_SIZE, getWallName } from '@/libs/editor/wall-form';
import type { WorkFlags } from '@/libs/editor/work-flags';
import { getWorkOptions } from '@/libs/editor/work-status';
import { strings } from '@/libs/i18n/strings';

import { OptionPicker } from '../form/OptionPicker';
import { WorkRow } from './WorkRow';

const PREVIEW_HEIGHT = 172;
const MAX_LISTED_WORK_COUNT = 10;
const EMPTY_WALL = { ...DEFAULT_WALL_SIZE, works: [] };
const texts = strings.editorExhibition.walls;

function usePreviewFrame() {
  const { width } = useWindowDimensions();
  return {
    width: width - 2 * (gutter + outlineWidth),
    height: PREVIEW_HEIGHT,
    topInset: spacing.sm,
  };
}

function Explanation({ children }: { children: string }) {
  return (
    <Text variant="small" color="textSecondary" style={styles.explanation}>
      {children}
    </Text>
  );
}

export function NoWallsCard() {
  return (
    <Card>
      <WallPreview wall={EMPTY_WALL} {...usePreviewFrame()} />
      <Explanation>{texts.empty}</Explanation>
    </Card>
  );
}

interface WallCardProps {
  wall: EditorWall;
  flags: WorkFlags;
  onEditLayout: () => void;
  onWorkPress: (workId: string) => void;
}

/** A wall at true scale above its first works. The rest are in a searchable list. */
export function WallCard({ wall, flags, onEditLayout, onWorkPress }: WallCardProps) {
  const [isListOpen, setIsListOpen] = useState(false);
  const preview = <WallPreview wall={wall} {...usePreviewFrame()} />;
  const { works } = wall;
  if (works.length === 0) {
    return (
      <Card>
        {preview}
        <Explanation>{texts.emptyWall}</Explanation>
      </Card>
    );
  }

  return (
    <>
      <ListGroup>
        <Pressable
          role="button"
          aria-label={texts.layout.heading(getWallName(wall))}
          onPress={onEditLayout}
          style={({ pressed }) => pressed && styles.pressed}>
          {preview}
          <View style={styles.tag}>
            <Tag accent label={texts.layout.open} />
          </View>
        </Pressable>
        {works.slice(0, MAX_LISTED_WORK_COUNT).map((work) => (
          <WorkRow key={work.id} work={work} flags={flags} onPress={() => onWorkPress(work.id)} />
        ))}
        {works.length > MAX_LISTED_WORK_COUNT && (
          <ListRow
            color="accentText"
            title={texts.allOnWall(works.length)}
            onPress={() => setIsListOpen(true)}
          />
        )}
      </ListGroup>
      {isListOpen && (
        <OptionPicker
          title={getWallName(wall)}
          options={getWorkOptions([wall], flags)}
          onSelect={onWorkPress}
          onClose={() => setIsListOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  explanation: { padding: spacing.sm },
  pressed: { opacity: pressedOpacity },
  tag: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
