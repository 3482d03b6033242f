import { createInstance } from 'i18next';

import type { Language } from '@/store/logbook/settings';

import { el } from './el';
import { en } from './en';
import { formatsFor } from './format';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation: en }, el: { translation: el } },
  initAsync: false,
  // Screens show text as text, and the printed report escapes all that it is given.
  interpolation: { escapeValue: false },
});

const wordsIn = (language: Language) => ({
  language,
  t: i18n.getFixedT(language),
  f: formatsFor(language),
});

/** For each language, `t` makes sentences and `f` makes figures and times. */
export const WORDS = { en: wordsIn('en'), el: wordsIn('el') };

export type Words = (typeof WORDS)[Language];
