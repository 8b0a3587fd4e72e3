import haversineDistance from 'haversine-distance';
import { findNearestCity } from '../cities/cities.repository.js';
import { toSearchKey } from '../cities/search-key.js';
import type { Database } from '../database/connection.js';
import { getElementCenter, type OsmExtract, readOsmExtract } from '../osm/osm-extract.js';
import { formatAddress, getOpeningHours, getVenueKind } from './osm-venue-tags.js';
import { insertVenues } from './venues-editing.repository.js';

const DUPLICATE_RADIUS_METERS = 150;
/** Covers `DUPLICATE_RADIUS_METERS` of longitude up to latitude 80. */
const DUPLICATE_RADIUS_DEGREES = 0.01;

type OsmElement = OsmExtract['nodes' | 'ways' | 'relations'][number];

interface NamedPosition {
  name: string;
  lat: number;
  lng: number;
}

/** Finds a museum mapped as both a point and a building, and a venue that an editor has created. */
async function hasNearbyDuplicate(database: Database, venue: NamedPosition): Promise<boolean> {
  const getRange = (degrees: number) =>
    [degrees - DUPLICATE_RADIUS_DEGREES, degrees + DUPLICATE_RADIUS_DEGREES] as const;
  const nearbyVenues = await database
    .selectFrom('venues')
    .select(['name', 'lat', 'lng'])
    .where((where) => where.between('lng', ...getRange(venue.lng)))
    .where((where) => where.between('lat', ...getRange(venue.lat)))
    .where('deletedAt', 'is', null)
    .execute();
  const searchKey = toSearchKey(venue.name);
  return nearbyVenues.some(
    (nearbyVenue) =>
      haversineDistance(nearbyVenue, venue) <= DUPLICATE_RADIUS_METERS &&
      toSearchKey(nearbyVenue.name) === searchKey,
  );
}

async function importElement(database: Database, extract: OsmExtract, element: OsmElement) {
  const { tags = {} } = element;
  const kind = getVenueKind(tags);
  const center = getElementCenter(extract, element);
  if (!kind || !center) return 'skippedCount';

  const venue = { name: tags.name?.trim() ?? '', lng: center[0], lat: center[1] };
  if (await hasNearbyDuplicate(database, venue)) return 'existingCount';
  const city = await findNearestCity(database, venue);
  if (!city) return 'skippedCount';
  const insertedIds = await insertVenues(database, [
    {
      ...venue,
      kind,
      osmId: `${element.type}/${element.id}`,
      address: formatAddress(tags, city.countryCode),
      city: tags['addr:city'] ?? city.name,
      countryCode: city.countryCode,
      openingHours: getOpeningHours(tags),
    },
  ]);
  return insertedIds.length > 0 ? 'addedCount' : 'existingCount';
}

/**
 * Adds an extract's galleries, museums and art spaces. It never updates or restores a venue, so it
 * can be repeated without undoing an editor's work. An element is skipped if the extract lacks its
 * geometry or if no city is near enough to give its country.
 */
export async function importVenues(database: Database, filePath: string) {
  const extract = await readOsmExtract(filePath, {
    isSelected: (tags) => getVenueKind(tags) !== undefined,
  });
  const counts = { addedCount: 0, existingCount: 0, skippedCount: 0 };
  // Nodes come first because they lie nearer the entrance than the centre of a building does.
  for (const element of [...extract.nodes, ...extract.ways, ...extract.relations]) {
    counts[await importElement(database, extract, element)] += 1;
  }
  return counts;
}
