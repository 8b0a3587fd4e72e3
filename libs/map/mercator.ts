import type { Coordinate } from '@/libs/geo/coordinates';

/** A position in the world square: x runs east and y runs south, each from 0 to 1. */
interface WorldPoint {
  x: number;
  y: number;
}

const TILE_SIZE = 512;
const MAX_LATITUDE = 85.0511;
const RADIANS_PER_DEGREE = Math.PI / 180;

export function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** The side of the world square, in points. */
export function getWorldSize(zoom: number): number {
  return TILE_SIZE * 2 ** zoom;
}

export function projectCoordinate({ lat, lng }: Coordinate): WorldPoint {
  const sine = Math.sin(clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS_PER_DEGREE);
  return { x: lng / 360 + 0.5, y: 0.5 - Math.log((1 + sine) / (1 - sine)) / (4 * Math.PI) };
}

export function unprojectPoint({ x, y }: WorldPoint): Coordinate {
  const latRadians = Math.atan(Math.sinh(Math.PI * (1 - 2 * clamp(y, 0, 1))));
  return { lat: latRadians / RADIANS_PER_DEGREE, lng: (x - 0.5) * 360 };
}

/** The coordinate that is drawn `right` and `down` points from `origin` at `zoom`. */
export function offsetCoordinate(
  origin: Coordinate,
  zoom: number,
  { right, down }: { right: number; down: number },
): Coordinate {
  const { x, y } = projectCoordinate(origin);
  const worldSize = getWorldSize(zoom);
  return unprojectPoint({ x: x + right / worldSize, y: y + down / worldSize });
}
