import { useRef } from 'react';
import { ScrollView, StyleSheet, type ScrollViewInstance } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { gutter, spacing } from '@/constants/theme';
import type { EditorWall } from '@/libs/editor/types';
import { getWallName } from '@/libs/editor/wall-form';
import type { WorkFlags } from '@/libs/editor/work-flags';
import { strings } from '@/libs/i18n/strings';

interface WallTabsProps {
  walls: readonly EditorWall[];
  flags: WorkFlags;
  selectedId: string | undefined;
  onSelect: (wallId: string) => void;
}

export function WallTabs({ walls, flags, selectedId, onSelect }: WallTabsProps) {
  const scrollView = useRef<ScrollViewInstance>(null);
  return (
    <ScrollView
      ref={scrollView}
      horizontal
      role="radiogroup"
      aria-label={strings.editorExhibition.walls.heading}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.content}
      // A wall that has just been added is the last one, and is selected.
      onContentSizeChange={() => {
        if (selectedId === walls.at(-1)?.id) scrollView.current?.scrollToEnd();
      }}>
      {walls.map((wall) => (
        <Chip
          key={wall.id}
          label={getWallName(wall)}
          icon={wall.works.some(({ id }) => flags.has(id)) ? 'alert-circle' : undefined}
          selected={wall.id === selectedId}
          onPress={() => onSelect(wall.id)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, marginHorizontal: -gutter },
  content: { gap: spacing.xs, paddingHorizontal: gutter, paddingVertical: spacing.xxs },
});
