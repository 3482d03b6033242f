import { memo } from 'react';

import { blownProblem, type MeasurementForm } from '@/store/formats/measurement-form';
import { parseNumber } from '@/store/formats/numbers';
import type { BlownField, Heat } from '@/store/logbook/heat';
import { MAIN_ADDITIONS, MORE_ADDITIONS } from '@/store/model/charge';

import { useWords } from '../i18n/use-words';
import { NumberField } from '../shared/number-field';
import { Disclosure } from '../ui/disclosure';
import { Hint } from '../ui/hint';
import { Panel } from '../ui/panel';
import { Column, Columns } from '../ui/stack';
import { useLayout } from '../ui/use-layout';

interface Props extends Pick<MeasurementForm, BlownField> {
  heat: Heat;
  onEdit: (changes: Partial<MeasurementForm>) => void;
}

export const AsBlownFields = memo(function AsBlownFields({ heat, onEdit, ...form }: Props) {
  const { t, f } = useWords();
  const { cramped, tablet, roomy } = useLayout();
  const fields = (names: readonly BlownField[]) => (
    <Columns count={cramped ? 1 : roomy ? 5 : tablet ? 3 : 2} gap="xs">
      {names.map((field) => {
        const asPlanned = parseNumber(form[field]) === heat[field];
        return (
          <NumberField
            key={field}
            quantity={field}
            value={form[field]}
            faint={asPlanned}
            hint={
              asPlanned
                ? t('measure.asPlanned')
                : t('measure.planned', { amount: f.amount(field, heat[field]) })
            }
            problem={blownProblem(field, form[field], heat)}
            onEdit={(edit) => onEdit({ [field]: edit(form[field]) })}
          />
        );
      })}
    </Columns>
  );
  return (
    <Panel title={t('measure.asBlown')}>
      <Hint>{t('measure.asBlownText')}</Hint>
      <Column gap="none">
        {fields(['o2Volume', ...MAIN_ADDITIONS])}
        <Disclosure
          testID="more-additions"
          label={t('setup.moreAdditions')}
          pinned={MORE_ADDITIONS.some((field) => parseNumber(form[field]) !== 0)}
        >
          {fields(MORE_ADDITIONS)}
        </Disclosure>
      </Column>
    </Panel>
  );
});
