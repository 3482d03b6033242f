import groupBy from 'lodash/groupBy';
import { z } from 'zod';

import { sectionKey } from './layout';
import { UNREADABLE, type Vault } from './vault';
import { isDuring, noteSchema, type Note, type Shift } from '../logbook/shift';

const pageSchema = z.array(noteSchema);

/** Handover notes, a month to a key. */
export function notePages(vault: Vault, generation: number) {
  const prefix = `${sectionKey(generation, 'notes')}/`;
  const keyOf = (time: string | number) => prefix + new Date(time).toISOString().slice(0, 7);

  async function read(keys: Iterable<string>): Promise<Note[]> {
    const pages = await Promise.all([...keys].map((key) => vault.read(key, pageSchema)));
    return pages.flatMap((page) => (page === UNREADABLE ? [] : (page ?? [])));
  }

  return {
    async during(shift: Shift): Promise<Note[]> {
      const notes = await read(new Set([keyOf(shift.start), keyOf(shift.end)]));
      return notes.filter(({ at }) => isDuring(shift, at));
    },

    all: async () => read((await vault.keys()).filter((key) => key.startsWith(prefix)).sort()),

    /** Each note replaces the one of the same time. An empty one only removes it. */
    async write(notes: Note[]): Promise<void> {
      for (const [key, changed] of Object.entries(groupBy(notes, ({ at }) => keyOf(at)))) {
        const others = (await read([key])).filter((note) =>
          changed.every(({ at }) => at !== note.at),
        );
        await vault.write(key, [...others, ...changed.filter(({ text }) => text !== '')]);
      }
    },
  };
}
