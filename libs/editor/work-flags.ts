import { doRectsOverlap } from '@/libs/wall/camera-window';
import { getRightCm, getTopCm, getWorkRect, type SceneRect } from '@/libs/wall/scene';

import type { EditorWall, EditorWork } from './types';

/** Positions are rounded to the millimetre, so works that touch can overlap by that much. */
const TOLERANCE_CM = 0.1;

type WorkFlag = 'missingDimensions' | 'beyondEdge' | 'overlap' | 'missingImage';

/** The most serious flag of each work that has one, by work id. */
export type WorkFlags = ReadonlyMap<string, WorkFlag>;

function shrinkRect({ xCm, yCm, widthCm, heightCm }: SceneRect): SceneRect {
  return {
    xCm: xCm + TOLERANCE_CM,
    yCm: yCm + TOLERANCE_CM,
    widthCm: widthCm - 2 * TOLERANCE_CM,
    heightCm: heightCm - 2 * TOLERANCE_CM,
  };
}

function isBeyondEdge(rect: SceneRect, wall: EditorWall): boolean {
  return (
    rect.xCm < 0 ||
    rect.yCm < 0 ||
    getRightCm(rect) > wall.widthCm ||
    getTopCm(rect) > wall.heightCm
  );
}

/** Sweeps from left to right, so a long wall costs little more than sorting it. */
function findOverlappingIds(rects: (SceneRect & { id: string })[]): Set<string> {
  const overlappingIds = new Set<string>();
  let openRects: typeof rects = [];
  for (const rect of [...rects].sort((first, second) => first.xCm - second.xCm)) {
    openRects = openRects.filter((other) => getRightCm(other) > rect.xCm);
    for (const other of openRects) {
      if (doRectsOverlap(rect, other)) overlappingIds.add(rect.id).add(other.id);
    }
    openRects.push(rect);
  }
  return overlappingIds;
}

export function getWorkFlags(walls: readonly EditorWall[]): WorkFlags {
  const flags = new Map<string, WorkFlag>();
  for (const wall of walls) {
    const rects = wall.works.flatMap((work) => {
      const rect = getWorkRect(work);
      return rect ? [{ ...shrinkRect(rect), id: work.id }] : [];
    });
    // In rising order of severity: a later flag replaces an earlier one.
    for (const work of wall.works) if (work.missingImage) flags.set(work.id, 'missingImage');
    for (const id of findOverlappingIds(rects)) flags.set(id, 'overlap');
    for (const rect of rects) if (isBeyondEdge(rect, wall)) flags.set(rect.id, 'beyondEdge');
    for (const work of wall.works) {
      if (work.missingDimensions) flags.set(work.id, 'missingDimensions');
    }
  }
  return flags;
}

/** The first work after `workId` that lacks its dimensions or its image. */
export function findNextIncompleteWork(
  walls: readonly EditorWall[],
  workId: string,
): EditorWork | undefined {
  const works = walls.flatMap((wall) => wall.works);
  return works
    .slice(works.findIndex(({ id }) => id === workId) + 1)
    .find((work) => work.missingDimensions || work.missingImage);
}
