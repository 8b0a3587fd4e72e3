import { useQueryClient } from '@tanstack/react-query';
import { useRouter } from 'expo-router';

import { getExhibitionQueryOptions } from '@/hooks/exhibition/use-exhibition-query';
import { prefetchExhibitionImages } from '@/hooks/exhibition/use-prefetch-exhibition-images';
import { useConfirm, useShowToast } from '@/hooks/ui/use-overlays';
import { useAppServices } from '@/hooks/use-app-services';
import type { Schemas } from '@/libs/api/types';
import { strings } from '@/libs/i18n/strings';

export function useItineraryActions() {
  const { adapters, api, stores } = useAppServices();
  const queryClient = useQueryClient();
  const router = useRouter();
  const confirm = useConfirm();
  const showToast = useShowToast();
  const texts = strings.itinerary;

  /** Guidance sits directly on the map, so that the stack does not grow with each waypoint. */
  function continueItinerary() {
    router.dismissTo('/');
    router.push('/itinerary/guidance');
  }

  async function startItinerary(itinerary: Schemas['Itinerary']) {
    const { active, start } = stores.itinerary.getState();
    const hasWaypointsLeft = active && active.nextWaypointIndex < active.itinerary.waypoints.length;
    if (
      hasWaypointsLeft &&
      !(await confirm({ title: texts.replaceTitle, confirmLabel: texts.replace }))
    )
      return;
    start(itinerary);
    // Once started, an itinerary needs no network. What fails to load here is requested when opened.
    for (const { id } of itinerary.waypoints.flatMap((waypoint) => waypoint.exhibitions)) {
      queryClient
        .fetchQuery(getExhibitionQueryOptions(api, id))
        .then((exhibition) => prefetchExhibitionImages(adapters.apiUrl, exhibition))
        .catch(() => null);
    }
    continueItinerary();
  }

  function finishItinerary() {
    router.dismissTo('/');
    stores.itinerary.getState().end();
    showToast(texts.finished);
  }

  async function cancelItinerary() {
    const options = {
      title: texts.endItineraryTitle,
      message: texts.endItineraryMessage,
      confirmLabel: texts.endItinerary,
      isDestructive: true,
    };
    if (await confirm(options)) finishItinerary();
  }

  return { startItinerary, continueItinerary, finishItinerary, cancelItinerary };
}
