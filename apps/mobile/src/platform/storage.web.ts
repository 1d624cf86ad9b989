import type { KeyValueStorage } from '@voice-coding/client';
import { createStore, del, get, set } from 'idb-keyval';

function createIndexedDbStorage(databaseName: string): KeyValueStorage {
  const store = createStore(databaseName, 'items');
  return {
    getItem: async (key) => (await get<string>(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
    removeItem: (key) => del(key, store),
  };
}

export const storage = createIndexedDbStorage('voice-coding');

/** Browsers have no keystore: the page's origin is what protects the pairing keys. */
export const secretStorage = createIndexedDbStorage('voice-coding-secrets');
