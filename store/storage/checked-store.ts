import { z } from 'zod';

import type { KeyValueStore } from './key-value-store';
import { SCHEMA_VERSION } from '../formats/version';
import { refused } from '../logbook/outcome';

/** Android writes a value of over 2 MB and then cannot read it. Ours are nearly all ASCII. */
const LONGEST_VALUE = 1_500_000;

export const UNREADABLE = 'unreadable';

/** A write that was not stored. */
export class NotStored extends Error {
  /** By the words of IndexedDB, of Android's SQLite and of iOS's file system. */
  get refusal() {
    return /quota|\bfull\b|SQLITE_FULL|ENOSPC|out of space|no space|Code=640/i.test(
      String(this.cause),
    )
      ? 'storageFull'
      : 'notSaved';
  }
}

export type WriteRefusal = NotStored['refusal'];

/** For a `catch`: anything but a refused write is a bug. */
export function refusedWrite(error: unknown) {
  if (error instanceof NotStored) return refused(error.refusal);
  throw error;
}

/** Every page says which format version it is in. */
export const pageSchemaOf = <Content>(content: z.ZodType<Content>): z.ZodType<Content> =>
  z.object({ version: z.literal(SCHEMA_VERSION), content }).transform((page) => page.content);

/** Checked JSON over a store. A key that failed to load is never written over. */
export function createCheckedStore(store: KeyValueStore, onUnreadable: (keys: string[]) => void) {
  const unreadable = new Set<string>();
  const unanswered = new Set<string>();
  /** Background work may still ask for these, and their absence is no damage. */
  const discarded = new Set<string>();

  function mark(key: string, failed: boolean) {
    if (unreadable.has(key) === failed) return;
    if (failed) unreadable.add(key);
    else unreadable.delete(key);
    onUnreadable([...unreadable]);
  }

  /** After one failed read, iOS says that there is no such key for as long as the app runs. */
  async function load(key: string) {
    const text = await store.load(key).catch((error: unknown) => {
      unanswered.add(key);
      throw error;
    });
    if (text === null && unanswered.has(key)) throw new Error('Dropped');
    return text;
  }

  async function save(key: string, text: string | null) {
    try {
      await store.save(key, text);
    } catch (cause) {
      throw new NotStored(key, { cause });
    }
  }

  /** Undefined if there is no such key, unless `mustExist` then says that there has to be. */
  async function read<Value>(
    key: string,
    schema: z.ZodType<Value>,
    mustExist?: () => Promise<boolean>,
  ) {
    try {
      const text = await load(key).catch(() => load(key));
      if (text === null && (await mustExist?.()) && !discarded.has(key)) throw new Error('Missing');
      const value = text === null ? undefined : schema.parse(JSON.parse(text));
      mark(key, false);
      return value;
    } catch {
      mark(key, true);
      return UNREADABLE;
    }
  }

  async function write(key: string, value: unknown): Promise<void> {
    const text = JSON.stringify(value);
    if (unreadable.has(key) || text.length > LONGEST_VALUE) throw new NotStored(key);
    await save(key, text);
    discarded.delete(key);
  }

  return {
    keys: store.keys,
    load,
    read,
    write,
    /** For a schema made by `pageSchemaOf`. */
    writePage: (key: string, content: unknown) => write(key, { version: SCHEMA_VERSION, content }),
    /** For when storage as a whole has failed, which says nothing of any one key. */
    forgetFailures: () => unanswered.clear(),
    markUnreadable: (key: string) => mark(key, true),

    /** For a key that is known to have been there. */
    markVanished(key: string) {
      unanswered.add(key);
      mark(key, true);
    },

    /** Only at the user's word: it writes over an unreadable key. */
    async replace(key: string, text: string): Promise<void> {
      await save(key, text);
      unanswered.delete(key);
      mark(key, false);
    },

    /** False while storage itself turns the read down, which unlike damage may pass. */
    answers: (key: string) =>
      load(key).then(
        () => true,
        () => false,
      ),

    /** Only for what the user has given up: it removes unreadable keys too. */
    async discard(key: string): Promise<void> {
      discarded.add(key);
      unanswered.delete(key);
      await save(key, null);
      mark(key, false);
    },
  };
}

export type CheckedStore = ReturnType<typeof createCheckedStore>;
