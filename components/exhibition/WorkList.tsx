import { useMemo } from 'react';
import { FlatList, Pressable, StyleSheet, View } from 'react-native';

import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { WorkFace } from '@/components/wall/WorkFace';
import { gutter, pressedOpacity, spacing } from '@/constants/theme';
import { useOpenWork } from '@/hooks/exhibition/use-open-work';
import { useUnitSystem } from '@/hooks/use-formats';
import type { Schemas } from '@/libs/api/types';
import { strings } from '@/libs/i18n/strings';
import { describeWork, fitWork, listWorks } from '@/libs/wall/works';

const THUMBNAIL_BOX = { width: 260, height: 140 };
const MIN_ITEM_WIDTH = 96;

/** Every work in layout order, those without dimensions included. */
export function WorkList({ exhibition }: { exhibition: Schemas['Exhibition'] }) {
  const unitSystem = useUnitSystem();
  const openWork = useOpenWork(exhibition.id);
  const works = useMemo(() => listWorks(exhibition.walls), [exhibition.walls]);
  if (works.length === 0) return null;

  return (
    <Section label={strings.exhibition.workCount(works.length)}>
      <FlatList
        horizontal
        showsHorizontalScrollIndicator={false}
        data={works}
        initialNumToRender={6}
        windowSize={7}
        style={styles.list}
        contentContainerStyle={styles.listContent}
        renderItem={({ item: work }) => {
          const size = fitWork(work, THUMBNAIL_BOX);
          return (
            <Pressable
              role="button"
              aria-label={describeWork(work, unitSystem)}
              onPress={() => openWork(work)}
              style={({ pressed }) => [
                { width: Math.max(size.width, MIN_ITEM_WIDTH) },
                pressed && styles.pressed,
              ]}>
              <View style={styles.thumbnail}>
                <WorkFace work={work} size={size} />
              </View>
              <Text variant="small" italic numberOfLines={1}>
                {work.title}
              </Text>
              <Text variant="caption" color="textSecondary" numberOfLines={1}>
                {work.artist}
              </Text>
            </Pressable>
          );
        }}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -gutter },
  listContent: { gap: spacing.sm, paddingHorizontal: gutter, paddingTop: spacing.xxs },
  thumbnail: { height: THUMBNAIL_BOX.height, justifyContent: 'flex-end', marginBottom: spacing.xs },
  pressed: { opacity: pressedOpacity },
});
