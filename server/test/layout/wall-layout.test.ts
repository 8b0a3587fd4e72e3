import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  distributeAcrossWalls,
  findFreePosition,
  isEvenLayout,
  layOutEvenly,
  type LayoutWork,
} from '../../src/layout/wall-layout.js';

const wall = { widthCm: 600, heightCm: 300 };

function createWork(
  widthCm: number,
  heightCm = 100,
  displayType: LayoutWork['displayType'] = 'wall',
) {
  return { displayType, widthCm, heightCm };
}

describe('layOutEvenly', () => {
  test('leaves equal gaps and centres works at 150 cm', () => {
    expect(layOutEvenly(wall, [createWork(100), createWork(200, 50)])).toMatchObject([
      { xCm: 100, yCm: 100 },
      { xCm: 300, yCm: 125 },
    ]);
  });

  test('stands a floor work at yCm 0', () => {
    expect(layOutEvenly(wall, [createWork(100, 80, 'floor')])).toMatchObject([{ yCm: 0 }]);
  });

  test('keeps a tall work above the floor and a work on a low wall below the ceiling', () => {
    expect(layOutEvenly(wall, [createWork(100, 400)])).toMatchObject([{ yCm: 0 }]);
    expect(layOutEvenly({ ...wall, heightCm: 180 }, [createWork(100)])).toMatchObject([
      { yCm: 80 },
    ]);
  });

  test('reserves no space for unscaled works and works without a size', () => {
    const unsized: LayoutWork = { displayType: 'wall', widthCm: null, heightCm: null };

    const works = layOutEvenly(wall, [createWork(300, 100, 'unscaled'), unsized, createWork(100)]);

    expect(works[2]).toMatchObject({ xCm: 250 });
  });

  test('extends past the right edge instead of overlapping', () => {
    expect(layOutEvenly(wall, [createWork(400), createWork(400)])).toMatchObject([
      { xCm: 0 },
      { xCm: 400 },
    ]);
  });
});

describe('isEvenLayout', () => {
  const works = layOutEvenly(wall, [createWork(33.3), createWork(71), createWork(120)]);

  test('holds for an even layout in any order', () => {
    expect(isEvenLayout(wall, works.toReversed())).toBe(true);
  });

  test('fails once works have moved', () => {
    expect(
      isEvenLayout(
        wall,
        works.map((work) => ({ ...work, yCm: 90 })),
      ),
    ).toBe(false);
  });
});

describe('findFreePosition', () => {
  const existingWorks = [{ ...createWork(100), xCm: 400, yCm: 100 }];

  test('centres the work in the widest free span', () => {
    expect(findFreePosition(wall, existingWorks, createWork(100))).toEqual({ xCm: 150, yCm: 100 });
  });

  test('does not treat the space beside a work that hangs above a wider one as free', () => {
    const works = [
      { ...createWork(500), xCm: 0, yCm: 0 },
      { ...createWork(50), xCm: 10, yCm: 150 },
    ];

    expect(findFreePosition(wall, works, createWork(50))).toMatchObject({ xCm: 525 });
  });

  test('does not treat the space past the right edge as free', () => {
    const works = [{ ...createWork(100), xCm: 900, yCm: 100 }];

    expect(findFreePosition(wall, works, createWork(100))).toMatchObject({ xCm: 250 });
  });

  test('appends a work that fits in no span', () => {
    expect(findFreePosition(wall, existingWorks, createWork(450))).toMatchObject({ xCm: 510 });
  });
});

describe('distributeAcrossWalls', () => {
  test('starts a new wall when the next work would not fit', () => {
    const walls = distributeAcrossWalls(wall, Array(5).fill(createWork(200)));

    expect(walls.map(({ works }) => works.length)).toEqual([2, 2, 1]);
  });

  test('does not enlarge a wall beyond maxSideCm', () => {
    expect(distributeAcrossWalls(wall, [createWork(1000, 1000)], 1000)).toMatchObject([
      { widthCm: 1000, heightCm: 1000 },
    ]);
  });

  test('keeps the order of the works and fits each on its wall without overlap', async () => {
    const side = fc.integer({ min: 1, max: 900 });
    const worksArbitrary = fc.array(fc.tuple(side, side).map((sides) => createWork(...sides)));

    const property = fc.property(worksArbitrary, (works) => {
      const walls = distributeAcrossWalls(wall, works);

      expect(walls.flatMap((result) => result.works)).toMatchObject(works);
      for (const result of walls) {
        result.works.forEach((work, index) => {
          const boundaryCm = result.works[index + 1]?.xCm ?? result.widthCm;
          expect(work.xCm + work.widthCm).toBeLessThanOrEqual(boundaryCm);
          expect(work.yCm + work.heightCm).toBeLessThanOrEqual(result.heightCm);
        });
      }
    });
    await fc.assert(property, { seed: 1 });
  });
});
