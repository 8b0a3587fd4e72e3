import { varyColor, type Canvas } from '../canvas.js';
import { FULL_TURN, getPolarPoint, mapGrid, sampleCurve, type Point } from '../geometry.js';
import { drawPolygon } from '../svg.js';

const QUADRANT_COUNT = 4;

/** Concentric rings whose colours change at each quadrant. */
export function drawDiscs(canvas: Canvas): string[] {
  const { width, height, palette, random } = canvas;
  const colors = [...palette.colors, palette.light, palette.dark];
  const axisAngle = random.pickItem([0, 0.5, -0.6]);
  const drawDisc = (center: Point, radius: number, ringCount: number) =>
    mapGrid(QUADRANT_COUNT, ringCount, (quadrantIndex, ringIndex) => {
      const ringRadius = radius * (1 - ringIndex / ringCount);
      const arc = sampleCurve(25, (progress) =>
        getPolarPoint(
          center,
          ringRadius,
          axisAngle + ((quadrantIndex + progress) * FULL_TURN) / QUADRANT_COUNT,
        ),
      );
      return drawPolygon([center, ...arc], varyColor(canvas, random.pickItem(colors), 0.14));
    });
  const size = Math.sqrt(width * height);
  const xRatio = random.getFloat(0.3, 0.42);
  const yRatio = random.pickItem([0.36, 0.62]);
  return [
    ...drawDisc([width * xRatio, height * yRatio], size * 1.25, 11),
    ...drawDisc(
      [width * (1.12 - xRatio), height * (1.02 - yRatio)],
      size * random.getFloat(0.2, 0.32),
      4,
    ),
  ];
}
