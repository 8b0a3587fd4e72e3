import { getCyclicItem } from '../../random.js';
import { mixColors, sampleGradient } from '../palettes.js';
import {
  createElement,
  drawBackground,
  drawLine,
  drawPolygon,
  getPolarPoint,
  mapRange,
  varyColor,
  type Canvas,
  type Point,
} from '../svg.js';

/** Paths in a unit square: quarter disc, half disc, triangle, leaf and arch. */
const TILE_PATHS = [
  'M0 0H1A1 1 0 0 1 0 1Z',
  'M0 0H1A1 1 0 0 1 0 1Z',
  'M0 0A.5 .5 0 0 0 1 0ZM0 .5A.5 .5 0 0 0 1 .5Z',
  'M0 0H1L0 1Z',
  'M0 0A1 1 0 0 1 1 1A1 1 0 0 1 0 0Z',
  'M1 0A1 1 0 0 1 0 1V.5A.5 .5 0 0 0 .5 0Z',
];

export function drawHardEdge({ width, height, palette, random }: Canvas): string[] {
  const targetSize = Math.min(width, height) / random.getInteger(2, 4);
  const columnCount = Math.round(width / targetSize);
  const rowCount = Math.round(height / targetSize);
  return mapRange(columnCount * rowCount, (index) => {
    const colors = random.shuffleItems([...palette.colors, palette.light, palette.dark]);
    const position = `${index % columnCount} ${Math.floor(index / columnCount)}`;
    const transform = `scale(${width / columnCount} ${height / rowCount}) translate(${position})`;
    return createElement('g', { transform }, [
      createElement('rect', { width: 1.01, height: 1.01, fill: getCyclicItem(colors, 0) }),
      createElement('path', {
        d: random.pickItem(TILE_PATHS),
        fill: getCyclicItem(colors, 1),
        transform: `rotate(${random.getInteger(0, 3) * 90} .5 .5)`,
      }),
    ]);
  });
}

/** Concentric rings whose colours change at each quadrant. */
export function drawDiscs(canvas: Canvas): string[] {
  const { width, height, palette, random } = canvas;
  const colors = [...palette.colors, palette.light, palette.dark];
  const axisAngle = random.pickItem([0, 0.5, -0.6]);
  const drawDisc = (center: Point, radius: number, ringCount: number) =>
    mapRange(ringCount * 4, (index) => {
      const ringRadius = radius * (1 - Math.floor(index / 4) / ringCount);
      const arc = mapRange(25, (step) =>
        getPolarPoint(center, ringRadius, axisAngle + ((index + step / 24) * Math.PI) / 2),
      );
      return drawPolygon([center, ...arc], varyColor(canvas, random.pickItem(colors), 0.14));
    });
  const size = Math.sqrt(width * height);
  const x = random.getFloat(0.3, 0.42);
  const y = random.pickItem([0.36, 0.62]);
  return [
    ...drawDisc([width * x, height * y], size * 1.25, 11),
    ...drawDisc([width * (1.12 - x), height * (1.02 - y)], size * random.getFloat(0.2, 0.32), 4),
  ];
}

/** Bars and a disc that float along one diagonal. */
export function drawConstruction(canvas: Canvas): string[] {
  const { width, height, palette, random } = canvas;
  const size = Math.min(width, height);
  const colors = [palette.dark, ...random.shuffleItems(palette.colors)];
  const disc = createElement('circle', {
    cx: width * random.getFloat(0.35, 0.65),
    cy: height * random.getFloat(0.32, 0.5),
    r: size * random.getFloat(0.2, 0.29),
    fill: getCyclicItem(colors, 5),
  });
  const bars = mapRange(17, (index) => {
    const length = size * random.getFloat(0.25, 0.85) * (1 - index / 26);
    const thickness = size * (0.2 * 0.72 ** index + random.getFloat(0.003, 0.022));
    return createElement('rect', {
      x: size * random.getFloat(-0.24, 0.24) - length / 2,
      y: size * random.getFloat(-0.33, 0.33) - thickness / 2,
      width: length,
      height: thickness,
      fill: getCyclicItem(colors, index % 3 === 1 ? 0 : index + 1),
      transform: `rotate(${random.pickItem([0, 0, 0, 90, 90, 18])})`,
    });
  });
  const angle = random.getFloat(20, 55) * random.pickItem([-1, 1]);
  const transform = `translate(${width / 2} ${height / 2}) rotate(${angle})`;
  return [drawBackground(canvas, palette.light), disc, createElement('g', { transform }, bars)];
}

/** Parallel waves whose phase drifts, so that the surface appears to fold. */
export function drawOpticalWaves(canvas: Canvas): string[] {
  const { width, height, palette, random } = canvas;
  const spacing = random.getFloat(13, 22);
  const wavelength = random.getFloat(45, 95);
  const drift = random.getFloat(0.1, 0.22);
  const colors = random.shuffleItems(palette.colors).slice(0, 3);
  const stripes = mapRange(Math.ceil((width + 160) / spacing), (index) => {
    const points = mapRange(60, (step): Point => {
      const y = (step / 59) * height;
      return [
        index * spacing - 80 + Math.sin(y / wavelength + index * drift) * wavelength * 0.5,
        y,
      ];
    });
    const color = sampleGradient([palette.dark, ...colors], Math.abs(Math.sin(index / 13)));
    return drawLine(points, color, spacing * 0.62);
  });
  return [drawBackground(canvas, palette.light), ...stripes];
}

/** An uneven grid of squares that brightens towards one point. */
export function drawMosaic(canvas: Canvas): string[] {
  const { width, height, palette, random } = canvas;
  const cellSize = random.getFloat(62, 105);
  const createEdges = (length: number) => {
    const count = Math.round(length / cellSize);
    return mapRange(count + 1, (index) =>
      index % count === 0 ? index / count : (index + random.getFloat(-0.3, 0.3)) / count,
    );
  };
  const [columnEdges, rowEdges] = [createEdges(width), createEdges(height)];
  const [focusX, focusY] = [random.getFloat(0.35, 0.65), random.getFloat(0.35, 0.65)];
  return rowEdges.flatMap((y) =>
    columnEdges.map((x) => {
      const distance = Math.hypot(x - focusX, y - focusY);
      const color = varyColor(canvas, random.pickItem(palette.colors), 0.3);
      return createElement('rect', {
        x: x * width - random.getFloat(0, 5),
        y: y * height - random.getFloat(0, 5),
        width: cellSize * 2,
        height: cellSize * 2,
        fill: mixColors(color, palette.dark, Math.min(distance ** 2 * 2, 0.75)),
      });
    }),
  );
}
