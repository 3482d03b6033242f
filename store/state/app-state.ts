import type { ConverterRecord, Overview } from './overview';
import type { Draft } from '../formats/draft';
import type { TypedForms } from '../formats/typed-forms';
import type { Learned } from '../learning/learn';
import { converterOf, type Header } from '../logbook/header';
import { WITH_MEASUREMENT } from '../logbook/heat';
import type { Assessment } from '../logbook/new-heat';
import type { OpenRefusal } from '../storage/open';

export const LIST_STATUSES = {
  predicted: ['predicted'],
  measured: WITH_MEASUREMENT,
  outlier: ['outlier'],
} as const;

export interface ListFilter {
  /** A code, or `all`. */
  grade: string;
  /** An id, or `all`. */
  converter: string;
  status: keyof typeof LIST_STATUSES | 'all';
  search: string;
}

export const NO_FILTER: ListFilter = { grade: 'all', converter: 'all', status: 'all', search: '' };

export interface TypedNote {
  text: string;
  fate: 'writing' | 'stored' | 'failed';
}

export type LongTask =
  'reading' | 'exporting' | 'restoring' | 'importing' | 'deleting' | 'upgrading';

export interface AppState {
  phase: 'opening' | 'otherTab' | 'upgrading' | OpenRefusal | 'ready';
  unreadableKeys: string[];
  /** In the automatic copy, while it is on offer. */
  heatsInCopy: number;
  /** What last failed in the background, or for want of room, and has not worked since. */
  troubles: Partial<Record<'storageFull' | 'copyFailed' | 'folderFailed', boolean>>;
  updateWaiting: boolean;
  /** What is stored, and what follows from it. A new overview tells screens to read again. */
  header: Header;
  overview: Overview;
  /** By converter, once it has been worked out. */
  learned: Partial<Record<string, Learned>>;
  /** The share that is done, while `learned` or the calibration is being worked out anew. */
  learning: number | null;

  /** By converter. The one that the screens show always has one. */
  drafts: Record<string, Draft>;
  /** For the draft as it was then; `assessment` is null if it was invalid. */
  results: { draft: Draft; assessment: Assessment | null } | null;
  /** The draft before the last Apply, while that can be undone. */
  undo: Draft | null;

  /** Typed but not saved, by `formKey`. */
  forms: TypedForms['forms'];
  /** Handover notes as last typed, by their time. */
  typedNotes: Partial<Record<string, TypedNote>>;
  listFilter: ListFilter;
  progress: { task: LongTask; share: number } | null;
  /** From the moment that a restore or Delete all data is confirmed until it has ended. */
  replacing: boolean;
  /** How often one of them has replaced the logbook since the app started. */
  replacements: number;
  /** Likewise, how often a measurement was entered, corrected or deleted. */
  measurementChanges: number;
}

export const draftOf = ({ drafts, header }: AppState): Draft => drafts[converterOf(header).id];

/** Without an id, of the converter that the screens show. */
export const recordOf = (
  { overview, header }: Pick<AppState, 'overview' | 'header'>,
  id?: string,
): ConverterRecord => overview.converters[converterOf(header, id).id];

export const learnedOf = ({ learned, header }: AppState) => learned[converterOf(header).id];
