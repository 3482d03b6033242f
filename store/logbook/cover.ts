import sumBy from 'lodash/sumBy';
import { z } from 'zod';

import { calibrationSchema, chargeFields, count, identifier, instant } from './fields';
import { defaultSettings, settingsSchema, type Language } from './settings';
import type { ModelChoice } from '../model/models';

/** The most that one logbook holds: twenty years of one converter. */
export const CAPACITY = { heats: 200_000, pastHeats: 200_000, imports: 500, resets: 500 };

export const FILE_NAME_LENGTH = 120;

/** A line drawn under the heats saved so far. */
const markerSchema = z.object({ at: instant, afterNumber: count });

export type Marker = z.infer<typeof markerSchema>;

const importSchema = z.object({
  id: identifier,
  name: z.string().max(FILE_NAME_LENGTH),
  at: instant,
  heats: count,
});

export type HistoryImport = z.infer<typeof importSchema>;

/** All that the logbook holds once, rather than for each heat. */
export const coverSchema = z.object({
  settings: settingsSchema,
  /** The highest heat number ever given, so that none is given twice. */
  lastNumber: count,
  /** Resets of the bias memory, oldest first. */
  resets: z.array(markerSchema).max(CAPACITY.resets),
  /** Always fitted to the model in `settings`. */
  calibration: z
    .object({
      fit: calibrationSchema,
      fittedAt: instant,
      heats: count,
      typical: z.object(chargeFields),
      /** Measurements until the next fit. */
      refitIn: count,
    })
    .nullable(),
  /** Calibration and plant history learn only from what came after this. */
  restart: markerSchema.nullable(),
  imports: z.array(importSchema).max(CAPACITY.imports),
  lastExportAt: instant.nullable(),
  /** When the first heat that no export holds was changed. */
  unexportedSince: instant.nullable(),
});

export type Cover = z.infer<typeof coverSchema>;

export const blankCover = (language: Language): Cover => ({
  settings: defaultSettings(language),
  lastNumber: 0,
  resets: [],
  calibration: null,
  restart: null,
  imports: [],
  lastExportAt: null,
  unexportedSince: null,
});

export const choiceOf = ({ settings, calibration }: Cover): ModelChoice => ({
  model: settings.model,
  calibration: calibration?.fit ?? null,
});

export const markerAt = (cover: Cover, now: Date): Marker => ({
  at: now.toISOString(),
  afterNumber: cover.lastNumber,
});

export const withMemoryReset = (cover: Cover, now: Date): Cover => ({
  ...cover,
  resets: [...cover.resets, markerAt(cover, now)].slice(-CAPACITY.resets),
});

export const pastHeatCount = (cover: Cover): number => sumBy(cover.imports, 'heats');

export const EXPORT_EVERY_DAYS = 7;

export const isExportOverdue = ({ unexportedSince }: Cover, now: Date): boolean =>
  unexportedSince !== null &&
  now.getTime() - Date.parse(unexportedSince) >= EXPORT_EVERY_DAYS * 24 * 3_600_000;

export const withUnexported = (cover: Cover, now: Date): Cover => ({
  ...cover,
  unexportedSince: cover.unexportedSince ?? now.toISOString(),
});
