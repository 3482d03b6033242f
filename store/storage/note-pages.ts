import groupBy from 'lodash/groupBy';
import { z } from 'zod';

import { NotStored, pageSchemaOf, UNREADABLE, type CheckedStore } from './checked-store';
import { sectionKey } from './layout';
import { isDuring, noteSchema, type Note, type Shift } from '../logbook/shift';

export const notePageSchema = pageSchemaOf(z.array(noteSchema));

const monthOf = (time: string | number) => new Date(time).toISOString().slice(0, 7);

/** Handover notes, a month to a key. While that key is unreadable, a spare one takes new notes. */
export function notePages(store: CheckedStore, generation: number) {
  const prefix = `${sectionKey(generation, 'notes')}/`;
  const keysOf = (month: string) => [prefix + month, `${prefix}${month}/spare`];

  async function readable(keys: string[]) {
    const pages = await Promise.all(keys.map((key) => store.read(key, notePageSchema)));
    return pages.flatMap((page, i) =>
      page === UNREADABLE ? [] : { key: keys[i], notes: page ?? [] },
    );
  }

  const read = async (keys: string[]) => (await readable(keys)).flatMap(({ notes }) => notes);

  return {
    async during(shift: Shift): Promise<Note[]> {
      const months = new Set([monthOf(shift.start), monthOf(shift.end)]);
      return (await read([...months].flatMap(keysOf))).filter(({ at }) => isDuring(shift, at));
    },

    all: async () => read((await store.keys()).filter((key) => key.startsWith(prefix)).sort()),

    /** Each note replaces the one of the same time. An empty one only removes it. */
    async write(notes: Note[]): Promise<void> {
      for (const [month, changed] of Object.entries(groupBy(notes, ({ at }) => monthOf(at)))) {
        const isChanged = (note: Note) => changed.some(({ at }) => at === note.at);
        const pages = await readable(keysOf(month));
        // Once the spare is in use it stays so: iOS reports a key that it failed to read as missing.
        const page =
          pages.find((each) => each.notes.some(isChanged)) ??
          pages.find((each) => each.notes.length > 0) ??
          pages.at(0);
        if (!page) throw new NotStored(prefix + month);
        const others = page.notes.filter((note) => !isChanged(note));
        await store.writePage(page.key, [...others, ...changed.filter(({ text }) => text !== '')]);
      }
    },
  };
}
