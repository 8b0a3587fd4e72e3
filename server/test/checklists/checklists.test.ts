import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import type { ChecklistRow } from '../../src/checklists/checklists.schemas.js';
import { createEditorClient } from '../editing/editor-client.js';
import { createTestApp } from '../support/test-app.js';

const app = await createTestApp();

const wallSize = { wallWidthCm: 600, wallHeightCm: 300 };
const work = { title: 'Harbour', heightCm: 100, widthCm: 200 };

async function createExhibitionFixture() {
  const client = await createEditorClient(app);
  const { id } = await app.factories.createExhibition({ venueId: client.venue.id });
  const url = `/exhibitions/${id}/checklist`;
  return {
    id,
    client,
    preview: (file: Buffer) => client.post(`${url}/preview`).attach('file', file, 'list.csv'),
    importWorks: (body: object) => client.post(url, { ...wallSize, ...body }),
    getWalls: async () => (await client.get(`/editor/exhibitions/${id}`)).body.walls,
  };
}

test('imports previewed works across new walls after the existing ones', async () => {
  const { id, preview, importWorks } = await createExhibitionFixture();
  await app.factories.createWall({ exhibitionId: id });
  const file = 'Title;Size (cm)\nA;100 x 200\nB;100 x 200\nC;100 x 200\nD;variable';
  const rows: ChecklistRow[] = (await preview(Buffer.from(file)).expect(200)).body.rows;

  const { body } = await importWorks({ works: rows.map((row) => row.work) }).expect(201);

  expect(body.walls).toMatchObject([
    { order: 0, works: [] },
    { order: 1, works: [{ title: 'A' }, { title: 'B' }] },
    {
      order: 2,
      works: [
        { title: 'D', missingDimensions: true },
        { title: 'C', xCm: 200 },
      ],
    },
  ]);
});

test('previews a size without a unit in the unit of the query', async () => {
  const { preview } = await createExhibitionFixture();

  const { body } = await preview(Buffer.from('Title,Size\nA,10 x 20')).query({ unit: 'in' });

  expect(body.rows).toMatchObject([{ work: { heightCm: 25.4, widthCm: 50.8 } }]);
});

test('imports once for concurrent requests with one id', async () => {
  const { importWorks, getWalls } = await createExhibitionFixture();
  const body = { id: randomUUID(), works: [work] };

  await Promise.all([importWorks(body).expect(201), importWorks(body).expect(201)]);

  expect(await getWalls()).toHaveLength(1);
});

test("refuses the id of another exhibition's import", async () => {
  const { client, importWorks } = await createExhibitionFixture();
  const other = await app.factories.createExhibition({ venueId: client.venue.id });
  const { id } = await app.factories.createWall({ exhibitionId: other.id });

  const { body } = await importWorks({ id, works: [work] });

  expect(body).toMatchObject({ status: 403, code: 'parent_immutable' });
});

test('imports nothing when the works need more than 100 walls', async () => {
  const { importWorks, getWalls } = await createExhibitionFixture();

  const { body } = await importWorks({ works: Array(201).fill(work) });

  expect(body).toMatchObject({ status: 422, code: 'too_many_walls' });
  expect(await getWalls()).toEqual([]);
});

test('refuses works that with the existing works exceed 1,000', async () => {
  const { id, importWorks } = await createExhibitionFixture();
  await app.factories.createWork({
    wallId: (await app.factories.createWall({ exhibitionId: id })).id,
  });

  const { body } = await importWorks({ works: Array(1000).fill({ title: 'Harbour' }) });

  expect(body).toMatchObject({ status: 422, code: 'too_many_works' });
});

test('imports 1,000 works', async () => {
  const { importWorks } = await createExhibitionFixture();

  const { body } = await importWorks({ wallWidthCm: 2440, works: Array(1000).fill(work) });

  expect(body.walls).toHaveLength(100);
});

test('rejects a file above 2 MB with 413', async () => {
  const { preview } = await createExhibitionFixture();

  expect((await preview(Buffer.alloc(2 * 1024 * 1024 + 1, 'a'))).status).toBe(413);
});
