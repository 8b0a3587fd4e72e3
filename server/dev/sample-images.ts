import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import pLimit from 'p-limit';
import sharp from 'sharp';
import type { Database } from '../src/database/connection.js';
import { getImagePath } from '../src/media/image-files.js';
import { writeFileAtomically } from '../src/write-file-atomically.js';
import { createArtworkRenderer, type Artwork } from './artwork/render-artwork.js';
import { sampleArtworks } from './sample-data/series.js';

/** The size of libuv's thread pool, on which sharp runs. */
const limitConcurrency = pLimit(4);

export function getImageName(artwork: Artwork): string {
  const hash = createHash('sha256').update(JSON.stringify(artwork)).digest('hex');
  return `sample-${hash.slice(0, 16)}.jpg`;
}

/** Equal names mean equal content and each write is atomic, so concurrent runs can share the files. */
export async function drawMissingImages(mediaDirectory: string): Promise<void> {
  const getPath = (artwork: Artwork) => getImagePath(mediaDirectory, getImageName(artwork));
  const missingArtworks = sampleArtworks.filter((artwork) => !existsSync(getPath(artwork)));
  if (missingArtworks.length === 0) return;
  console.log(`Drawing ${missingArtworks.length} sample artworks…`);
  const renderArtwork = createArtworkRenderer();
  await limitConcurrency.map(missingArtworks, async (artwork) => {
    await writeFileAtomically(getPath(artwork), await renderArtwork(artwork));
  });
}

async function readImageRow(mediaDirectory: string, name: string) {
  const image = sharp(getImagePath(mediaDirectory, name));
  const { width, height } = await image.metadata();
  const meanPixel = await image.resize(1, 1).raw().toBuffer();
  return { name, width, height, color: `#${meanPixel.toString('hex')}` };
}

/** Gives every sample artwork, whose file must exist, its row in `images`. */
export async function insertMissingImages(database: Database, mediaDirectory: string) {
  const storedRows = await database.selectFrom('images').select('name').execute();
  const storedNames = new Set(storedRows.map(({ name }) => name));
  const missingNames = sampleArtworks.map(getImageName).filter((name) => !storedNames.has(name));
  if (missingNames.length === 0) return;
  const rows = await limitConcurrency.map(missingNames, (name) =>
    readImageRow(mediaDirectory, name),
  );
  await database
    .insertInto('images')
    .values(rows)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
