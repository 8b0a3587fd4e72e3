import { varyColor, type Canvas } from '../canvas.js';
import { createWave, getPolarPoint, mapRange, type Point } from '../geometry.js';
import { sampleGradient } from '../palettes.js';
import { drawBackground, drawLine } from '../svg.js';

const PIXELS_PER_STROKE = 520;

/** Short, thick strokes that follow a smooth vector field. */
export function drawImpasto(canvas: Canvas): string[] {
  const { width, height, palette, random } = canvas;
  const getWaveX = createWave(random, 3);
  const getWaveY = createWave(random, 3);
  const getField = ([x, y]: Point) => getWaveX(x / 330) + getWaveY(y / 260);
  const focus: Point = [width * random.getFloat(0.2, 0.8), height * random.getFloat(0.2, 0.6)];
  const colors = [palette.dark, ...palette.colors, palette.light].reverse();
  const strokes = mapRange(Math.round((width * height) / PIXELS_PER_STROKE), () => {
    const start: Point = [random.getFloat(-20, width + 20), random.getFloat(-20, height + 20)];
    const middle = getPolarPoint(start, 24, getField(start) * 1.3);
    const end = getPolarPoint(middle, random.getFloat(8, 30), getField(middle) * 1.3);
    const distance = Math.hypot(start[0] - focus[0], start[1] - focus[1]);
    const gradientPosition = (distance / Math.max(width, height)) * 1.25 + getField(start) * 0.1;
    const color = sampleGradient(colors, gradientPosition + random.getFloat(-0.14, 0.14));
    return drawLine([start, middle, end], varyColor(canvas, color, 0.15), random.getFloat(7, 16));
  });
  return [drawBackground(canvas, sampleGradient(colors, 0.7)), ...strokes];
}
