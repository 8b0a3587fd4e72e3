import type { Feature } from 'geojson';

import { pinColors } from '@/constants/map-colors';
import type { MapOverlay, OverlayLayer } from '@/libs/adapters/map';
import type { Coordinate } from '@/libs/geo/coordinates';
import { createFeatureCollection } from '@/libs/map/geojson';

export const ROUTE_OVERLAY_ID = 'route';

export interface RouteLine {
  path: Coordinate[];
  /** A straight line where no street route is known; drawn dotted. */
  isEstimate: boolean;
}

const layout = { 'line-cap': 'round', 'line-join': 'round' } as const;

const routeLayers: OverlayLayer[] = [
  {
    id: 'route-casing',
    type: 'line',
    filter: ['!', ['get', 'isEstimate']],
    layout,
    paint: { 'line-color': pinColors.ink, 'line-width': 8 },
  },
  {
    id: 'route-line',
    type: 'line',
    filter: ['!', ['get', 'isEstimate']],
    layout,
    paint: { 'line-color': pinColors.accent, 'line-width': 5 },
  },
  {
    id: 'route-estimate',
    type: 'line',
    filter: ['get', 'isEstimate'],
    layout,
    paint: { 'line-color': pinColors.accent, 'line-width': 5, 'line-dasharray': [0.1, 2] },
  },
];

export function createRouteOverlay(lines: RouteLine[]): MapOverlay {
  const features = lines
    // MapLibre Native rejects a line of fewer than two points.
    .filter(({ path }) => path.length >= 2)
    .map(({ path, isEstimate }): Feature => ({
      type: 'Feature',
      geometry: { type: 'LineString', coordinates: path.map(({ lat, lng }) => [lng, lat]) },
      properties: { isEstimate },
    }));
  return { id: ROUTE_OVERLAY_ID, data: createFeatureCollection(features), layers: routeLayers };
}
