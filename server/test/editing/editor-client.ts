import type { TestApp } from '../support/test-app.js';

/** Creates a venue with an editor, and request functions that are signed in as that editor. */
export async function createEditorClient(
  { factories, request }: TestApp,
  venueValues?: Parameters<TestApp['factories']['createVenue']>[0],
) {
  const venue = await factories.createVenue(venueValues);
  const { headers } = await factories.createEditor(venue.id);
  return {
    venue,
    get: (url: string) => request.get(url).set(headers),
    post: (url: string, body?: object) => request.post(url).set(headers).send(body),
    patch: (url: string, body: object) => request.patch(url).set(headers).send(body),
    delete: (url: string) => request.delete(url).set(headers),
  };
}
