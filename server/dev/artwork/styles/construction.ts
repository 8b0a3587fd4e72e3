import { getCyclicItem } from '../../random.js';
import type { Canvas } from '../canvas.js';
import { mapRange } from '../geometry.js';
import { createElement, drawBackground } from '../svg.js';

const BAR_COUNT = 17;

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
  const bars = mapRange(BAR_COUNT, (index) => {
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
  const diagonalDegrees = random.getFloat(20, 55) * random.pickItem([-1, 1]);
  const transform = `translate(${width / 2} ${height / 2}) rotate(${diagonalDegrees})`;
  return [drawBackground(canvas, palette.light), disc, createElement('g', { transform }, bars)];
}
