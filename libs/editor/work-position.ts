import { createScene, SILHOUETTE_WIDTH_CM, type Scene, type SceneRect } from '@/libs/wall/scene';

import type { EditorWall, EditorWork } from './types';

const MARGIN_CM = 12;

export interface WallSize {
  widthCm: number;
  heightCm: number;
}

export interface WorkPosition {
  xCm: number;
  yCm: number;
}

export interface Drag extends WorkPosition {
  workId: string;
  isReleased: boolean;
}

/** Rounds to the millimetre, as the server does, and keeps the span between 0 and `limitCm`. */
function constrainStart(startCm: number, lengthCm: number, limitCm: number): number {
  'worklet';
  return Math.round(Math.max(0, Math.min(startCm, limitCm - lengthCm)) * 10) / 10;
}

/** The nearest position at which `rect` is on the wall. A floor work stays on the floor. */
export function constrainPosition(
  rect: SceneRect,
  isOnFloor: boolean,
  wall: WallSize,
): WorkPosition {
  'worklet';
  return {
    xCm: constrainStart(rect.xCm, rect.widthCm, wall.widthCm),
    yCm: isOnFloor ? 0 : constrainStart(rect.yCm, rect.heightCm, wall.heightCm),
  };
}

export function getCenterHeightCm(rect: SceneRect): number {
  'worklet';
  return rect.yCm + rect.heightCm / 2;
}

/** Aligns the centre of `rect` with the nearest centre among `others` within `toleranceCm`. */
export function snapToCenterLine(
  rect: SceneRect,
  others: readonly SceneRect[],
  toleranceCm: number,
): SceneRect {
  'worklet';
  let shiftCm = Infinity;
  for (const other of others) {
    const offsetCm = getCenterHeightCm(other) - getCenterHeightCm(rect);
    if (Math.abs(offsetCm) < Math.abs(shiftCm)) shiftCm = offsetCm;
  }
  return Math.abs(shiftCm) <= toleranceCm ? { ...rect, yCm: rect.yCm + shiftCm } : rect;
}

export function applyDrag(rect: SceneRect, workId: string, drag: Drag | null): SceneRect {
  'worklet';
  return drag?.workId === workId ? { ...rect, xCm: drag.xCm, yCm: drag.yCm } : rect;
}

/** One wall, with room for the silhouette on its left and with all its edges in view. */
export function createLayoutScene(wall: EditorWall): Scene<EditorWork> {
  const scene = createScene([wall]);
  const { startCm, endCm, heightCm } = scene.bounds;
  const bounds = {
    startCm: Math.min(startCm, -SILHOUETTE_WIDTH_CM - MARGIN_CM),
    endCm: endCm + MARGIN_CM,
    heightCm: heightCm + MARGIN_CM,
  };
  return { ...scene, bounds };
}
