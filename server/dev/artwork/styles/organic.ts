import { getCyclicItem } from '../../random.js';
import { mixColors, sampleGradient } from '../palettes.js';
import {
  clipToMargin,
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

/** Ridges that darken towards the foreground, under a low sun. */
export function drawHorizon(canvas: Canvas): string[] {
  const { width, height, palette, random } = canvas;
  const horizon = random.getFloat(0.38, 0.6);
  const skyColors = [palette.light, ...palette.colors.slice(2, 4)];
  const sky = mapRange(40, (index) =>
    createElement('rect', {
      y: (index / 40) * height * (horizon + 0.1),
      width,
      height: height * 0.1,
      fill: sampleGradient(skyColors, index / 50 + random.getFloat(0, 0.05)),
    }),
  );
  const sun = createElement('circle', {
    cx: width * random.getFloat(0.25, 0.75),
    cy: height * (horizon - random.getFloat(0.08, 0.22)),
    r: Math.min(width, height) * random.getFloat(0.06, 0.14),
    fill: getCyclicItem(palette.colors, 4),
  });
  const ridgeColors = [palette.dark, ...palette.colors.slice(0, 3)].reverse();
  const ridges = mapRange(7, (index) => {
    const getWave = createWave(random, 12);
    const baseline = height * (horizon + (0.9 - horizon) * (index / 6) ** 1.3);
    const crest = mapRange(80, (step): Point => {
      const x = (step / 79) * width;
      return [x, baseline + getWave(x / 260) * (30 + index * 7)];
    });
    const color = sampleGradient(ridgeColors, index / 6);
    const rim = { stroke: mixColors(color, palette.light, 0.4), 'stroke-width': 1.5 };
    return drawPolygon([...crest, [width, height], [0, height]], color, rim);
  });
  const margin = Math.min(width, height) * 0.06;
  const plate = clipToMargin(canvas, margin, [...sky, sun, ...ridges]);
  return [drawBackground(canvas, palette.light), plate];
}

/** Growth rings in ink over two patches of colour. */
export function drawContours(canvas: Canvas): string[] {
  const { width, height, palette, random } = canvas;
  const size = Math.min(width, height);
  const isInverted = random.getBoolean(0.35);
  const getPosition = (): Point => [
    width * random.getFloat(0.32, 0.68),
    height * random.getFloat(0.32, 0.68),
  ];
  const patches = random
    .shuffleItems(palette.colors)
    .slice(0, 3)
    .map((color, index) =>
      drawPolygon(createBlob(random, getPosition(), size * (0.3 - index * 0.08), 0.1), color),
    );
  const [coreX, coreY] = getPosition();
  const [getOuterWave, getInnerWave] = [createWave(random, 9), createWave(random, 5)];
  const rings = mapRange(38, (index) => {
    const ratio = (index + 1 + random.getFloat(-0.3, 0.3)) / 38;
    const points = mapRange(101, (step): Point => {
      const angle = (step / 100) * 2 * Math.PI;
      const wave = getOuterWave(angle) * ratio + getInnerWave(angle) * (1 - ratio) * 2;
      const [x, y] = getPolarPoint([0, 0], ratio * 0.4 * (1 + wave * 0.13), angle);
      return [
        coreX + (width / 2 - coreX) * ratio + x * width,
        coreY + (height / 2 - coreY) * ratio + y * height,
      ];
    });
    return drawLine(points, isInverted ? palette.light : palette.dark, random.getFloat(1.4, 3.8));
  });
  return [drawBackground(canvas, isInverted ? palette.dark : palette.light), ...patches, ...rings];
}

/** A stem with rounded lobes on both sides, in a box of `width` × `height` at the origin. */
function drawFrond({ random }: Canvas, width: number, height: number, color: string): string[] {
  const bend = random.getFloat(-0.12, 0.12);
  const getStemPoint = (ratio: number): Point => [
    width * (0.5 + Math.sin(ratio * 3) * bend),
    height * (0.93 - ratio * 0.6),
  ];
  const pairCount = random.getInteger(3, 5);
  const lobes = mapRange(pairCount * 2 + 1, (index) => {
    const ratio = (Math.floor(index / 2) + 0.5) / (pairCount + 0.5);
    const angle = index === pairCount * 2 ? 0 : (index % 2 ? 1 : -1) * (72 - ratio * 36);
    const length = Math.min(width * 0.46, height * 0.27) * random.getFloat(0.85, 1.05);
    const rotation = angle + random.getFloat(-7, 7);
    return createElement('path', {
      d: 'M-.05 .05C-.04 -.4 -.34 -.7 -.16 -.95C0 -1.12 .26 -.95 .2 -.66C.15 -.4 .06 -.3 .05 .05Z',
      fill: color,
      transform: `translate(${getStemPoint(ratio).join(' ')}) rotate(${rotation}) scale(${length})`,
    });
  });
  const stem = mapRange(12, (step) => getStemPoint(step / 11));
  return [drawLine(stem, color, Math.min(width, height) * 0.05), ...lobes];
}

export function drawCutOuts(canvas: Canvas): string[] {
  const { width, height, palette, random } = canvas;
  const rowCount = random.getInteger(1, 2);
  const columnCount = Math.round((width / height) * rowCount * 1.5);
  const panelWidth = (width - 60) / columnCount;
  const panelHeight = (height - 60) / rowCount;
  const colors = random.shuffleItems([...palette.colors, palette.dark]);
  const panels = mapRange(columnCount * rowCount, (index) => {
    const x = 30 + (index % columnCount) * panelWidth;
    const y = 30 + Math.floor(index / columnCount) * panelHeight;
    const fill = getCyclicItem(colors, index);
    const frondColor = index % 2 === 0 ? palette.light : getCyclicItem(colors, index + 3);
    const angle = random.getFloat(-1.6, 1.6) + (random.getBoolean(0.25) ? 180 : 0);
    const transform = `translate(${x} ${y}) rotate(${angle} ${panelWidth / 2} ${panelHeight / 2})`;
    return createElement('g', { transform }, [
      createElement('rect', { width: panelWidth, height: panelHeight, fill }),
      ...drawFrond(canvas, panelWidth, panelHeight, frondColor),
    ]);
  });
  return [drawBackground(canvas, palette.light), ...panels];
}

/** Blocks of weft stripes crossed by fine warp threads. */
export function drawWeaving(canvas: Canvas): string[] {
  const { width, height, palette, random } = canvas;
  const colors = [...palette.colors, palette.dark, palette.light];
  const columnCount = Math.round(width / random.getFloat(90, 150));
  const rowCount = Math.round(height / random.getFloat(110, 170));
  const [blockWidth, blockHeight] = [width / columnCount, height / rowCount];
  const schemes = mapRange(5, () => random.shuffleItems(colors).slice(0, 2));
  const blocks = mapRange(columnCount * rowCount, (index) => {
    const [columnIndex, rowIndex] = [index % columnCount, Math.floor(index / columnCount)];
    const scheme = getCyclicItem(schemes, columnIndex * 2 + rowIndex);
    const stripeCount = random.pickItem([1, 1, 3, 7, 11]);
    return mapRange(stripeCount, (stripeIndex) =>
      createElement('rect', {
        x: columnIndex * blockWidth,
        y: (rowIndex + stripeIndex / stripeCount) * blockHeight,
        width: blockWidth + 1,
        height: blockHeight / stripeCount + 1,
        fill: varyColor(canvas, getCyclicItem(scheme, stripeIndex), 0.1),
      }),
    );
  });
  const warp = mapRange(Math.floor(width / 7), (index) =>
    createElement('rect', {
      x: index * 7,
      width: 2,
      height,
      fill: palette.dark,
      'fill-opacity': random.getFloat(0.08, 0.26),
    }),
  );
  return [...blocks.flat(), ...warp];
}
