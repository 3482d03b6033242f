import { z } from 'zod';

import { identifier, shortText } from './fields';

/** What Excel saves text in, by the script of the computer. */
export const ENCODINGS = [
  'utf-8',
  'windows-1253',
  'windows-1252',
  'windows-1250',
  'windows-1251',
  'windows-1254',
  'utf-16le',
] as const;

export type Encoding = (typeof ENCODINGS)[number];

export const HEADING_LENGTH = 100;

/** How the last imported file was read, for next month's. */
export const lastLogSchema = z.object({
  encoding: z.enum(ENCODINGS),
  columns: z.array(
    z.object({
      heading: z.string().max(HEADING_LENGTH),
      meaning: identifier.nullable(),
      unit: identifier,
    }),
  ),
  constants: z.record(identifier, shortText),
});

export type LastLog = z.infer<typeof lastLogSchema>;
