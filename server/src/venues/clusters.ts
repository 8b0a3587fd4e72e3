import { type BoundingBox, getSpanDegrees } from './bounding-box.js';
import type { VenueCluster } from './venues.schemas.js';

const MAX_CELLS_ACROSS = 24;
const MIN_CELL_DEGREES = 2 ** -16;

/** A power of two, so that the cells stay in place while the map pans and nest when it zooms. */
export function getCellDegrees(bbox: BoundingBox): number {
  return Math.max(
    MIN_CELL_DEGREES,
    2 ** Math.ceil(Math.log2(getSpanDegrees(bbox) / MAX_CELLS_ACROSS)),
  );
}

/** Keeps every cluster whose cell, of `cellDegrees`, can overlap the box. */
export function filterClusters(
  clusters: VenueCluster[],
  bbox: BoundingBox,
  cellDegrees: number,
): VenueCluster[] {
  const west = bbox.west - cellDegrees;
  const east = bbox.east + cellDegrees;
  return clusters.filter(
    ({ lat, lng }) =>
      lat >= bbox.south - cellDegrees &&
      lat <= bbox.north + cellDegrees &&
      (lng < west ? lng + 360 : lng) <= east,
  );
}

export function countVenues(clusters: VenueCluster[]): number {
  return clusters.reduce((sum, cluster) => sum + cluster.venueCount, 0);
}

function getMeanCoordinate(clusters: VenueCluster[], axis: 'lat' | 'lng'): number {
  const weightedSum = clusters.reduce(
    (sum, cluster) => sum + cluster[axis] * cluster.venueCount,
    0,
  );
  return Number((weightedSum / countVenues(clusters)).toFixed(5));
}

/** Merges clusters into cells of `cellDegrees`, with coordinates rounded to about a metre. */
export function mergeClusters(clusters: VenueCluster[], cellDegrees: number): VenueCluster[] {
  const cells = Map.groupBy(
    clusters,
    ({ lat, lng }) => `${Math.floor(lat / cellDegrees)} ${Math.floor(lng / cellDegrees)}`,
  );
  return Array.from(cells.values(), (members) => ({
    lat: getMeanCoordinate(members, 'lat'),
    lng: getMeanCoordinate(members, 'lng'),
    venueCount: countVenues(members),
  }));
}
