import { createDraftSlot } from './draft-slot';
import { createHeatPages } from './heat-pages';
import { heatQueries } from './heat-queries';
import { notePages } from './note-pages';
import { countHeat, totalOf } from './page-index';
import { pastPages } from './past-pages';
import { recoverRoot } from './recover';
import { blankRoot, COPIES, readRoots, type Root } from './root';
import { sweep } from './sweep';
import { NotStored, type Vault } from './vault';
import type { Contents } from '../logbook/contents';
import type { Cover } from '../logbook/cover';
import { STANDINGS, type Heat, type Standing } from '../logbook/heat';
import { accepted, refused, type Progress } from '../logbook/outcome';

const sectionsOf = (vault: Vault, generation: number) => ({
  pages: createHeatPages(vault, generation),
  past: pastPages(vault, generation),
  notes: notePages(vault, generation),
  draft: createDraftSlot(vault, generation),
});

interface Copies {
  keys: string[];
  retiredKeys: string[];
  /** Whether every copy holds the current root. Until then, nothing that an older one needs may go. */
  agreed: boolean;
}

/** For work that the next commit or the next start does again if it fails now. */
const leaveForLater = () => {};

/** Its callers make one change at a time. A change that throws `NotStored` is taken back. */
function createLogbook(vault: Vault, opened: Root, copies: Copies) {
  let root = opened;
  let sections = sectionsOf(vault, root.generation);
  /** Whether a copy of the root may still hold a change that was refused. */
  let stray = false;

  async function writeCopies(value: Root) {
    copies.agreed = false;
    for (const key of copies.keys) await vault.write(key, value);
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
    if (next.generation !== root.generation) sections = sectionsOf(vault, next.generation);
    root = next;
  }

  async function tidy(progress: Progress) {
    if (copies.agreed) await sweep(vault, root, progress).catch(leaveForLater);
  }

  return {
    cover: () => root.cover,
    count: (standings: readonly Standing[] = STANDINGS) => totalOf(root.tallies, standings),
    heats: () => heatQueries(sections.pages, root),
    past: () => sections.past,
    notes: () => sections.notes,
    draft: () => sections.draft,

    /** Comes before any other write, which a refused restore would otherwise sweep away. */
    takeBack,

    /** A root that was rebuilt only guesses at what is live, so nothing is cleared up under it. */
    tidy: async (progress: Progress) => {
      if (copies.retiredKeys.length < COPIES) await tidy(progress);
    },

    /** Moves the journal into the pages, once no copy of the root is older than they would be. */
    async settle(): Promise<void> {
      if (!copies.agreed) return;
      const journal = await sections.pages.settle(root.journal).catch(() => root.journal);
      root = { ...root, journal };
    },

    writeCover: (cover: Cover) => commit({ ...root, cover }),

    /** Stores a heat, or with null deletes it, in one write with the cover. */
    async writeHeat(number: number, heat: Heat | null, cover: Cover): Promise<void> {
      const before = await heatQueries(sections.pages, root).numbered(number);
      const tallies = { ...root.tallies };
      if (before) countHeat(tallies, before, -1);
      if (heat) countHeat(tallies, heat, 1);
      const others = root.journal.filter((entry) => entry.number !== number);
      await commit({ ...root, cover, tallies, journal: [...others, { number, heat }] });
    },

    /** Writes the contents beside the live data, switches to them, and only then clears up. */
    async replaceAll({ cover, heats, pastHeats, notes }: Contents, progress: Progress) {
      if (!copies.agreed) await writeCopies(root);
      await sweep(vault, root, () => progress(0)).catch((cause: unknown) => {
        throw new NotStored('leftovers', { cause });
      });
      const generation = root.generation + 1;
      const staged = sectionsOf(vault, generation);
      try {
        const tallies = await staged.pages.fill(heats, (done) => progress(0.8 * done));
        for (const [id, past] of pastHeats) await staged.past.write(id, past, () => progress(0.8));
        await staged.notes.write(notes);
        await commit({ ...blankRoot(cover, generation, root.sequence), tallies });
      } finally {
        await tidy((done) => progress(0.8 + 0.2 * done));
      }
      await Promise.all(copies.retiredKeys.splice(0).map(vault.discard)).catch(leaveForLater);
    },
  };
}

export type Logbook = ReturnType<typeof createLogbook>;

/**
 * Opening writes nothing. `blank` is the cover for a device that has none. A rebuilt root loses the
 * settings for good, so one that merely does not answer is given up only if the user insists.
 */
export async function openLogbook(vault: Vault, blank: Cover, now: Date, insist: boolean) {
  const roots = await readRoots(vault);
  if (!roots.ok) return roots;
  const { newest, ...copies } = roots.value;
  const silent = (await Promise.all(copies.retiredKeys.map(vault.answers))).includes(false);
  if (!newest && silent && !insist) return refused('rootSilent');
  return accepted(createLogbook(vault, newest ?? (await recoverRoot(vault, blank, now)), copies));
}
