import dayjs from 'dayjs';

import { DECIMAL_MARK, MOST_DECIMALS, writeNumber } from '@/store/formats/numbers';
import { writeTime } from '@/store/formats/times';
import type { Language } from '@/store/logbook/settings';
import { byField } from '@/store/model/by-field';
import { round } from '@/store/model/precision';
import { ALL_MEASURED, MEASURED } from '@/store/model/quantities';
import type { Range } from '@/store/model/range';

/** Stands for a figure that there is none of. */
export const NO_FIGURE = '–';

/** The same in both languages. */
export const UNITS = {
  hmMass: 't',
  hmTemp: '°C',
  hmC: '%',
  hmSi: '%',
  hmMn: '%',
  hmP: '%',
  hmS: '%',
  /** Of any material. */
  mass: 't',
  targetC: '%',
  targetT: '°C',
  tapWeight: 't',
  kilograms: 'kg',
  o2Volume: 'Nm³',
  counter: 'Nm³',
  ...byField(ALL_MEASURED, (quantity) => MEASURED[quantity].unit),
  capacity: 't',
  o2Flow: 'Nm³/min',
  limeCaO: '',
  /** Of any element or oxide. */
  content: '%',
  mgOAim: '%',
  extraSilica: 'kg/t',
  price: '',
  alpha: '',
  blowTimeMin: 'min',
  basicity: '',
  slagMass: 't',
  steelYield: 't',
  load: 't',
  biasC: '%',
  biasT: '°C',
};

export type Quantity = keyof typeof UNITS;

/** A field that is none of the above is a material's id. */
export const quantityOf = (field: string): Quantity =>
  field in UNITS ? (field as Quantity) : 'mass';

/** Of what is calculated. What was entered is shown with the decimals that it has. */
const DECIMALS: Partial<Record<Quantity, number>> = {
  o2Volume: 0,
  kilograms: 0,
  ...byField(ALL_MEASURED, (quantity) => MEASURED[quantity].decimals),
  blowTimeMin: 1,
  basicity: 2,
  slagMass: 1,
  steelYield: 1,
  load: 1,
  biasC: 3,
  biasT: 1,
};

/** Greek month names need the genitive, which dayjs lacks, so Greek dates are numeric. */
const DATE: Record<Language, string> = { en: 'D MMM YYYY', el: 'DD/MM/YYYY' };

export const withUnit = (figure: string, unit: string): string =>
  unit ? `${figure}\u00A0${unit}` : figure;

export function formatsFor(language: Language) {
  const number = (value: number, decimals?: number) => writeNumber(value, language, decimals);
  const signedNumber = (value: number, decimals?: number) =>
    ['−', '', '+'][1 + Math.sign(round(value, decimals ?? MOST_DECIMALS))] +
    number(Math.abs(value), decimals);
  const figure = (quantity: Quantity, value: number | undefined) =>
    value === undefined ? NO_FIGURE : number(value, DECIMALS[quantity]);
  const signed = (quantity: Quantity, value: number) => signedNumber(value, DECIMALS[quantity]);
  const date = (time: dayjs.ConfigType) => dayjs(time).format(DATE[language]);

  function ends(quantity: Quantity, { min, max }: Range): string {
    const decimals = DECIMALS[quantity] ?? 3;
    const spareDigit =
      decimals > 0 && [min, max].every((end) => number(end, decimals).endsWith('0'));
    return [min, max].map((end) => number(end, decimals - Number(spareDigit))).join('–');
  }

  return {
    decimalMark: DECIMAL_MARK[language],
    number,
    signedNumber,
    figure,
    signed,
    ends,
    /** The three above, with the unit. */
    amount: (quantity: Quantity, value: number | undefined) =>
      value === undefined ? NO_FIGURE : withUnit(figure(quantity, value), UNITS[quantity]),
    change: (quantity: Quantity, value: number) =>
      withUnit(signed(quantity, value), UNITS[quantity]),
    range: (quantity: Quantity, range: Range) => withUnit(ends(quantity, range), UNITS[quantity]),
    percent: (share: number | null) =>
      share === null ? NO_FIGURE : withUnit(number(100 * share, 0), '%'),
    date,
    time: writeTime,
    dateTime: (time: dayjs.ConfigType) => `${date(time)} ${writeTime(time)}`,
  };
}

/** "mn" as Mn. */
export const symbolOf = (element: string): string => element[0].toUpperCase() + element.slice(1);
