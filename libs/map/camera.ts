import type { MapCamera } from '@/libs/adapters/map';
import type { Coordinate } from '@/libs/geo/coordinates';

import {
  clamp,
  getWorldSize,
  offsetCoordinate,
  projectCoordinate,
  unprojectPoint,
} from './mercator';

export const MAX_ZOOM = 19;

export const WORLD_CAMERA: MapCamera = { lat: 15, lng: -20, zoom: 0.8 };

const NEARBY_ZOOM = 14.5;
/** About 500 m. */
const NEARBY_RADIUS_DEGREES = 0.0045;

const DEFAULT_MAX_FIT_ZOOM = 17;

/** Leaves room for a pin's image, which stands above its coordinate. */
const FIT_MARGIN = { top: 60, bottom: 32, horizontal: 44 };

export interface ViewSize {
  width: number;
  height: number;
}

/** The heights, in points, that controls and sheets cover at the map's top and bottom. */
export interface MapPadding {
  top: number;
  bottom: number;
}

interface FitTarget {
  coordinates: Coordinate[];
  minZoom?: number;
  maxZoom?: number;
}

/** A coordinate to centre in the uncovered part of the map, or coordinates to fit into it. */
export type CameraTarget = MapCamera | FitTarget;

export interface BaseMapHandle {
  showTarget(target: CameraTarget, options?: { isAnimated?: boolean }): void;
  /** Returns to a camera that a viewport reported, whatever the padding is now. */
  restoreCamera(camera: MapCamera): void;
}

/** The surroundings of a position. A short screen zooms out to keep them clear of its controls. */
export function createNearbyTarget({ lat, lng }: Coordinate, minZoom = 0): CameraTarget {
  return {
    coordinates: [-1, 1].map((sign) => ({ lat: lat + sign * NEARBY_RADIUS_DEGREES, lng })),
    minZoom,
    maxZoom: Math.max(minZoom, NEARBY_ZOOM),
  };
}

function getExtent(values: number[]): { center: number; span: number } {
  const min = values.reduce((first, second) => Math.min(first, second));
  const max = values.reduce((first, second) => Math.max(first, second));
  return { center: (min + max) / 2, span: max - min };
}

function fitCoordinates(target: FitTarget, size: ViewSize, padding: MapPadding): MapCamera {
  const { coordinates, minZoom = 0, maxZoom = DEFAULT_MAX_FIT_ZOOM } = target;
  const points = coordinates.map(projectCoordinate);
  const horizontal = getExtent(points.map((point) => point.x));
  const vertical = getExtent(points.map((point) => point.y));
  const width = Math.max(1, size.width - 2 * FIT_MARGIN.horizontal);
  const coveredHeight = padding.top + padding.bottom + FIT_MARGIN.top + FIT_MARGIN.bottom;
  const height = Math.max(1, size.height - coveredHeight);
  const worldSize = Math.min(width / horizontal.span, height / vertical.span);
  const zoom = clamp(Math.log2(worldSize / getWorldSize(0)), minZoom, maxZoom);
  const center = unprojectPoint({ x: horizontal.center, y: vertical.center });
  const down = (FIT_MARGIN.bottom - FIT_MARGIN.top) / 2;
  return { ...offsetCoordinate(center, zoom, { right: 0, down }), zoom };
}

/** The camera that shows `target` clear of `padding`. `target.coordinates` must not be empty. */
export function resolveCamera(
  target: CameraTarget,
  size: ViewSize,
  padding: MapPadding,
): MapCamera {
  const focus = 'coordinates' in target ? fitCoordinates(target, size, padding) : target;
  const down = (padding.bottom - padding.top) / 2;
  return { ...offsetCoordinate(focus, focus.zoom, { right: 0, down }), zoom: focus.zoom };
}
