import type { KeyValueStore } from './key-value-store';
import type { FileContent } from '../formats/file';
import type { Progress } from '../logbook/outcome';

/** Every key with its text as stored, damaged or not. A key that will not load at all is null. */
export const rawDump =
  (store: KeyValueStore, progress: Progress): FileContent =>
  async (write) => {
    const keys = await store.keys();
    write('{');
    for (const [i, key] of keys.entries()) {
      const text = await store.load(key).catch(() => null);
      write(`${i > 0 ? ',' : ''}\n${JSON.stringify(key)}:${JSON.stringify(text)}`);
      await progress(i / keys.length);
    }
    write('\n}\n');
  };
