import * as fc from 'fast-check';

import {
  CROP_CENTER,
  doAspectRatiosMatch,
  dragCropCorner,
  findCropCorner,
  getLargestCrop,
  moveCrop,
  roundCrop,
  scaleCrop,
} from '@/libs/editor/crop';

const IMAGE = { width: 2000, height: 1000 };
const CROP = { originX: 400, originY: 200, width: 1000, height: 500 };

it('starts with the whole image when it has the ratio of the work', () => {
  expect(getLargestCrop(IMAGE, 2)).toEqual({ originX: 0, originY: 0, ...IMAGE });
});

it('keeps the opposite corner still while a corner is dragged', () => {
  expect(dragCropCorner(CROP, { x: 0, y: 0 }, { x: 200, y: 100 }, IMAGE)).toEqual({
    originX: 600,
    originY: 300,
    width: 800,
    height: 400,
  });
});

it('finds a corner only near it', () => {
  expect(findCropCorner(CROP, { x: 1390, y: 210 }, 30)).toEqual({ x: 1, y: 0 });
  expect(findCropCorner(CROP, { x: 900, y: 450 }, 30)).toBeNull();
});

it('tolerates a ratio that is 2 % off but not 5 %', () => {
  expect(doAspectRatiosMatch(1.02, 1)).toBe(true);
  expect(doAspectRatiosMatch(1, 1.05)).toBe(false);
});

it('keeps the ratio and stays inside the image after any gestures', async () => {
  const side = fc.integer({ min: 50, max: 4096 });
  const offset = fc.integer({ min: -5000, max: 5000 });
  const factor = fc.double({ min: 0.02, max: 50, noNaN: true });
  const gestures = fc.array(fc.record({ x: offset, y: offset, factor }), { maxLength: 5 });
  const property = fc.property(side, side, factor, gestures, (width, height, ratio, steps) => {
    const image = { width, height };
    const crop = steps.reduce(
      (current, step) => {
        const dragged = dragCropCorner(current, { x: 1, y: 0 }, step, image);
        return moveCrop(scaleCrop(dragged, step.factor, CROP_CENTER, image), step.y, step.x, image);
      },
      getLargestCrop(image, ratio),
    );
    const rounded = roundCrop(crop, image);

    expect(crop.width / crop.height).toBeCloseTo(ratio);
    expect(Math.min(rounded.originX, rounded.originY)).toBeGreaterThanOrEqual(0);
    expect(Math.min(rounded.width, rounded.height)).toBeGreaterThanOrEqual(1);
    expect(rounded.originX + rounded.width).toBeLessThanOrEqual(width);
    expect(rounded.originY + rounded.height).toBeLessThanOrEqual(height);
  });
  await fc.assert(property, { seed: 1, numRuns: 200 });
});
