import { useState } from 'react';

import { numberProblem, parseNumber } from '@/store/formats/numbers';
import { byField } from '@/store/model/by-field';
import type { Range } from '@/store/model/range';

/** A small form of numbers. `values` is null until all are valid; an untouched field shows no error. */
export function useNumbers<Name extends string>(
  limits: Record<Name, Range>,
  initial: Partial<Record<Name, string>> = {},
) {
  const [texts, setTexts] = useState(initial);
  const names = Object.keys(limits) as Name[];
  const textOf = (name: Name) => texts[name] ?? '';
  const problemOf = (name: Name) => numberProblem(textOf(name), limits[name]);
  return {
    values: names.some(problemOf) ? null : byField(names, (name) => parseNumber(textOf(name))),
    field: (name: Name) => ({
      field: name,
      value: textOf(name),
      problem: name in texts ? problemOf(name) : null,
      onEdit: (edit: (text: string) => string) =>
        setTexts((typed) => ({ ...typed, [name]: edit(typed[name] ?? '') })),
    }),
  };
}
