import { unprojectPoint, type Camera, type Viewport } from './camera';
import { findWallIndex, getRightCm, getTopCm, type SceneRect } from './scene';

const ZOOM_STEPS_PER_DOUBLING = 3;

/**
 * The area around the viewport whose content is mounted. It moves in coarse steps, so React renders
 * a few times in a gesture and not on every frame.
 */
export interface CameraWindow extends SceneRect {
  /** The camera's factor lies between these two. */
  minPixelsPerCm: number;
  maxPixelsPerCm: number;
  /** The wall at the middle of the viewport. */
  wallIndex: number;
}

export function getCameraWindow(
  camera: Camera,
  viewport: Viewport,
  walls: readonly SceneRect[],
): CameraWindow {
  'worklet';
  const zoomStep = Math.floor(Math.log2(camera.pixelsPerCm) * ZOOM_STEPS_PER_DOUBLING);
  const minPixelsPerCm = 2 ** (zoomStep / ZOOM_STEPS_PER_DOUBLING);
  const stepWidthCm = viewport.width / minPixelsPerCm / 2;
  const stepHeightCm = viewport.height / minPixelsPerCm / 2;
  const center = unprojectPoint(
    { x: viewport.width / 2, y: viewport.height / 2 },
    camera,
    viewport,
  );
  return {
    xCm: (Math.round(center.xCm / stepWidthCm) - 3) * stepWidthCm,
    yCm: (Math.round(center.yCm / stepHeightCm) - 2) * stepHeightCm,
    widthCm: 6 * stepWidthCm,
    heightCm: 4 * stepHeightCm,
    minPixelsPerCm,
    maxPixelsPerCm: 2 ** ((zoomStep + 1) / ZOOM_STEPS_PER_DOUBLING),
    wallIndex: findWallIndex(walls, center.xCm),
  };
}

export function isSameWindow(first: CameraWindow, second: CameraWindow): boolean {
  'worklet';
  return (
    first.xCm === second.xCm &&
    first.yCm === second.yCm &&
    first.widthCm === second.widthCm &&
    first.heightCm === second.heightCm &&
    first.wallIndex === second.wallIndex
  );
}

export function doRectsOverlap(first: SceneRect, second: SceneRect): boolean {
  return (
    first.xCm < getRightCm(second) &&
    second.xCm < getRightCm(first) &&
    first.yCm < getTopCm(second) &&
    second.yCm < getTopCm(first)
  );
}
