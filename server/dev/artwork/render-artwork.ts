import sharp from 'sharp';
import { createRandom } from '../random.js';
import { PALETTES, type PaletteName } from './palettes.js';
import * as geometric from './styles/geometric.js';
import * as organic from './styles/organic.js';
import * as painterly from './styles/painterly.js';
import { createElement, type Canvas } from './svg.js';
import { createTextureFilter, type Texture } from './texture.js';

const LONG_SIDE_PIXELS = 960;

export const STYLES = {
  colorField: { draw: painterly.drawColorField, roughness: 9, mottling: 11, grain: 7 },
  gesture: { draw: painterly.drawGesture, roughness: 2.5, mottling: 5, grain: 8 },
  impasto: { draw: painterly.drawImpasto, roughness: 3, mottling: 6, grain: 9 },
  stain: { draw: painterly.drawStain, roughness: 7, mottling: 9, grain: 7 },
  hardEdge: { draw: geometric.drawHardEdge, roughness: 0, mottling: 5, grain: 6 },
  discs: { draw: geometric.drawDiscs, roughness: 2, mottling: 14, grain: 9 },
  construction: { draw: geometric.drawConstruction, roughness: 0.8, mottling: 6, grain: 7 },
  opticalWaves: { draw: geometric.drawOpticalWaves, roughness: 0, mottling: 2, grain: 3 },
  mosaic: { draw: geometric.drawMosaic, roughness: 4, mottling: 16, grain: 10 },
  horizon: { draw: organic.drawHorizon, roughness: 2, mottling: 8, grain: 8 },
  contours: { draw: organic.drawContours, roughness: 1.2, mottling: 5, grain: 5 },
  cutOuts: { draw: organic.drawCutOuts, roughness: 1.2, mottling: 8, grain: 4 },
  weaving: { draw: organic.drawWeaving, roughness: 2, mottling: 7, grain: 22 },
} satisfies Record<string, Texture & { draw: (canvas: Canvas) => string[] }>;

export type StyleName = keyof typeof STYLES;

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
    return sharp(texturedPixels, { raw: { width, height, channels: 3 } })
      .jpeg({ quality: 88 })
      .toBuffer();
  };
}
