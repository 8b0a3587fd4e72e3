import type { Random } from '../random.js';

export type Point = readonly [x: number, y: number];

export const FULL_TURN = 2 * Math.PI;

export function mapRange<Item>(count: number, createItem: (index: number) => Item): Item[] {
  return Array.from({ length: count }, (_, index) => createItem(index));
}

/** Creates one item for each cell, row by row. */
export function mapGrid<Item>(
  columnCount: number,
  rowCount: number,
  createItem: (columnIndex: number, rowIndex: number, cellIndex: number) => Item,
): Item[] {
  return mapRange(columnCount * rowCount, (index) =>
    createItem(index % columnCount, Math.floor(index / columnCount), index),
  );
}

/** Evaluates a curve at `pointCount` evenly spaced values of `progress`, from 0 to 1 inclusive. */
export function sampleCurve(pointCount: number, getPoint: (progress: number) => Point): Point[] {
  return mapRange(pointCount, (index) => getPoint(index / (pointCount - 1)));
}

export function getPolarPoint([x, y]: Point, radius: number, angle: number): Point {
  return [x + radius * Math.cos(angle), y + radius * Math.sin(angle)];
}

/** Returns a smooth random function with values in about ±1 and a period of 2π. */
export function createWave(random: Random, harmonicCount: number): (angle: number) => number {
  const phases = mapRange(harmonicCount, () => random.getFloat(0, FULL_TURN));
  return (angle) =>
    phases.reduce(
      (sum, phase, index) => sum + Math.sin(angle * (index + 1) + phase) / (index + 1.5) ** 1.2,
      0,
    );
}

/** Returns the outline of a circle whose radius varies by about `roughness` times itself. */
export function createBlob(random: Random, center: Point, radius: number, roughness: number) {
  const pointCount = 90;
  const getWave = createWave(random, 7);
  return mapRange(pointCount, (index) => {
    const angle = (index / pointCount) * FULL_TURN;
    return getPolarPoint(center, radius * (1 + roughness * getWave(angle)), angle);
  });
}
