import { readdir, readFile, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { describe, expect, it, vi } from 'vitest';
import { BUNDLED_EXTRACT_FILE } from '../../src/osm/bundled-data.js';
import { readOsmExtract } from '../../src/osm/osm-extract.js';
import { buildTiles } from '../../src/tiles/build/build-tiles.js';
import { decompress } from '../../src/tiles/gzip.js';
import { openTileArchive } from '../../src/tiles/tile-archive.js';
import { createExtractFixture } from '../osm/extract-fixture.js';
import { invalidExtracts, writeDamagedExtract } from '../support/osm-files.js';
import { createTemporaryDirectory } from '../support/test-app.js';

vi.mock('../../src/osm/osm-extract.js', { spy: true });

describe('buildTiles', () => {
  it('writes an archive with the layers of the style', async () => {
    const archivePath = await buildTiles(BUNDLED_EXTRACT_FILE, await createTemporaryDirectory());
    const archive = await openTileArchive(archivePath, (await stat(archivePath)).size);
    const tile = String(
      await decompress((await archive.readTile({ z: 14, x: 9327, y: 4742 })) ?? ''),
    );
    for (const layerName of ['earth', 'water', 'landuse', 'buildings', 'roads', 'places']) {
      expect(tile).toContain(layerName);
    }
  });

  it('rejects an extract larger than a city and names the limit', async () => {
    const { extract, createSquare } = createExtractFixture();
    vi.mocked(readOsmExtract).mockResolvedValueOnce({
      ...extract,
      bounds: { west: 0, south: 0, east: 0.7, north: 0.7 },
      ways: [createSquare(100, { building: 'yes' })],
    });
    await expect(buildTiles('region.osm.pbf', await createTemporaryDirectory())).rejects.toThrow(
      'limit of 4000 tiles',
    );
  });

  it.each(invalidExtracts)(
    'rejects $name and keeps the existing archive',
    async ({ damage, error }) => {
      const directory = await createTemporaryDirectory();
      const archivePath = path.join(directory, 'helsinki.pmtiles');
      await writeFile(archivePath, 'existing');
      await expect(buildTiles(await writeDamagedExtract(damage), directory)).rejects.toThrow(error);
      expect(await readdir(directory)).toEqual(['helsinki.pmtiles']);
      expect(await readFile(archivePath, 'utf8')).toBe('existing');
    },
  );
});
