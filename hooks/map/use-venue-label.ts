import { useDistanceLabel } from '@/hooks/location/use-distance-label';
import { strings } from '@/libs/i18n/strings';
import type { VenueDetails, VenuePin } from '@/libs/map/area';

/** "Gallery · 350 m", or the kind alone without a position. */
export function useVenueLabel(venue: VenuePin | VenueDetails): string {
  const distanceLabel = useDistanceLabel(venue);
  return [strings.map.venueKinds[venue.kind], distanceLabel].filter(Boolean).join(' · ');
}
