import uniq from 'lodash/uniq';

import { meaningName } from './headings';
import { LAB_COLUMNS, LADLE_COLUMNS, meaningsFor, STANDARD_STOCK, type Stock } from './meanings';
import { plain, splitUnit } from './units';
import { HEADING_LENGTH } from '../../logbook/last-log';
import { LANGUAGES } from '../../logbook/settings';
import { idsOf } from '../../model/materials';

// What a heading says, as plants write them in English or Greek.

const SYNONYMS = {
  heat: 'heat no, heat nr, heat number, heat id, melt, melt no, cast no, blow no, plant number, αρ χύτευσης, αριθμός χύτευσης, αρ χύτευσης εργοστασίου',
  date: 'day, date time, date and time, timestamp, tap time, tap date, blow date, heat date, start, start time, ημερομηνία, ημ νία, ημερομηνία ώρα, ημερομηνία και ώρα',
  converter:
    'converter no, converter id, converter number, conv, vessel, vessel no, furnace, furnace no, bof, bof no, ld',
  grade: 'grade code, steel grade, quality, ποιότητα χάλυβα',
  hmMass: 'hm, χυτοσιδήρου',
  scrap: 'hms, shredded, turnings, bundles, παλαιοσίδηρος',
  lime: 'burnt lime, quicklime, ασβέστης',
  dolomite: 'burnt dolomite, dolime, dolo, dolomitic lime',
  ore: 'pellets, μετάλλευμα',
  rawDolomite: 'dolomite raw, ακατέργαστος δολομίτης',
  coal: 'coke, anthracite, κάρβουνο',
  magnesite: 'magnesia',
  o2Volume: 'o2, οξυγόνου',
  steel: 'steel tapped, tapped, tap weight, steel cast, χάλυβα',
  siMn: 'fesimn, silicomanganese',
  feSi: 'ferrosilicon, fesi75',
  feMn: 'ferromanganese, hc femn, femn hc',
  feMnMediumC: 'mc femn, femn mc',
  carburiser: 'carburizer, recarburiser, recarburizer',
  aluminium: 'aluminum',
};

const QUANTITIES = {
  t: 't, temp, temperature, θερμοκρασία',
  c: 'c, carbon, άνθρακας',
  si: 'si, silicon, πυρίτιο',
  mn: 'mn, manganese, μαγγάνιο',
  p: 'p, phosphorus, φώσφορος',
  s: 's, sulphur, sulfur, θείο',
};

/** Where a sample may be from, with the meaning that this gives each quantity. */
const PLACES: [words: string, meanings: Partial<Record<string, string>>][] = [
  [
    'hm, hot metal, iron, χυτοσιδήρου, χυτοσίδηρος',
    { t: 'hmTemp', c: 'hmC', si: 'hmSi', mn: 'hmMn', p: 'hmP', s: 'hmS' },
  ],
  [
    'end, end point, final, tap, tapping, turndown, td, eob, bath, sublance, measured, τελικός, τελική, τελικό, απόχυσης, λουτρού',
    { t: 't', c: 'c', ...LAB_COLUMNS },
  ],
  ['ladle, product, κάδου', LADLE_COLUMNS],
];

/** Of a value that was wanted or worked out, and not what happened. */
const NOT_REAL =
  /^(plan|planned|aim|aimed|target|targeted|tgt|set|setpoint|sp|calc|calculated|pred|predicted|model|forecast|expected|advised|recommended|required|nominal|min|max|spec|limit|error|deviation|diff|στοχ.*|προβλε.*|σφαλμα|υπολογ.*|προγραμμ.*|σχεδι.*)$/;

const FILLER =
  /^(actual|act|real|total|weight|wt|mass|volume|vol|amount|content|charged|added|addition|blown|used|consumption|liquid|in|of|at|the|πραγματικ.*|συνολ.*|βαροσ|μαζα|ογκοσ|υγρο[συ])$/;

/** Tells one of several columns of a material from the others. */
const PART =
  /^(\d+|[a-z]|i+|st|nd|rd|th|batch|bin|bucket|box|heavy|medium|light|home|return|own|bought|purchased|internal|external|βαρυ|ελαφρυ)$/;

const wordsOf = (text: string): string[] => text.match(/o2|\p{L}+|\d+/gu) ?? [];

const keyOf = (name: string) => wordsOf(plain(name)).join('');

function vocabularyOf(stock: Stock) {
  const names = new Map<string, string[]>();
  const add = (name: string, id: string) =>
    names.set(keyOf(name), uniq([...(names.get(keyOf(name)) ?? []), id]));
  for (const [quantity, spellings] of Object.entries(QUANTITIES)) {
    for (const [places, { [quantity]: id }] of PLACES) {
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
        .replace(/([a-z\d])([A-Z][a-z])/g, '$1 $2'),
    ),
  );

interface HeadingReading {
  /** A bare "C" may be the hot metal's, the bath's or the ladle's. */
  candidates: string[];

  /** It has words besides, which may change its meaning. */
  loose: boolean;
}

export function headingReader(stock: Stock): (heading: string) => HeadingReading {
  const names = vocabularyOf(stock);
  const summed = [...idsOf(stock.materials), ...idsOf(stock.alloys)];
  const named = (words: string[]) =>
    names.get(words.join('')) ?? names.get(words.filter((word) => !FILLER.test(word)).join(''));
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

    const part = material(words.filter((word) => !PART.test(word)));
    const exact = whole ?? named(words) ?? (part && [part]);
    if (exact) return { candidates: exact, loose: false };

    const unbracketed = named(
      wordsOf(rest.replace(/\(.*\)|\[.*\]/, '')).filter((word) => !/^\d+$/.test(word)),
    );
    const mentioned = [
      ...words.map((word, i) => [word, words[i + 1]]),
      ...words.map((word) => [word]),
    ].flatMap((some) => material(some) ?? []);
    return { candidates: unbracketed ?? mentioned.slice(0, 1), loose: true };
  };
}
