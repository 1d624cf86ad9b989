import type { KeyValueStorage } from '@voice-coding/client';
import * as SecureStore from 'expo-secure-store';
import SqliteStorage from 'expo-sqlite/kv-store';

/** A backup that is restored on another phone must not carry the pairing keys. */
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const storage: KeyValueStorage = SqliteStorage;

export const secretStorage: KeyValueStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, KEYCHAIN_OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS),
};
