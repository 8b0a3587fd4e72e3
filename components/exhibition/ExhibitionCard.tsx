import type { ReactNode } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Title } from '@/components/ui/Title';
import { sizes, spacing } from '@/constants/theme';
import { createStyleHook } from '@/hooks/ui/use-theme';

import { CoverThumbnail, type ExhibitionCover } from './CoverThumbnail';

/** Narrower than this, a full thumbnail leaves the title too little room for a long word. */
const MIN_WIDTH_FOR_FULL_THUMBNAIL = 360;
const SMALL_THUMBNAIL_SIZE = 56;
/** Narrower than this, as with large text, the trailing control goes under the texts. */
const MIN_WIDTH_FOR_ONE_ROW = 260;

interface ExhibitionCardProps {
  exhibition: ExhibitionCover & { title: string };
  subtitle?: string;
  /** The third line, for example ExhibitionFacts. */
  children?: ReactNode;
  /** Replaces the chevron. It is outside the card's own button, so it may be a control. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ExhibitionCard({
  exhibition,
  subtitle,
  children,
  trailing,
  onPress,
}: ExhibitionCardProps) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_WIDTH_FOR_FULL_THUMBNAIL;
  const isStacked = width / fontScale < MIN_WIDTH_FOR_ONE_ROW;
  return (
    <Card style={!isStacked && styles.row}>
      <Pressable
        role={onPress && 'button'}
        onPress={onPress}
        style={({ pressed }) => [
          styles.main,
          !isStacked && styles.fill,
          pressed && onPress && styles.pressed,
        ]}>
        <CoverThumbnail cover={exhibition} size={isNarrow ? SMALL_THUMBNAIL_SIZE : undefined} />
        <View style={styles.fill}>
          <Title variant="cardTitle" numberOfLines={isNarrow ? 3 : 2} text={exhibition.title} />
          {Boolean(subtitle) && (
            <Text variant="small" color="textSecondary" numberOfLines={2}>
              {subtitle}
            </Text>
          )}
          {Boolean(children) && <View style={styles.facts}>{children}</View>}
        </View>
        {onPress && !trailing && !isStacked && (
          <Icon name="chevron-forward" size={sizes.iconSmall} />
        )}
      </Pressable>
      {Boolean(trailing) && (
        <View style={isStacked ? styles.stackedTrailing : styles.trailing}>{trailing}</View>
      )}
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  main: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
  },
  pressed: { backgroundColor: colors.raised },

  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
    rowGap: spacing.xxs,
    marginTop: spacing.xxs,
  },
  trailing: { paddingRight: spacing.xs },
  stackedTrailing: { alignSelf: 'flex-end', padding: spacing.xs, paddingTop: 0 },
}));
