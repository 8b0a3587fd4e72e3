import { LRUCache } from 'lru-cache';
import type { Dependencies } from '../dependencies.js';
import { MINUTE_MS } from '../durations.js';
import {
  type ExhibitionFilter,
  exhibitionFilters,
  type ListingView,
  readListingView,
} from '../listings/current.js';
import { type BoundingBox, getSpanDegrees, WORLD } from './bounding-box.js';
import { countVenues, filterClusters, getCellDegrees, mergeClusters } from './clusters.js';
import { listVenuesWithPin, toPin } from './pins.js';
import { toVenueDetails } from './venue-details.js';
import type { VenueCluster, Viewport } from './venues.schemas.js';

const MAX_PIN_COUNT = 2000;
const MAX_DETAILED_PIN_COUNT = 300;

/** A viewport up to this wide never uses the world grid. */
const MAX_LIVE_SPAN_DEGREES = 4;
const WORLD_CELL_DEGREES = 2 ** -3;

export function createViewportService(dependencies: Dependencies) {
  // Counting a continent's pins visits most of the index, so wide viewports share a cached grid.
  const worldGrids = new LRUCache<ExhibitionFilter, VenueCluster[], ListingView>({
    max: exhibitionFilters.length,
    ttl: MINUTE_MS,
    memoMethod: (_filter, _staleGrid, { context: view }) =>
      mergeClusters(listVenuesWithPin(view, WORLD), WORLD_CELL_DEGREES),
  });

  async function getViewport(bbox: BoundingBox, filter: ExhibitionFilter): Promise<Viewport> {
    const view = await readListingView(dependencies, filter);
    if (getSpanDegrees(bbox) > MAX_LIVE_SPAN_DEGREES) {
      const worldGrid = worldGrids.memo(filter, { context: view });
      const clusters = filterClusters(worldGrid, bbox, WORLD_CELL_DEGREES);
      if (countVenues(clusters) > MAX_PIN_COUNT) {
        return { venues: [], clusters: mergeClusters(clusters, getCellDegrees(bbox)) };
      }
    }

    const venues = listVenuesWithPin(view, bbox);
    if (venues.length > MAX_PIN_COUNT) {
      return { venues: [], clusters: mergeClusters(venues, getCellDegrees(bbox)) };
    }
    const hasDetails = venues.length <= MAX_DETAILED_PIN_COUNT;
    const pins = venues.map((venue) => {
      const pin = toPin(view, venue);
      if (hasDetails) pin.details = toVenueDetails(view, venue);
      return pin;
    });
    return { venues: pins, clusters: [] };
  }

  return { getViewport };
}
