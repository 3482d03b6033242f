import { z } from 'zod';

import { numberIn } from './fields';
import { DEFAULT_ALPHA } from '../learning/bias';
import { DEFAULT_PLANT, type Plant } from '../model/charge';
import { MODEL_IDS } from '../model/models';

export const LANGUAGES = ['en', 'el'] as const;

export type Language = (typeof LANGUAGES)[number];

export const SETTING_LIMITS = {
  capacity: { min: 50, max: 650 },
  o2Flow: { min: 100, max: 2000 },
  limeCaO: { min: 0.5, max: 1 },
  alpha: { min: 0.1, max: 0.5 },
};

export type NumberSetting = keyof typeof SETTING_LIMITS;

export const MOST_SHIFTS = 4;

export const plantSchema = z.object({
  capacity: numberIn(SETTING_LIMITS.capacity),
  o2Flow: numberIn(SETTING_LIMITS.o2Flow),
  limeCaO: numberIn(SETTING_LIMITS.limeCaO),
});

export const settingsSchema = plantSchema.extend({
  alpha: numberIn(SETTING_LIMITS.alpha),
  language: z.enum(LANGUAGES),
  model: z.enum(MODEL_IDS),
  /** Local times of day, as HH:mm. */
  shiftStarts: z
    .array(z.iso.time({ precision: -1 }))
    .min(1)
    .max(MOST_SHIFTS),
});

export type Settings = z.infer<typeof settingsSchema>;

export const defaultSettings = (language: Language): Settings => ({
  ...DEFAULT_PLANT,
  alpha: DEFAULT_ALPHA,
  language,
  model: 'balance',
  shiftStarts: ['06:00', '14:00', '22:00'],
});

export const plantOf = ({ capacity, o2Flow, limeCaO }: Plant): Plant => ({
  capacity,
  o2Flow,
  limeCaO,
});
