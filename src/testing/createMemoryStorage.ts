/** A stateful `KeyValueStorage`, whose writes fail while `isFull` is set. */
export function createMemoryStorage() {
  const storage = {
    values: new Map<string, string>(),
    isFull: false,
    getAllKeys: async () => [...storage.values.keys()],
    multiGet: async keys =>
      keys.map(key => [key, storage.values.get(key) ?? null]),
    async multiSet(pairs) {
      if (storage.isFull) throw new Error('database or disk is full');
      for (const [key, value] of pairs) storage.values.set(key, value);
    },
    async multiRemove(keys) {
      for (const key of keys) storage.values.delete(key);
    },
  };
  return storage;
}
