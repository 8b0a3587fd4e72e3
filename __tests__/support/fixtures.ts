import type { Schemas } from '@/libs/api/types';
import { DAY_MS, toIsoDate } from '@/libs/dates/dates';

export const VENUE_ID = '00000000-0000-4000-8000-000000000001';
export const EXHIBITION_ID = '00000000-0000-4000-8000-000000000002';

/** About 270 m from the fake location's start position. */
export function buildVenue(overrides: Partial<Schemas['Venue']> = {}): Schemas['Venue'] {
  return {
    id: VENUE_ID,
    name: 'Galleria Kajo',
    kind: 'gallery',
    lat: 60.16654,
    lng: 24.94118,
    address: 'Yrjönkatu 11',
    city: 'Helsinki',
    countryCode: 'FI',
    parentFairId: null,
    openingHours: '',
    openingSchedule: null,
    timeZone: 'UTC',
    utcOffsetMinutes: 0,
    ...overrides,
  };
}

/** A current exhibition with no walls. It also serves as an ExhibitionSummary. */
export function buildExhibition(
  overrides: Partial<Schemas['Exhibition']> = {},
): Schemas['Exhibition'] {
  const venue = overrides.venue ?? buildVenue();
  const startDate = toIsoDate(Date.now() - 10 * DAY_MS, 0);
  const endDate = toIsoDate(Date.now() + 30 * DAY_MS, 0);
  return {
    id: EXHIBITION_ID,
    venueId: venue.id,
    venueName: venue.name,
    fairId: null,
    title: 'Counterweight',
    text: 'Paintings about balance.',
    artistNames: 'Aino Virta',
    customArtistNames: null,
    coverImageUrl: null,
    customCoverImageUrl: null,
    coverImageAspectRatio: null,
    coverImageColor: null,
    startDate,
    endDate,
    startsAt: new Date(startDate).toISOString(),
    endsAt: new Date(Date.parse(endDate) + DAY_MS).toISOString(),
    status: 'published',
    thumbsUp: 0,
    thumbsDown: 0,
    venue,
    fair: null,
    walls: [],
    visit: null,
    review: null,
    ...overrides,
  };
}

export function buildVenueDetails(
  overrides: Partial<Schemas['VenueDetails']> = {},
): Schemas['VenueDetails'] {
  const venue = buildVenue(overrides);
  return {
    ...venue,
    exhibitions: [buildExhibition({ venue })],
    fair: null,
    exhibitors: [],
    ...overrides,
  };
}
