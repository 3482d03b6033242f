import isEqual from 'lodash/isEqual';

import { UNITS_OF } from './meanings';
import { plain, type Unit } from './units';
import { within } from '../../model/range';

const MONTHS = [
  'jan|ιαν',
  'feb|φεβ',
  'mar|μαρ',
  'apr|απρ',
  'may|μαι',
  'jun|ιουν',
  'jul|ιουλ',
  'aug|αυγ',
  'sep|σεπ',
  'oct|οκτ',
  'nov|νοε',
  'dec|δεκ',
].map((names) => new RegExp(names));

const CLOCK =
  /t?(\d{1,2}):([0-5]\d)(?::\d\d(?:[.,]\d+)?)?\s*(?:([apπμ])\.?[mμ]\.?)?\s*(?:z|[+-]\d\d:?\d\d$)?/;

/** A spreadsheet counts days from the end of 1899. These are the years 1982 to 2091. */
const SERIAL = /^([3-6]\d{4})(?:[.,](\d+))?$/;

const MINUTES_A_DAY = 24 * 60;

/** What a cell tells of a time on the plant's own clock. */
export interface CellDate {
  day?: Date;
  minutes?: number;
}

function dayOf(year: number, month: number, day: number): Date | undefined {
  const date = new Date(year < 100 ? 2000 + year : year, month - 1, day);
  const real = date.getMonth() === month - 1 && date.getDate() === day;
  return real && within(date.getFullYear(), { min: 1950, max: 2200 }) ? date : undefined;
}

function dayIn(text: string, monthFirst: boolean): Date | undefined {
  const digits = /^\s*(\d{4})(\d\d)(\d\d)\s*$/.exec(text)?.slice(1) ?? text.match(/\d+/g) ?? [];
  const [first, second, third] = digits.map(Number);
  const yearFirst = digits[0]?.length === 4;
  if (digits.length === 2) {
    const month = 1 + MONTHS.findIndex((name) => name.test(text));
    return yearFirst ? dayOf(first, month, second) : dayOf(second, month, first);
  }
  if (digits.length !== 3) return undefined;
  if (yearFirst) return dayOf(first, second, third);
  return monthFirst ? dayOf(third, first, second) : dayOf(third, second, first);
}

export function cellDate(cell: string, unit: Unit): CellDate {
  const text = /^[\d\s:./-]{0,40}$/.test(cell) ? cell : plain(cell.slice(0, 60));
  const [, serial, fraction] = SERIAL.exec(text) ?? [];
  if (serial) {
    return {
      day: new Date(1899, 11, 30 + Number(serial)),
      minutes: fraction ? Math.round(Number(`0.${fraction}`) * MINUTES_A_DAY) : undefined,
    };
  }
  const [clock = '', hours, minutes, half] = CLOCK.exec(text) ?? [];
  const hour = half ? (Number(hours) % 12) + ('pμ'.includes(half) ? 12 : 0) : Number(hours);
  return {
    day: dayIn(text.replace(clock, ' '), unit === 'monthFirst'),
    minutes: hour <= 24 ? 60 * hour + Number(minutes) : undefined,
  };
}

/**
 * The order that reads more of the cells, or else makes a run of days of what the other would
 * scatter over months. Null if the cells read differently and neither is better.
 */
export function dateOrderOf(cells: string[]): Unit | null {
  const [dayFirst, monthFirst] = UNITS_OF.date.map((unit) =>
    cells.flatMap((cell) => cellDate(cell, unit).day?.getTime() ?? []),
  );
  if (isEqual(dayFirst, monthFirst)) return 'dayFirst';
  const span = (times: number[]) => Math.max(...times) - Math.min(...times);
  const lead =
    dayFirst.length - monthFirst.length ||
    Number(span(monthFirst) > 5 * span(dayFirst)) - Number(span(dayFirst) > 5 * span(monthFirst));
  return lead === 0 ? null : lead > 0 ? 'dayFirst' : 'monthFirst';
}
