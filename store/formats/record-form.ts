import maxBy from 'lodash/maxBy';
import pickBy from 'lodash/pickBy';
import sum from 'lodash/sum';

import type { FormText } from './heat-forms';
import { numberProblem, parseNumber, writeNumber, type NumberProblem } from './numbers';
import { NAME_LENGTH } from '../logbook/fields';
import type { Language } from '../logbook/settings';
import { byField } from '../model/by-field';
import { round } from '../model/precision';
import type { Range } from '../model/range';

// What the forms for a plant's converters, grades, materials and alloys have in common.

export interface FormNumber {
  text: string;
  range: Range;
  problem: NumberProblem | null;
}

export interface RecordForm<Record> {
  /** Null while a field is invalid. */
  record: Record | null;
  numbers: { [field: string]: FormNumber };
  name?: { text: string; problem?: 'empty' | 'taken' };
}

/** An analysis whose largest part is less than this is of nothing. */
const LEAST_MAIN_PCT = 10;

/** Reads a form field by field. A field that was not typed in shows, and gives, the value that it had. */
export function formReader(typed: FormText, language: Language) {
  const form: Omit<RecordForm<never>, 'record'> = { numbers: {} };

  function read(field: string, before: number | null | undefined, range: Range, needed: boolean) {
    const text = typed[field] ?? (typeof before === 'number' ? writeNumber(before, language) : '');
    const problem = needed || text.trim() ? numberProblem(text, range) : null;
    form.numbers[field] = { text, range, problem };
    return problem || !text.trim() ? undefined : parseNumber(text);
  }

  const optional = (field: string, before: number | null | undefined, range: Range) =>
    read(field, before, range, false);

  return {
    optional,

    /** While it is invalid, the least that it may be, so that a field which depends on it is not blamed. */
    number: (field: string, before: number, range: Range) =>
      read(field, before, range, true) ?? range.min,

    name(before: string, others: string[]): string {
      const text = typed.name ?? before;
      const name = text.replace(/\s+/g, ' ').trim().slice(0, NAME_LENGTH);
      const taken = others.some((other) => other.toLowerCase() === name.toLowerCase());
      form.name = { text, problem: !name ? 'empty' : taken ? 'taken' : undefined };
      return name;
    },

    /** [%] The parts may not add up to more than the whole. `least` is what the record cannot do without. */
    analysis<Part extends string>(
      parts: readonly Part[],
      before: Partial<Record<Part, number>>,
      least: typeof before = {},
    ) {
      const whole = { min: 0, max: 100 };
      const given = byField(parts, (part) => optional(part, before[part], whole) ?? 0);
      const spare = round(100 - sum(Object.values(given)), 6);
      const largest = maxBy(parts, (part) => given[part]);
      for (const part of parts) {
        const min = least[part] ?? (part === largest ? LEAST_MAIN_PCT : 0);
        const max = part === largest ? Math.max(0, round(given[part] + spare, 6)) : whole.max;
        read(part, before[part], { min, max }, min > 0);
      }
      return pickBy(given) as typeof before;
    },

    formOf<Record>(record: Record): RecordForm<Record> {
      const invalid =
        form.name?.problem ?? Object.values(form.numbers).some(({ problem }) => problem);
      return { ...form, record: invalid ? null : record };
    },
  };
}
