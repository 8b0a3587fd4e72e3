import type { Wall } from '../../src/works/works.schemas.js';
import { createEditorClient } from '../editing/editor-client.js';
import type { TestApp } from '../support/test-app.js';

export const wallSize = { widthCm: 800, heightCm: 300 };
export const square = { title: 'Square', widthCm: 100, heightCm: 100 };

/** Creates an editor's exhibition with one empty wall. */
export async function createWallFixture(app: TestApp) {
  const client = await createEditorClient(app);
  const { id: exhibitionId } = await app.factories.createExhibition({ venueId: client.venue.id });
  const wallsUrl = `/exhibitions/${exhibitionId}/walls`;
  const addWall = async (values = {}): Promise<string> =>
    (await client.post(wallsUrl, { ...wallSize, ...values }).expect(201)).body.id;
  const wallId = await addWall();
  const addWork = async (values = {}): Promise<string> =>
    (await client.post(`/walls/${wallId}/works`, { ...square, ...values }).expect(201)).body.id;
  const getWalls = async (): Promise<Wall[]> =>
    (await client.get(`/editor/exhibitions/${exhibitionId}`)).body.walls;
  const getPositions = async () =>
    (await getWalls()).map(({ works }) => works.map(({ xCm, yCm }) => [xCm, yCm]));
  return { client, exhibitionId, wallId, wallsUrl, addWall, addWork, getWalls, getPositions };
}
