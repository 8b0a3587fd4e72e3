import { getLngScale, METERS_PER_DEGREE, type LngLat } from '../osm/bounds.js';

/** Stored coordinates are integers in OpenStreetMap's own unit, 10⁻⁷ degrees. */
export const UNITS_PER_DEGREE = 1e7;
/** Import splits longer segments, so a segment near a point also has an end near that point. */
export const MAX_SEGMENT_METERS = 100;

// Cell ids are stored in `street_cells`, so the grid cannot change without a migration.
const CELLS_PER_DEGREE = 100;
const UNITS_PER_CELL = UNITS_PER_DEGREE / CELLS_PER_DEGREE;
const PRIME_MERIDIAN_COLUMN = 180 * CELLS_PER_DEGREE;
const EQUATOR_ROW = 90 * CELLS_PER_DEGREE;
/** Longitude 180 has a column of its own. */
const COLUMN_COUNT = 360 * CELLS_PER_DEGREE + 1;

export function toUnits(degrees: number): number {
  return Math.round(degrees * UNITS_PER_DEGREE);
}

function getColumn(lngUnits: number): number {
  return Math.floor(lngUnits / UNITS_PER_CELL) + PRIME_MERIDIAN_COLUMN;
}

function getRow(latUnits: number): number {
  return Math.floor(latUnits / UNITS_PER_CELL) + EQUATOR_ROW;
}

export function getCellId(lngUnits: number, latUnits: number): number {
  return getRow(latUnits) * COLUMN_COUNT + getColumn(lngUnits);
}

/** Meridians converge near the poles, where a radius would otherwise span thousands of cells. */
const MIN_LNG_SCALE = 0.1;

/** Lists the cells that intersect the square reaching `radiusMeters` from `center`. */
export function listCellIdsAround([lng, lat]: LngLat, radiusMeters: number): number[] {
  const latRadius = radiusMeters / METERS_PER_DEGREE;
  const lngRadius = latRadius / Math.max(getLngScale(lat), MIN_LNG_SCALE);
  const firstColumn = Math.max(getColumn(toUnits(lng - lngRadius)), 0);
  const lastColumn = Math.min(getColumn(toUnits(lng + lngRadius)), COLUMN_COUNT - 1);
  const cellIds: number[] = [];
  for (let row = getRow(toUnits(lat - latRadius)); row <= getRow(toUnits(lat + latRadius)); row++) {
    for (let column = firstColumn; column <= lastColumn; column++) {
      cellIds.push(row * COLUMN_COUNT + column);
    }
  }
  return cellIds;
}
