import * as fc from 'fast-check';

import { doRectsOverlap } from '@/libs/wall/camera-window';
import { layOutCaptions } from '@/libs/wall/captions';
import { formatBodyHeight, formatWorkSize, selectScaleBar } from '@/libs/wall/lengths';
import { createScene, findWallIndex, findWorkAt } from '@/libs/wall/scene';
import { findFreeSpans, positionSilhouette } from '@/libs/wall/silhouette-position';

import { buildWallWithWorks, buildWallWork } from '../support/wall-fixtures';

describe('createScene', () => {
  it('leaves out works without dimensions and unscaled works', () => {
    const works = [
      buildWallWork({ title: 'Unmeasured', heightCm: null }),
      buildWallWork({ title: 'Video', displayType: 'unscaled' }),
      buildWallWork({ title: 'Painting' }),
    ];
    expect(createScene([buildWallWithWorks(works)]).works.map(({ work }) => work.title)).toEqual([
      'Painting',
    ]);
  });

  it('stands a floor work on the floor', () => {
    const { works } = createScene([
      buildWallWithWorks([buildWallWork({ displayType: 'floor', yCm: 90 })]),
    ]);
    expect(works[0]?.yCm).toBe(0);
  });

  it('starts the next wall after a work that overhangs its own', () => {
    const { walls } = createScene([
      buildWallWithWorks([buildWallWork({ xCm: 950 })]),
      buildWallWithWorks([]),
    ]);
    expect(walls[1]?.xCm).toBeGreaterThan(1050);
  });
});

it('finds the wall at a position, before the first and past the last too', () => {
  const { walls } = createScene([buildWallWithWorks([]), buildWallWithWorks([])]);
  expect([-500, 990, 1100, 9000].map((xCm) => findWallIndex(walls, xCm))).toEqual([0, 0, 1, 1]);
});

it('finds a small work from a tap just beside it', () => {
  const { works } = createScene([buildWallWithWorks([buildWallWork({ widthCm: 5, heightCm: 5 })])]);
  expect(findWorkAt(works, { xCm: 90, yCm: 102 }, 10)).toBe(works[0]);
  expect(findWorkAt(works, { xCm: 100, yCm: 102 }, 10)).toBeUndefined();
});

describe('the silhouette', () => {
  it('is always in view, and solid only where it covers no work', async () => {
    const rectArbitrary = fc.record({
      xCm: fc.nat(2000),
      yCm: fc.nat(300),
      widthCm: fc.integer({ min: 1, max: 700 }),
      heightCm: fc.integer({ min: 1, max: 300 }),
    });
    const property = fc.property(fc.array(rectArbitrary), fc.nat(2000), (works, startCm) => {
      const freeSpans = findFreeSpans(works, { startCm: -100, endCm: 3000 });
      const { rect, freeSpan } = positionSilhouette(freeSpans, { startCm, endCm: startCm + 200 });
      expect(doRectsOverlap(rect, { xCm: startCm, yCm: 0, widthCm: 200, heightCm: 300 })).toBe(
        true,
      );
      expect(freeSpan !== null && works.some((work) => doRectsOverlap(work, rect))).toBe(false);
    });
    await fc.assert(property, { seed: 170, numRuns: 300 });
  });

  it('moves to the next gap when a work is at the left edge', () => {
    const freeSpans = findFreeSpans([{ xCm: 0, yCm: 100, widthCm: 100, heightCm: 100 }], {
      startCm: 0,
      endCm: 1000,
    });
    expect(positionSilhouette(freeSpans, { startCm: 20, endCm: 220 }).rect.xCm).toBe(112);
  });
});

describe('layOutCaptions', () => {
  const upperWork = { xCm: 0, yCm: 160, widthCm: 50, heightCm: 50 };
  const lowerWork = { ...upperWork, yCm: 100 };

  it('omits the caption that another work would cover', () => {
    const captions = layOutCaptions([upperWork, lowerWork], 2, 60);
    expect(captions.map(({ sceneWork }) => sceneWork)).toEqual([lowerWork]);
  });

  it('adds that caption once zooming makes room', () => {
    expect(layOutCaptions([upperWork, lowerWork], 8, 60)).toHaveLength(2);
  });
});

describe('lengths', () => {
  it.each([
    ['metric', '25.7 × 37.9 cm'],
    ['imperial', '25.7 × 37.9 cm (10.1 × 14.9 in)'],
  ] as const)('gives height before width in %s units', (unitSystem, expected) => {
    expect(formatWorkSize({ widthCm: 37.9, heightCm: 25.7 }, unitSystem)).toBe(expected);
  });

  it('gives 170 cm in feet and inches', () => {
    expect(formatBodyHeight(170, 'imperial')).toBe('5 ft 7 in');
  });

  it.each([
    [0.5, 'metric', '2 m'],
    [20, 'metric', '5 cm'],
    [1.5, 'imperial', '3 ft'],
    [20, 'imperial', '2 in'],
  ] as const)('at %s px/cm labels the %s scale bar %s', (pixelsPerCm, unitSystem, expected) => {
    expect(selectScaleBar(pixelsPerCm, unitSystem).label).toBe(expected);
  });
});
