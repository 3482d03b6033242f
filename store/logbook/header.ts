import { z } from 'zod';

import { converterSchema, FIRST_CONVERTER, type Converter, type Marker } from './converter';
import { factsSchema, type Facts } from './facts';
import { defaultSettings, settingsSchema, type Language, type Settings } from './settings';
import { withId } from '../model/materials';
import type { Conditions, ModelChoice } from '../model/models';
import type { Bath } from '../model/quantities';

/** All that the logbook holds once, rather than for each heat. */
export const headerSchema = z.object({
  settings: settingsSchema,
  converters: z.array(converterSchema).min(1),
  facts: factsSchema,
});

export type Header = z.infer<typeof headerSchema>;

export const blankHeader = (language: Language): Header => ({
  settings: defaultSettings(language),
  converters: [FIRST_CONVERTER],
  facts: { lastNumber: 0, imports: [], lastExportAt: null, unexportedSince: null },
});

/** Without an id, the one that the screens show. */
export const converterOf = (
  { converters, settings }: Header,
  id = settings.converterId,
): Converter => withId(converters, id) ?? converters[0];

export const withConverter = (
  header: Header,
  change: (converter: Converter) => Converter,
  id = converterOf(header).id,
): Header => ({
  ...header,
  converters: header.converters.map((each) => (each.id === id ? change(each) : each)),
});

export const withSettings = (header: Header, changes: Partial<Settings>): Header => ({
  ...header,
  settings: { ...header.settings, ...changes },
});

export const withFacts = (header: Header, changes: Partial<Facts>): Header => ({
  ...header,
  facts: { ...header.facts, ...changes },
});

export const markerAt = ({ facts }: Header, now: Date): Marker => ({
  at: now.toISOString(),
  afterNumber: facts.lastNumber,
});

export function choiceOf(header: Header, converter = converterOf(header)): ModelChoice {
  const { model } = header.settings;
  return { model, calibration: converter.calibrations[model]?.fit ?? null };
}

export function conditionsOf(
  header: Header,
  bias: Bath,
  converter = converterOf(header),
): Conditions {
  const { capacity, o2Flow, chemistry } = converter;
  return {
    ...choiceOf(header, converter),
    plant: { capacity, o2Flow, ...header.settings.practice },
    bias,
    chemistry,
  };
}
