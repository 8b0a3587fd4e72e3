import type { Canvas } from '../canvas.js';
import { mapRange, sampleCurve } from '../geometry.js';
import { sampleGradient } from '../palettes.js';
import { drawBackground, drawLine } from '../svg.js';

/** Stripes continue this far past both sides, so that their swing leaves no gap. */
const OVERHANG_PIXELS = 80;

/** Parallel waves whose phase drifts, so that the surface appears to fold. */
export function drawOpticalWaves(canvas: Canvas): string[] {
  const { width, height, palette, random } = canvas;
  const spacing = random.getFloat(13, 22);
  const wavelength = random.getFloat(45, 95);
  const phaseStep = random.getFloat(0.1, 0.22);
  const colors = random.shuffleItems(palette.colors).slice(0, 3);
  const stripes = mapRange(Math.ceil((width + 2 * OVERHANG_PIXELS) / spacing), (index) => {
    const points = sampleCurve(60, (progress) => {
      const y = progress * height;
      return [
        index * spacing -
          OVERHANG_PIXELS +
          Math.sin(y / wavelength + index * phaseStep) * wavelength * 0.5,
        y,
      ];
    });
    const color = sampleGradient([palette.dark, ...colors], Math.abs(Math.sin(index / 13)));
    return drawLine(points, color, spacing * 0.62);
  });
  return [drawBackground(canvas, palette.light), ...stripes];
}
