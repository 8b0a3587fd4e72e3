import type { EditorWall } from '@/libs/editor/types';
import { findWallWithSpace, getNewWallSize, type WorkShape } from '@/libs/editor/wall-assignment';

import { buildEditorWall, buildEditorWork } from '../../support/editor-exhibition';

function buildShape(widthCm: number | null, heightCm: number): WorkShape {
  return { widthCm, heightCm, displayType: 'wall' };
}

const fullWall = buildEditorWall([buildEditorWork({ widthCm: 560 })]);
const wallWithSpace = buildEditorWall([buildEditorWork()], 1);

describe('findWallWithSpace', () => {
  it.each<[string, EditorWall[], WorkShape, EditorWall | undefined]>([
    ['skips a full wall', [fullWall, wallWithSpace], buildShape(100, 100), wallWithSpace],
    ['finds none for a work that is too tall', [wallWithSpace], buildShape(100, 320), undefined],
    ['lists a work without a size on a full wall', [fullWall], buildShape(null, 100), fullWall],
  ])('%s', (_name, walls, work, expected) => {
    expect(findWallWithSpace(walls, undefined, work)).toBe(expected);
  });

  it('ignores the walls before the start wall', () => {
    const walls = [buildEditorWall([]), wallWithSpace];

    expect(findWallWithSpace(walls, wallWithSpace.id, buildShape(100, 100))).toBe(wallWithSpace);
  });
});

describe('getNewWallSize', () => {
  it('enlarges only the side that is too short for the work', () => {
    expect(getNewWallSize([], buildShape(240, 320))).toEqual({ widthCm: 600, heightCm: 340 });
  });

  it('stays within the limit on a side', () => {
    expect(getNewWallSize([], buildShape(10_000, 100)).widthCm).toBe(10_000);
  });
});
