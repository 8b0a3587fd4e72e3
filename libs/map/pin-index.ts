import type { Point } from 'geojson';
import Supercluster from 'supercluster';

import type { Coordinate } from '@/libs/geo/coordinates';

import type { CameraTarget } from './camera';
import { offsetCoordinate } from './mercator';
import { createPointFeature } from './geojson';

/** From this zoom on, every venue has its own pin. */
export const SINGLE_PIN_ZOOM = 16;

const CLUSTER_RADIUS = 50;
/** Room for a pin and its name. */
const SPREAD_CELL = { width: 104, height: 76 };
/** A flight to zoom 16 can come to rest at 15.999999. */
const ZOOM_TOLERANCE = 0.01;
/** The server's grid clusters hide their venues, so opening one zooms in by a fixed amount. */
const GRID_CLUSTER_ZOOM_STEP = 3;

interface GridCluster extends Coordinate {
  venueCount: number;
}

interface PointProperties {
  /** Null for one of the server's grid clusters. */
  venueIndex: number | null;
  venueCount: number;
}

interface Cluster extends GridCluster {
  id: string;
  /** Where to move the camera so that the cluster splits. */
  getExpansionTarget(): CameraTarget;
}

export interface Pins<Venue> {
  venues: Venue[];
  clusters: Cluster[];
}

interface PinIndex<Venue> {
  /** A venue's `lat` and `lng` in the result are where its pin is drawn. */
  getPins(zoom: number): Pins<Venue>;
}

export function showsSinglePins(zoom: number): boolean {
  return zoom + ZOOM_TOLERANCE >= SINGLE_PIN_ZOOM;
}

function getCoordinate({ geometry }: { geometry: Point }): Coordinate {
  const [lng = 0, lat = 0] = geometry.coordinates;
  return { lat, lng };
}

/** Lays venues that share a coordinate out in rows around it, so that each pin can be pressed. */
function spreadCoincidentVenues<Venue extends Coordinate>(venues: Venue[], zoom: number): Venue[] {
  const groups = new Map<string, Venue[]>();
  for (const venue of venues) {
    // Five decimals are about a metre.
    const key = `${venue.lat.toFixed(5)},${venue.lng.toFixed(5)}`;
    groups.set(key, [...(groups.get(key) ?? []), venue]);
  }
  return [...groups.values()].flatMap((group) => {
    if (group.length === 1) return group;
    const columnCount = Math.ceil(Math.sqrt(group.length));
    const rowCount = Math.ceil(group.length / columnCount);
    return group.map((venue, index) => {
      const row = Math.floor(index / columnCount);
      const rowLength = Math.min(columnCount, group.length - row * columnCount);
      const right = ((index % columnCount) - (rowLength - 1) / 2) * SPREAD_CELL.width;
      const down = (row - (rowCount - 1) / 2) * SPREAD_CELL.height;
      return { ...venue, ...offsetCoordinate(venue, zoom, { right, down }) };
    });
  });
}

export function createPinIndex<Venue extends Coordinate & { id: string }>(
  unorderedVenues: Venue[],
  gridClusters: GridCluster[],
): PinIndex<Venue> {
  // Clusters and spread pins depend on the order, and must not regroup with each response.
  const venues = [...unorderedVenues].sort((first, second) => (first.id < second.id ? -1 : 1));
  const index = new Supercluster<PointProperties, { venueCount: number }>({
    radius: CLUSTER_RADIUS,
    // supercluster clusters at maxZoom inclusive, so 15 splits at zoom 16.
    maxZoom: SINGLE_PIN_ZOOM - 1,
    map: ({ venueCount }) => ({ venueCount }),
    reduce: (total, { venueCount }) => {
      total.venueCount += venueCount;
    },
  }).load([
    ...venues.map((venue, venueIndex) => createPointFeature(venue, { venueIndex, venueCount: 1 })),
    ...gridClusters.map((cluster) =>
      createPointFeature(cluster, { venueIndex: null, venueCount: cluster.venueCount }),
    ),
  ]);

  function getExpansionTarget(clusterId: number, zoom: number): CameraTarget {
    const leaves = index.getLeaves(clusterId, Infinity);
    const minZoom = index.getClusterExpansionZoom(clusterId);
    const hasGridCluster = leaves.some((leaf) => leaf.properties.venueIndex === null);
    return {
      coordinates: leaves.map(getCoordinate),
      minZoom,
      maxZoom: hasGridCluster ? Math.max(minZoom, zoom + GRID_CLUSTER_ZOOM_STEP) : undefined,
    };
  }

  return {
    getPins(zoom) {
      const singleVenues: Venue[] = [];
      const clusters: Cluster[] = [];
      for (const feature of index.getClusters([-180, -90, 180, 90], zoom + ZOOM_TOLERANCE)) {
        const { properties } = feature;
        const venue = 'cluster' in properties ? undefined : venues[properties.venueIndex ?? -1];
        if (venue) {
          singleVenues.push(venue);
          continue;
        }
        const coordinate = getCoordinate(feature);
        clusters.push({
          ...coordinate,
          id: `cluster-${clusters.length}`,
          venueCount: properties.venueCount,
          getExpansionTarget: () =>
            'cluster' in properties
              ? getExpansionTarget(properties.cluster_id, zoom)
              : { ...coordinate, zoom: zoom + GRID_CLUSTER_ZOOM_STEP },
        });
      }
      return { venues: spreadCoincidentVenues(singleVenues, zoom), clusters };
    },
  };
}
