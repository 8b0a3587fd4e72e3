import type { Database } from '../database/connection.js';
import type { Bounds } from '../osm/bounds.js';
import { BUNDLED_EXTRACT_FILE } from '../osm/bundled-data.js';
import { readOsmExtract, type ProgressListener } from '../osm/osm-extract.js';
import { getCellId, toUnits } from './cell-grid.js';
import { createWalkingNetwork, isNetworkElement } from './import/walking-network.js';
import { encodeSegments, type StreetSegment } from './street-cell.js';
import { saveStreetExtract } from './streets.repository.js';

/** Stores each segment in the cells of both of its ends. Returns the number of cells. */
export async function saveWalkingNetwork(
  database: Database,
  bounds: Bounds,
  network: StreetSegment[],
): Promise<number> {
  const segmentsByCellId = new Map<number, StreetSegment[]>();
  for (const segment of network) {
    const endCellIds = segment.ends.map(([lng, lat]) => getCellId(toUnits(lng), toUnits(lat)));
    for (const cellId of new Set(endCellIds)) {
      const segments = segmentsByCellId.get(cellId) ?? [];
      segments.push(segment);
      segmentsByCellId.set(cellId, segments);
    }
  }
  const cells = [...segmentsByCellId].map(([cellId, segments]) => ({
    cellId,
    segments: encodeSegments(segments),
  }));
  await saveStreetExtract(database, bounds, cells);
  return cells.length;
}

/**
 * Imports the walking network of an OpenStreetMap PBF extract. It replaces earlier imports of the
 * area that it covers, and joins those that it only overlaps.
 */
export async function importStreets(
  database: Database,
  filePath: string,
  onProgress?: ProgressListener,
): Promise<void> {
  const extract = await readOsmExtract(filePath, { isSelected: isNetworkElement, onProgress });
  onProgress?.('Building the walking network');
  const network = createWalkingNetwork(extract);
  if (network.length === 0) throw new Error(`${filePath} holds no walkable streets`);
  const cellCount = await saveWalkingNetwork(database, extract.bounds, network);
  onProgress?.(`Imported ${network.length} street segments in ${cellCount} cells`);
}

/** Imports central Helsinki, whose tiles the server bundles. */
export function importBundledStreets(
  database: Database,
  onProgress?: ProgressListener,
): Promise<void> {
  return importStreets(database, BUNDLED_EXTRACT_FILE, onProgress);
}
