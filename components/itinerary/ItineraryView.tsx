import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BaseMap } from '@/components/map/BaseMap';
import { ActionBar } from '@/components/ui/ActionBar';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { gutter, spacing } from '@/constants/theme';
import { useGoBack } from '@/hooks/ui/use-go-back';
import { useInsets } from '@/hooks/ui/use-insets';
import { useUnitSystem, useUses24HourClock } from '@/hooks/use-formats';
import { useNow } from '@/hooks/use-now';
import type { Schemas } from '@/libs/api/types';
import { formatDuration, formatRelativeDay, formatTime, toIsoDate } from '@/libs/dates/dates';
import { createRouteOverlay } from '@/libs/guidance/route-overlay';
import { strings } from '@/libs/i18n/strings';
import { createWaypointOverlay, getLegLines } from '@/libs/itinerary/itinerary-overlays';
import { formatDistance } from '@/libs/units/units';

import { SkippedExhibitions } from './SkippedExhibitions';
import { WaypointRow } from './WaypointRow';

function ItineraryMap({ waypoints }: { waypoints: Schemas['Waypoint'][] }) {
  const insets = useInsets();
  const goBack = useGoBack();
  const lines = useMemo(() => getLegLines(waypoints), [waypoints]);
  const overlays = useMemo(
    () => [createRouteOverlay(lines), createWaypointOverlay(waypoints)],
    [lines, waypoints],
  );
  const coordinates = [
    ...waypoints.map(({ venue }) => venue),
    ...lines.flatMap(({ path }) => path),
  ];
  return (
    <View style={styles.map}>
      <BaseMap
        initialTarget={{ coordinates }}
        padding={{ top: insets.top - spacing.xl, bottom: 0 }}
        overlays={overlays}
      />
      <IconButton
        icon="arrow-back"
        label={strings.common.back}
        onPress={goBack}
        style={{ marginTop: insets.top, marginLeft: gutter }}
      />
    </View>
  );
}

function ItinerarySummary({ itinerary }: { itinerary: Schemas['Itinerary'] }) {
  const unitSystem = useUnitSystem();
  const uses24HourClock = useUses24HourClock();
  const now = useNow();
  const texts = strings.itinerary;
  const offset = itinerary.waypoints[0]?.venue.utcOffsetMinutes;
  const startsAt = Date.parse(itinerary.startsAt);
  const exhibitionCount = itinerary.waypoints.flatMap(({ exhibitions }) => exhibitions).length;
  return (
    <View style={styles.summary}>
      <SectionLabel>{texts.title}</SectionLabel>
      <Text variant="title" role="heading">
        {texts.summary(exhibitionCount, formatDistance(itinerary.distanceMeters, unitSystem))}
      </Text>
      <Text color="textSecondary">
        {texts.timeSpan(
          formatRelativeDay(toIsoDate(startsAt, offset), toIsoDate(now, offset)),
          formatTime(startsAt, uses24HourClock, offset),
          formatTime(Date.parse(itinerary.endsAt), uses24HourClock, offset),
          formatDuration(itinerary.walkingSeconds),
        )}
      </Text>
    </View>
  );
}

interface ItineraryViewProps {
  /** Must have at least one waypoint. */
  itinerary: Schemas['Itinerary'];
  passedCount?: number;
  actions: ReactNode;
}

/** Numbered waypoints under their map. */
export function ItineraryView({ itinerary, passedCount = 0, actions }: ItineraryViewProps) {
  return (
    <Screen>
      <ItineraryMap waypoints={itinerary.waypoints} />
      <ScrollBody contentStyle={styles.body}>
        <ItinerarySummary itinerary={itinerary} />
        <View>
          {itinerary.waypoints.map((waypoint, index) => (
            <WaypointRow
              key={index}
              waypoint={waypoint}
              number={index + 1}
              isPassed={index < passedCount}
            />
          ))}
        </View>
        <SkippedExhibitions skipped={itinerary.skipped} />
      </ScrollBody>
      <ActionBar>{actions}</ActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { height: '38%' },
  body: { gap: spacing.sm, paddingTop: spacing.md },
  summary: { gap: spacing.xxs },
});
