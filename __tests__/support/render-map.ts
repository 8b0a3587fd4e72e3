import { screen } from '@testing-library/react-native';

import type { Schemas } from '@/libs/api/types';

import { renderApp } from './render-app';

type RenderOptions = NonNullable<Parameters<typeof renderApp>[1]>;

export function buildViewport(...venues: Schemas['VenuePin'][]): Schemas['Viewport'] {
  return { venues, clusters: [] };
}

/** Renders the Map screen with `response` as the handler of GET /venues. */
export async function renderMap(response: object, options: RenderOptions = {}) {
  const app = await renderApp('/', {
    ...options,
    api: { 'GET /venues': response, ...options.api },
  });
  const { map } = app.adapters;
  await map.layOut();
  return {
    ...app,
    map,
    getPinNames: () => map.getFeatures('pins').map((pin) => pin.properties?.name),
    waitForVenues: () => screen.findByRole('button', { name: /venues? in view/ }),
  };
}
