import { mapFontSizes, pinColors } from '@/constants/map-colors';
import type { MapOverlay, OverlayLayer } from '@/libs/adapters/map';
import type { Schemas } from '@/libs/api/types';
import type { RouteLine } from '@/libs/guidance/route-overlay';
import { getRoutePath } from '@/libs/guidance/route-progress';
import { createFeatureCollection, createPointFeature } from '@/libs/map/geojson';
import { mapFonts } from '@/libs/map/map-fonts';

const waypointLayers: OverlayLayer[] = [
  {
    id: 'waypoint-discs',
    type: 'circle',
    paint: {
      'circle-radius': 12,
      'circle-color': pinColors.ink,
      'circle-stroke-color': pinColors.paper,
      'circle-stroke-width': 2,
    },
  },
  {
    id: 'waypoint-numbers',
    type: 'symbol',
    layout: {
      'text-field': ['get', 'label'],
      'text-font': [mapFonts.bundledBold],
      'text-size': mapFontSizes.large,
      'text-allow-overlap': true,
    },
    paint: { 'text-color': pinColors.paper },
  },
];

export function createWaypointOverlay(waypoints: Schemas['Waypoint'][]): MapOverlay {
  const features = waypoints.map(({ venue }, index) =>
    createPointFeature(venue, { label: String(index + 1) }),
  );
  return { id: 'waypoints', data: createFeatureCollection(features), layers: waypointLayers };
}

export function getLegLines(waypoints: Schemas['Waypoint'][]): RouteLine[] {
  return waypoints.flatMap(({ leg }) =>
    leg ? { path: getRoutePath(leg), isEstimate: leg.isEstimate } : [],
  );
}
