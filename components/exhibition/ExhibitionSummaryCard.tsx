import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { sizes, spacing } from '@/constants/theme';
import { useOpeningStatus } from '@/hooks/opening-hours/use-opening-status';
import { createStyleHook } from '@/hooks/ui/use-theme';
import { useUses24HourClock } from '@/hooks/use-formats';
import type { Schemas } from '@/libs/api/types';
import { formatDateRange } from '@/libs/dates/dates';
import { getLastDaysLabel, isOnView } from '@/libs/exhibition/exhibition-dates';
import { strings } from '@/libs/i18n/strings';
import { getOpeningWeek } from '@/libs/opening-hours/opening-week';

interface ExhibitionSummaryCardProps {
  exhibition: Schemas['Exhibition'];
  now: number;
}

/** Dates, today's hours and the tally, side by side as far as they fit. */
export function ExhibitionSummaryCard({ exhibition, now }: ExhibitionSummaryCardProps) {
  const styles = useStyles();

  const { venue, thumbsUp, thumbsDown } = exhibition;
  const texts = strings.exhibition;
  const lastDaysLabel = getLastDaysLabel(exhibition, now);
  const [today] = getOpeningWeek(venue, now, useUses24HourClock());
  const status = useOpeningStatus(venue.openingSchedule);
  const hours = today?.hours.replaceAll(', ', '\n') ?? venue.openingHours;
  // The venue may be open on a day when this exhibition cannot be seen.
  const showsHours = Boolean(hours) && isOnView(exhibition, now);
  const ratingCount = thumbsUp + thumbsDown;

  return (
    <Card style={styles.row}>
      <Cell label={texts.dates}>
        <Text bold>{formatDateRange(exhibition.startDate, exhibition.endDate)}</Text>
        {lastDaysLabel && (
          <Text variant="small" color="accentText" bold>
            {lastDaysLabel}
          </Text>
        )}
      </Cell>
      {showsHours && (
        <Cell label={today ? texts.today : texts.hours}>
          <Text bold numberOfLines={3}>
            {hours}
          </Text>
          {status && today?.isOpen && (
            <Text variant="small" color={status.color} bold>
              {status.lead}
            </Text>
          )}
        </Cell>
      )}
      <Cell label={texts.visitors} accessibilityLabel={texts.tally(thumbsUp, thumbsDown)}>
        <View style={styles.tally}>
          <Icon name="thumbs-up" size={sizes.iconSmall} />
          <Text bold style={styles.thumbsUp}>
            {thumbsUp}
          </Text>
          <Icon name="thumbs-down-outline" size={sizes.iconSmall} />
          <Text bold>{thumbsDown}</Text>
        </View>
        <Text variant="small" color="textSecondary">
          {ratingCount > 0 ? texts.ratingCount(ratingCount) : texts.noRatings}
        </Text>
      </Cell>
    </Card>
  );
}

function Cell({
  label,
  accessibilityLabel,
  children,
}: {
  label: string;
  accessibilityLabel?: string;
  children: ReactNode;
}) {
  const styles = useStyles();
  return (
    <View accessible role="group" aria-label={accessibilityLabel} style={styles.cell}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      {children}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  // The card clips the borders at its right and bottom edges, which leaves only dividers.
  cell: {
    flexGrow: 1,
    maxWidth: '100%',
    gap: spacing.xxs / 2,
    marginRight: -1,
    marginBottom: -1,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.sm,
    paddingRight: spacing.xxs,
    borderRightWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.outline,
  },
  tally: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  thumbsUp: { marginRight: spacing.xxs },
}));
