import * as fc from 'fast-check';

import { clampScroll, projectRect, unprojectPoint, zoomCamera } from '@/libs/wall/camera';
import { getFocusCamera, getInitialCamera, getWorksCamera } from '@/libs/wall/camera-framing';
import { getCameraWindow, isSameWindow } from '@/libs/wall/camera-window';
import { createScene, getRightCm, getTopCm } from '@/libs/wall/scene';
import { positionSilhouette } from '@/libs/wall/silhouette-position';

import { buildWallWithWorks, buildWallWork } from '../support/wall-fixtures';

const PROPERTY_OPTIONS = { seed: 170, numRuns: 200 };
const VIEWPORT = { width: 390, height: 600 };

const createNumberArbitrary = (min: number, max: number) => fc.double({ min, max, noNaN: true });
const sideArbitrary = createNumberArbitrary(0.1, 10_000);
const workArbitrary = fc.record({
  displayType: fc.constantFrom('wall' as const, 'floor' as const),
  xCm: createNumberArbitrary(0, 10_000),
  yCm: createNumberArbitrary(0, 10_000),
  widthCm: sideArbitrary,
  heightCm: sideArbitrary,
});
const sceneArbitrary = fc
  .array(
    fc.record({
      widthCm: sideArbitrary,
      heightCm: sideArbitrary,
      works: fc.array(workArbitrary, { maxLength: 4 }),
    }),
    { minLength: 1, maxLength: 4 },
  )
  .map(createScene);
const pinchArbitrary = fc.record({
  ratio: createNumberArbitrary(0.001, 1000),
  focus: fc.record({ x: fc.nat(VIEWPORT.width), y: fc.nat(VIEWPORT.height) }),
});
/** Any scene, with the camera after any series of pinches. */
const viewArbitrary = fc
  .tuple(sceneArbitrary, fc.array(pinchArbitrary, { maxLength: 4 }))
  .map(([scene, pinches]) => ({
    scene,
    camera: pinches.reduce(
      (camera, { ratio, focus }) =>
        clampScroll(zoomCamera(camera, ratio, focus, VIEWPORT), scene.bounds, VIEWPORT),
      getInitialCamera(scene, VIEWPORT),
    ),
  }));

describe('for any walls and pinches', () => {
  it('draws every wall and work in its true ratio to the 170 cm silhouette', async () => {
    const property = fc.property(viewArbitrary, ({ scene, camera }) => {
      const silhouette = projectRect(positionSilhouette([], scene.bounds).rect, camera, VIEWPORT);
      for (const rect of [...scene.walls, ...scene.works]) {
        const { width, height } = projectRect(rect, camera, VIEWPORT);
        expect(width / silhouette.height).toBeCloseTo(rect.widthCm / 170, 8);
        expect(height / silhouette.height).toBeCloseTo(rect.heightCm / 170, 8);
      }
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it('keeps the factor between 0.5 and 20, also when it zooms to a work', async () => {
    const property = fc.property(viewArbitrary, ({ scene, camera }) => {
      for (const { pixelsPerCm } of [
        camera,
        ...scene.works.map((work) => getFocusCamera(work, VIEWPORT)),
      ]) {
        expect(pixelsPerCm).toBeGreaterThanOrEqual(0.5);
        expect(pixelsPerCm).toBeLessThanOrEqual(20);
      }
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it('keeps the point between the fingers still', async () => {
    const property = fc.property(viewArbitrary, pinchArbitrary, ({ camera }, { ratio, focus }) => {
      const expected = unprojectPoint(focus, camera, VIEWPORT);
      const actual = unprojectPoint(focus, zoomCamera(camera, ratio, focus, VIEWPORT), VIEWPORT);
      expect(Math.hypot(actual.xCm - expected.xCm, actual.yCm - expected.yCm)).toBeLessThan(1e-6);
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it('mounts all that the viewport shows', async () => {
    const property = fc.property(viewArbitrary, ({ scene, camera }) => {
      const cameraWindow = getCameraWindow(camera, VIEWPORT, scene.walls);
      const topLeft = unprojectPoint({ x: 0, y: 0 }, camera, VIEWPORT);
      const bottomRight = unprojectPoint(
        { x: VIEWPORT.width, y: VIEWPORT.height },
        camera,
        VIEWPORT,
      );
      expect(cameraWindow.xCm).toBeLessThan(topLeft.xCm);
      expect(cameraWindow.yCm).toBeLessThan(bottomRight.yCm);
      expect(getRightCm(cameraWindow)).toBeGreaterThan(bottomRight.xCm);
      expect(getTopCm(cameraWindow)).toBeGreaterThan(topLeft.yCm);
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });
});

it.each([
  { heightsCm: [250, 400, 300], expected: 1.5 },
  { heightsCm: [5000], expected: 0.5 },
  { heightsCm: [10], expected: 20 },
])('starts at $expected px/cm for walls $heightsCm cm high', ({ heightsCm, expected }) => {
  const scene = createScene(heightsCm.map((heightCm) => buildWallWithWorks([], { heightCm })));
  expect(getInitialCamera(scene, VIEWPORT).pixelsPerCm).toBe(expected);
});

it('starts at the first work of a long wall', () => {
  const scene = createScene([buildWallWithWorks([buildWallWork({ xCm: 600 })])]);
  const camera = getInitialCamera(scene, VIEWPORT);
  expect(scene.works.map((work) => projectRect(work, camera, VIEWPORT).left)).toEqual([140]);
});

it('pans vertically only when the walls are taller than the viewport', () => {
  const { bounds } = createScene([buildWallWithWorks([])]);
  const getScrollY = (pixelsPerCm: number) =>
    clampScroll({ pixelsPerCm, scrollX: 0, scrollY: 9999 }, bounds, VIEWPORT).scrollY;
  expect([getScrollY(2), getScrollY(4)]).toEqual([0, 600]);
});

it('changes the mounted window twice in a pan of one screen', () => {
  const { walls } = createScene([buildWallWithWorks([])]);
  const getWindowAt = (scrollX: number) =>
    getCameraWindow({ pixelsPerCm: 2, scrollX, scrollY: 0 }, VIEWPORT, walls);
  const offsets = Array.from({ length: VIEWPORT.width }, (_, index) => index);
  expect(offsets.filter((x) => !isSameWindow(getWindowAt(x), getWindowAt(x + 1)))).toHaveLength(2);
});

it('fits a 7 m canvas whole into a preview', () => {
  const scene = createScene([buildWallWithWorks([buildWallWork({ widthCm: 716, heightCm: 491 })])]);
  const camera = getWorksCamera(scene, VIEWPORT);
  const [frame] = scene.works.map((work) => projectRect(work, camera, VIEWPORT));
  expect(frame && frame.left + frame.width).toBeLessThan(VIEWPORT.width);
});
