import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { BUNDLED_GLYPHS_DIRECTORY } from '../osm/bundled-data.js';
import { compress } from './gzip.js';

const FONT_DIRECTORIES = { 'DM Sans Regular': 'dm-sans-regular', 'DM Sans Bold': 'dm-sans-bold' };

/** Returns every bundled glyph range, gzipped, by `FONT_STACK/START-END`. */
async function loadGlyphRanges(): Promise<Map<string, Buffer>> {
  const ranges = new Map<string, Buffer>();
  for (const [fontStack, directoryName] of Object.entries(FONT_DIRECTORIES)) {
    const directory = path.join(BUNDLED_GLYPHS_DIRECTORY, directoryName);
    for (const fileName of await readdir(directory)) {
      const data = await readFile(path.join(directory, fileName));
      ranges.set(`${fontStack}/${path.basename(fileName, '.pbf')}`, await compress(data));
    }
  }
  return ranges;
}

let glyphRanges: Promise<Map<string, Buffer>> | undefined;

/**
 * Returns a gzipped glyph range. One that is not bundled is an empty protobuf message, because
 * MapLibre withholds every label and pin of a tile when one of its glyph requests fails.
 */
export async function getGlyphRange(fontStack: string, range: string): Promise<Buffer> {
  glyphRanges ??= loadGlyphRanges();
  return (await glyphRanges).get(`${fontStack}/${range}`) ?? compress('');
}
