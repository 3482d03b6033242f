import dayjs from 'dayjs';
import sumBy from 'lodash/sumBy';
import { z } from 'zod';

import { ageFields } from './age';
import { count, identifier, instant, shortText } from './fields';

/** The most that one logbook holds. The heats are twenty years of one converter. */
export const CAPACITY = { heats: 200_000, pastHeats: 200_000, imports: 500 };

export const FILE_NAME_LENGTH = 120;

const importSchema = z.object({
  id: identifier,
  name: z.string().max(FILE_NAME_LENGTH),
  at: instant,
  heats: count,
  /** It may be one that the plant has yet to add. */
  converterId: identifier,
  /** What the file called it. */
  converterName: shortText.optional(),
  /** Heats saved on this device with a higher number are newer, whatever its clock says. */
  afterNumber: count,
  newest: z.object(ageFields),
  /** Its heats are older than the restart of its converter's learning. */
  beforeRestart: z.boolean(),
});

export type HistoryImport = z.infer<typeof importSchema>;

/** What the logbook knows of itself. */
export const factsSchema = z.object({
  /** The highest heat number ever given, so that none is given twice. */
  lastNumber: count,
  imports: z.array(importSchema).max(CAPACITY.imports),
  lastExportAt: instant.nullable(),
  /** When the first heat that no export holds was changed. */
  unexportedSince: instant.nullable(),
});

export type Facts = z.infer<typeof factsSchema>;

export const pastHeatCount = ({ imports }: Facts): number => sumBy(imports, 'heats');

export const EXPORT_EVERY_DAYS = 7;

/** A time that far ahead was taken from a wrong clock, and may hide any age. */
export const isExportOverdue = ({ unexportedSince }: Facts, now: Date): boolean =>
  unexportedSince !== null &&
  Math.abs(dayjs(now).diff(unexportedSince, 'hour', true)) >= 24 * EXPORT_EVERY_DAYS;

export function withUnexported(facts: Facts, now: Date): Facts {
  const earlier = facts.unexportedSince !== null && dayjs(facts.unexportedSince).isBefore(now);
  return { ...facts, unexportedSince: earlier ? facts.unexportedSince : now.toISOString() };
}

export const teachingImports = ({ imports }: Facts, converterId: string): HistoryImport[] =>
  imports.filter((each) => each.converterId === converterId && !each.beforeRestart);
