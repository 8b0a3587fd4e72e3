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

/** A cluster, or one venue. */
type WeightedPosition = Omit<VenueCluster, 'venueCount'> & Partial<VenueCluster>;

function roundCoordinate(degrees: number): number {
  return Number(degrees.toFixed(5));
}

/** Merges venues or clusters into cells of `cellDegrees`, each at their mean to about a metre. */
export function mergeClusters(members: WeightedPosition[], cellDegrees: number): VenueCluster[] {
  const columnCount = Math.ceil(360 / cellDegrees) + 1;
  const sumsByCell = new Map<number, VenueCluster>();
  for (const { lat, lng, venueCount = 1 } of members) {
    const cell = Math.floor(lat / cellDegrees) * columnCount + Math.floor(lng / cellDegrees);
    const sums = sumsByCell.get(cell) ?? { lat: 0, lng: 0, venueCount: 0 };
    sums.lat += lat * venueCount;
    sums.lng += lng * venueCount;
    sums.venueCount += venueCount;
    sumsByCell.set(cell, sums);
  }
  return Array.from(sumsByCell.values(), ({ lat, lng, venueCount }) => ({
    lat: roundCoordinate(lat / venueCount),
    lng: roundCoordinate(lng / venueCount),
    venueCount,
  }));
}
