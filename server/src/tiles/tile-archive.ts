import { open } from 'node:fs/promises';
import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import { Compression, PMTiles, SharedPromiseCache, TileType, type Source } from 'pmtiles';
import type { Bounds } from '../osm/bounds.js';
import type { TileCoordinates } from './tile-coordinates.js';

export interface TileArchive {
  filePath: string;
  bounds: Bounds;
  maxZoom: number;
  /** Returns the gzipped tile, or undefined when the archive has none. Rejects if it is corrupt. */
  readTile: (coordinates: TileCoordinates) => Promise<Buffer | undefined>;
}

/** Far above any real tile or directory; a corrupt length must not allocate gigabytes. */
const MAX_READ_BYTES = 32_000_000;

export const decompressTile = promisify(gunzip);

/** Opens the file for each read, so that no handle outlives an archive that was replaced. */
function createFileSource(filePath: string): Source {
  return {
    getKey: () => filePath,
    async getBytes(offset, length) {
      if (length > MAX_READ_BYTES) throw new Error(`read of ${length} bytes at offset ${offset}`);
      const file = await open(filePath);
      try {
        const bytes = new Uint8Array(length);
        const { bytesRead } = await file.read(bytes, 0, length, offset);
        return { data: bytes.buffer.slice(0, bytesRead) };
      } finally {
        await file.close();
      }
    },
  };
}

/** Tiles are sent as stored. Decompressing one only checks its gzip checksum. */
async function verifyTile(gzippedData: ArrayBuffer): Promise<ArrayBuffer> {
  await decompressTile(gzippedData);
  return gzippedData;
}

/** Rejects unless the file is a complete PMTiles archive of gzipped vector tiles. */
export async function openTileArchive(filePath: string, fileSize: number): Promise<TileArchive> {
  const reader = new PMTiles(createFileSource(filePath), new SharedPromiseCache(), verifyTile);
  const header = await reader.getHeader();
  if (header.tileType !== TileType.Mvt || header.tileCompression !== Compression.Gzip) {
    throw new Error('expected gzip-compressed vector tiles');
  }
  const expectedSize = header.tileDataOffset + (header.tileDataLength ?? 0);
  if (fileSize < expectedSize) throw new Error(`expected ${expectedSize} bytes, found ${fileSize}`);

  return {
    filePath,
    bounds: {
      west: header.minLon,
      south: header.minLat,
      east: header.maxLon,
      north: header.maxLat,
    },
    maxZoom: header.maxZoom,
    async readTile({ z, x, y }) {
      const tile = await reader.getZxy(z, x, y);
      return tile && Buffer.from(tile.data);
    },
  };
}
