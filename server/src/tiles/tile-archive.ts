import { open } from 'node:fs/promises';
import { Compression, PMTiles, SharedPromiseCache, TileType, type Source } from 'pmtiles';
import { z } from 'zod';
import type { Bounds } from '../osm/bounds.js';
import { decompress } from './gzip.js';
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

/** Every Protomaps basemap has this layer; OpenMapTiles and Shortbread archives do not. */
const REQUIRED_LAYER = 'earth';

const metadataSchema = z.object({ vector_layers: z.array(z.object({ id: z.string() })) });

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
  await decompress(gzippedData);
  return gzippedData;
}

/** The app's style finds no layers in tiles of another schema, and would draw an empty map. */
async function assertProtomapsSchema(source: Source): Promise<void> {
  const { data: metadata } = metadataSchema.safeParse(await new PMTiles(source).getMetadata());
  const layerNames = metadata?.vector_layers.map(({ id }) => id);
  if (!layerNames || layerNames.includes(REQUIRED_LAYER)) return;
  throw new Error(
    `expected the Protomaps basemap schema, found the layers ${layerNames.join(', ')}`,
  );
}

/** Rejects unless the file is a complete PMTiles archive of gzipped Protomaps vector tiles. */
export async function openTileArchive(filePath: string, fileSize: number): Promise<TileArchive> {
  const source = createFileSource(filePath);
  const reader = new PMTiles(source, new SharedPromiseCache(), verifyTile);
  const header = await reader.getHeader();
  if (header.tileType !== TileType.Mvt || header.tileCompression !== Compression.Gzip) {
    throw new Error('expected gzip-compressed vector tiles');
  }
  const expectedSize = header.tileDataOffset + (header.tileDataLength ?? 0);
  if (fileSize < expectedSize) throw new Error(`expected ${expectedSize} bytes, found ${fileSize}`);
  await assertProtomapsSchema(source);

  return {
    filePath,
    bounds: {
      west: header.minLon,
      south: header.minLat,
      east: header.maxLon,
      north: header.maxLat,
    },
    maxZoom: header.maxZoom,
    async readTile(coordinates) {
      const tile = await reader.getZxy(coordinates.z, coordinates.x, coordinates.y);
      return tile && Buffer.from(tile.data);
    },
  };
}
