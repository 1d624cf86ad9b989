/** Keys consist of letters, digits, `.`, `-` and `_`, which the OS keystores accept too. */
export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}
