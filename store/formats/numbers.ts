import { LARGEST_NUMBER } from '../logbook/fields';
import type { Language } from '../logbook/settings';
import { round } from '../model/precision';
import { within, type Range } from '../model/range';

export const DECIMAL_MARK: Record<Language, string> = { en: '.', el: ',' };

const LONGEST_NUMBER = 24;

/** Digits past these are dropped, so a value is either on a limit or clearly off it. */
export const MOST_DECIMALS = 6;

/** Digits with at most one comma or point. Anything else, such as "" or "1e9", is NaN. */
export function parseNumber(text: string): number {
  const typed = text.trim();
  if (typed.length > LONGEST_NUMBER || !/^-?(\d+([.,]\d*)?|[.,]\d+)$/.test(typed)) return NaN;
  const value = round(Number(typed.replace(',', '.')), MOST_DECIMALS);
  return Math.abs(value) > LARGEST_NUMBER ? NaN : value;
}

/** What is wrong with a typed number, with the range that it must be in. */
export interface NumberProblem {
  kind: 'empty' | 'notANumber' | 'outOfRange';
  range: Range;
}

export function numberProblem(text: string, range: Range): NumberProblem | null {
  const value = parseNumber(text);
  if (within(value, range)) return null;
  if (text.trim() === '') return { kind: 'empty', range };
  return { kind: Number.isNaN(value) ? 'notANumber' : 'outOfRange', range };
}

/** Never grouped, so that it reads back the same. Without `decimals`, as few as it needs. */
export function writeNumber(value: number, language: Language, decimals?: number): string {
  const digits =
    decimals === undefined
      ? String(round(value, MOST_DECIMALS))
      : round(value, decimals).toFixed(decimals);
  return digits.replace('.', DECIMAL_MARK[language]);
}
