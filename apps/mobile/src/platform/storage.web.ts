import { del, get, set } from 'idb-keyval';
import type { KeyValueStore } from './storage';

/** IndexedDB, because expo-sqlite fails in a second tab and on plain http. */
export const storage: KeyValueStore = {
  getItem: async (key) => (await get<string>(key)) ?? null,
  setItem: (key, value) => set(key, value),
  removeItem: (key) => del(key),
};
