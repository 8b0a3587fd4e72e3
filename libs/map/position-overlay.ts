import { pinColors } from '@/constants/map-colors';
import type { LocationFix } from '@/libs/adapters/location';
import type { MapOverlay, OverlayLayer } from '@/libs/adapters/map';

import { createFeatureCollection, createPointFeature } from './geojson';

/** A coarser fix is drawn as a wide disc without a dot, because a dot would name a street. */
const MAX_DOT_ACCURACY_METERS = 500;

const layers: OverlayLayer[] = [
  {
    id: 'position-halo',
    type: 'circle',
    paint: {
      'circle-color': pinColors.position,
      'circle-opacity': 0.18,
      'circle-radius': ['case', ['get', 'hasDot'], 17, 56],
    },
  },
  {
    id: 'position-dot',
    type: 'circle',
    filter: ['==', ['get', 'hasDot'], true],
    paint: {
      'circle-color': pinColors.position,
      'circle-radius': 6,
      'circle-stroke-color': pinColors.paper,
      'circle-stroke-width': 3,
    },
  },
];

export function createPositionOverlay(position: Omit<LocationFix, 'timestamp'> | null): MapOverlay {
  const features = position
    ? [createPointFeature(position, { hasDot: position.accuracyM <= MAX_DOT_ACCURACY_METERS })]
    : [];
  return { id: 'position', data: createFeatureCollection(features), layers };
}
