import { z } from 'zod';
import { parseDecimal } from '../http/schemas.js';

/** `west` is within ±180. `east` is up to 360 greater, so it passes 180 across the antimeridian. */
export interface BoundingBox {
  west: number;
  south: number;
  east: number;
  north: number;
}

export const WORLD: BoundingBox = { west: -180, south: -90, east: 180, north: 90 };

// A map that repeats the world reports longitudes beyond ±180.
const MAX_LONGITUDE = 36_000;

export function normalizeLongitudes(box: BoundingBox): BoundingBox {
  if (box.east - box.west >= 360) return { ...box, west: WORLD.west, east: WORLD.east };
  const west = box.west - 360 * Math.floor((box.west + 180) / 360);
  const east = box.east - 360 * Math.floor((box.east - west) / 360);
  return { ...box, west, east };
}

export const boundingBoxSchema = z
  .string()
  .describe('west,south,east,north in degrees. The box may cross the antimeridian.')
  .transform((text) => {
    const [west = NaN, south = NaN, east = NaN, north = NaN, ...rest] = text
      .split(',')
      .map(parseDecimal);
    return { west, south, east, north: rest.length === 0 ? north : NaN };
  })
  .refine((box) => !Object.values(box).some(Number.isNaN), {
    message: 'expected four numbers: west,south,east,north',
    abort: true,
  })
  .refine(
    ({ south, north }) => south >= -90 && south <= north && north <= 90,
    'expected -90 <= south <= north <= 90',
  )
  .refine(
    ({ west, east }) => Math.max(Math.abs(west), Math.abs(east)) <= MAX_LONGITUDE,
    `expected west and east within ±${MAX_LONGITUDE}`,
  )
  .transform(normalizeLongitudes);

export function getSpanDegrees({ west, south, east, north }: BoundingBox): number {
  return Math.max(east - west, north - south);
}
