import type { NumberProblem } from '@/store/formats/numbers';
import type { Material } from '@/store/model/materials';

import { quantityOf, UNITS, type Quantity } from '../i18n/format';
import { allowedText, fieldName } from '../i18n/names';
import { useWords } from '../i18n/use-words';
import { Field, type FieldProps } from '../ui/typing/field';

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
