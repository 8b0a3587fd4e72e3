import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { Title, TitleItalic } from '@/components/ui/Title';
import { gutter, spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { useInsets } from '@/hooks/ui/use-insets';
import { useUnitSystem } from '@/hooks/use-formats';
import type { Schemas } from '@/libs/api/types';
import { strings } from '@/libs/i18n/strings';
import { describeWork, getSizeLabel } from '@/libs/wall/works';

import { WorkPager } from './WorkPager';

/** The same for every work, so that the images do not resize during a swipe. */
const CAPTION_HEIGHT = 132;

interface WorkViewerProps {
  title: string;
  works: Schemas['Work'][];
  initialIndex: number;
}

export function WorkViewer({ title, works, initialIndex }: WorkViewerProps) {
  const insets = useInsets();
  const unitSystem = useUnitSystem();
  const { fontScale } = useWindowDimensions();

  const [index, setIndex] = useState(initialIndex);
  const work = works[index];
  useAnnouncement(work && describeWork(work, unitSystem));
  const yearSuffix = work && work.year !== null ? `, ${work.year}` : '';
  const details = [work?.medium, work && getSizeLabel(work, unitSystem)].filter(Boolean);

  return (
    <>
      <ScreenHeader title={title} subtitle={strings.wall.workPosition(index + 1, works.length)} />
      <WorkPager works={works} index={index} onIndexChange={setIndex} />
      <View
        style={[
          styles.footer,
          { height: CAPTION_HEIGHT * Math.min(fontScale, 1.5), marginBottom: insets.bottom },
        ]}>
        <IconButton
          icon="chevron-back"
          label={strings.wall.previousWork}
          disabled={index === 0}
          onPress={() => setIndex(index - 1)}
        />
        {work && (
          <ScrollView
            key={work.id}
            style={styles.caption}
            contentContainerStyle={styles.captionContent}>
            {Boolean(work.artist) && (
              <Text bold centered>
                {work.artist}
              </Text>
            )}
            <Title variant="cardTitle" role="heading" centered text={`${work.title}${yearSuffix}`}>
              <TitleItalic>{work.title}</TitleItalic>
              {yearSuffix}
            </Title>
            <Text variant="small" color="textSecondary" centered>
              {details.join('\n')}
            </Text>
          </ScrollView>
        )}
        <IconButton
          icon="chevron-forward"
          label={strings.wall.nextWork}
          disabled={index >= works.length - 1}
          onPress={() => setIndex(index + 1)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: gutter,
  },
  caption: { flex: 1, alignSelf: 'stretch' },
  captionContent: { flexGrow: 1, justifyContent: 'center', gap: spacing.xxs },
});
