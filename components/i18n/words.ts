import { createInstance, type TFunction } from 'i18next';
import memoize from 'lodash/memoize';

import type { Language } from '@/store/logbook/settings';

import { el } from './el';
import { en } from './en';
import { formatsFor } from './format';
import { thresholdsIn } from './thresholds';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

function wordsIn(language: Language) {
  const f = formatsFor(language);
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: { [language]: { translation: { en, el }[language] } },
    initAsync: false,
    // Screens show text as text, and the printed report escapes all that it is given.
    interpolation: { escapeValue: false, defaultVariables: thresholdsIn(f) },
  });

  // A screen asks for a hundred fixed phrases, so each is looked up only once.
  const translate = i18n.getFixedT(language) as (key: string, values?: object) => string;
  const phrase = memoize(translate);
  const t: typeof translate = (key, values) => (values ? translate(key, values) : phrase(key));
  return { language, f, t: t as TFunction };
}

/** For each language, `t` makes sentences and `f` makes figures and times. */
export const WORDS = { en: wordsIn('en'), el: wordsIn('el') };

export type Words = (typeof WORDS)[Language];
