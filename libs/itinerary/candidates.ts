import type { Schemas } from '@/libs/api/types';

/** An exhibition that can be chosen for an itinerary. */
export interface Candidate {
  exhibition: Schemas['ExhibitionSummary'];
  venue: Schemas['Venue'];
}

/** A fair's hundreds of booths would fill the list, so a booth is a candidate only once bookmarked. */
export function getViewportCandidates({ venues }: Schemas['Viewport']): Candidate[] {
  return venues.flatMap(({ details: venue }) =>
    venue && venue.kind !== 'fair'
      ? venue.exhibitions.map((exhibition) => ({ exhibition, venue }))
      : [],
  );
}
