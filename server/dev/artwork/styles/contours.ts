import type { Canvas } from '../canvas.js';
import {
  createBlob,
  createWave,
  FULL_TURN,
  getPolarPoint,
  mapRange,
  sampleCurve,
  type Point,
} from '../geometry.js';
import { drawBackground, drawLine, drawPolygon } from '../svg.js';

const RING_COUNT = 38;

/** Growth rings in ink over three patches of colour. */
export function drawContours(canvas: Canvas): string[] {
  const { width, height, palette, random } = canvas;
  const size = Math.min(width, height);
  const isInverted = random.getBoolean(0.35);
  const pickPosition = (): Point => [
    width * random.getFloat(0.32, 0.68),
    height * random.getFloat(0.32, 0.68),
  ];
  const patches = random
    .shuffleItems(palette.colors)
    .slice(0, 3)
    .map((color, index) =>
      drawPolygon(createBlob(random, pickPosition(), size * (0.3 - index * 0.08), 0.1), color),
    );
  const [coreX, coreY] = pickPosition();
  const [getOuterWave, getInnerWave] = [createWave(random, 9), createWave(random, 5)];
  const rings = mapRange(RING_COUNT, (index) => {
    const radiusRatio = (index + 1 + random.getFloat(-0.3, 0.3)) / RING_COUNT;
    const points = sampleCurve(101, (progress) => {
      const angle = progress * FULL_TURN;
      const wave = getOuterWave(angle) * radiusRatio + getInnerWave(angle) * (1 - radiusRatio) * 2;
      const [x, y] = getPolarPoint([0, 0], radiusRatio * 0.4 * (1 + wave * 0.13), angle);
      return [
        coreX + (width / 2 - coreX) * radiusRatio + x * width,
        coreY + (height / 2 - coreY) * radiusRatio + y * height,
      ];
    });
    return drawLine(points, isInverted ? palette.light : palette.dark, random.getFloat(1.4, 3.8));
  });
  return [drawBackground(canvas, isInverted ? palette.dark : palette.light), ...patches, ...rings];
}
