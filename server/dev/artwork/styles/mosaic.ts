import { varyColor, type Canvas } from '../canvas.js';
import { mapRange } from '../geometry.js';
import { mixColors } from '../palettes.js';
import { createElement } from '../svg.js';

/** An uneven grid of squares that brightens towards one point. */
export function drawMosaic(canvas: Canvas): string[] {
  const { width, height, palette, random } = canvas;
  const cellSize = random.getFloat(62, 105);
  const createEdgeRatios = (length: number) => {
    const cellCount = Math.round(length / cellSize);
    return mapRange(cellCount + 1, (index) =>
      index % cellCount === 0
        ? index / cellCount
        : (index + random.getFloat(-0.3, 0.3)) / cellCount,
    );
  };
  const [columnEdges, rowEdges] = [createEdgeRatios(width), createEdgeRatios(height)];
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
