import { z } from 'zod';

import { draftSchema } from './draft';
import { identifier } from '../logbook/fields';

/** All that is typed and not yet saved. It survives a restart. */
export const typedFormsSchema = z.object({
  /** By converter. */
  drafts: z.record(identifier, draftSchema),
});

export type TypedForms = z.infer<typeof typedFormsSchema>;

export const NOTHING_TYPED: TypedForms = { drafts: {} };
