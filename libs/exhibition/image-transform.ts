import type { Size } from '@/libs/images/size';

export const MAX_IMAGE_ZOOM = 5;

/** The zoom of an image, and the offset of its centre from the centre of its frame. */
export interface ImageTransform {
  zoom: number;
  x: number;
  y: number;
}

export const IDENTITY_TRANSFORM = { zoom: 1, x: 0, y: 0 };

/** Keeps the image from being dragged away from the frame's edges. */
export function clampOffset({ zoom, x, y }: ImageTransform, imageSize: Size, frameSize: Size) {
  'worklet';
  const maxX = Math.max(imageSize.width * zoom - frameSize.width, 0) / 2;
  const maxY = Math.max(imageSize.height * zoom - frameSize.height, 0) / 2;
  return { zoom, x: Math.min(Math.max(x, -maxX), maxX), y: Math.min(Math.max(y, -maxY), maxY) };
}

/** Multiplies the zoom by `ratio`, within its limits, about the point `focus` of the frame. */
export function zoomImage(
  current: ImageTransform,
  ratio: number,
  focus: { x: number; y: number },
  frameSize: Size,
): ImageTransform {
  'worklet';
  const zoom = Math.min(Math.max(current.zoom * ratio, 1), MAX_IMAGE_ZOOM);
  const appliedRatio = zoom / current.zoom;
  return {
    zoom,
    x: current.x * appliedRatio + (focus.x - frameSize.width / 2) * (1 - appliedRatio),
    y: current.y * appliedRatio + (focus.y - frameSize.height / 2) * (1 - appliedRatio),
  };
}
