import { getPeriod } from '../venues/local-time.js';
import { encodeExhibition } from './indexed-exhibition.js';
import type { IndexedVenue } from './listing-index.js';
import type { ListingRows } from './listings.repository.js';

const EMPTY_LIST: readonly never[] = [];

/** The returned function gives the first string that it was passed with the same content. */
function createInterner(): <Text extends string>(text: Text) => Text {
  const strings = new Map<string, string>();
  return (text) => {
    if (!strings.has(text)) strings.set(text, text);
    return strings.get(text) as typeof text;
  };
}

/** Shares repeated values, of which each database row has its own copy, to save memory. */
export function toIndexedVenues({ venues, fairs, exhibitions }: ListingRows): IndexedVenue[] {
  const intern = createInterner();
  const fairsByVenueId = Map.groupBy(fairs, ({ venueId }) => venueId);
  const exhibitionsByVenueId = Map.groupBy(exhibitions, ({ venueId }) => venueId);
  return venues.map((venue) => ({
    id: venue.id,
    name: venue.name,
    kind: intern(venue.kind),
    lat: venue.lat,
    lng: venue.lng,
    parentFairId: venue.parentFairId,
    exhibitions:
      exhibitionsByVenueId
        .get(venue.id)
        ?.map((row) => encodeExhibition({ ...row, ...getPeriod(row, venue.timeZone) })) ??
      EMPTY_LIST,
    fairs:
      fairsByVenueId.get(venue.id)?.map((row) => ({ ...row, ...getPeriod(row, venue.timeZone) })) ??
      EMPTY_LIST,
    address: venue.address,
    city: intern(venue.city),
    countryCode: intern(venue.countryCode),
    openingHours: intern(venue.openingHours),
    timeZone: intern(venue.timeZone),
  }));
}
