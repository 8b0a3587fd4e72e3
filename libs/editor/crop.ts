// Crops are in image pixels and keep their aspect ratio. Gestures call these on the UI thread, and a
// worklet captures only functions that are defined above it, so callees come first.
import type { CropRect } from '@/libs/adapters/editor';
import type { Size } from '@/libs/images/size';

/** Photos that differ from the work's ratio by less than this leave no visible edge on the wall. */
const ASPECT_RATIO_TOLERANCE = 0.03;
/** The smallest crop, relative to the largest. */
const MIN_CROP_FRACTION = 0.1;

/** A point of a crop as fractions of its size: (0, 0) is the top left corner. */
export interface Anchor {
  x: number;
  y: number;
}

export const CROP_CENTER: Anchor = { x: 0.5, y: 0.5 };

export function doAspectRatiosMatch(first: number, second: number): boolean {
  return Math.max(first / second, second / first) - 1 <= ASPECT_RATIO_TOLERANCE;
}

export function getLargestCrop(image: Size, aspectRatio: number): CropRect {
  'worklet';
  const width = Math.min(image.width, image.height * aspectRatio);
  const height = width / aspectRatio;
  return {
    originX: (image.width - width) / 2,
    originY: (image.height - height) / 2,
    width,
    height,
  };
}

export function moveCrop(crop: CropRect, deltaX: number, deltaY: number, image: Size): CropRect {
  'worklet';
  return {
    ...crop,
    originX: Math.max(0, Math.min(crop.originX + deltaX, image.width - crop.width)),
    originY: Math.max(0, Math.min(crop.originY + deltaY, image.height - crop.height)),
  };
}

/** Scales about `anchor`. A crop that would leave the image shifts back into it. */
export function scaleCrop(crop: CropRect, factor: number, anchor: Anchor, image: Size): CropRect {
  'worklet';
  const aspectRatio = crop.width / crop.height;
  const maxWidth = getLargestCrop(image, aspectRatio).width;
  const width = Math.max(maxWidth * MIN_CROP_FRACTION, Math.min(crop.width * factor, maxWidth));
  const height = width / aspectRatio;
  const deltaX = (crop.width - width) * anchor.x;
  const deltaY = (crop.height - height) * anchor.y;
  return moveCrop({ ...crop, width, height }, deltaX, deltaY, image);
}

/** Follows a drag of `corner` along the diagonal, while the opposite corner stays. */
export function dragCropCorner(
  crop: CropRect,
  corner: Anchor,
  delta: { x: number; y: number },
  image: Size,
): CropRect {
  'worklet';
  const outwardX = delta.x * (corner.x * 2 - 1);
  const outwardY = delta.y * (corner.y * 2 - 1);
  const growth =
    (outwardX * crop.width + outwardY * crop.height) / (crop.width ** 2 + crop.height ** 2);
  return scaleCrop(crop, 1 + growth, { x: 1 - corner.x, y: 1 - corner.y }, image);
}

/** The nearest corner if it is within `tolerance` of `point`, or else null. */
export function findCropCorner(
  crop: CropRect,
  point: { x: number; y: number },
  tolerance: number,
): Anchor | null {
  'worklet';
  const x = point.x - crop.originX;
  const y = point.y - crop.originY;
  const corner = { x: x < crop.width / 2 ? 0 : 1, y: y < crop.height / 2 ? 0 : 1 };
  const distance = Math.hypot(x - corner.x * crop.width, y - corner.y * crop.height);
  return distance <= tolerance ? corner : null;
}

/** The native croppers reject a rectangle that is empty or extends past the image. */
export function roundCrop(crop: CropRect, image: Size): CropRect {
  const rounded = {
    originX: Math.round(crop.originX),
    originY: Math.round(crop.originY),
    width: Math.max(1, Math.round(crop.width)),
    height: Math.max(1, Math.round(crop.height)),
  };
  return moveCrop(rounded, 0, 0, image);
}
