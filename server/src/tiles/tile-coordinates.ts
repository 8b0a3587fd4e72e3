import type { Bounds } from '../osm/bounds.js';

export interface TileCoordinates {
  z: number;
  x: number;
  y: number;
}

/** Protomaps archives end at this zoom; clients scale its tiles beyond it. */
export const MAX_TILE_ZOOM = 15;

const DEGREES_PER_RADIAN = 180 / Math.PI;

export function getTileBounds({ z, x, y }: TileCoordinates): Bounds {
  const getLng = (column: number) => (column / 2 ** z) * 360 - 180;
  const getLat = (row: number) =>
    Math.atan(Math.sinh(Math.PI * (1 - (2 * row) / 2 ** z))) * DEGREES_PER_RADIAN;
  return { west: getLng(x), south: getLat(y + 1), east: getLng(x + 1), north: getLat(y) };
}

/** Lists the Web Mercator tiles of zoom `z` that intersect `bounds`. */
export function* listTiles(bounds: Bounds, z: number): Generator<TileCoordinates> {
  const toIndex = (fraction: number) =>
    Math.min(Math.max(Math.floor(fraction * 2 ** z), 0), 2 ** z - 1);
  const getColumn = (lng: number) => toIndex((lng + 180) / 360);
  const getRow = (lat: number) =>
    toIndex((1 - Math.asinh(Math.tan(lat / DEGREES_PER_RADIAN)) / Math.PI) / 2);

  for (let x = getColumn(bounds.west); x <= getColumn(bounds.east); x++) {
    for (let y = getRow(bounds.north); y <= getRow(bounds.south); y++) yield { z, x, y };
  }
}
