import type { MapCamera } from '@/libs/adapters/map';
import type { Coordinate } from '@/libs/geo/coordinates';

import type { ViewSize } from './camera';
import { offsetCoordinate, projectCoordinate, unprojectPoint } from './mercator';

/** `east` is always greater than `west`, so it exceeds 180 when the box crosses the antimeridian. */
export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export interface Viewport {
  /** The centre of the whole view, whatever covers it. */
  camera: MapCamera;
  bounds: Bounds;
}

/** Degrees from `from` eastwards to `to`, from 0 up to but excluding 360. */
function getEastwardDegrees(from: number, to: number): number {
  return (((to - from) % 360) + 360) % 360;
}

function createBounds(northWest: Coordinate, southEast: Coordinate): Bounds {
  const span = southEast.lng - northWest.lng;
  const west = span >= 360 ? -180 : getEastwardDegrees(-180, northWest.lng) - 180;
  return { west, south: southEast.lat, east: west + Math.min(span, 360), north: northWest.lat };
}

export function createViewport(camera: MapCamera, { width, height }: ViewSize): Viewport {
  const bounds = createBounds(
    offsetCoordinate(camera, camera.zoom, { right: -width / 2, down: -height / 2 }),
    offsetCoordinate(camera, camera.zoom, { right: width / 2, down: height / 2 }),
  );
  return { camera, bounds };
}

/** As the API's `bbox` parameter. */
export function formatBounds({ west, south, east, north }: Bounds): string {
  return [west, south, east, north].map((degrees) => degrees.toFixed(6)).join(',');
}

export function containsCoordinate(bounds: Bounds, { lat, lng }: Coordinate): boolean {
  return (
    lat >= bounds.south &&
    lat <= bounds.north &&
    getEastwardDegrees(bounds.west, lng) <= bounds.east - bounds.west
  );
}

export function intersectsBounds(first: Bounds, second: Bounds): boolean {
  // Boxes that overlap share their northernmost southern edge and one of their western edges.
  const lat = Math.max(first.south, second.south);
  return [first.west, second.west].some(
    (lng) => containsCoordinate(first, { lat, lng }) && containsCoordinate(second, { lat, lng }),
  );
}

/**
 * The viewport grown to a grid of cells that are 256 to 512 points wide. A short pan then needs no
 * request, and pins are already there when they come into view.
 */
export function getRequestBounds({ camera, bounds }: Viewport): Bounds {
  const cellCount = 2 ** (Math.floor(camera.zoom) + 1);
  const snapCorner = (corner: Coordinate, round: (value: number) => number) => {
    const { x, y } = projectCoordinate(corner);
    return unprojectPoint({
      x: round(x * cellCount) / cellCount,
      y: round(y * cellCount) / cellCount,
    });
  };
  return createBounds(
    snapCorner({ lat: bounds.north, lng: bounds.west }, Math.floor),
    snapCorner({ lat: bounds.south, lng: bounds.east }, Math.ceil),
  );
}
