/** What a figure per tonne, or a share, is taken of. */
export type Basis = 'charge' | 'hotMetal' | 'steel';

/** How units are written, in a heading or after a number. The first that matches counts. */
const SPELLINGS = {
  'Nm³/t': /n?m[3\uFFFD]?\s*(\/|per)\s*(t\w*|τ[α-ω]*)/,
  'kg/t': /(kg|κιλα)\s*(\/|per|ανα)\s*(t\w*|τ[α-ω]*)|kg[\s·.*]+t\b(\^?[-−]1)?/,
  '‰': /‰/,
  '0.001 %': /[x×]?\s*(0[.,]001|10\^?[-−]3|1\/1000)\s*%|%\s*[x×*]\s*1000/,
  '0.01 %': /[x×]?\s*(0[.,]01|10\^?[-−]2|1\/100)\s*%|%\s*[x×*]\s*100|\b(points|pts)\b/,
  ppm: /\bppm\b/,
  '%': /(\b(wt|mass)\.?\s*)?%|\b(pct|percent|percentage|ratio|share)\b|ποσοστο/,
  '°F': /(°|\uFFFD|\bdeg\.?)\s*f\b|\(f\)/,
  '°C': /(°|\uFFFD|ο|\bo|\bdeg(rees|\.)?)\s*c\b|\bcelsius\b|(?<=\S\s*)\(c\)/,
  K: /[([]k[)\]]|^k$/,
  'Nm³': /\bn?m[3\uFFFD]n?|\bnm\b/,
  kg: /\b(kgs?|kilos?|kilograms?)\b|κιλα/,
  t: /\b(tonnes?|tons?|mt)\b|τονοι|τον\.|(?<=\S\s*)([([](t|τ|tn|τον)\.?[)\]]|[,/]\s*t$)/,
};

export type Spelling = keyof typeof SPELLINGS;

interface Conversion {
  written: Spelling | null;
  /** To t, %, °C or Nm³; with `of`, for each tonne of that. */
  factor: number;
  zero?: number;
  of?: Basis;
}

const CONVERSIONS = {
  t: { written: 't', factor: 1 },
  kg: { written: 'kg', factor: 1e-3 },
  kgPerCharge: { written: 'kg/t', factor: 1e-3, of: 'charge' },
  kgPerHotMetal: { written: 'kg/t', factor: 1e-3, of: 'hotMetal' },
  kgPerSteel: { written: 'kg/t', factor: 1e-3, of: 'steel' },
  percentOfCharge: { written: '%', factor: 0.01, of: 'charge' },
  percentOfHotMetal: { written: '%', factor: 0.01, of: 'hotMetal' },
  fractionOfCharge: { written: null, factor: 1, of: 'charge' },
  percent: { written: '%', factor: 1 },
  perMille: { written: '‰', factor: 0.1 },
  points: { written: '0.01 %', factor: 0.01 },
  thousandths: { written: '0.001 %', factor: 1e-3 },
  ppm: { written: 'ppm', factor: 1e-4 },
  fraction: { written: null, factor: 100 },
  celsius: { written: '°C', factor: 1 },
  fahrenheit: { written: '°F', factor: 5 / 9, zero: 32 },
  kelvin: { written: 'K', factor: 1, zero: 273.15 },
  nm3: { written: 'Nm³', factor: 1 },
  thousandNm3: { written: null, factor: 1000 },
  nm3PerCharge: { written: 'Nm³/t', factor: 1, of: 'charge' },
  nm3PerHotMetal: { written: 'Nm³/t', factor: 1, of: 'hotMetal' },
  nm3PerSteel: { written: 'Nm³/t', factor: 1, of: 'steel' },
  dayFirst: { written: null, factor: 1 },
  monthFirst: { written: null, factor: 1 },
  none: { written: null, factor: 1 },
} satisfies Record<string, Conversion>;

export type Unit = keyof typeof CONVERSIONS;

export const LOG_UNITS: Record<Unit, Conversion> = CONVERSIONS;

/** Without case or accents. */
export const plain = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ς/g, 'σ');

/** Takes the unit out of a plain text. */
export function splitUnit(text: string): { written?: Spelling; rest: string } {
  const written = (Object.keys(SPELLINGS) as Spelling[]).find((each) => SPELLINGS[each].test(text));
  return { written, rest: written ? text.replace(SPELLINGS[written], ' ') : text };
}

/** The unit that a text is, with nothing else in it. */
export function unitSpelt(text: string): Spelling | undefined {
  const { written, rest } = splitUnit(
    `- (${plain(text.slice(0, 20))
      .replace(/[()[\]]/g, '')
      .trim()})`,
  );
  return /[\wα-ω]/.test(rest) ? undefined : written;
}
