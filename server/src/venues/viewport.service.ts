import { LRUCache } from 'lru-cache';
import type { Database } from '../database/connection.js';
import { DAY_MS, MINUTE_MS } from '../durations.js';
import type { ExhibitionFilter } from '../exhibitions/current.js';
import { truncateSchedule } from '../opening-hours/opening-hours.service.js';
import { type BoundingBox, getSpanDegrees, WORLD } from './bounding-box.js';
import { countVenues, filterClusters, getCellDegrees, mergeClusters } from './clusters.js';
import { getEndOfDay, getLocalDate } from './local-time.js';
import type { VenueCluster, Viewport } from './venues.schemas.js';
import { loadVenueDetails, toVenue } from './venues.service.js';
import {
  findClusters,
  findPins,
  findVenuePastLimit,
  type ViewportQuery,
} from './viewport.repository.js';

const MAX_PIN_COUNT = 2000;
const MAX_DETAILED_PIN_COUNT = 300;

/** A viewport up to this wide is always read from the database. */
const MAX_LIVE_SPAN_DEGREES = 4;
const WORLD_CELL_DEGREES = 2 ** -3;
const WORLD_GRID_TTL_MS = MINUTE_MS;
/** For this long an expired grid is still served, while its successor loads. */
const WORLD_GRID_GRACE_MS = 9 * MINUTE_MS;

/** A narrower viewport seldom holds MAX_PIN_COUNT venues, so checking first would waste a query. */
const MIN_DENSE_SPAN_DEGREES = 0.04;

async function findLiveClusters(database: Database, query: ViewportQuery): Promise<VenueCluster[]> {
  const cellDegrees = getCellDegrees(query);
  return mergeClusters(await findClusters(database, { ...query, cellDegrees }), cellDegrees);
}

/** Avoids loading MAX_PIN_COUNT pins only to discard them, which takes longer than clustering. */
async function canExceedPinLimit(database: Database, bbox: BoundingBox): Promise<boolean> {
  if (getSpanDegrees(bbox) < MIN_DENSE_SPAN_DEGREES) return false;
  return (await findVenuePastLimit(database, { ...bbox, limit: MAX_PIN_COUNT })).length > 0;
}

async function findLiveViewport(database: Database, query: ViewportQuery): Promise<Viewport> {
  if (await canExceedPinLimit(database, query)) {
    const clusters = await findLiveClusters(database, query);
    if (countVenues(clusters) > MAX_PIN_COUNT) return { venues: [], clusters };
  }
  const pins = await findPins(database, { ...query, limit: MAX_PIN_COUNT + 1 });
  if (pins.length > MAX_PIN_COUNT) {
    return { venues: [], clusters: await findLiveClusters(database, query) };
  }

  const { filter, now } = query;
  const hasDetails = pins.length > 0 && pins.length <= MAX_DETAILED_PIN_COUNT;
  const addDetails = hasDetails ? await loadVenueDetails(database, pins, filter, now) : undefined;
  const tomorrow = new Date(now.getTime() + DAY_MS);
  const venues = pins.map((pin) => {
    const venue = toVenue(pin, now);
    return {
      id: pin.id,
      name: pin.name,
      kind: pin.kind,
      lat: pin.lat,
      lng: pin.lng,
      exhibitionCount: pin.exhibitionCount,
      exhibitorCount: pin.exhibitorCount,
      endsAt: getEndOfDay(pin.endDate, pin.timeZone),
      utcOffsetMinutes: venue.utcOffsetMinutes,
      openingSchedule: truncateSchedule(
        venue.openingSchedule,
        getEndOfDay(getLocalDate(tomorrow, pin.timeZone), pin.timeZone),
      ),
      details: addDetails?.(venue),
    };
  });
  return { venues, clusters: [] };
}

/**
 * Returns the function that answers viewports. Counting a continent's pins reads most of the
 * database, so wide viewports take their clusters from a cached world grid.
 */
export function createViewportReader(
  database: Database,
): (query: ViewportQuery) => Promise<Viewport> {
  const worldGrids = new LRUCache<ExhibitionFilter, VenueCluster[], Date>({
    max: 3,
    ttl: WORLD_GRID_TTL_MS,
    fetchMethod: (filter, _staleGrid, { context: now }) =>
      findClusters(database, { ...WORLD, filter, now, cellDegrees: WORLD_CELL_DEGREES }),
  });

  return async (query) => {
    const { filter, now, ...bbox } = query;
    if (getSpanDegrees(bbox) > MAX_LIVE_SPAN_DEGREES) {
      const allowStale = worldGrids.getRemainingTTL(filter) > -WORLD_GRID_GRACE_MS;
      const worldGrid = await worldGrids.forceFetch(filter, { context: now, allowStale });
      const clusters = filterClusters(worldGrid, bbox, WORLD_CELL_DEGREES);
      if (countVenues(clusters) > MAX_PIN_COUNT) {
        return { venues: [], clusters: mergeClusters(clusters, getCellDegrees(bbox)) };
      }
    }
    return findLiveViewport(database, query);
  };
}
