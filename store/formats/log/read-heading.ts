import compact from 'lodash/compact';
import uniq from 'lodash/uniq';

import { meaningName } from './headings';
import { LADLE_COLUMNS, meaningsFor, STANDARD_STOCK, type Stock } from './meanings';
import { plain, splitUnit } from './units';
import {
  ACTUAL,
  FILLER,
  NOT_REAL,
  NUMBERING,
  PART,
  QUANTITY_NAMES,
  SAMPLE_PLACES,
  SYNONYMS,
} from './vocabulary';
import { HEADING_LENGTH } from '../../logbook/last-log';
import { LANGUAGES } from '../../logbook/settings';
import { idsOf } from '../../model/materials';

// What a heading says, as plants write them in English or Greek.

const wordsOf = (text: string): string[] => text.match(/o2|\p{L}+|\d+/gu) ?? [];

const keyOf = (name: string) => wordsOf(plain(name)).join('');

function vocabularyOf(stock: Stock) {
  const names = new Map<string, string[]>();
  const add = (name: string, id: string) =>
    names.set(keyOf(name), uniq([...(names.get(keyOf(name)) ?? []), id]));
  for (const [quantity, spellings] of Object.entries(QUANTITY_NAMES)) {
    for (const [places, { [quantity]: id }] of SAMPLE_PLACES) {
      if (!id) continue;
      for (const name of spellings.split(', ')) {
        add(name, id);
        places
          .split(', ')
          .forEach((place) => [place + name, name + place].forEach((each) => add(each, id)));
      }
    }
  }
  for (const [id, others] of Object.entries(SYNONYMS))
    others.split(', ').forEach((name) => add(name, id));
  for (const { id } of meaningsFor(STANDARD_STOCK)) {
    [id, ...LANGUAGES.map((language) => meaningName(id, STANDARD_STOCK, language))].forEach(
      (name) => add(name, id),
    );
  }
  ['hm t', 'hot metal t'].forEach((name) => add(name, 'hmMass'));
  ['aluminium', LADLE_COLUMNS.al].forEach((id) => add('al', id));
  for (const { id, name } of [...stock.materials, ...stock.alloys])
    if (name) names.set(keyOf(name), [id]);
  names.delete('');
  return names;
}

export const unitInHeading = (heading: string) =>
  splitUnit(
    plain(
      heading
        .slice(0, HEADING_LENGTH)
        .replace(/_/g, ' ')
        .replace(/#/g, ' no ')
        .replace(/([a-z\d])([A-Z][a-z])/g, '$1 $2'),
    ),
  );

interface HeadingReading {
  /** A bare "C" may be the hot metal's, the bath's or the ladle's. */
  candidates: string[];

  /** It has words besides, which may change its meaning. */
  loose: boolean;
  /** It says that it is what really happened, or one of several parts. */
  mark?: 'actual' | 'part';
}

/** Of a heading that stands over others, and says only that they are planned. */
export function saysPlanned(heading: string): boolean {
  const words = wordsOf(plain(heading)).filter((word) => !FILLER.test(word));
  return words.length > 0 && words.every((word) => NOT_REAL.test(word));
}

export function headingReader(stock: Stock): (heading: string) => HeadingReading {
  const names = vocabularyOf(stock);
  const summed = [...idsOf(stock.materials), ...idsOf(stock.alloys)];
  const named = (words: string[]) =>
    names.get(words.join('')) ??
    names.get(words.filter((word) => !FILLER.test(word) && !ACTUAL.test(word)).join(''));
  const label = (words: string[]) =>
    named(words.filter((word) => !NUMBERING.test(word)))?.find((id) =>
      ['heat', 'converter', 'grade'].includes(id),
    );
  const material = (words: string[]) =>
    named(words)
      ?.filter((id) => summed.includes(id))
      .at(0);

  return (heading) => {
    const { rest } = unitInHeading(heading);
    const words = wordsOf(rest);
    const whole = names.get(words.join(''));
    if (!whole && words.some((word) => NOT_REAL.test(word)))
      return { candidates: [], loose: false };

    const exact = whole ?? named(words) ?? compact([label(words)]);
    if (exact.length > 0)
      return {
        candidates: exact,
        loose: false,
        mark: words.some((word) => ACTUAL.test(word)) ? 'actual' : undefined,
      };
    const part = material(words.filter((word) => !PART.test(word)));
    if (part) return { candidates: [part], loose: false, mark: 'part' };

    const unbracketed = named(
      wordsOf(rest.replace(/\(.*\)|\[.*\]/, '')).filter((word) => !/^\d+$/.test(word)),
    );
    const mentioned = [
      ...words.map((word, i) => [word, words[i + 1]]),
      ...words.map((word) => [word]),
    ].flatMap((some) => material(some) ?? []);
    return {
      candidates: unbracketed ?? (/scrap|σκραπ/.test(rest) ? ['scrap'] : mentioned.slice(0, 1)),
      loose: true,
    };
  };
}
