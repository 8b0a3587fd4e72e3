import sharp from 'sharp';
import { createRandom } from '../random.js';
import { PALETTES, type PaletteName } from './palettes.js';
import { STYLES, type StyleName } from './style-table.js';
import { createElement } from './svg.js';
import { createTextureFilter, OUTPUT_CHANNEL_COUNT } from './texture.js';

const LONG_SIDE_PIXELS = 960;

export interface Artwork {
  seed: string;
  style: StyleName;
  palette: PaletteName;
  aspectRatio: number;
}

/** Returns a function that draws an artwork as a JPEG. Equal artworks give equal pixels. */
export function createArtworkRenderer(): (artwork: Artwork) => Promise<Buffer> {
  const applyTexture = createTextureFilter();

  return async ({ seed, style, palette, aspectRatio }) => {
    const width = Math.round(LONG_SIDE_PIXELS * Math.min(aspectRatio, 1));
    const height = Math.round(width / aspectRatio);
    const random = createRandom(seed);
    const elements = STYLES[style].draw({ width, height, palette: PALETTES[palette], random });
    const svg = createElement(
      'svg',
      { xmlns: 'http://www.w3.org/2000/svg', width, height },
      elements,
    );
    const pixels = await sharp(Buffer.from(svg)).raw().toBuffer();
    const texturedPixels = applyTexture(pixels, width, STYLES[style], random);
    return sharp(texturedPixels, { raw: { width, height, channels: OUTPUT_CHANNEL_COUNT } })
      .jpeg({ quality: 88 })
      .toBuffer();
  };
}
