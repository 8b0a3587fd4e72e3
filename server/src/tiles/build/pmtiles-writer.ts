// Format: https://github.com/protomaps/PMTiles/blob/main/spec/v3/spec.md
import { gzipSync } from 'node:zlib';
import { Compression, TileType, zxyToTileId } from 'pmtiles';
import type { Bounds } from '../../osm/bounds.js';
import type { TileCoordinates } from '../tile-coordinates.js';

export interface EncodedTile extends TileCoordinates {
  gzippedData: Buffer;
}

export interface ArchiveDescription {
  bounds: Bounds;
  minZoom: number;
  maxZoom: number;
  attribution: string;
}

const HEADER_BYTES = 127;
const MAX_ROOT_DIRECTORY_BYTES = 16_384 - HEADER_BYTES;

function encodeVarint(value: number): number[] {
  return value < 128 ? [value] : [128 + (value % 128), ...encodeVarint(Math.floor(value / 128))];
}

function encodeDirectory(entries: { tileId: number; gzippedData: Buffer }[]): Buffer {
  const values = [
    entries.length,
    ...entries.map(({ tileId }, index) => tileId - (entries[index - 1]?.tileId ?? 0)),
    ...entries.map(() => 1),
    ...entries.map(({ gzippedData }) => gzippedData.length),
    // An offset is stored plus one; 0 means that the tile follows the previous one.
    ...entries.map((_, index) => (index === 0 ? 1 : 0)),
  ];
  return gzipSync(Buffer.from(values.flatMap(encodeVarint)));
}

function encodeHeader(
  sections: Buffer[],
  tileCount: number,
  { bounds, minZoom, maxZoom }: ArchiveDescription,
): Buffer {
  const header = Buffer.alloc(HEADER_BYTES);
  let cursor = header.write('PMTiles');
  const writeBytes = (...values: number[]) =>
    values.forEach((value) => (cursor = header.writeUInt8(value, cursor)));
  const writeLongs = (...values: number[]) =>
    values.forEach((value) => (cursor = header.writeBigUInt64LE(BigInt(value), cursor)));
  const writeDegrees = (...values: number[]) =>
    values.forEach((value) => (cursor = header.writeInt32LE(Math.round(value * 1e7), cursor)));

  const specVersion = 3;
  const isClustered = 1;
  writeBytes(specVersion);
  let sectionOffset = HEADER_BYTES;
  for (const section of sections) {
    writeLongs(sectionOffset, section.length);
    sectionOffset += section.length;
  }
  writeLongs(tileCount, tileCount, tileCount);
  writeBytes(isClustered, Compression.Gzip, Compression.Gzip, TileType.Mvt, minZoom, maxZoom);
  writeDegrees(bounds.west, bounds.south, bounds.east, bounds.north);
  writeBytes(minZoom);
  writeDegrees((bounds.west + bounds.east) / 2, (bounds.south + bounds.north) / 2);
  return header;
}

/** Encodes a PMTiles archive with a root directory only, which holds about 6,000 tiles. */
export function encodeArchive(
  tiles: EncodedTile[],
  layerNames: string[],
  description: ArchiveDescription,
): Buffer {
  const entries = tiles
    .map(({ z, x, y, gzippedData }) => ({ tileId: zxyToTileId(z, x, y), gzippedData }))
    .sort((first, second) => first.tileId - second.tileId);
  const rootDirectory = encodeDirectory(entries);
  if (rootDirectory.length > MAX_ROOT_DIRECTORY_BYTES) {
    throw new Error(`${tiles.length} tiles do not fit one PMTiles directory; use a smaller area`);
  }
  const metadata = {
    attribution: description.attribution,
    vector_layers: layerNames.map((id) => ({ id, fields: {} })),
  };
  const leafDirectories = Buffer.alloc(0);
  const sections = [
    rootDirectory,
    gzipSync(JSON.stringify(metadata)),
    leafDirectories,
    Buffer.concat(entries.map(({ gzippedData }) => gzippedData)),
  ];
  return Buffer.concat([encodeHeader(sections, entries.length, description), ...sections]);
}
