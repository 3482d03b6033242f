import type { Header } from './header';
import type { Heat } from './heat';
import type { PastHeat } from './past-heat';
import type { Note } from './shift';

/** A whole logbook, as a backup holds it. */
export interface Contents {
  header: Header;
  heats: Heat[];
  /** By the id of their import. */
  pastHeats: Map<string, PastHeat[]>;
  notes: Note[];
}

export const emptyContents = (header: Header): Contents => ({
  header,
  heats: [],
  pastHeats: new Map(),
  notes: [],
});
