import { createHash } from 'node:crypto';

export interface Random {
  getFloat: (min?: number, max?: number) => number;
  /** Both bounds are inclusive. */
  getInteger: (min: number, max: number) => number;
  getBoolean: (probability?: number) => boolean;
  pickItem: <Item>(items: readonly Item[]) => Item;
  shuffleItems: <Item>(items: readonly Item[]) => Item[];
}

/** Returns `items[index]`, wrapping round at the end of `items`. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new RangeError(`no item at index ${index} of ${items.length}`);
  return item;
}

/** A xorshift32 generator: the same `seed` gives the same sequence on every machine. */
export function createRandom(seed: string): Random {
  let state = createHash('sha256').update(seed).digest().readInt32BE() || 1;

  function getFloat(min = 0, max = 1): number {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    return min + ((state >>> 0) / 2 ** 32) * (max - min);
  }
  const getInteger = (min: number, max: number) => Math.floor(getFloat(min, max + 1));

  return {
    getFloat,
    getInteger,
    getBoolean: (probability = 0.5) => getFloat() < probability,
    pickItem: (items) => getCyclicItem(items, getInteger(0, items.length - 1)),
    shuffleItems: (items) =>
      items
        .map((item) => ({ item, rank: getFloat() }))
        .sort((first, second) => first.rank - second.rank)
        .map(({ item }) => item),
  };
}
