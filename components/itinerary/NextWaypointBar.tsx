import { useRouter } from 'expo-router';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useItineraryActions } from '@/hooks/itinerary/use-itinerary-actions';
import { useAppStore } from '@/hooks/use-app-services';
import { strings } from '@/libs/i18n/strings';

/** On an exhibition of the waypoint just reached, offers what comes next. Otherwise renders nothing. */
export function NextWaypointBar({ exhibition }: { exhibition: { id: string } }) {
  const router = useRouter();
  const active = useAppStore('itinerary', (state) => state.active);
  const { continueItinerary, finishItinerary } = useItineraryActions();
  if (!active) return null;

  const {
    itinerary: { waypoints },
    nextWaypointIndex,
  } = active;
  const exhibitionsHere = waypoints[nextWaypointIndex - 1]?.exhibitions ?? [];
  const exhibitionIndex = exhibitionsHere.findIndex(({ id }) => id === exhibition.id);
  if (exhibitionIndex === -1) return null;

  const texts = strings.itinerary;
  const nextExhibition = exhibitionsHere[exhibitionIndex + 1];
  const nextWaypoint = waypoints[nextWaypointIndex];

  function getNextStep() {
    if (nextExhibition) {
      return {
        title: nextExhibition.title,
        subtitle: texts.alsoHere,
        onPress: () => router.replace(`/exhibitions/${nextExhibition.id}`),
      };
    }
    if (nextWaypoint) {
      const progress = texts.progress(nextWaypointIndex + 1, waypoints.length);
      return {
        title: texts.next(nextWaypoint.venue.name),
        subtitle: progress,
        onPress: continueItinerary,
      };
    }
    return { title: texts.finish, subtitle: texts.lastWaypoint, onPress: finishItinerary };
  }

  return (
    <Card raised>
      <ListRow icon="footsteps" {...getNextStep()} />
    </Card>
  );
}
