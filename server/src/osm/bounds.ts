import type { BBox } from 'geojson';

/** Longitude and latitude in degrees, in GeoJSON order. */
export type LngLat = [lng: number, lat: number];

export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** The length of a degree of latitude on the sphere that haversine-distance uses. */
export const METERS_PER_DEGREE = (6_378_137 * Math.PI) / 180;

/** Returns the length of a degree of longitude at `lat`, relative to one of latitude. */
export function getLngScale(lat: number): number {
  return Math.cos((lat * Math.PI) / 180);
}

export function getBoundsOf(positions: Iterable<LngLat>): Bounds {
  const bounds = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
  for (const [lng, lat] of positions) {
    bounds.west = Math.min(bounds.west, lng);
    bounds.south = Math.min(bounds.south, lat);
    bounds.east = Math.max(bounds.east, lng);
    bounds.north = Math.max(bounds.north, lat);
  }
  return bounds;
}

export function containsPosition(bounds: Bounds, [lng, lat]: LngLat): boolean {
  return lng >= bounds.west && lng <= bounds.east && lat >= bounds.south && lat <= bounds.north;
}

/** Returns the area that two boxes share, in square degrees. */
export function getOverlapArea(first: Bounds, second: Bounds): number {
  const width = Math.min(first.east, second.east) - Math.max(first.west, second.west);
  const height = Math.min(first.north, second.north) - Math.max(first.south, second.south);
  return Math.max(width, 0) * Math.max(height, 0);
}

/** Lists the corners clockwise from the north-west. */
export function listCorners({ west, south, east, north }: Bounds): LngLat[] {
  return [
    [west, north],
    [east, north],
    [east, south],
    [west, south],
  ];
}

export function toBbox({ west, south, east, north }: Bounds): BBox {
  return [west, south, east, north];
}
