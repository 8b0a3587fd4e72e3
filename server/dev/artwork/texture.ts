import { createRandom, type Random } from '../random.js';

export interface Texture {
  /** Largest displacement of an edge, in pixels. */
  roughness: number;
  /** Largest change in brightness from uneven pigment, on the 0–255 scale. */
  mottling: number;
  /** The same for the grain of the canvas or paper. */
  grain: number;
}

const TILE_SIZE = 512;

function getTileIndex(x: number, y: number): number {
  return (y & (TILE_SIZE - 1)) * TILE_SIZE + (x & (TILE_SIZE - 1));
}

/** Tileable value noise in about ±1, summed over octaves of `[cellWidth, cellHeight]` pixels. */
function createNoiseTile(seed: string, octaves: [number, number][]): Float32Array {
  const random = createRandom(seed);
  const lattice = new Float32Array(TILE_SIZE ** 2).map(() => random.getFloat(-1, 1));
  const getValue = (x: number, y: number) => lattice[getTileIndex(x, y)] ?? 0;
  const tile = new Float32Array(TILE_SIZE ** 2);
  for (const [cellWidth, cellHeight] of octaves) {
    tile.forEach((sum, index) => {
      const x = index % TILE_SIZE;
      const y = Math.floor(index / TILE_SIZE);
      const left = x - (x % cellWidth);
      const top = y - (y % cellHeight);
      const ratioX = (x - left) / cellWidth;
      const ratioY = (y - top) / cellHeight;
      const sampleRow = (rowY: number) =>
        getValue(left, rowY) * (1 - ratioX) + getValue(left + cellWidth, rowY) * ratioX;
      const value = sampleRow(top) * (1 - ratioY) + sampleRow(top + cellHeight) * ratioY;
      tile[index] = sum + value / Math.sqrt(octaves.length);
    });
  }
  return tile;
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
    const height = pixels.length / 4 / width;
    const output = new Uint8ClampedArray(width * height * 3);
    const offset = random.getInteger(0, TILE_SIZE);
    for (let y = 0; y < height; y += 1) {
      for (let x = 0; x < width; x += 1) {
        const index = getTileIndex(x + offset, y);
        const shiftX = (edgeTile[index] ?? 0) * texture.roughness;
        const shiftY = (edgeTile[getTileIndex(x, y + 200)] ?? 0) * texture.roughness;
        const sourceX = Math.min(Math.max(x + shiftX + 0.5, 0), width - 1) | 0;
        const sourceY = Math.min(Math.max(y + shiftY + 0.5, 0), height - 1) | 0;
        const source = (sourceY * width + sourceX) * 4;
        const target = (y * width + x) * 3;
        const brightness =
          (pigmentTile[index] ?? 0) * texture.mottling + (grainTile[index] ?? 0) * texture.grain;
        output[target] = (pixels[source] ?? 0) + brightness;
        output[target + 1] = (pixels[source + 1] ?? 0) + brightness;
        output[target + 2] = (pixels[source + 2] ?? 0) + brightness;
      }
    }
    return output;
  };
}
