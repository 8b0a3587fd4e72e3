import type { EditorWork } from '@/libs/editor/types';
import { getWorkFlags } from '@/libs/editor/work-flags';
import { constrainPosition, snapToCenterLine } from '@/libs/editor/work-position';

import { buildEditorWall, buildEditorWork } from '../../support/editor-exhibition';

/** The flags of 100 × 100 cm works on a 600 × 300 cm wall. */
function getFlags(...overrides: Partial<EditorWork>[]) {
  const works = overrides.map((values, index) => buildEditorWork({ id: `${index}`, ...values }));
  const flags = getWorkFlags([buildEditorWall(works)]);
  return works.map(({ id }) => flags.get(id));
}

describe('getWorkFlags', () => {
  it('flags both works of an overlap and no other', () => {
    expect(getFlags({ xCm: 0 }, { xCm: 300 }, { xCm: 90 })).toEqual([
      'overlap',
      undefined,
      'overlap',
    ]);
  });

  it('finds an overlap with a wide work that starts further left', () => {
    const flags = getFlags({ xCm: 0, widthCm: 500 }, { xCm: 10, yCm: 0 }, { xCm: 400 });
    expect(flags).toEqual(['overlap', undefined, 'overlap']);
  });

  it('accepts works that touch after rounding', () => {
    expect(getFlags({ xCm: 0, widthCm: 100.04 }, { xCm: 100 })).toEqual([undefined, undefined]);
  });

  it.each([{ xCm: -1 }, { xCm: 501 }, { yCm: -1 }, { yCm: 201 }])(
    'flags a work at %o as beyond the edge',
    (position) => {
      expect(getFlags(position)).toEqual(['beyondEdge']);
    },
  );

  it('ignores the position of an unscaled work', () => {
    expect(getFlags({}, { displayType: 'unscaled' })).toEqual([undefined, undefined]);
  });

  it('ranks missing dimensions above a missing image', () => {
    const work = { widthCm: null, missingDimensions: true, missingImage: true };
    expect(getFlags(work)).toEqual(['missingDimensions']);
  });
});

describe('positions', () => {
  const wall = { widthCm: 600, heightCm: 300 };
  const rect = { xCm: 100, yCm: 100, widthCm: 100, heightCm: 100 };

  it('keeps a work on the wall', () => {
    expect(constrainPosition({ ...rect, xCm: 900, yCm: 900 }, false, wall)).toEqual({
      xCm: 500,
      yCm: 200,
    });
  });

  it('keeps a floor work on the floor', () => {
    expect(constrainPosition(rect, true, wall).yCm).toBe(0);
  });

  it('snaps to the centre of a neighbour within the tolerance only', () => {
    const neighbors = [{ ...rect, yCm: 133, heightCm: 40 }];
    expect(snapToCenterLine(rect, neighbors, 5).yCm).toBe(103);
    expect(snapToCenterLine(rect, neighbors, 2).yCm).toBe(100);
  });
});
