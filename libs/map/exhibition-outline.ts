import type { Schemas } from '@/libs/api/types';

import type { VenueDetails } from './area';

/** What a sheet knows of an exhibition: enough to record a visit. A whole exhibition fits it too. */
export interface ExhibitionOutline
  extends
    Readonly<Schemas['ExhibitionSummary']>,
    Partial<Pick<Schemas['Exhibition'], 'visit' | 'review'>> {
  venue: Schemas['Exhibitor'] & Pick<Schemas['Venue'], 'city'>;
  fair: Schemas['Fair'] | null;
}

/** Takes the outline from the last of `venues` that lists the exhibition, as its own or an exhibitor's. */
export function findExhibitionOutline(
  venues: VenueDetails[],
  exhibitionId: string,
): ExhibitionOutline | undefined {
  for (const venue of [...venues].reverse()) {
    const exhibition = venue.exhibitions.find(({ id }) => id === exhibitionId);
    if (!exhibition) continue;
    const exhibitor = venue.exhibitors.find(({ id }) => id === exhibition.venueId) ?? venue;
    return { ...exhibition, venue: { ...exhibitor, city: venue.city }, fair: venue.fair };
  }
  return undefined;
}
