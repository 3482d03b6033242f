import type { Cover } from './cover';
import type { Heat } from './heat';
import type { Note } from './shift';
import type { Observation } from '../learning/observation';

/** A whole logbook, as a backup holds it. */
export interface Contents {
  cover: Cover;
  heats: Heat[];
  /** By the id of their import. */
  pastHeats: Map<string, Observation[]>;
  notes: Note[];
}

export const emptyContents = (cover: Cover): Contents => ({
  cover,
  heats: [],
  pastHeats: new Map(),
  notes: [],
});
