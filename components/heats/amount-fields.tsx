import type { ComponentProps } from 'react';

import type { Fields } from '@/store/formats/heat-forms';
import { parseNumber } from '@/store/formats/numbers';
import type { Heat } from '@/store/logbook/heat';
import { idsOf } from '@/store/model/materials';

import type { HeatForm } from './use-heat-form';
import { quantityOf } from '../i18n/format';
import { useWords } from '../i18n/use-words';
import { NumberField } from '../shared/number-field';
import { Disclosure } from '../ui/disclosure';
import { Column, Columns } from '../ui/stack';
import { useLayout } from '../ui/use-layout';

interface Props {
  form: HeatForm;
  fields: Fields;
  /** The rest of the heat's materials stand under More additions. */
  shown: readonly string[];
  heat: Heat;
  autoFocus?: boolean;
  /** What each field is compared with. */
  planned?: Record<string, number>;
}

interface AmountProps extends Pick<
  ComponentProps<typeof NumberField>,
  'field' | 'materials' | 'problem' | 'autoFocus' | 'faint' | 'hint'
> {
  text: string;
  edit: HeatForm['edit'];
}

/** Its props hold still while another field is typed in, so it is not drawn again then. */
function AmountField({
  field,
  materials,
  text,
  problem,
  edit,
  autoFocus,
  faint,
  hint,
}: AmountProps) {
  return (
    <NumberField
      {...{ field, materials, problem, autoFocus, faint, hint }}
      value={text}
      onEdit={(make) => edit(field, text, make)}
    />
  );
}

/** Amounts on a saved heat's form. */
export function AmountFields({ form, fields, shown, heat, planned, autoFocus }: Props) {
  const { t, f } = useWords();
  const { cramped, tablet, roomy } = useLayout();
  const more = idsOf(heat.materials).filter((id) => !shown.includes(id));

  function comparison(field: string) {
    if (!planned) return null;
    const faint = parseNumber(fields.text[field]) === planned[field];
    const amount = f.amount(quantityOf(field), planned[field]);
    return { faint, hint: faint ? t('measure.asPlanned') : t('measure.planned', { amount }) };
  }

  const grid = (names: readonly string[]) => (
    <Columns count={cramped ? 1 : roomy ? 5 : tablet ? 3 : 2} gap="xs">
      {names.map((field) => (
        <AmountField
          key={field}
          field={field}
          materials={heat.materials}
          text={fields.text[field]}
          problem={fields.problems[field]}
          edit={form.edit}
          autoFocus={autoFocus && field === shown[0]}
          {...comparison(field)}
        />
      ))}
    </Columns>
  );
  return (
    <Column gap="none">
      {grid(shown)}
      <Disclosure
        testID="more-additions"
        label={t('setup.moreAdditions')}
        pinned={more.some((id) => parseNumber(fields.text[id]) !== 0)}
      >
        {grid(more)}
      </Disclosure>
    </Column>
  );
}
