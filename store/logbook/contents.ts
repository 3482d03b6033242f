import { pastHeatCount } from './facts';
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

/** [bytes] About what one record takes when it is stored. Measured. */
const STORED_BYTES = { heat: 1500, pastHeat: 250 };

/** [bytes] */
export const roomNeeded = ({ heats, header }: Contents): number =>
  heats.length * STORED_BYTES.heat + pastHeatCount(header.facts) * STORED_BYTES.pastHeat;
