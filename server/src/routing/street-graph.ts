import { LRUCache } from 'lru-cache';
import type { Dependencies } from '../dependencies.js';
import { createRefreshingValue } from '../refreshing-value.js';
import { decodeStreetCell, estimateCellBytes, type StreetCell } from './street-cell.js';
import { findCellSegments, getStreetsVersion } from './streets.repository.js';

/** The walking graph as one request sees it: a cell id always gives the same object. */
export interface StreetGraph {
  loadCell: (cellId: number) => Promise<StreetCell>;
}

const CELL_CACHE_BYTES = 96_000_000;

/** Returns a function that opens the graph for one request, on a cache that all requests share. */
export function createStreetGraphSource({ database, getNow }: Dependencies) {
  const getVersion = createRefreshingValue(() => getStreetsVersion(database), getNow);
  const cache = new LRUCache<string, StreetCell, number>({
    maxSize: CELL_CACHE_BYTES,
    sizeCalculation: estimateCellBytes,
    // Without this, evicting an entry that is still loading rejects the requests that await it.
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _staleCell, { context: cellId }) =>
      decodeStreetCell(cellId, await findCellSegments(database, cellId)),
  });

  return async function openStreetGraph(): Promise<StreetGraph> {
    const version = await getVersion();
    // Node indexes must stay valid for the whole request, even if the cache evicts a cell.
    const pinnedCells = new Map<number, StreetCell>();
    return {
      async loadCell(cellId) {
        const cell =
          pinnedCells.get(cellId) ??
          (await cache.forceFetch(`${version}/${cellId}`, { context: cellId }));
        pinnedCells.set(cellId, cell);
        return cell;
      },
    };
  };
}
