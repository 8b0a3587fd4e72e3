import { useRouter } from 'expo-router';

import { useAppServices } from '@/hooks/use-app-services';

/** Leaves Guidance for the exhibition or, without one, for the venue's sheet on the map. */
export function useOpenDestination() {
  const router = useRouter();
  const { map } = useAppServices().stores;
  return (venueId: string, exhibitionId: string | undefined, hasArrived: boolean) => {
    if (exhibitionId === undefined) map.getState().selectVenue(venueId);
    // Back from the exhibition then leads to the map, not to a second copy of the exhibition.
    router.dismissTo('/');
    if (exhibitionId !== undefined)
      router.push(`/exhibitions/${exhibitionId}${hasArrived ? '?arrived=1' : ''}`);
  };
}
