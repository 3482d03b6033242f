/** What the app needs of a device's storage. One key is written whole or not at all. */
export interface KeyValueStore {
  /** Null if there is no such key. */
  load: (key: string) => Promise<string | null>;
  /** Null removes the key. */
  save: (key: string, value: string | null) => Promise<void>;
  /** For export, rescue and clearing up. Daily work never lists keys. */
  keys: () => Promise<readonly string[]>;
}
