import type { Schemas } from '@/libs/api/types';

import { buildExhibition, buildVenue, VENUE_ID } from './fixtures';
import { renderApp } from './render-app';
import { buildUser, createSignedInStorages } from './session';

export function buildEditorVenue(
  overrides: Partial<Schemas['EditorVenue']> = {},
): Schemas['EditorVenue'] {
  return { ...buildVenue(), fairs: [], parentFair: null, ...overrides };
}

export function buildListing(
  overrides: Partial<Schemas['EditorExhibitionSummary']> = {},
): Schemas['EditorExhibitionSummary'] {
  const counts = { workCount: 0, missingDimensionsCount: 0, missingImageCount: 0 };
  return { ...buildExhibition(), phase: 'current', ...counts, ...overrides };
}

/** Renders the app for the editor of one gallery, unless `options.api` says otherwise. */
export function renderListings(url: string, options: Parameters<typeof renderApp>[1] = {}) {
  return renderApp(url, {
    ...options,
    api: {
      'GET /editor/listings': { venues: [buildEditorVenue()], exhibitions: [] },
      ...options.api,
    },
    adapters: {
      ...createSignedInStorages(buildUser({ editorVenueIds: [VENUE_ID] })),
      ...options.adapters,
    },
  });
}
