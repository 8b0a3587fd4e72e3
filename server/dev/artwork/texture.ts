import type { Random } from '../random.js';
import { createNoiseTile, getTileIndex, TILE_SIZE } from './noise.js';

export interface Texture {
  /** Largest displacement of an edge, in pixels. */
  roughness: number;
  /** Largest change in brightness from uneven pigment, on the 0–255 scale. */
  mottling: number;
  /** The same for the grain of the canvas or paper. */
  grain: number;
}

const INPUT_CHANNEL_COUNT = 4;
export const OUTPUT_CHANNEL_COUNT = 3;
/** Vertical displacement reads other rows of the noise than horizontal, so the two are independent. */
const VERTICAL_NOISE_OFFSET = 200;

function toPixelIndex(coordinate: number, pixelCount: number): number {
  return Math.min(Math.max(Math.round(coordinate), 0), pixelCount - 1);
}

/** Returns a function that roughens the edges of RGBA `pixels` and adds grain, giving RGB. */
export function createTextureFilter() {
  const edgeTile = createNoiseTile('edge', [
    [32, 32],
    [8, 8],
    [2, 2],
  ]);
  const pigmentTile = createNoiseTile('pigment', [
    [256, 128],
    [64, 64],
    [32, 16],
    [4, 32],
  ]);
  const grainTile = createNoiseTile('grain', [
    [8, 1],
    [1, 8],
    [2, 2],
  ]);

  return (pixels: Uint8Array, width: number, texture: Texture, random: Random) => {
    const height = pixels.length / INPUT_CHANNEL_COUNT / width;
    const output = new Uint8ClampedArray(width * height * OUTPUT_CHANNEL_COUNT);
    const offset = random.getInteger(0, TILE_SIZE);
    for (let y = 0; y < height; y += 1) {
      for (let x = 0; x < width; x += 1) {
        const index = getTileIndex(x + offset, y);
        const shiftX = (edgeTile[index] ?? 0) * texture.roughness;
        const shiftY =
          (edgeTile[getTileIndex(x, y + VERTICAL_NOISE_OFFSET)] ?? 0) * texture.roughness;
        const sourceX = toPixelIndex(x + shiftX, width);
        const sourceY = toPixelIndex(y + shiftY, height);
        const sourceOffset = (sourceY * width + sourceX) * INPUT_CHANNEL_COUNT;
        const targetOffset = (y * width + x) * OUTPUT_CHANNEL_COUNT;
        const brightness =
          (pigmentTile[index] ?? 0) * texture.mottling + (grainTile[index] ?? 0) * texture.grain;
        output[targetOffset] = (pixels[sourceOffset] ?? 0) + brightness;
        output[targetOffset + 1] = (pixels[sourceOffset + 1] ?? 0) + brightness;
        output[targetOffset + 2] = (pixels[sourceOffset + 2] ?? 0) + brightness;
      }
    }
    return output;
  };
}
