import type { GeoJSONSource } from 'maplibre-gl';

import { getDistanceMeters, type Coordinate } from '@/libs/geo/coordinates';
import { getBearing } from '@/libs/guidance/bearing';
import { ROUTE_OVERLAY_ID } from '@/libs/guidance/route-overlay';

import type { MapElement } from './adapters/map';
import { updateDevice } from './device-store';

const STEP_METERS = 6;
const STEP_INTERVAL_MS = 300;

/** The line that Guidance is drawing in the app's frame; empty on any other screen. */
async function readRoutePath(appDocument: Document): Promise<Coordinate[]> {
  const mapElements = appDocument.querySelectorAll<MapElement>('[data-testid=maplibre-map]');
  const mapElement = Array.from(mapElements).at(-1);
  const data = await mapElement?.map?.getSource<GeoJSONSource>(ROUTE_OVERLAY_ID)?.getData();
  const geometry = data?.type === 'FeatureCollection' ? data.features[0]?.geometry : undefined;
  return geometry?.type === 'LineString'
    ? geometry.coordinates.map(([lng = 0, lat = 0]) => ({ lat, lng }))
    : [];
}

function splitIntoSteps(from: Coordinate, to: Coordinate) {
  const stepCount = Math.ceil(getDistanceMeters(from, to) / STEP_METERS);
  return Array.from({ length: stepCount }, (_, index) => {
    const fraction = (index + 1) / stepCount;
    const position = {
      lat: from.lat + fraction * (to.lat - from.lat),
      lng: from.lng + fraction * (to.lng - from.lng),
    };
    return { position, heading: Math.round(getBearing(from, to)) % 360 };
  });
}

/** Moves the simulated device along the route on screen, faster than anyone walks. */
export async function walkRoute(appDocument: Document): Promise<void> {
  const path = await readRoutePath(appDocument);
  for (const step of path.flatMap((point, index) =>
    splitIntoSteps(path[index - 1] ?? point, point),
  )) {
    updateDevice(step);
    await new Promise((resolve) => setTimeout(resolve, STEP_INTERVAL_MS));
  }
}
