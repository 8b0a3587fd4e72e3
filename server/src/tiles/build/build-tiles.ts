import path from 'node:path';
import { toBbox } from '../../osm/bounds.js';
import { readOsmExtract, type ProgressListener } from '../../osm/osm-extract.js';
import { writeFileAtomically } from '../../write-file-atomically.js';
import { listTiles, MAX_TILE_ZOOM } from '../tile-coordinates.js';
import { createArchive } from './create-archive.js';
import { createStreetLayers, isDrawnElement } from './street-layers.js';

const MIN_TILE_ZOOM = 9;
const MAX_EXTRACT_MEGABYTES = 50;
const MAX_TILE_COUNT_AT_MAX_ZOOM = 4000;

/**
 * Builds street tiles from a city-sized OpenStreetMap PBF extract. `NAME.osm.pbf` becomes
 * `NAME.pmtiles` in `outputDirectory`; the result is that file's path.
 */
export async function buildTiles(
  filePath: string,
  outputDirectory: string,
  onProgress?: ProgressListener,
): Promise<string> {
  const extract = await readOsmExtract(filePath, {
    isSelected: isDrawnElement,
    maxMegabytes: MAX_EXTRACT_MEGABYTES,
    onProgress,
  });
  const { bounds } = extract;
  if (extract.ways.length === 0)
    throw new Error(`${filePath} holds no streets, buildings or water`);
  const excessTiles = listTiles(bounds, MAX_TILE_ZOOM).drop(MAX_TILE_COUNT_AT_MAX_ZOOM);
  if (!excessTiles.next().done) {
    throw new Error(
      `${filePath} spans ${toBbox(bounds).join(',')}, which is more than the limit of ` +
        `${MAX_TILE_COUNT_AT_MAX_ZOOM} tiles at zoom ${MAX_TILE_ZOOM}. ` +
        'Use a Protomaps archive for areas larger than a city.',
    );
  }

  const description = {
    bounds,
    minZoom: MIN_TILE_ZOOM,
    maxZoom: MAX_TILE_ZOOM,
    attribution: '© OpenStreetMap contributors',
  };
  const archive = createArchive(createStreetLayers(extract), description, onProgress);
  const name = path.basename(filePath).replace(/(\.osm)?\.pbf$/i, '');
  const archivePath = path.join(outputDirectory, `${name}.pmtiles`);
  await writeFileAtomically(archivePath, archive);
  onProgress?.(`Wrote ${archivePath} (${Math.ceil(archive.length / 1000)} kB)`);
  return archivePath;
}
