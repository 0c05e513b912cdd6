import type { KeyValueStorage } from '../../src/repositories/keyValueStorage';

/** Device storage over `values`. A `setMany` that would exceed `getCapacity()` characters fails. */
export function createMemoryStorage(
  values = new Map<string, string>(),
  getCapacity = () => Infinity,
): KeyValueStorage {
  return {
    getAllKeys: async () => [...values.keys()],
    getMany: async keys => Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    async setMany(entries) {
      if (Object.values(entries).join('').length > getCapacity()) {
        throw new Error('Storage is full');
      }
      Object.entries(entries).forEach(([key, value]) => values.set(key, value));
    },
    async removeMany(keys) {
      keys.forEach(key => values.delete(key));
    },
  };
}
