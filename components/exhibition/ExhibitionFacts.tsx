import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { spacing, typography, type ColorName } from '@/constants/theme';
import { useNow } from '@/hooks/use-now';
import type { Schemas } from '@/libs/api/types';
import { describeExhibitionDates, getLastDaysLabel } from '@/libs/exhibition/exhibition-dates';
import { strings } from '@/libs/i18n/strings';

function Fact({
  icon,
  color,
  label,
  accessibilityLabel,
}: {
  icon: IconName;
  color: ColorName;
  label: string;
  accessibilityLabel?: string;
}) {
  return (
    // iOS flattens a view that only lays out its children, and its label with it.
    <View
      collapsable={false}
      role="img"
      aria-label={accessibilityLabel ?? label}
      style={styles.fact}>
      <Icon name={icon} size={typography.small.fontSize} color={color} />
      <Text variant="caption" color={color}>
        {label}
      </Text>
    </View>
  );
}

function DatesFact({ exhibition }: { exhibition: Schemas['ExhibitionSummary'] }) {
  const now = useNow();
  const lastDaysLabel = getLastDaysLabel(exhibition, now);
  if (lastDaysLabel) return <Tag label={lastDaysLabel} accent />;
  return (
    <Text variant="caption" color="textSecondary">
      {describeExhibitionDates(exhibition, now)}
    </Text>
  );
}

interface ExhibitionFactsProps {
  exhibition: Schemas['ExhibitionSummary'];
  isVisited?: boolean;
  /** For a list whose exhibitions all end together, such as a fair's booths. */
  hideDates?: boolean;
}

/** An ExhibitionCard's third line: when it ends, its thumbs up, and whether the user has been. */
export function ExhibitionFacts({ exhibition, isVisited, hideDates }: ExhibitionFactsProps) {
  return (
    <>
      {!hideDates && <DatesFact exhibition={exhibition} />}
      {exhibition.thumbsUp > 0 && (
        <Fact
          icon="thumbs-up"
          color="textSecondary"
          label={String(exhibition.thumbsUp)}
          accessibilityLabel={strings.common.thumbsUpCount(exhibition.thumbsUp)}
        />
      )}
      {isVisited && <Fact icon="checkmark-done" color="success" label={strings.common.visited} />}
    </>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
});
