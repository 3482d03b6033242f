// The words of headings, as plants write them in English and Greek.

import { LAB_COLUMNS, LADLE_COLUMNS } from './meanings';

export const SYNONYMS = {
  heat: 'melt, cast, charge no, blow no, plant number, χύτευσης, χύτευσης εργοστασίου',
  date: 'day, date time, date and time, timestamp, tap time, start, start time, ημερομηνία, ημ νία, ημερομηνία ώρα',
  converter: 'conv, vessel, furnace, bof, ld, μεταλλάκτη, μετατροπέας',
  grade: 'grade code, steel grade, quality, ποιότητα χάλυβα',
  hmMass: 'hm, χυτοσιδήρου',
  scrap:
    'hms, shred, shredded, returns, skull, skulls, crops, επιστροφές, turnings, bundles, παλαιοσίδηρος',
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

export const QUANTITY_NAMES = {
  t: 't, temp, temperature, θερμοκρασία',
  c: 'c, carbon, άνθρακας',
  si: 'si, silicon, πυρίτιο',
  mn: 'mn, manganese, μαγγάνιο',
  p: 'p, phosphorus, φώσφορος',
  s: 's, sulphur, sulfur, θείο',
};

/** Where a sample may be from, with the meaning that this gives each quantity. */
export const SAMPLE_PLACES: [words: string, meanings: Partial<Record<string, string>>][] = [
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
export const NOT_REAL =
  /^(plan|planned|aim|aimed|target|targeted|tgt|set|setpoint|sp|calc|calculated|pred|predicted|model|forecast|expected|advised|recommended|rec|req|est|estimated?|theor.*|sched.*|proposed|suggested|preset|prescribed|desired|ordered|budget|θεωρητ.*|επιθυμ.*|εκτιμ.*|προτειν.*|required|nominal|min|max|spec|limit|error|deviation|diff|στοχ.*|προβλε.*|σφαλμα|υπολογ.*|προγραμμ.*|σχεδι.*)$/;

export const ACTUAL =
  /^(actuals?|act|real|achieved|measured|charged|added|blown|used|πραγματικ.*)$/;

/** After the name of a heat, a converter or a grade. */
export const NUMBERING = /^(no|nr|num|number|id|name|code|αρ|αριθμοσ|κωδικοσ)$/;

export const FILLER =
  /^(total|values?|weight|wt|mass|volume|vol|amount|content|addition|consumption|liquid|in|of|at|the|συνολ.*|βαροσ|μαζα|ογκοσ|υγρο[συ])$/;

/** Tells one of several columns of a material from the others. */
export const PART =
  /^(\d+|i+|st|nd|rd|th|heavy|medium|light|home|return|own|bought|purchased|internal|external|βαρυ|ελαφρυ)$/;
