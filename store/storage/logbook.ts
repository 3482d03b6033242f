import groupBy from 'lodash/groupBy';

import { NotStored, refusedWrite, type CheckedStore, type WriteRefusal } from './checked-store';
import { createHeatPages } from './heat-pages';
import { heatQueries } from './heat-queries';
import { isRootKey, pageOf, parseKey } from './layout';
import { notePages } from './note-pages';
import { countHeat, totalOf, type HeatFilter } from './page-index';
import { pastPages } from './past-pages';
import { createQueue } from './queue';
import { blankRoot, COPIES, type Root } from './root';
import { discardAll, isStale, sweep } from './sweep';
import { typedFormsSlot } from './typed-forms';
import type { TypedForms } from '../formats/typed-forms';
import type { Contents } from '../logbook/contents';
import type { Header } from '../logbook/header';
import type { Heat } from '../logbook/heat';
import type { Outcome, Progress } from '../logbook/outcome';
import type { PastHeat } from '../logbook/past-heat';
import type { Note } from '../logbook/shift';

const sectionsOf = (store: CheckedStore, generation: number) => ({
  pages: createHeatPages(store, generation),
  past: pastPages(store, generation),
  notes: notePages(store, generation),
  typed: typedFormsSlot(store, generation),
});

interface Copies {
  keys: string[];
  retiredKeys: string[];
  /** Whether every copy holds the current root. Until then, nothing that an older one needs may go. */
  agreed: boolean;
}

/** For work that the next commit or the next start does again if it fails now. */
const leaveForLater = () => {};

export function createLogbook(store: CheckedStore, opened: Root, copies: Copies) {
  let root = opened;
  let sections = sectionsOf(store, root.generation);
  /** Whether a copy of the root may still hold a change that was refused. */
  let stray = false;
  const inTurn = createQueue();
  root.leftBehind.forEach(store.markUnreadable);

  async function writeCopies(value: Root) {
    copies.agreed = false;
    for (const key of copies.keys) await store.write(key, value);
    copies.agreed = true;
    stray = false;
  }

  async function takeBack() {
    if (stray) await writeCopies(root);
  }

  /** A change counts once every copy holds it, so that damage to one cannot take it away. */
  async function commit(changed: Root) {
    const next = { ...changed, sequence: root.sequence + 1 };
    try {
      await writeCopies(next);
    } catch (error) {
      stray = true;
      await takeBack().catch(leaveForLater);
      throw error;
    }
    if (next.generation !== root.generation) sections = sectionsOf(store, next.generation);
    root = next;
  }

  async function tidy(progress: Progress) {
    if (copies.agreed) await sweep(store, root, progress).catch(leaveForLater);
  }

  /** Moves the journal into the pages, once no copy of the root is older than they would be. */
  async function settle() {
    if (!copies.agreed) return;
    const journal = await sections.pages.settle(root.journal).catch(() => root.journal);
    root = { ...root, journal };
  }

  const transaction = {
    writeHeader: (header: Header) => commit({ ...root, header }),

    /** Stores a heat, or with null deletes it, in one write with the header. */
    async writeHeat(number: number, heat: Heat | null, header: Header): Promise<void> {
      const before = await heatQueries(sections.pages, root).numbered(number);
      const tallies = { ...root.tallies };
      if (before) countHeat(tallies, before, -1);
      if (heat) countHeat(tallies, heat, 1);
      const others = root.journal.filter((entry) => entry.number !== number);
      await commit({ ...root, header, tallies, journal: [...others, { number, heat }] });
    },

    writeNote: (note: Note) => sections.notes.write([note]),
    writeTyped: (forms: TypedForms) => sections.typed.write(forms),
    writePastHeats: (id: string, heats: PastHeat[], progress: Progress) =>
      sections.past.write(id, heats, progress),

    /** A root that was rebuilt only guesses at what is live, so nothing is cleared up under it. */
    async tidy(progress: Progress) {
      if (copies.retiredKeys.length < COPIES) await tidy(progress);
    },

    /** Writes the contents beside the live data, switches to them, and only then clears up. */
    async replaceAll({ header, heats, pastHeats, notes }: Contents, progress: Progress) {
      if (!copies.agreed) await writeCopies(root);
      await sweep(store, root, () => progress(0)).catch((cause: unknown) => {
        throw new NotStored('leftovers', { cause });
      });
      const generation = root.generation + 1;
      const staged = sectionsOf(store, generation);
      try {
        const byPage = groupBy(heats, ({ number }) => pageOf(number));
        const tallies = await staged.pages.fill(
          Object.keys(byPage).map(Number),
          (page) => byPage[page],
          (done) => progress(0.8 * done),
        );
        for (const [id, past] of pastHeats) await staged.past.write(id, past, () => progress(0.8));
        await staged.notes.write(notes);
        await commit({ ...blankRoot(header, generation, root.sequence), tallies });
      } finally {
        await tidy((done) => progress(0.8 + 0.2 * done));
      }
      await Promise.all(copies.retiredKeys.splice(0).map(store.discard)).catch(leaveForLater);
    },
  };

  return {
    header: () => root.header,
    reaches: (key: string) => parseKey(key).generation === root.generation && !isStale(key, root),
    count: (filter: Pick<HeatFilter, 'statuses' | 'converterId'> = {}) =>
      totalOf(root.tallies, filter),
    heats: () => heatQueries(sections.pages, root),
    past: (): Reading<typeof sections.past> => sections.past,
    notes: (): Reading<typeof sections.notes> => sections.notes,
    readTyped: () => sections.typed.read(),

    /** The only way to write. Transactions take turns; one that storage turns down is taken back and refused. */
    transact<Value, Refusal = never>(
      work: (writes: typeof transaction) => Promise<Outcome<Value, Refusal>>,
    ): Promise<Outcome<Value, Refusal | WriteRefusal>> {
      const outcome = inTurn(() => takeBack().then(() => work(transaction)));
      void inTurn(settle);
      return outcome.catch(refusedWrite);
    },

    /** For when storage is too full to take even an empty logbook's root. It cannot be taken back. */
    discardRecords: () =>
      inTurn(async () =>
        discardAll(
          store,
          (await store.keys()).filter((key) => !isRootKey(key)),
          () => {},
        ),
      ).catch(refusedWrite),

    /** Resolves once the transactions begun so far have ended. */
    idle: () => inTurn(async () => {}),
  };
}

type Reading<Section> = Omit<Section, 'write'>;

export type Logbook = ReturnType<typeof createLogbook>;

export type Transaction = Parameters<Parameters<Logbook['transact']>[0]>[0];
