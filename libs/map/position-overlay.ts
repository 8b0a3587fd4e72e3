import { pinColors } from '@/constants/map-colors';
import type { LocationFix } from '@/libs/adapters/location';
import type { MapOverlay, OverlayLayer } from '@/libs/adapters/map';

import { MAX_ZOOM } from './camera';
import { getMetersPerPoint } from './mercator';
import { createFeatureCollection, createPointFeature } from './geojson';

/** Also the stand-in for an unknown accuracy, which JSON cannot carry as Infinity. */
const MAX_ACCURACY_METERS = 5000;

const layers: OverlayLayer[] = [
  {
    id: 'position-accuracy',
    type: 'circle',
    paint: {
      'circle-color': pinColors.position,
      'circle-opacity': 0.1,
      // The radius doubles with each zoom level, so the circle keeps its size on the ground.
      'circle-radius': [
        'interpolate',
        ['exponential', 2],
        ['zoom'],
        0,
        ['get', 'radiusAtZoomZero'],
        MAX_ZOOM,
        ['*', ['get', 'radiusAtZoomZero'], 2 ** MAX_ZOOM],
      ],
    },
  },
  {
    id: 'position-halo',
    type: 'circle',
    paint: { 'circle-color': pinColors.position, 'circle-opacity': 0.16, 'circle-radius': 17 },
  },
  {
    id: 'position-dot',
    type: 'circle',
    paint: {
      'circle-color': pinColors.position,
      'circle-radius': 6,
      'circle-stroke-color': pinColors.paper,
      'circle-stroke-width': 3,
    },
  },
];

function createPositionFeature(fix: LocationFix) {
  const accuracyMeters = Math.min(fix.accuracyM, MAX_ACCURACY_METERS);
  return createPointFeature(fix, {
    radiusAtZoomZero: accuracyMeters / getMetersPerPoint(fix.lat, 0),
  });
}

export function createPositionOverlay(fix: LocationFix | null): MapOverlay {
  const features = fix ? [createPositionFeature(fix)] : [];
  return { id: 'position', data: createFeatureCollection(features), layers };
}
