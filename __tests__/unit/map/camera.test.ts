import type { MapCamera } from '@/libs/adapters/map';
import type { Coordinate } from '@/libs/geo/coordinates';
import { resolveCamera } from '@/libs/map/camera';
import { getWorldSize, projectCoordinate } from '@/libs/map/mercator';

const size = { width: 390, height: 844 };
const padding = { top: 150, bottom: 400 };
const entrance = { lat: 60.1685, lng: 24.944 };

function getScreenPoint(coordinate: Coordinate, camera: MapCamera) {
  const point = projectCoordinate(coordinate);
  const center = projectCoordinate(camera);
  return {
    x: size.width / 2 + (point.x - center.x) * getWorldSize(camera.zoom),
    y: size.height / 2 + (point.y - center.y) * getWorldSize(camera.zoom),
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
