import { MAX_OPENING_HOURS_LENGTH } from '../opening-hours/opening-hours.schemas.js';
import type { OsmTags } from '../osm/osm-elements.js';
import type { Venue } from './venues.schemas.js';

const HOUSE_NUMBER_FIRST_COUNTRIES = new Set([
  'AU',
  'CA',
  'FR',
  'GB',
  'IE',
  'IN',
  'NZ',
  'US',
  'ZA',
]);

/** Returns undefined for an element that is not a named gallery, museum or art space. */
export function getVenueKind(tags: OsmTags): Venue['kind'] | undefined {
  if (!tags.name?.trim()) return undefined;
  if (tags.tourism === 'museum') return 'museum';
  if (tags.tourism === 'gallery' || tags.shop === 'art') return 'gallery';
  return tags.amenity === 'arts_centre' ? 'art_space' : undefined;
}

export function formatAddress(tags: OsmTags, countryCode: string): string {
  const street = tags['addr:street'] ?? tags['addr:place'];
  if (!street) return tags['addr:full'] ?? '';
  const parts = [street, tags['addr:housenumber'] ?? ''];
  if (HOUSE_NUMBER_FIRST_COUNTRIES.has(countryCode)) parts.reverse();
  return parts.join(' ').trim();
}

/** Hours that exceed the limit are left out, because a truncated rule would state wrong hours. */
export function getOpeningHours({ opening_hours: openingHours = '' }: OsmTags): string {
  return openingHours.length <= MAX_OPENING_HOURS_LENGTH ? openingHours : '';
}
