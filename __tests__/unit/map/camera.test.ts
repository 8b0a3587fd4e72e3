import type { MapCamera } from '@/libs/adapters/map';
import type { Coordinate } from '@/libs/geo/coordinates';
import { createNearbyTarget, resolveCamera } from '@/libs/map/camera';
import { getWorldSize, projectCoordinate } from '@/libs/map/mercator';

import { moveNorth } from '../../support/visit-fixtures';

const size = { width: 390, height: 844 };
const padding = { top: 150, bottom: 400 };
const entrance = { lat: 60.1685, lng: 24.944 };

function getScreenPoint(coordinate: Coordinate, camera: MapCamera, { width, height } = size) {
  const point = projectCoordinate(coordinate);
  const center = projectCoordinate(camera);
  return {
    x: width / 2 + (point.x - center.x) * getWorldSize(camera.zoom),
    y: height / 2 + (point.y - center.y) * getWorldSize(camera.zoom),
  };
}

describe('resolveCamera', () => {
  it('centres a coordinate between the top and bottom padding', () => {
    const { x, y } = getScreenPoint(
      entrance,
      resolveCamera({ ...entrance, zoom: 16 }, size, padding),
    );

    expect(x).toBeCloseTo(195);
    expect(y).toBeCloseTo(297);
  });

  it('fits coordinates clear of the padding', () => {
    const northernEnd = { lat: 60.1974, lng: 24.9692 };

    const camera = resolveCamera({ coordinates: [entrance, northernEnd] }, size, padding);

    expect(getScreenPoint(northernEnd, camera).y).toBeGreaterThan(padding.top);
    expect(getScreenPoint(entrance, camera).y).toBeLessThan(size.height - padding.bottom);
  });

  it('stops at maxZoom for a single coordinate', () => {
    expect(resolveCamera({ coordinates: [entrance], maxZoom: 15 }, size, padding).zoom).toBe(15);
  });
});

describe('createNearbyTarget', () => {
  it('keeps a pin 500 m away clear of the controls of a 320 × 568 screen', () => {
    const smallSize = { width: 320, height: 568 };
    const controls = { top: 128, bottom: 90 };
    const camera = resolveCamera(createNearbyTarget(entrance), smallSize, controls);
    const getY = (meters: number) =>
      getScreenPoint(moveNorth(entrance, meters), camera, smallSize).y;

    expect(getY(500)).toBeGreaterThan(controls.top);
    expect(getY(-500)).toBeLessThan(smallSize.height - controls.bottom);
  });

  it('keeps a closer zoom', () => {
    expect(resolveCamera(createNearbyTarget(entrance, 17), size, padding).zoom).toBe(17);
  });
});
