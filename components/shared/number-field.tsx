import type { NumberProblem } from '@/store/formats/numbers';
import type { Range } from '@/store/model/limits';
import { roundDown } from '@/store/model/precision';

import { UNITS, withUnit, type Quantity } from '../i18n/format';
import { useWords } from '../i18n/use-words';
import type { Words } from '../i18n/words';
import { Field, type FieldProps } from '../ui/typing/field';

export function allowedText({ t, f }: Words, quantity: Quantity, { min, max }: Range): string {
  const unit = UNITS[quantity];
  return max === Infinity
    ? t('problem.atLeast', { min: withUnit(f.number(min), unit) })
    : withUnit(`${f.number(min)}–${f.number(roundDown(max, 2))}`, unit);
}

interface Props extends Omit<FieldProps, 'id' | 'label' | 'unit' | 'error'> {
  quantity: Quantity;
  problem: NumberProblem | null;
  label?: string;
}

/** A field for one of the app's quantities. Every error names the range that is allowed. */
export function NumberField({ quantity, problem, label, ...field }: Props) {
  const words = useWords();
  const { t } = words;
  return (
    <Field
      id={quantity}
      label={label ?? t(`quantity.${quantity}`)}
      unit={UNITS[quantity]}
      error={
        problem
          ? t(`problem.${problem.kind}`, { range: allowedText(words, quantity, problem.range) })
          : undefined
      }
      {...field}
    />
  );
}
