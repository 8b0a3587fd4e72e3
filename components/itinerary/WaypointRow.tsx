import { useRouter } from 'expo-router';
import { View } from 'react-native';

import { ExhibitionCard } from '@/components/exhibition/ExhibitionCard';
import { Icon } from '@/components/ui/Icon';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { outlineWidth, sizes, spacing } from '@/constants/theme';
import { createStyleHook } from '@/hooks/ui/use-theme';
import { useUnitSystem, useUses24HourClock } from '@/hooks/use-formats';
import type { Schemas } from '@/libs/api/types';
import { formatDuration, formatTime } from '@/libs/dates/dates';
import { strings } from '@/libs/i18n/strings';
import { formatDistance } from '@/libs/units/units';

const MARKER_SIZE = 28;

/** The leg to a waypoint, then its number, time of arrival and exhibitions. */
export function WaypointRow({
  waypoint,
  number,
  isPassed,
}: {
  waypoint: Schemas['Waypoint'];
  number: number;
  isPassed: boolean;
}) {
  const styles = useStyles();
  const router = useRouter();
  const unitSystem = useUnitSystem();
  const uses24HourClock = useUses24HourClock();
  const { venue, leg, waitingSeconds } = waypoint;
  const texts = strings.itinerary;
  const formatInstant = (instant: string) =>
    formatTime(Date.parse(instant), uses24HourClock, venue.utcOffsetMinutes);
  const describeLeg = leg?.isEstimate ? texts.estimatedLeg : texts.leg;

  return (
    <View>
      {leg && (
        <View style={[styles.timeline, styles.leg]}>
          <Icon name="walk" size={sizes.iconSmall} color="textSecondary" />
          <Text variant="small" color="textSecondary" style={styles.fill}>
            {describeLeg(
              formatDuration(leg.durationSeconds),
              formatDistance(leg.distanceMeters, unitSystem),
            )}
          </Text>
        </View>
      )}
      <View accessible style={styles.heading}>
        <View style={[styles.marker, isPassed && styles.passedMarker]}>
          <Text
            variant="small"
            color={isPassed ? 'textSecondary' : 'page'}
            bold
            maxFontSizeMultiplier={1.2}>
            {number}
          </Text>
        </View>
        <Text bold color={isPassed ? 'textSecondary' : 'text'} style={styles.fill}>
          {venue.name}
        </Text>
        <Text bold color={isPassed ? 'textSecondary' : 'accentText'}>
          {formatInstant(waypoint.arrivesAt)}
        </Text>
      </View>
      <View style={[styles.timeline, styles.exhibitions]}>
        {waitingSeconds >= 60 && (
          <Text variant="small" color="accentText">
            {texts.waiting(formatDuration(waitingSeconds))}
          </Text>
        )}
        {waypoint.exhibitions.map((exhibition) => (
          <ExhibitionCard
            key={exhibition.id}
            exhibition={exhibition}
            subtitle={exhibition.artistNames}
            onPress={() => router.push(`/exhibitions/${exhibition.id}`)}>
            <Text variant="caption" color="textSecondary">
              {`${formatInstant(exhibition.viewingStartsAt)} – ${formatInstant(exhibition.viewingEndsAt)}`}
            </Text>
            {exhibition.hasUnknownHours && <Tag label={texts.unknownHours} />}
          </ExhibitionCard>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  timeline: {
    marginLeft: (MARKER_SIZE - outlineWidth) / 2,
    paddingLeft: MARKER_SIZE / 2 + spacing.xs,
    borderLeftWidth: outlineWidth,
    borderLeftColor: colors.outline,
  },
  leg: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingVertical: spacing.sm,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MARKER_SIZE / 2,
    backgroundColor: colors.text,
  },
  passedMarker: { backgroundColor: colors.raised },
  exhibitions: { gap: spacing.xs, paddingTop: spacing.xxs },
  fill: { flex: 1 },
}));
