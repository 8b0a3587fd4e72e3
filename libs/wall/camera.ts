import { getTopCm, type SceneBounds, type SceneRect } from './scene';

// A worklet captures only functions that are defined above it, so callees come first in this file.

const MIN_PIXELS_PER_CM = 0.5;
const MAX_PIXELS_PER_CM = 20;

/** The area above the floor band, in pixels. Its bottom edge is the floor line when `scrollY` is 0. */
export interface Viewport {
  width: number;
  height: number;
}

/** One factor for everything drawn, and the pixels scrolled rightwards and upwards. */
export interface Camera {
  pixelsPerCm: number;
  scrollX: number;
  scrollY: number;
}

export interface ScreenPoint {
  x: number;
  y: number;
}

function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

export function clampPixelsPerCm(pixelsPerCm: number): number {
  'worklet';
  return clamp(pixelsPerCm, MIN_PIXELS_PER_CM, MAX_PIXELS_PER_CM);
}

export function projectRect(rect: SceneRect, camera: Camera, viewport: Viewport) {
  'worklet';
  const { pixelsPerCm, scrollX, scrollY } = camera;
  return {
    left: rect.xCm * pixelsPerCm - scrollX,
    top: viewport.height + scrollY - getTopCm(rect) * pixelsPerCm,
    width: rect.widthCm * pixelsPerCm,
    height: rect.heightCm * pixelsPerCm,
  };
}

export function unprojectPoint({ x, y }: ScreenPoint, camera: Camera, viewport: Viewport) {
  'worklet';
  return {
    xCm: (x + camera.scrollX) / camera.pixelsPerCm,
    yCm: (viewport.height + camera.scrollY - y) / camera.pixelsPerCm,
  };
}

/** A scene that is narrower than the viewport is centred and does not scroll. */
export function getScrollLimits(pixelsPerCm: number, bounds: SceneBounds, viewport: Viewport) {
  'worklet';
  const minX = bounds.startCm * pixelsPerCm;
  const maxX = bounds.endCm * pixelsPerCm - viewport.width;
  const centerX = (minX + maxX) / 2;
  return {
    minX: Math.min(minX, centerX),
    maxX: Math.max(maxX, centerX),
    maxY: Math.max(bounds.heightCm * pixelsPerCm - viewport.height, 0),
  };
}

export function clampScroll(camera: Camera, bounds: SceneBounds, viewport: Viewport): Camera {
  'worklet';
  const { minX, maxX, maxY } = getScrollLimits(camera.pixelsPerCm, bounds, viewport);
  return {
    pixelsPerCm: camera.pixelsPerCm,
    scrollX: clamp(camera.scrollX, minX, maxX),
    scrollY: clamp(camera.scrollY, 0, maxY),
  };
}

/** Multiplies the factor by `ratio`, within its limits, and keeps what is under `focus` there. */
export function zoomCamera(
  camera: Camera,
  ratio: number,
  focus: ScreenPoint,
  viewport: Viewport,
): Camera {
  'worklet';
  const { xCm, yCm } = unprojectPoint(focus, camera, viewport);
  const pixelsPerCm = clampPixelsPerCm(camera.pixelsPerCm * ratio);
  return {
    pixelsPerCm,
    scrollX: xCm * pixelsPerCm - focus.x,
    scrollY: yCm * pixelsPerCm - viewport.height + focus.y,
  };
}
