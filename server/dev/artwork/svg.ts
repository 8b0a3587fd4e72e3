import type { Random } from '../random.js';
import { mixColors, type Palette } from './palettes.js';

export type Point = readonly [x: number, y: number];

export interface Canvas {
  width: number;
  height: number;
  palette: Palette;
  random: Random;
}

type Attributes = Record<string, string | number>;

export function createElement(name: string, attributes: Attributes, children: string[] = []) {
  const pairs = Object.entries(attributes).map(
    ([key, value]) => `${key}="${typeof value === 'number' ? value.toFixed(2) : value}"`,
  );
  return `<${name} ${pairs.join(' ')}>${children.join('')}</${name}>`;
}

export function mapRange<Item>(count: number, createItem: (index: number) => Item): Item[] {
  return Array.from({ length: count }, (_, index) => createItem(index));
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

export function getPolarPoint([x, y]: Point, radius: number, angle: number): Point {
  return [x + radius * Math.cos(angle), y + radius * Math.sin(angle)];
}

/** Lightens or darkens `color` at random by up to `maxRatio`. */
export function varyColor({ palette, random }: Canvas, color: string, maxRatio: number): string {
  const target = random.getBoolean() ? palette.light : palette.dark;
  return mixColors(color, target, random.getFloat(0, maxRatio));
}

/** Returns a smooth random function with values in about ±1 and a period of 2π. */
export function createWave(random: Random, harmonicCount: number): (angle: number) => number {
  const phases = mapRange(harmonicCount, () => random.getFloat(0, 2 * Math.PI));
  return (angle) =>
    phases.reduce(
      (sum, phase, index) => sum + Math.sin(angle * (index + 1) + phase) / (index + 1.5) ** 1.2,
      0,
    );
}

export function createBlob(random: Random, center: Point, radius: number, roughness: number) {
  const getWave = createWave(random, 7);
  return mapRange(90, (index) => {
    const angle = (index / 90) * 2 * Math.PI;
    return getPolarPoint(center, radius * (1 + roughness * getWave(angle)), angle);
  });
}
