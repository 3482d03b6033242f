import { z } from 'zod';

import { draftSchema } from './draft';
import { identifier } from '../logbook/fields';
import type { Heat } from '../logbook/heat';

/** All that is typed and not yet saved. It survives a restart. */
export const typedFormsSchema = z.object({
  /** By converter. */
  drafts: z.record(identifier, draftSchema),
  /** A saved heat's forms, by `formKey`. */
  forms: z.record(z.string(), z.record(z.string(), z.string())),
});

export type TypedForms = z.infer<typeof typedFormsSchema>;

export const NOTHING_TYPED: TypedForms = { drafts: {}, forms: {} };

export type FormName = 'measure' | 'correct' | 'reading' | 'reblow' | 'charge' | 'tap' | 'ladle';

/** What is typed belongs to one step of the heat, and does not come back at a later one. A tap's weights outlast further samples. */
export const formKey = ({ id, events }: Heat, form: FormName): string =>
  `${id}/${form === 'tap' ? 0 : events.length}/${form}`;

/** A change to what is on record goes when its screen is left, so that none is saved by accident later. */
export const lastsBeyondScreen = (key: string): boolean => !/\/(correct|charge)$/.test(key);
