import type { Canvas } from './canvas.js';
import type { Point } from './geometry.js';

type Attributes = Record<string, string | number>;

export function createElement(name: string, attributes: Attributes, children: string[] = []) {
  const pairs = Object.entries(attributes).map(
    ([key, value]) => `${key}="${typeof value === 'number' ? value.toFixed(2) : value}"`,
  );
  return `<${name} ${pairs.join(' ')}>${children.join('')}</${name}>`;
}

function formatPath(points: readonly Point[]): string {
  return `M${points.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}

export function drawBackground({ width, height }: Canvas, fill: string): string {
  return createElement('rect', { width, height, fill });
}

export function drawPolygon(points: readonly Point[], fill: string, attributes: Attributes = {}) {
  return createElement('path', { d: `${formatPath(points)}Z`, fill, ...attributes });
}

export function drawLine(points: readonly Point[], stroke: string, width: number, opacity = 1) {
  return createElement('path', {
    d: formatPath(points),
    fill: 'none',
    stroke,
    'stroke-width': width,
    'stroke-opacity': opacity,
    'stroke-linecap': 'round',
    'stroke-linejoin': 'bevel',
  });
}

/** Clips `children` to the canvas inset by `margin`, like the plate mark of a print. */
export function clipToMargin({ width, height }: Canvas, margin: number, children: string[]) {
  const box = { x: margin, y: margin, width: width - 2 * margin, height: height - 2 * margin };
  return createElement('svg', { ...box, viewBox: Object.values(box).join(' ') }, children);
}
