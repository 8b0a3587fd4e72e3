import { beforeAll, expect, it } from 'vitest';
import { importBundledStreets, importStreets } from '../../src/routing/import-streets.js';
import { invalidExtracts, writeDamagedExtract } from '../support/osm-files.js';
import { createTestApp, type TestApp } from '../support/test-app.js';

const STATION_TO_CATHEDRAL = { from: '60.1709,24.9414', to: '60.1695,24.9522' };

let app: TestApp;

function listCells() {
  return app.database
    .selectFrom('streetCells')
    .select((builder) => ['cellId', builder.fn('md5', ['segments']).as('checksum')])
    .orderBy('cellId')
    .execute();
}

beforeAll(async () => {
  app = await createTestApp();
  await importBundledStreets(app.database);
});

it('routes on the streets of the bundled extract', async () => {
  const { body } = await app.request.get('/route').query(STATION_TO_CATHEDRAL).expect(200);
  expect(body.distanceMeters).toBeGreaterThan(620);
  expect(body.distanceMeters).toBeLessThan(900);
});

it('stores the same cells when an import is repeated concurrently', async () => {
  const expectedCells = await listCells();
  await Promise.all([importBundledStreets(app.database), importBundledStreets(app.database)]);
  expect(await listCells()).toEqual(expectedCells);
});

it.each(invalidExtracts)(
  'rejects $name and keeps the existing streets',
  async ({ damage, error }) => {
    const expectedCells = await listCells();
    await expect(importStreets(app.database, await writeDamagedExtract(damage))).rejects.toThrow(
      error,
    );
    expect(await listCells()).toEqual(expectedCells);
  },
);

it('shows an import to another running server on the database', async () => {
  const importer = await createTestApp();
  const server = await createTestApp({ config: { databaseUrl: importer.config.databaseUrl } });
  await server.request.get('/route').query(STATION_TO_CATHEDRAL).expect(404);

  await importBundledStreets(importer.database);
  server.setNow(new Date(server.getNow().getTime() + 1000));

  expect((await server.request.get('/route').query(STATION_TO_CATHEDRAL)).status).toBe(200);
});
