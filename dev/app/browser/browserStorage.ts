import { del, delMany, get, keys, set } from 'idb-keyval';
import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';

/** Stores in IndexedDB. AsyncStorage's browser build uses localStorage, whose 5 MB cannot hold a long diary. */
export const browserStorage: KeyValueStorage = {
  getItem: async (key) => (await get<string>(key)) ?? null,
  setItem: (key, value) => set(key, value),
  removeItem: (key) => del(key),
  getAllKeys: () => keys<string>(),
  multiRemove: (removedKeys) => delMany([...removedKeys]),
};
