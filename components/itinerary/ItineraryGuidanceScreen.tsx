import { useRouter } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { GuidanceView } from '@/components/guidance/GuidanceView';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { useOpenDestination } from '@/hooks/guidance/use-open-destination';
import { useItineraryActions } from '@/hooks/itinerary/use-itinerary-actions';
import { useAppServices } from '@/hooks/use-app-services';
import { strings } from '@/libs/i18n/strings';

import { NoItineraryScreen } from './NoItineraryScreen';

export function ItineraryGuidanceScreen() {
  const router = useRouter();
  const store = useAppServices().stores.itinerary;
  const openDestination = useOpenDestination();
  const { finishItinerary } = useItineraryActions();
  // Not subscribed: after an arrival, the screen must keep its leg while it is leaving.
  const [active, setActive] = useState(store.getState().active);
  const waypoint = active?.itinerary.waypoints[active.nextWaypointIndex];
  if (!active || !waypoint) return <NoItineraryScreen />;

  const index = active.nextWaypointIndex;
  const waypointCount = active.itinerary.waypoints.length;
  const {
    venue,
    leg,
    exhibitions: [exhibition],
  } = waypoint;
  const texts = strings.itinerary;

  function skipWaypoint() {
    if (index + 1 === waypointCount) return finishItinerary();
    store.getState().passWaypoint(index);
    setActive(store.getState().active);
  }

  function openWaypoint(hasArrived: boolean) {
    store.getState().passWaypoint(index);
    openDestination(venue.id, exhibition?.id, hasArrived);
  }

  const controls = (
    <ButtonRow>
      <Button
        label={texts.listWaypoints}
        onPress={() => router.push('/itinerary/active')}
        style={styles.control}
      />
      <Button label={texts.skip} onPress={skipWaypoint} style={styles.control} />
    </ButtonRow>
  );
  return (
    <GuidanceView
      key={index}
      venue={venue}
      exhibition={exhibition}
      leg={{
        label: texts.progress(index + 1, waypointCount),
        plannedRoute: leg && !leg.isEstimate ? leg : undefined,
        controls,
      }}
      onOpen={openWaypoint}
    />
  );
}

const styles = StyleSheet.create({
  control: { flexGrow: 1 },
});
