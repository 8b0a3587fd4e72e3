import { varyColor, type Canvas } from '../canvas.js';
import {
  createWave,
  FULL_TURN,
  getPolarPoint,
  mapRange,
  sampleCurve,
  type Point,
} from '../geometry.js';
import { mixColors } from '../palettes.js';
import { createElement, drawBackground, drawLine } from '../svg.js';

const DROPLET_COUNT = 50;

/** A curved stroke of parallel bristle lines that run dry at different lengths. */
function drawBrushStroke(canvas: Canvas, color: string, brushWidth: number): string[] {
  const { width, height, random } = canvas;
  const center: Point = [width * random.getFloat(0.2, 0.8), height * random.getFloat(0.2, 0.8)];
  const radius = Math.min(width, height) * random.getFloat(0.18, 0.7);
  const middleAngle = random.getFloat(0, FULL_TURN);
  const origin = getPolarPoint(center, -radius, middleAngle);
  const sweepAngle = (Math.max(width, height) * random.getFloat(0.45, 0.85)) / radius;
  const getWave = createWave(random, 3);
  const bristleCount = Math.ceil(brushWidth / 4);
  return mapRange(bristleCount, (bristleIndex) => {
    const start = random.getFloat(-0.5, -0.47);
    const length = 1 - random.getFloat() ** 2 * 0.4;
    const points = sampleCurve(28, (progress) => {
      const sweepRatio = start + progress * length;
      const offset = (bristleIndex / bristleCount - 0.5) * brushWidth * (1 - sweepRatio * 0.5);
      const distance = radius + offset + getWave(sweepRatio * 4) * 36;
      return getPolarPoint(origin, distance, middleAngle + sweepRatio * sweepAngle);
    });
    const opacity = random.getFloat(0.7, 1);
    return drawLine(points, varyColor(canvas, color, 0.2), random.getFloat(3, 9), opacity);
  });
}

/** Sweeping strokes over a pale underpainting, with droplets. */
export function drawGesture(canvas: Canvas): string[] {
  const { width, height, palette, random } = canvas;
  const colors = random.shuffleItems(palette.colors);
  const underpainting = colors.flatMap((color) =>
    drawBrushStroke(canvas, mixColors(color, palette.light, 0.6), 220),
  );
  const strokes = [...colors, palette.light, palette.dark].flatMap((color, index) =>
    drawBrushStroke(canvas, color, random.getFloat(110, 170) - index * 13),
  );
  const droplets = mapRange(DROPLET_COUNT, () =>
    createElement('circle', {
      cx: width * (random.getFloat(0, 0.5) + random.getFloat(0, 0.5)),
      cy: height * (random.getFloat(0, 0.5) + random.getFloat(0, 0.5)),
      r: 1 + random.getFloat() ** 5 * 8,
      fill: random.pickItem([palette.dark, ...colors]),
    }),
  );
  return [drawBackground(canvas, palette.light), ...underpainting, ...strokes, ...droplets];
}
