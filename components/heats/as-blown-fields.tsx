import partition from 'lodash/partition';

import { parseNumber } from '@/store/formats/numbers';
import { blownValue } from '@/store/logbook/measurement';
import { idsOf, MAIN_MATERIALS } from '@/store/model/materials';

import type { FieldsProps } from './sample-fields';
import { quantityOf } from '../i18n/format';
import { useWords } from '../i18n/use-words';
import { NumberField } from '../shared/number-field';
import { Disclosure } from '../ui/disclosure';
import { Hint } from '../ui/hint';
import { Panel } from '../ui/panel';
import { Column, Columns } from '../ui/stack';
import { useLayout } from '../ui/use-layout';

export function AsBlownFields({ heat, form, onEdit }: FieldsProps) {
  const [main, more] = partition(idsOf(heat.materials), (id) => MAIN_MATERIALS.includes(id));
  const { t, f } = useWords();
  const { cramped, tablet, roomy } = useLayout();
  const fields = (names: string[]) => (
    <Columns count={cramped ? 1 : roomy ? 5 : tablet ? 3 : 2} gap="xs">
      {names.map((field) => {
        const asPlanned = parseNumber(form.text[field]) === blownValue(heat, field);
        return (
          <NumberField
            key={field}
            field={field}
            materials={heat.materials}
            value={form.text[field]}
            faint={asPlanned}
            hint={
              asPlanned
                ? t('measure.asPlanned')
                : t('measure.planned', {
                    amount: f.amount(quantityOf(field), blownValue(heat, field)),
                  })
            }
            problem={form.problems[field]}
            onEdit={(edit) => onEdit(field, form.text[field], edit)}
          />
        );
      })}
    </Columns>
  );
  return (
    <Panel title={t('measure.asBlown')}>
      <Hint>{t('measure.asBlownText')}</Hint>
      <Column gap="none">
        {fields(['o2Volume', ...main])}
        <Disclosure
          testID="more-additions"
          label={t('setup.moreAdditions')}
          pinned={more.some((field) => parseNumber(form.text[field]) !== 0)}
        >
          {fields(more)}
        </Disclosure>
      </Column>
    </Panel>
  );
}
