import { createReadStream, statSync } from 'node:fs';
import type { TransformCallback } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { OSMTransform } from 'osm-pbf-parser-node';

export type OsmTags = Partial<Record<string, string>>;

export interface OsmNode {
  type: 'node';
  id: number;
  lat: number;
  lon: number;
  tags?: OsmTags;
}

export interface OsmWay {
  type: 'way';
  id: number;
  refs: number[];
  tags?: OsmTags;
}

export interface OsmRelation {
  type: 'relation';
  id: number;
  members: { type: OsmElementType; ref: number; role: string }[];
  tags?: OsmTags;
}

/** The file's first block. `bbox` is in nanodegrees. */
interface OsmHeader {
  type?: undefined;
  bbox?: { left: number; bottom: number; right: number; top: number } | null;
}

export type OsmElementType = 'node' | 'way' | 'relation';

type OsmElement = OsmHeader | OsmNode | OsmWay | OsmRelation;

const BYTES_PER_MEGABYTE = 1_000_000;

/** The library throws from `_transform`, which would surface as an uncaught exception. */
class OsmParser extends OSMTransform {
  override _transform(chunk: Buffer, encoding: BufferEncoding, callback: TransformCallback): void {
    try {
      super._transform(chunk, encoding, callback);
    } catch (cause) {
      callback(new Error('invalid PBF block', { cause }));
    }
  }
}

/** Throws unless `filePath` is a file of at most `maxMegabytes` with an OSM PBF signature. */
export async function assertOsmFile(filePath: string, maxMegabytes: number): Promise<void> {
  const stats = statSync(filePath, { throwIfNoEntry: false });
  if (!stats) throw new Error(`${filePath} does not exist`);
  if (!stats.isFile()) throw new Error(`${filePath} is not a file`);

  const signature = await buffer(createReadStream(filePath, { end: 31 }));
  if (!signature.includes('OSMHeader')) {
    throw new Error(
      `${filePath} is not an OpenStreetMap PBF file. ` +
        'Convert other formats with: osmium cat INPUT -o OUTPUT.osm.pbf',
    );
  }
  if (stats.size > maxMegabytes * BYTES_PER_MEGABYTE) {
    throw new Error(
      `${filePath} is ${Math.ceil(stats.size / BYTES_PER_MEGABYTE)} MB and the limit is ` +
        `${maxMegabytes} MB. Cut it with: osmium extract --set-bounds --bbox WEST,SOUTH,EAST,NORTH`,
    );
  }
}

/** Streams the file once, in file order: header, nodes, ways, relations. */
export async function visitOsmElements(
  filePath: string,
  visitElement: (element: OsmElement) => void,
): Promise<void> {
  try {
    await pipeline(
      createReadStream(filePath),
      new OsmParser(),
      async (blocks: AsyncIterable<OsmElement[]>) => {
        for await (const block of blocks) block.forEach(visitElement);
      },
    );
  } catch (cause) {
    throw new Error(`${filePath} is truncated or corrupt. Download it again.`, { cause });
  }
}
