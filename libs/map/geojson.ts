import type { Feature, FeatureCollection, Point } from 'geojson';

import type { Coordinate } from '@/libs/geo/coordinates';

export function createPointFeature<Properties>(
  { lat, lng }: Coordinate,
  properties: Properties,
): Feature<Point, Properties> {
  return { type: 'Feature', geometry: { type: 'Point', coordinates: [lng, lat] }, properties };
}

export function createFeatureCollection(features: Feature[]): FeatureCollection {
  return { type: 'FeatureCollection', features };
}
