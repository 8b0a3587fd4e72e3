/**
 * Each group of queries has its own budget, so panning the map cannot evict opened exhibitions.
 * The cache is parsed before the first frame, which is what keeps these limits low.
 */
export const MAX_GROUP_LENGTH = 1_000_000;
export const MAX_GROUP_ENTRY_COUNT = 100;

/** Maps each key to the length of its record. Insertion order is least recently written first. */
type Group = Map<string, number>;

function evictOldestKeys(group: Group): string[] {
  const evictedKeys: string[] = [];
  let totalLength = [...group.values()].reduce((sum, length) => sum + length, 0);
  for (const [key, length] of group) {
    const isWithinBudget = totalLength <= MAX_GROUP_LENGTH && group.size <= MAX_GROUP_ENTRY_COUNT;
    if (isWithinBudget || group.size === 1) break;
    group.delete(key);
    totalLength -= length;
    evictedKeys.push(key);
  }
  return evictedKeys;
}

export function createCacheBudget() {
  const groups = new Map<string, Group>();

  return {
    /** Records a write and returns the keys to evict. The newest record always stays. */
    add(groupName: string, key: string, length: number): string[] {
      const group: Group = groups.get(groupName) ?? new Map();
      groups.set(groupName, group);
      group.delete(key);
      group.set(key, length);
      return evictOldestKeys(group);
    },
    remove(groupName: string, key: string): void {
      groups.get(groupName)?.delete(key);
    },
  };
}
