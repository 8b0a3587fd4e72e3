import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { BUNDLED_EXTRACT_FILE } from '../../src/osm/bundled-data.js';
import { createTemporaryDirectory } from './test-app.js';

/** Ways to damage the bundled extract, each with the error that reading the result gives. */
export const invalidExtracts = [
  { name: 'an empty file', damage: () => '', error: 'is not an OpenStreetMap PBF file' },
  { name: 'an XML file', damage: () => '<?xml version="1.0"?><osm/>', error: 'osmium cat' },
  {
    name: 'a truncated file',
    damage: (data: Buffer) => data.subarray(0, data.length - 1000),
    error: 'is truncated or corrupt',
  },
  {
    name: 'a corrupt block',
    damage: (data: Buffer) => data.fill(0, 300_000, 301_000),
    error: 'is truncated or corrupt',
  },
];

export async function writeDamagedExtract(
  damage: (data: Buffer) => Buffer | string,
): Promise<string> {
  const filePath = path.join(await createTemporaryDirectory(), 'helsinki.osm.pbf');
  await writeFile(filePath, damage(await readFile(BUNDLED_EXTRACT_FILE)));
  return filePath;
}
