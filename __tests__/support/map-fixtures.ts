import type { Schemas } from '@/libs/api/types';

import { buildExhibition, buildVenue, buildVenueDetails } from './fixtures';

export function buildVenuePin(
  overrides: Partial<Schemas['VenueDetails']> = {},
): Schemas['VenuePin'] {
  const details = buildVenueDetails(overrides);
  const { id, name, kind, lat, lng, utcOffsetMinutes, openingSchedule } = details;
  return {
    ...{ id, name, kind, lat, lng, utcOffsetMinutes, openingSchedule, details },
    exhibitionCount: details.exhibitions.length,
    exhibitorCount: details.exhibitors.length,
    endsAt:
      details.exhibitions
        .map(({ endsAt }) => endsAt)
        .sort()
        .at(-1) ?? '',
  };
}

/** A fair with one booth, and one exhibition in it, for each name. */
export function buildFairPin(exhibitorNames: string[]): Schemas['VenuePin'] {
  const exhibitors = exhibitorNames.map((name, index) =>
    buildVenue({
      id: `booth-${index}`,
      name,
      address: `Hall 2, booth A${index + 1}`,
      parentFairId: 'fair',
    }),
  );
  const exhibitions = exhibitors.map((venue, index) =>
    buildExhibition({
      id: `exhibition-${index}`,
      title: `Presentation ${index + 1}`,
      fairId: 'fair',
      venue,
    }),
  );
  return buildVenuePin({
    id: 'hall',
    name: 'Northlight Hall',
    kind: 'fair',
    exhibitors,
    exhibitions,
  });
}
