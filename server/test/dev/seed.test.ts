import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { createArtworkRenderer } from '../../dev/artwork/render-artwork.js';
import { ensureDevDatabase } from '../../dev/dev-database.js';
import { sampleArtworks } from '../../dev/sample-data/series.js';
import { getImageName } from '../../dev/sample-images.js';
import { seedDatabase } from '../../dev/seed.js';
import { addCleanup } from '../support/cleanup.js';
import { createTestApp, createTestDatabase } from '../support/test-app.js';

const HELSINKI_BBOX = '24.9,60.1,25,60.3';

/** Seeds on 1 March 2027, with image rows but without drawing their files. */
async function createSeededApp() {
  const app = await createTestApp();

  const images = sampleArtworks.map((artwork) => ({
    name: getImageName(artwork),
    width: 1,
    height: 1,
    color: '#000000',
  }));
  await app.database.insertInto('images').values(images).execute();
  await sql`create table dev_seed (reference_date date not null)`.execute(app.database);
  await seedDatabase(app.database, '2027-03-01');
  return app;
}

describe('seedDatabase', () => {
  it('makes the sample exhibitions current again on a later day', async () => {
    const { database, request, setNow } = await createSeededApp();
    await database
      .updateTable('exhibitions')
      .set({ status: 'archived' })
      .where('status', '=', 'published')
      .execute();

    await seedDatabase(database, '2028-07-15');

    setNow(new Date('2028-07-15T12:00:00Z'));
    const { body } = await request.get('/venues').query({ bbox: HELSINKI_BBOX });
    expect(body.venues).toHaveLength(51);
  });

  it('leaves the dates of other exhibitions alone', async () => {
    const { database } = await createSeededApp();
    const venue = await database.selectFrom('venues').select('id').executeTakeFirstOrThrow();
    const dates = { startDate: '2027-03-01', endDate: '2027-03-31' };
    await database
      .insertInto('exhibitions')
      .values({ venueId: venue.id, title: 'Mine', ...dates })
      .execute();

    await seedDatabase(database, '2027-03-10');

    const rows = await database
      .selectFrom('exhibitions')
      .select(['startDate', 'endDate'])
      .where('title', '=', 'Mine')
      .execute();
    expect(rows).toEqual([dates]);
  });
});

describe('ensureDevDatabase', () => {
  it('refuses a database with tables that the dev seed did not create', async () => {
    await expect(ensureDevDatabase(await createTestDatabase())).rejects.toThrow(
      /dev seed did not create/,
    );
  });

  it('gives the remedy when PostgreSQL is not reachable', async () => {
    const server = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
    addCleanup(() => server.close());
    await once(server, 'listening');
    const { port } = server.address() as AddressInfo;
    await expect(ensureDevDatabase(`postgres://127.0.0.1:${port}/dev`)).rejects.toThrow(
      /not reachable.*Start it/,
    );
  });

  it('gives the remedy for a refused login', async () => {
    const url = new URL(await createTestDatabase());
    url.searchParams.set('user', 'vernimap_missing_role');
    await expect(ensureDevDatabase(url.href)).rejects.toThrow(/refused the login.*createuser/);
  });
});

it('draws the same image for the same artwork', async () => {
  const artwork = { seed: 'a', style: 'hardEdge', palette: 'primary', aspectRatio: 2 } as const;
  const first = await createArtworkRenderer()(artwork);
  expect(first.equals(await createArtworkRenderer()(artwork))).toBe(true);
});
