import * as fc from 'fast-check';

import { containsCoordinate, createViewport, getRequestBounds } from '@/libs/map/viewport';

const phoneSize = { width: 390, height: 844 };

describe('containsCoordinate', () => {
  it.each([
    [178, true],
    [-175, true],
    [0, false],
  ])('with west 170 and east 190, reports lng %d as %s', (lng, isExpected) => {
    const bounds = { west: 170, south: -10, east: 190, north: 10 };

    expect(containsCoordinate(bounds, { lat: 0, lng })).toBe(isExpected);
  });
});

describe('createViewport', () => {
  it.each([180, -180, 540])('puts east past 180 when centred on lng %d', (lng) => {
    const { bounds } = createViewport({ lat: 0, lng, zoom: 0 }, { width: 512 / 18, height: 100 });

    expect(bounds.west).toBeCloseTo(170);
    expect(bounds.east).toBeCloseTo(190);
  });

  it('covers every longitude when the view spans 360 degrees or more', () => {
    const { bounds } = createViewport({ lat: 0, lng: 90, zoom: 0 }, { width: 1024, height: 512 });

    expect(bounds).toMatchObject({ west: -180, east: 180 });
  });
});

describe('getRequestBounds', () => {
  it('is unchanged by a short pan', () => {
    const getBoundsAt = (lng: number) =>
      getRequestBounds(createViewport({ lat: 60.1685, lng, zoom: 15 }, phoneSize));

    expect(getBoundsAt(24.9441)).toEqual(getBoundsAt(24.944));
  });

  it('contains the whole viewport for any camera', async () => {
    const cameras = fc.record({
      lat: fc.double({ min: -80, max: 80, noNaN: true }),
      lng: fc.double({ min: -540, max: 540, noNaN: true }),
      zoom: fc.double({ min: 0, max: 19, noNaN: true }),
    });
    await fc.assert(
      fc.property(cameras, (camera) => {
        const viewport = createViewport(camera, phoneSize);
        const { west, south, east, north } = viewport.bounds;
        const bounds = getRequestBounds(viewport);

        expect(containsCoordinate(bounds, { lat: south + 1e-9, lng: west + 1e-9 })).toBe(true);
        expect(containsCoordinate(bounds, { lat: north - 1e-9, lng: east - 1e-9 })).toBe(true);
      }),
      { seed: 1 },
    );
  });
});
