import type { Overview } from './overview';
import type { Draft } from '../formats/draft';
import type { MeasurementForm } from '../formats/measurement-form';
import type { Learned } from '../learning/learn';
import type { Cover } from '../logbook/cover';
import type { Assessment } from '../logbook/new-heat';
import type { GradeCode } from '../model/grades';

export const LIST_STATUSES = {
  predicted: ['predicted'],
  measured: ['sound', 'outlier'],
  outlier: ['outlier'],
} as const;

export interface ListFilter {
  grade: GradeCode | 'all';
  status: keyof typeof LIST_STATUSES | 'all';
  search: string;
}

export const NO_FILTER: ListFilter = { grade: 'all', status: 'all', search: '' };

export interface TypedNote {
  text: string;
  fate: 'writing' | 'stored' | 'failed';
}

export type LongTask = 'reading' | 'exporting' | 'restoring' | 'importing' | 'deleting';

export interface AppState {
  phase: 'opening' | 'otherTab' | 'newerVersion' | 'storageFailed' | 'rootSilent' | 'ready';
  unreadableKeys: string[];
  /** What is stored, and what follows from it. A new overview tells screens to read again. */
  cover: Cover;
  overview: Overview;
  /** Null until it has first been worked out. */
  learned: Learned | null;
  /** The share that is done, while `learned` or the calibration is being worked out anew. */
  learning: number | null;

  draft: Draft;
  /** Until it is edited, the draft follows the last heat and is not stored. */
  draftEdited: boolean;
  /** For `draft` as it was then; `assessment` is null if it was invalid. */
  results: { draft: Draft; assessment: Assessment | null } | null;
  /** The draft before the last Apply, while that can be undone. */
  undo: Draft | null;

  /** Typed but not saved, by heat id. */
  measurementForms: Partial<Record<string, MeasurementForm>>;
  /** Handover notes as last typed, by their time. */
  typedNotes: Partial<Record<string, TypedNote>>;
  listFilter: ListFilter;
  progress: { task: LongTask; share: number } | null;
  /** From the moment that a restore or Delete all data is confirmed until it has ended. */
  replacing: boolean;
  /** How often one of them has replaced the logbook since the app started. */
  replacements: number;
  /** Likewise, how often a measurement was entered, corrected or deleted. */
  lessons: number;
}
