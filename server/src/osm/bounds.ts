/** Longitude and latitude in degrees, in GeoJSON order. */
export type LngLat = [lng: number, lat: number];

export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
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
