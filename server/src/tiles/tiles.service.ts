import { glob, stat } from 'node:fs/promises';
import path from 'node:path';
import { LRUCache } from 'lru-cache';
import type { Dependencies } from '../dependencies.js';
import { getOverlapArea, type Bounds } from '../osm/bounds.js';
import { BUNDLED_TILES_DIRECTORY } from '../osm/bundled-data.js';
import { createRefreshingValue } from '../refreshing-value.js';
import { openTileArchive, type TileArchive } from './tile-archive.js';
import { getTileBounds, MAX_TILE_ZOOM, type TileCoordinates } from './tile-coordinates.js';

const TILE_CACHE_BYTES = 32_000_000;

/** Lists a directory's archives, newest first. A missing directory has none. */
async function listArchiveFiles(directory: string) {
  const files = [];
  for await (const name of glob('*.pmtiles', { cwd: directory })) {
    const filePath = path.join(directory, name);
    // A file can disappear after it is listed, and a symbolic link can dangle.
    const stats = await stat(filePath).catch(() => undefined);
    if (stats) files.push({ filePath, size: stats.size, changedAtMs: stats.ctimeMs });
  }
  return files.sort((first, second) => second.changedAtMs - first.changedAtMs);
}

/** Serves the archives in TILES_DIRECTORY and, after them, the bundled ones. */
export function createTileService({ config, logger, getNow }: Dependencies) {
  const tileCache = new LRUCache<string, Buffer>({
    maxSize: TILE_CACHE_BYTES,
    sizeCalculation: (tile) => tile.length,
  });
  let loaded: { version: string; archives: TileArchive[] } = { version: '', archives: [] };

  const getArchives = createRefreshingValue(async () => {
    const directories = [config.tilesDirectory, BUNDLED_TILES_DIRECTORY];
    const files = (await Promise.all(directories.map(listArchiveFiles))).flat();
    const version = JSON.stringify(files);
    if (version === loaded.version) return loaded.archives;

    const archives: TileArchive[] = [];
    for (const { filePath, size } of files) {
      try {
        archives.push(await openTileArchive(filePath, size));
      } catch (error) {
        logger.error({ filePath, reason: String(error) }, 'Skipped an unreadable tile archive');
      }
    }
    loaded = { version, archives };
    tileCache.clear();
    return archives;
  }, getNow);

  /** Returns the gzipped tile of the archive that covers most of it. */
  async function findTile(coordinates: TileCoordinates): Promise<Buffer | undefined> {
    const archives = await getArchives();
    const key = `${coordinates.z}/${coordinates.x}/${coordinates.y}`;
    const cachedTile = tileCache.get(key);
    if (cachedTile) return cachedTile;

    const tileBounds = getTileBounds(coordinates);
    const getOverlap = ({ bounds }: TileArchive) => getOverlapArea(bounds, tileBounds);
    const candidates = archives
      .filter((archive) => getOverlap(archive) > 0)
      .sort((first, second) => getOverlap(second) - getOverlap(first));
    for (const { filePath, readTile } of candidates) {
      const tile = await readTile(coordinates).catch((error: unknown) => {
        logger.error({ filePath, reason: String(error) }, 'Skipped an unreadable tile');
      });
      if (!tile) continue;
      if (archives === loaded.archives) tileCache.set(key, tile);
      return tile;
    }
    return undefined;
  }

  async function listCoveredAreas(): Promise<Bounds[]> {
    const archives = await getArchives();
    return archives.filter(({ maxZoom }) => maxZoom >= MAX_TILE_ZOOM).map(({ bounds }) => bounds);
  }

  return { findTile, listCoveredAreas };
}
