import { expect, type Locator, type Page } from '@playwright/test';

import type { MapElement } from '../../dev/preview/adapters/map';
import type { MapCamera } from '../../libs/adapters/map';

const PIN_LAYER_IDS = ['cluster-pins', 'venue-pins', 'fair-pins'];
/** A venue's image stands above its coordinate. */
const PIN_CENTER_OFFSET = 18;

interface RenderedPin {
  type: 'venue' | 'fair' | 'cluster';
  name: string;
  countLabel: string;
  image: string;
  x: number;
  y: number;
}

function getMapElement(page: Page): Locator {
  return page.getByTestId('maplibre-map').filter({ visible: true }).last();
}

/** Resolves once the visible map has stopped moving and has drawn its tiles and overlays. */
export async function waitForMap(page: Page): Promise<void> {
  const isIdle = () =>
    getMapElement(page).evaluate(({ map }: MapElement) =>
      Boolean(map?.getLayer('position-dot') && map.loaded() && !map.isMoving()),
    );
  await expect.poll(isIdle).toBe(true);
}

export function getMapCamera(page: Page): Promise<MapCamera | undefined> {
  return getMapElement(page).evaluate(
    ({ map }: MapElement) => map && { ...map.getCenter(), zoom: map.getZoom() },
  );
}

/** Moves the camera as a gesture would. */
export async function moveMap(page: Page, camera: MapCamera): Promise<void> {
  await waitForMap(page);
  await getMapElement(page).evaluate(({ map }: MapElement, { lat, lng, zoom }) => {
    map?.jumpTo({ center: [lng, lat], zoom }, { originalEvent: new Event('touchmove') });
  }, camera);
}

/** The pins that are drawn now, with their positions in the map's element. */
export function getPins(page: Page): Promise<RenderedPin[]> {
  return getMapElement(page).evaluate(({ map }: MapElement, layers) => {
    if (!map?.getLayer('venue-pins')) return [];
    const pins = map.queryRenderedFeatures({ layers }).map(({ properties, geometry }) => {
      const [lng = 0, lat = 0] = geometry.type === 'Point' ? geometry.coordinates : [];
      const { x, y } = map.project([lng, lat]);
      return [properties.id, { ...properties, x, y }] as [string, RenderedPin];
    });
    // A pin on a tile's edge is returned once for each tile.
    return [...new Map(pins).values()];
  }, PIN_LAYER_IDS);
}

/** Waits for the pin that has these properties, and taps it. */
export async function tapPin(page: Page, properties: Partial<RenderedPin>): Promise<void> {
  const findPin = async () =>
    (await getPins(page)).find((pin) =>
      Object.entries(properties).every(([key, value]) => pin[key as keyof RenderedPin] === value),
    );
  await expect(async () => {
    await waitForMap(page);
    const pin = await findPin();
    if (!pin) throw new Error(`No rendered pin matches ${JSON.stringify(properties)}`);
    const y = pin.type === 'cluster' ? pin.y : pin.y - PIN_CENTER_OFFSET;
    await getMapElement(page).click({ position: { x: pin.x, y }, timeout: 5000 });
  }).toPass({ timeout: 60_000 });
}
