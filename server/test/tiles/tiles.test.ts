import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { beforeAll, describe, expect, it } from 'vitest';
import type { Bounds } from '../../src/osm/bounds.js';
import { createArchive, createFeature } from '../../src/tiles/build/create-archive.js';
import { createTestApp, type TestApp } from '../support/test-app.js';

const HELSINKI_TILE = '/tiles/15/18654/9484';
const EQUATOR_TILE = '/tiles/15/16384/16383';
const EQUATOR_BOUNDS = { west: 0.001, south: 0.001, east: 0.009, north: 0.009 };

function getBinary({ request }: TestApp, url: string) {
  return request.get(url).responseType('blob');
}

function createLabelArchive(name: string, bounds: Bounds = EQUATOR_BOUNDS): Buffer {
  const point = createFeature(
    { type: 'Point', coordinates: [0.005, 0.005] },
    { kind: 'locality', name, min_zoom: 0 },
  );
  return createArchive(
    { earth: [], places: [point] },
    { bounds, minZoom: 15, maxZoom: 15, attribution: '' },
  );
}

/** Writes to TILES_DIRECTORY and advances the clock past the interval at which it is scanned. */
async function addArchive(app: TestApp, fileName: string, data: Buffer): Promise<void> {
  await writeFile(path.join(app.config.tilesDirectory, fileName), data);
  app.setNow(new Date(app.getNow().getTime() + 1000));
}

describe('with the bundled data only', () => {
  let app: TestApp;

  beforeAll(async () => {
    app = await createTestApp({
      config: { tilesDirectory: path.join(import.meta.dirname, 'missing') },
    });
  });

  it('serves a cacheable, gzipped tile of Helsinki', async () => {
    const { headers, body } = await getBinary(app, HELSINKI_TILE).expect(200);
    expect(headers).toMatchObject({
      'content-encoding': 'gzip',
      'cache-control': 'public, max-age=86400',
    });
    expect(body.toString()).toContain('Mannerheimintie');
  });

  it('decompresses a tile for a client that does not accept gzip', async () => {
    const { headers, body } = await getBinary(app, HELSINKI_TILE).set(
      'Accept-Encoding',
      'identity',
    );
    expect(headers['content-encoding']).toBeUndefined();
    expect(body.toString()).toContain('Mannerheimintie');
  });

  it.each([EQUATOR_TILE, '/tiles/0/0/0', '/tiles/16/37308/18968'])(
    'answers 204 for %s',
    async (url) => {
      expect((await app.request.get(url)).status).toBe(204);
    },
  );

  it.each([
    ['/tiles/25/0/0', 'z'],
    ['/tiles/1.5/0/0', 'z'],
    ['/tiles/2/4/0', 'x'],
    ['/tiles/2/-1/0', 'x'],
    ['/tiles/2/0/4', 'y'],
    ['/tiles/2/0/abc', 'y'],
    ['/glyphs/DM Sans Regular/latin', 'range'],
  ])('rejects %s and names %s', async (url, parameter) => {
    const { body } = await app.request.get(url).expect(400);
    expect(body.errors).toMatchObject([{ parameter }]);
  });

  it('lists Helsinki as the covered area', async () => {
    const { body } = await app.request.get('/tiles/coverage').expect(200);
    expect(body.areas).toMatchObject([
      { west: expect.closeTo(24.935), north: expect.closeTo(60.179) },
    ]);
  });

  it.each(['DM Sans Regular/0-255', 'DM Sans Bold/1024-1279'])(
    'serves the glyphs %s',
    async (name) => {
      const { body } = await getBinary(app, `/glyphs/${name}`).expect(200);
      expect(body.length).toBeGreaterThan(10_000);
    },
  );

  it.each(['DM Sans Regular/19968-20223', 'Other Font/0-255'])(
    'serves %s as an empty range',
    async (name) => {
      const { body } = await getBinary(app, `/glyphs/${name}`).expect(200);
      expect(body).toHaveLength(0);
    },
  );
});

describe('TILES_DIRECTORY', () => {
  it('serves an archive that is added while the server runs', async () => {
    const app = await createTestApp();
    await app.request.get(EQUATOR_TILE).expect(204);
    await addArchive(app, 'equator.pmtiles', createLabelArchive('First'));
    expect((await getBinary(app, EQUATOR_TILE)).body.toString()).toContain('First');
    expect((await app.request.get('/tiles/coverage')).body.areas).toContainEqual(EQUATOR_BOUNDS);
  });

  it('serves the new tiles of a replaced archive', async () => {
    const app = await createTestApp();
    await addArchive(app, 'equator.pmtiles', createLabelArchive('First'));
    await app.request.get(EQUATOR_TILE).expect(200);
    await addArchive(app, 'equator.pmtiles', createLabelArchive('Replacement'));
    expect((await getBinary(app, EQUATOR_TILE)).body.toString()).toContain('Replacement');
  });

  it('prefers the archive that covers more of the tile', async () => {
    const app = await createTestApp();
    await addArchive(
      app,
      'large.pmtiles',
      createLabelArchive('Large', { ...EQUATOR_BOUNDS, east: 0.02 }),
    );
    await addArchive(app, 'small.pmtiles', createLabelArchive('Small'));
    expect((await getBinary(app, EQUATOR_TILE)).body.toString()).toContain('Large');
  });

  it('does not list an archive without street-level zooms as covered', async () => {
    const app = await createTestApp();
    const description = { bounds: EQUATOR_BOUNDS, minZoom: 0, maxZoom: 6, attribution: '' };

    await addArchive(
      app,
      'overview.pmtiles',
      createArchive({ earth: [], places: [] }, description),
    );

    expect((await app.request.get('/tiles/coverage')).body.areas).not.toContainEqual(
      EQUATOR_BOUNDS,
    );
  });

  it('skips an archive of another schema and logs its layers', async () => {
    const app = await createTestApp();
    const description = { bounds: EQUATOR_BOUNDS, minZoom: 15, maxZoom: 15, attribution: '' };
    await addArchive(app, 'other.pmtiles', createArchive({ transportation: [] }, description));
    expect((await app.request.get('/tiles/coverage')).body.areas).not.toContainEqual(
      EQUATOR_BOUNDS,
    );
    expect(app.logLines.join()).toContain('found the layers transportation');
  });

  it.each([
    ['empty', () => Buffer.alloc(0)],
    ['of another format', () => Buffer.alloc(20_000, 'text')],
    ['truncated', (data: Buffer) => data.subarray(0, -10)],
    ['corrupt in its directory', (data: Buffer) => data.fill(1, 127, 150)],
    ['corrupt in a tile', (data: Buffer) => data.fill(1, data.length - 30)],
  ])('logs an archive that is %s and serves the others', async (_name, damage) => {
    const app = await createTestApp();
    await addArchive(app, 'damaged.pmtiles', damage(createLabelArchive('Damaged')));
    await app.request.get(EQUATOR_TILE).expect(204);
    await app.request.get(HELSINKI_TILE).expect(200);
    expect(app.logLines.join()).toContain('damaged.pmtiles');
  });
});
