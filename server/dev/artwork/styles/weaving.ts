import { getCyclicItem } from '../../random.js';
import { varyColor, type Canvas } from '../canvas.js';
import { mapGrid, mapRange } from '../geometry.js';
import { createElement } from '../svg.js';

const WARP_SPACING_PIXELS = 7;

/** Blocks of weft stripes crossed by fine warp threads. */
export function drawWeaving(canvas: Canvas): string[] {
  const { width, height, palette, random } = canvas;
  const colors = [...palette.colors, palette.dark, palette.light];
  const columnCount = Math.round(width / random.getFloat(90, 150));
  const rowCount = Math.round(height / random.getFloat(110, 170));
  const [blockWidth, blockHeight] = [width / columnCount, height / rowCount];
  const colorPairs = mapRange(5, () => random.shuffleItems(colors).slice(0, 2));
  const blocks = mapGrid(columnCount, rowCount, (columnIndex, rowIndex) => {
    const colorPair = getCyclicItem(colorPairs, columnIndex * 2 + rowIndex);
    const stripeCount = random.pickItem([1, 1, 3, 7, 11]);
    return mapRange(stripeCount, (stripeIndex) =>
      createElement('rect', {
        x: columnIndex * blockWidth,
        y: (rowIndex + stripeIndex / stripeCount) * blockHeight,
        width: blockWidth + 1,
        height: blockHeight / stripeCount + 1,
        fill: varyColor(canvas, getCyclicItem(colorPair, stripeIndex), 0.1),
      }),
    );
  });
  const warp = mapRange(Math.floor(width / WARP_SPACING_PIXELS), (index) =>
    createElement('rect', {
      x: index * WARP_SPACING_PIXELS,
      width: 2,
      height,
      fill: palette.dark,
      'fill-opacity': random.getFloat(0.08, 0.26),
    }),
  );
  return [...blocks.flat(), ...warp];
}
