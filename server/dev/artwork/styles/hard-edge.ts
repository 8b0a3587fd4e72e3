import { getCyclicItem } from '../../random.js';
import type { Canvas } from '../canvas.js';
import { mapGrid } from '../geometry.js';
import { createElement } from '../svg.js';

/** Paths in a unit square. */
const QUARTER_DISC = 'M0 0H1A1 1 0 0 1 0 1Z';
const HALF_DISCS = 'M0 0A.5 .5 0 0 0 1 0ZM0 .5A.5 .5 0 0 0 1 .5Z';
const TRIANGLE = 'M0 0H1L0 1Z';
const LEAF = 'M0 0A1 1 0 0 1 1 1A1 1 0 0 1 0 0Z';
const ARCH = 'M1 0A1 1 0 0 1 0 1V.5A.5 .5 0 0 0 .5 0Z';
/** The quarter disc is listed twice to double its probability. */
const TILE_PATHS = [QUARTER_DISC, QUARTER_DISC, HALF_DISCS, TRIANGLE, LEAF, ARCH];
/** Tiles overlap slightly, because antialiasing would show a seam between them. */
const TILE_SIDE = 1.01;

/** A grid of square tiles, each with one flat shape. */
export function drawHardEdge({ width, height, palette, random }: Canvas): string[] {
  const targetSize = Math.min(width, height) / random.getInteger(2, 4);
  const columnCount = Math.round(width / targetSize);
  const rowCount = Math.round(height / targetSize);
  return mapGrid(columnCount, rowCount, (columnIndex, rowIndex) => {
    const colors = random.shuffleItems([...palette.colors, palette.light, palette.dark]);
    const scale = `scale(${width / columnCount} ${height / rowCount})`;
    const transform = `${scale} translate(${columnIndex} ${rowIndex})`;
    return createElement('g', { transform }, [
      createElement('rect', {
        width: TILE_SIDE,
        height: TILE_SIDE,
        fill: getCyclicItem(colors, 0),
      }),
      createElement('path', {
        d: random.pickItem(TILE_PATHS),
        fill: getCyclicItem(colors, 1),
        transform: `rotate(${random.getInteger(0, 3) * 90} .5 .5)`,
      }),
    ]);
  });
}
