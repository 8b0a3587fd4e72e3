import type { Schemas } from '@/libs/api/types';
import { getDistanceMeters, type Coordinate } from '@/libs/geo/coordinates';

/** An exhibition that can be chosen for an itinerary. */
export interface Candidate {
  exhibition: Schemas['ExhibitionSummary'];
  venue: Schemas['Venue'];
}

/** Nearest first; unchanged without an `origin`. */
export function sortByDistance<Item extends { venue: Coordinate }>(
  items: Item[],
  origin: Coordinate | null,
): Item[] {
  if (!origin) return items;
  return [...items].sort(
    (first, second) =>
      getDistanceMeters(origin, first.venue) - getDistanceMeters(origin, second.venue),
  );
}

/** A fair's hundreds of booths would fill the list, so a booth is a candidate only once bookmarked. */
export function getViewportCandidates({ venues }: Schemas['Viewport']): Candidate[] {
  return venues.flatMap(({ details: venue }) =>
    venue && venue.kind !== 'fair'
      ? venue.exhibitions.map((exhibition) => ({ exhibition, venue }))
      : [],
  );
}
