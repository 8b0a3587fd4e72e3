import { mixColors, sampleGradient } from '../palettes.js';
import {
  createBlob,
  createElement,
  createWave,
  drawBackground,
  drawLine,
  drawPolygon,
  getPolarPoint,
  mapRange,
  varyColor,
  type Canvas,
  type Point,
} from '../svg.js';

/** Stacked rectangles, each built from translucent layers so that its edges glow. */
export function drawColorField(canvas: Canvas): string[] {
  const { width, height, palette, random } = canvas;
  const [background = palette.dark, ...colors] = random.shuffleItems(palette.colors);
  const margin = Math.min(width, height) * 0.06;
  const split = random.getFloat(0.3, 0.62);
  const edges = random.getBoolean() ? [0, split, 1] : [0, split, split + 0.14, 1];
  const fields = edges.slice(1).flatMap((bottom, index) => {
    const top = edges[index] ?? 0;
    const color = index === 1 && random.getBoolean(0.4) ? palette.dark : colors[index];
    return mapRange(14, (layerIndex) => {
      const getInset = () => margin * (layerIndex * 0.035 + random.getFloat(-0.15, 0.2));
      const x = margin + getInset();
      const y = margin * 0.9 + top * (height - 1.6 * margin) + getInset();
      return createElement('rect', {
        x,
        y,
        width: width - margin - getInset() - x,
        height: margin * 0.6 + bottom * (height - 1.6 * margin) - getInset() - y,
        rx: margin * 0.3,
        fill: varyColor(canvas, color ?? palette.light, 0.1),
        'fill-opacity': 0.22,
      });
    });
  });
  return [drawBackground(canvas, background), ...fields];
}

/** A curved stroke of parallel bristle lines that run dry at different lengths. */
function drawBrushStroke(canvas: Canvas, color: string, brushWidth: number): string[] {
  const { width, height, random } = canvas;
  const center: Point = [width * random.getFloat(0.2, 0.8), height * random.getFloat(0.2, 0.8)];
  const radius = Math.min(width, height) * random.getFloat(0.18, 0.7);
  const middleAngle = random.getFloat(0, 2 * Math.PI);
  const origin = getPolarPoint(center, -radius, middleAngle);
  const sweep = (Math.max(width, height) * random.getFloat(0.45, 0.85)) / radius;
  const getWave = createWave(random, 3);
  const bristleCount = Math.ceil(brushWidth / 4);
  return mapRange(bristleCount, (bristleIndex) => {
    const start = random.getFloat(-0.5, -0.47);
    const length = 1 - random.getFloat() ** 2 * 0.4;
    const points = mapRange(28, (index) => {
      const progress = start + (index / 27) * length;
      const offset = (bristleIndex / bristleCount - 0.5) * brushWidth * (1 - progress * 0.5);
      const distance = radius + offset + getWave(progress * 4) * 36;
      return getPolarPoint(origin, distance, middleAngle + progress * sweep);
    });
    const opacity = random.getFloat(0.7, 1);
    return drawLine(points, varyColor(canvas, color, 0.2), random.getFloat(3, 9), opacity);
  });
}

export function drawGesture(canvas: Canvas): string[] {
  const { width, height, palette, random } = canvas;
  const colors = random.shuffleItems(palette.colors);
  const underpainting = colors.flatMap((color) =>
    drawBrushStroke(canvas, mixColors(color, palette.light, 0.6), 220),
  );
  const strokes = [...colors, palette.light, palette.dark].flatMap((color, index) =>
    drawBrushStroke(canvas, color, random.getFloat(110, 170) - index * 13),
  );
  const droplets = mapRange(50, () =>
    createElement('circle', {
      cx: width * (random.getFloat(0, 0.5) + random.getFloat(0, 0.5)),
      cy: height * (random.getFloat(0, 0.5) + random.getFloat(0, 0.5)),
      r: 1 + random.getFloat() ** 5 * 8,
      fill: random.pickItem([palette.dark, ...colors]),
    }),
  );
  return [drawBackground(canvas, palette.light), ...underpainting, ...strokes, ...droplets];
}

/** Short, thick strokes that follow a smooth vector field. */
export function drawImpasto(canvas: Canvas): string[] {
  const { width, height, palette, random } = canvas;
  const getWaveX = createWave(random, 3);
  const getWaveY = createWave(random, 3);
  const getField = ([x, y]: Point) => getWaveX(x / 330) + getWaveY(y / 260);
  const focus: Point = [width * random.getFloat(0.2, 0.8), height * random.getFloat(0.2, 0.6)];
  const colors = [palette.dark, ...palette.colors, palette.light].reverse();
  const dabs = mapRange(Math.round((width * height) / 520), () => {
    const start: Point = [random.getFloat(-20, width + 20), random.getFloat(-20, height + 20)];
    const middle = getPolarPoint(start, 24, getField(start) * 1.3);
    const end = getPolarPoint(middle, random.getFloat(8, 30), getField(middle) * 1.3);
    const distance = Math.hypot(start[0] - focus[0], start[1] - focus[1]);
    const position = (distance / Math.max(width, height)) * 1.25 + getField(start) * 0.1;
    const color = sampleGradient(colors, position + random.getFloat(-0.14, 0.14));
    return drawLine([start, middle, end], varyColor(canvas, color, 0.15), random.getFloat(7, 16));
  });
  return [drawBackground(canvas, sampleGradient(colors, 0.7)), ...dabs];
}

/** Thin pools of colour with darker rims, as paint dries on raw canvas. */
export function drawStain(canvas: Canvas): string[] {
  const { width, height, palette, random } = canvas;
  const colors = [...random.shuffleItems(palette.colors), palette.dark];
  const startAngle = random.getFloat(0, 2 * Math.PI);
  const pools = colors.flatMap((color, index) => {
    const [x, y] = getPolarPoint([0.5, 0.5], random.getFloat(0.14, 0.3), startAngle + index * 2.4);
    const radius = Math.sqrt(width * height) * (0.36 - index * 0.052);
    const rim = { stroke: color, 'stroke-width': 3, 'stroke-opacity': 0.45 };
    return mapRange(4, (layerIndex) =>
      drawPolygon(
        createBlob(random, [x * width, y * height], radius * (1 - layerIndex * 0.14), 0.3),
        color,
        { 'fill-opacity': 0.36, ...(layerIndex < 2 ? rim : {}) },
      ),
    );
  });
  return [drawBackground(canvas, palette.light), ...pools];
}
