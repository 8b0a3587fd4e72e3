import type { Canvas } from '../canvas.js';
import { createBlob, FULL_TURN, getPolarPoint, mapRange } from '../geometry.js';
import { drawBackground, drawPolygon } from '../svg.js';

/** In radians. It spreads any number of pools evenly around the centre. */
const GOLDEN_ANGLE = 2.4;
const LAYER_COUNT = 4;

/** Thin pools of colour with darker rims, as paint dries on raw canvas. */
export function drawStain(canvas: Canvas): string[] {
  const { width, height, palette, random } = canvas;
  const colors = [...random.shuffleItems(palette.colors), palette.dark];
  const startAngle = random.getFloat(0, FULL_TURN);
  const pools = colors.flatMap((color, index) => {
    const [x, y] = getPolarPoint(
      [0.5, 0.5],
      random.getFloat(0.14, 0.3),
      startAngle + index * GOLDEN_ANGLE,
    );
    const radius = Math.sqrt(width * height) * (0.36 - index * 0.052);
    const rim = { stroke: color, 'stroke-width': 3, 'stroke-opacity': 0.45 };
    return mapRange(LAYER_COUNT, (layerIndex) =>
      drawPolygon(
        createBlob(random, [x * width, y * height], radius * (1 - layerIndex * 0.14), 0.3),
        color,
        { 'fill-opacity': 0.36, ...(layerIndex < 2 ? rim : {}) },
      ),
    );
  });
  return [drawBackground(canvas, palette.light), ...pools];
}
