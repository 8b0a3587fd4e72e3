import type { Schemas } from '@/libs/api/types';
import { createBookmarkStore } from '@/stores/bookmark-store';

import type { ApiHandlers } from './fake-api';
import { START_POSITION } from './fake-location';
import { buildExhibition, buildVenue } from './fixtures';
import { createMemoryStorage } from './memory-storage';
import { renderApp } from './render-app';

/** Each is 111 m further north of the start than the one before; number 0 is at the start. */
export function buildNumberedExhibition(number: number, overrides = {}) {
  const venue = buildVenue({
    id: `venue-${number}`,
    name: `Venue ${number}`,
    ...START_POSITION,
    lat: START_POSITION.lat + number / 1000,
  });
  return buildExhibition({
    id: `exhibition-${number}`,
    title: `Show ${number}`,
    venue,
    ...overrides,
  });
}

export function renderWithBookmarks(
  url: string,
  exhibitions: Schemas['Exhibition'][],
  api: ApiHandlers = {},
) {
  const storage = createMemoryStorage();
  exhibitions.forEach(createBookmarkStore(storage).getState().putBookmark);
  const exhibitionHandlers = Object.fromEntries(
    exhibitions.map((exhibition) => [`GET /exhibitions/${exhibition.id}`, exhibition]),
  );
  return renderApp(url, {
    adapters: { storage },
    api: { ...exhibitionHandlers, 'GET /venues': { venues: [], clusters: [] }, ...api },
  });
}
