import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { sizes, spacing } from '@/constants/theme';
import { strings } from '@/libs/i18n/strings';
import type { ReviewInput } from '@/libs/write-queue/write-queue';

interface ReviewRowProps {
  review: ReviewInput;
  caption: string;
  /** An IconButton. */
  action?: ReactNode;
  children?: ReactNode;
}

export function ReviewRow({ review, caption, action, children }: ReviewRowProps) {
  return (
    <View style={styles.row}>
      <View style={styles.header}>
        <Icon name={`thumbs-${review.thumb}`} />
        <View style={styles.texts}>
          <Text variant="small" bold>
            {strings.reviews.thumbs[review.thumb]}
          </Text>
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        </View>
        {action}
      </View>
      {review.text !== '' && <Text>{review.text}</Text>}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xxs, padding: spacing.sm, paddingTop: spacing.xs },
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginRight: -spacing.xs,
  },
  texts: { flex: 1 },
});
