import type { NumberProblem } from '@/store/formats/numbers';
import type { Material } from '@/store/model/materials';
import { roundDown } from '@/store/model/precision';
import type { Range } from '@/store/model/range';

import { quantityOf, UNITS, withUnit, type Quantity } from '../i18n/format';
import { fieldName } from '../i18n/names';
import { useWords } from '../i18n/use-words';
import type { Words } from '../i18n/words';
import { Field, type FieldProps } from '../ui/typing/field';

export function allowedText({ f }: Words, quantity: Quantity, { min, max }: Range): string {
  return withUnit(
    `${f.number(min)}–${f.number(max < 1 ? max : roundDown(max, 2))}`,
    UNITS[quantity],
  );
}

interface Props extends Omit<FieldProps, 'id' | 'label' | 'unit' | 'error'> {
  /** A quantity, or the id of one of `materials`. */
  field: string;
  materials?: Material[];
  /** For a field that is neither. */
  quantity?: Quantity;
  problem?: NumberProblem | null;
  label?: string;
}

/** A field for one of the app's quantities. Every error names the range that is allowed. */
export function NumberField({
  field,
  materials = [],
  quantity = quantityOf(field),
  problem,
  label,
  ...props
}: Props) {
  const words = useWords();
  const { t } = words;
  return (
    <Field
      id={field}
      label={label ?? fieldName(words, materials, field)}
      unit={UNITS[quantity]}
      error={
        problem
          ? t(`problem.${problem.kind}`, { range: allowedText(words, quantity, problem.range) })
          : undefined
      }
      {...props}
    />
  );
}
