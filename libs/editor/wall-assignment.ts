// Chooses the wall of a new work when the editor has not chosen one.
import { bounds } from '@/libs/api/generated/limits';

import type { EditorWall, EditorWork } from './types';
import { DEFAULT_WALL_SIZE } from './wall-form';
import type { WallSize } from './work-position';

/** The least space between works, and between a work and the edges of its wall. */
const MIN_GAP_CM = 20;

export type WorkShape = Pick<EditorWork, 'widthCm' | 'heightCm' | 'displayType'>;

function getRequiredSize(works: readonly WorkShape[]): WallSize {
  const size = { widthCm: MIN_GAP_CM, heightCm: 0 };
  for (const { widthCm, heightCm, displayType } of works) {
    if (widthCm === null || heightCm === null || displayType === 'unscaled') continue;
    size.widthCm += widthCm + MIN_GAP_CM;
    size.heightCm = Math.max(size.heightCm, heightCm);
  }
  return size;
}

/** An empty wall takes any work, and any wall takes a work that is not drawn to scale. */
function hasSpaceFor(wall: EditorWall, work: WorkShape): boolean {
  const { heightCm } = getRequiredSize([work]);
  if (wall.works.length === 0 || heightCm === 0) return true;
  const { widthCm } = getRequiredSize([...wall.works, work]);
  return widthCm <= wall.widthCm && heightCm <= wall.heightCm;
}

/** The first wall, from `startWallId` on, with space for `work`. Undefined if it needs a new wall. */
export function findWallWithSpace(
  walls: readonly EditorWall[],
  startWallId: string | undefined,
  work: WorkShape,
): EditorWall | undefined {
  const startOrder = walls.find(({ id }) => id === startWallId)?.order ?? 0;
  return walls.find((wall) => wall.order >= startOrder && hasSpaceFor(wall, work));
}

/** The size of the last wall, enlarged if `work` would not fit on it alone. */
export function getNewWallSize(walls: readonly EditorWall[], work: WorkShape): WallSize {
  const template = walls.at(-1) ?? DEFAULT_WALL_SIZE;
  const required = getRequiredSize([work]);
  const fitSide = (side: keyof WallSize) =>
    required[side] > template[side]
      ? Math.min(Math.ceil(required[side] + MIN_GAP_CM), bounds.WallInput[side].maximum)
      : template[side];
  return { widthCm: fitSide('widthCm'), heightCm: fitSide('heightCm') };
}
