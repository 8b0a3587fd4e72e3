/** Serves as the key-value, cache and secure storage. */
export function createMemoryStorage(entries: Record<string, string> = {}) {
  const values = new Map(Object.entries(entries));
  return {
    getItem: (key: string) => values.get(key) ?? null,
    setItem: (key: string, value: string) => void values.set(key, value),
    removeItem: (key: string) => Promise.resolve(void values.delete(key)),
    getAllKeys: () => [...values.keys()],
  };
}
