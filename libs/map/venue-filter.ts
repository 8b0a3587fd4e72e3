import type { Schemas } from '@/libs/api/types';

import type { VenueDetails, VenuePin } from './area';

/**
 * Applies the server's filter to current, unfiltered `venues`, for use without a network.
 * An exhibition's fair is known to be on only if its pin is among `venues`.
 */
export function createVenueFilter(venues: VenuePin[], filter: Schemas['ExhibitionFilter']) {
  const currentFairIds = new Set(
    venues
      .flatMap(({ kind, details }) => (kind === 'fair' && details?.exhibitions) || [])
      .map(({ fairId }) => fairId),
  );

  function matchesExhibition({ fairId }: Schemas['ExhibitionSummary']): boolean {
    if (filter === 'independent') return fairId === null;
    return filter === 'all' || currentFairIds.has(fairId);
  }

  function filterDetails(details: VenueDetails): VenueDetails {
    return { ...details, exhibitions: details.exhibitions.filter(matchesExhibition) };
  }

  /** Undefined when the venue's data does not tell. */
  function matchesVenue({ kind, details }: VenuePin): boolean | undefined {
    if (filter === 'all') return true;
    if (kind === 'fair') return filter === 'fair';
    if (!details) return undefined;
    if (details.exhibitions.some(matchesExhibition)) return true;
    const hasUnknownFair = details.exhibitions.some(({ fairId }) => fairId !== null);
    return filter === 'fair' && hasUnknownFair ? undefined : false;
  }

  function filterPin(venue: VenuePin): VenuePin {
    if (!venue.details) return venue;
    const details = filterDetails(venue.details);
    return { ...venue, details, exhibitionCount: details.exhibitions.length };
  }

  return {
    filterDetails,
    matchingVenues: venues.filter(matchesVenue).map(filterPin),
    undecidedVenues: venues.filter((venue) => matchesVenue(venue) === undefined),
  };
}
