import { varyColor, type Canvas } from '../canvas.js';
import { mapRange } from '../geometry.js';
import { createElement, drawBackground } from '../svg.js';

const LAYER_COUNT = 14;

/** Stacked rectangles, each built from translucent layers so that its edges glow. */
export function drawColorField(canvas: Canvas): string[] {
  const { width, height, palette, random } = canvas;
  const [background = palette.dark, ...colors] = random.shuffleItems(palette.colors);
  const margin = Math.min(width, height) * 0.06;
  const splitRatio = random.getFloat(0.3, 0.62);
  const edgeRatios = random.getBoolean()
    ? [0, splitRatio, 1]
    : [0, splitRatio, splitRatio + 0.14, 1];
  const fields = edgeRatios.slice(1).flatMap((bottom, index) => {
    const top = edgeRatios[index] ?? 0;
    const color = index === 1 && random.getBoolean(0.4) ? palette.dark : colors[index];
    return mapRange(LAYER_COUNT, (layerIndex) => {
      const pickInset = () => margin * (layerIndex * 0.035 + random.getFloat(-0.15, 0.2));
      const x = margin + pickInset();
      const y = margin * 0.9 + top * (height - 1.6 * margin) + pickInset();
      return createElement('rect', {
        x,
        y,
        width: width - margin - pickInset() - x,
        height: margin * 0.6 + bottom * (height - 1.6 * margin) - pickInset() - y,
        rx: margin * 0.3,
        fill: varyColor(canvas, color ?? palette.light, 0.1),
        'fill-opacity': 0.22,
      });
    });
  });
  return [drawBackground(canvas, background), ...fields];
}
