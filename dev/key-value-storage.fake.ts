import type { KeyValueStorage } from '@/lib/services/key-value-storage';

export function createMemoryKeyValueStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getAllKeys: () => Promise.resolve([...values.keys()]),
    getItem: (key) => Promise.resolve(values.get(key) ?? null),
    multiGet: (keys) => Promise.resolve(keys.map((key) => [key, values.get(key) ?? null])),
    multiSet: (entries) => {
      for (const [key, value] of entries) values.set(key, value);
      return Promise.resolve();
    },
    multiRemove: (keys) => {
      for (const key of keys) values.delete(key);
      return Promise.resolve();
    },
  };
}
