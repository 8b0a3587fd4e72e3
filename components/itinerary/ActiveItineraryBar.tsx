import { useRouter } from 'expo-router';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useAppStore } from '@/hooks/use-app-services';
import { strings } from '@/libs/i18n/strings';

/** The way back into an itinerary that has waypoints left. Otherwise renders nothing. */
export function ActiveItineraryBar() {
  const router = useRouter();
  const active = useAppStore('itinerary', (state) => state.active);
  const nextWaypoint = active?.itinerary.waypoints[active.nextWaypointIndex];
  if (!active || !nextWaypoint) return null;

  const texts = strings.itinerary;
  const progress = texts.progress(active.nextWaypointIndex + 1, active.itinerary.waypoints.length);
  return (
    <Card>
      <ListRow
        icon="footsteps"
        title={texts.title}
        subtitle={`${progress} · ${nextWaypoint.venue.name}`}
        onPress={() => router.push('/itinerary/active')}
      />
    </Card>
  );
}
