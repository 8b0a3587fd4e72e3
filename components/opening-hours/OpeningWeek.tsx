import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useUses24HourClock } from '@/hooks/use-formats';
import { useNow } from '@/hooks/use-now';
import type { Schemas } from '@/libs/api/types';
import { formatDayAndMonth, formatWeekday } from '@/libs/dates/dates';
import { strings } from '@/libs/i18n/strings';
import { getOpeningWeek } from '@/libs/opening-hours/opening-week';

interface OpeningWeekProps {
  venue: Pick<Schemas['Venue'], 'openingSchedule' | 'utcOffsetMinutes'> & { openingHours?: string };
}

/** The coming week, a row a day; or the hours as typed when there is no schedule. */
export function OpeningWeek({ venue }: OpeningWeekProps) {
  const days = getOpeningWeek(venue, useNow(), useUses24HourClock());
  if (days.length === 0) return venue.openingHours ? <Text>{venue.openingHours}</Text> : null;

  return (
    <View style={styles.week}>
      {days.map(({ date, isOpen, hours }, index) => (
        <View key={date} accessible style={styles.day}>
          <Text bold={index === 0}>
            {index === 0
              ? strings.formats.today
              : `${formatWeekday(date)} ${formatDayAndMonth(date)}`}
          </Text>
          <Text bold={index === 0} color={isOpen ? 'text' : 'textSecondary'} style={styles.hours}>
            {hours}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { gap: spacing.xs },
  day: { flexDirection: 'row', gap: spacing.md },
  hours: { flex: 1, textAlign: 'right' },
});
