import { getCyclicItem } from '../../random.js';
import type { Canvas } from '../canvas.js';
import { mapGrid, mapRange, sampleCurve, type Point } from '../geometry.js';
import { createElement, drawBackground, drawLine } from '../svg.js';

const MARGIN_PIXELS = 30;
/** One unit long, pointing up from the origin. */
const LOBE_PATH =
  'M-.05 .05C-.04 -.4 -.34 -.7 -.16 -.95C0 -1.12 .26 -.95 .2 -.66C.15 -.4 .06 -.3 .05 .05Z';

/** A stem with rounded lobes on both sides, in a box of `width` × `height` at the origin. */
function drawFrond({ random }: Canvas, width: number, height: number, color: string): string[] {
  const bend = random.getFloat(-0.12, 0.12);
  const getStemPoint = (progress: number): Point => [
    width * (0.5 + Math.sin(progress * 3) * bend),
    height * (0.93 - progress * 0.6),
  ];
  const pairCount = random.getInteger(3, 5);
  const lobes = mapRange(pairCount * 2 + 1, (index) => {
    const progress = (Math.floor(index / 2) + 0.5) / (pairCount + 0.5);
    const isTip = index === pairCount * 2;
    const direction = index % 2 === 0 ? -1 : 1;
    const angle = isTip ? 0 : direction * (72 - progress * 36);
    const length = Math.min(width * 0.46, height * 0.27) * random.getFloat(0.85, 1.05);
    const rotation = angle + random.getFloat(-7, 7);
    return createElement('path', {
      d: LOBE_PATH,
      fill: color,
      transform: `translate(${getStemPoint(progress).join(' ')}) rotate(${rotation}) scale(${length})`,
    });
  });
  const stem = sampleCurve(12, getStemPoint);
  return [drawLine(stem, color, Math.min(width, height) * 0.05), ...lobes];
}

/** Paper panels, slightly askew, each with a frond. */
export function drawCutOuts(canvas: Canvas): string[] {
  const { width, height, palette, random } = canvas;
  const rowCount = random.getInteger(1, 2);
  const columnCount = Math.round((width / height) * rowCount * 1.5);
  const panelWidth = (width - 2 * MARGIN_PIXELS) / columnCount;
  const panelHeight = (height - 2 * MARGIN_PIXELS) / rowCount;
  const colors = random.shuffleItems([...palette.colors, palette.dark]);
  const panels = mapGrid(columnCount, rowCount, (columnIndex, rowIndex, index) => {
    const x = MARGIN_PIXELS + columnIndex * panelWidth;
    const y = MARGIN_PIXELS + rowIndex * panelHeight;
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
