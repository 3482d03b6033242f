import { createInstance, type TFunction } from 'i18next';
import memoize from 'lodash/memoize';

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

/** A screen asks for a hundred fixed phrases, so each is looked up only once. */
function translatorFor(language: Language) {
  const translate = i18n.getFixedT(language) as (key: string, values?: object) => string;
  const phrase = memoize(translate);
  const t: typeof translate = (key, values) => (values ? translate(key, values) : phrase(key));
  return t as TFunction;
}

const wordsIn = (language: Language) => ({
  language,
  t: translatorFor(language),
  f: formatsFor(language),
});

/** For each language, `t` makes sentences and `f` makes figures and times. */
export const WORDS = { en: wordsIn('en'), el: wordsIn('el') };

export type Words = (typeof WORDS)[Language];
