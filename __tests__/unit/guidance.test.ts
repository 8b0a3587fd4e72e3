import { getBearing, unwrapAngle } from '@/libs/guidance/bearing';
import { getMapsLink } from '@/libs/guidance/maps-link';
import { getRouteProgress } from '@/libs/guidance/route-progress';

describe('bearing', () => {
  it.each([
    [{ lat: 1, lng: 0 }, 0],
    [{ lat: 0, lng: 1 }, 90],
    [{ lat: 0, lng: -1 }, 270],
  ])('to %j is %d degrees', (target, expected) => {
    expect(getBearing({ lat: 0, lng: 0 }, target)).toBeCloseTo(expected);
  });

  it.each([
    [359, 1, 361],
    [1, 359, -1],
    [720, -90, 630],
  ])('turns from %d to %d by the shortest way, to %d', (previous, next, expected) => {
    expect(unwrapAngle(next, previous)).toBe(expected);
  });
});

describe('route progress', () => {
  // 0.001 degrees is 111.3 m at the equator: one such side east, then one north.
  const route = {
    distanceMeters: 223,
    durationSeconds: 167,
    coordinates: [
      [0, 0],
      [0.001, 0],
      [0.001, 0.001],
    ],
  };

  it('measures the remaining distance along the route', () => {
    expect(getRouteProgress(route, { lat: 0, lng: 0.0005 }).remainingMeters).toBeCloseTo(167, 0);
  });

  it("estimates the remaining time at the route's pace", () => {
    expect(getRouteProgress(route, { lat: 0, lng: 0.001 }).remainingSeconds).toBeCloseTo(83.4, 0);
  });

  it('stays on the route 39 m from the line', () => {
    expect(getRouteProgress(route, { lat: -0.00035, lng: 0.0005 })).not.toBeNull();
  });

  it('leaves the route 41 m from the line', () => {
    expect(getRouteProgress(route, { lat: -0.00037, lng: 0.0005 })).toBeNull();
  });
});

describe('maps link', () => {
  const destination = { lat: 60.1974, lng: 24.9692, name: 'Art & Co (annex)' };

  it('uses maps: on iOS', () => {
    expect(getMapsLink('ios', destination)).toBe(
      'maps:?daddr=60.1974,24.9692&q=Art%20%26%20Co%20(annex)',
    );
  });

  it('uses geo: on Android', () => {
    expect(getMapsLink('android', destination)).toBe(
      'geo:60.1974,24.9692?q=60.1974,24.9692(Art%20%26%20Co%20annex)',
    );
  });
});
