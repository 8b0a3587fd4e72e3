import { createRandom } from '../random.js';

/** A power of two, so that a bit mask wraps coordinates. */
export const TILE_SIZE = 512;

export function getTileIndex(x: number, y: number): number {
  return (y & (TILE_SIZE - 1)) * TILE_SIZE + (x & (TILE_SIZE - 1));
}

/** Tileable value noise in about ±1, summed over octaves of `[cellWidth, cellHeight]` pixels. */
export function createNoiseTile(seed: string, octaves: [number, number][]): Float32Array {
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
