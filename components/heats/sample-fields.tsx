import type { MeasurementForm } from '@/store/formats/heat-forms';
import { parseNumber } from '@/store/formats/numbers';
import { SOURCES, type Heat } from '@/store/logbook/heat';
import { predictedBath } from '@/store/model/prediction';
import { LAB, type Bath } from '@/store/model/quantities';

import type { HeatForm } from './use-heat-form';
import { NO_FIGURE, UNITS } from '../i18n/format';
import { useWords } from '../i18n/use-words';
import { NumberField } from '../shared/number-field';
import { Disclosure } from '../ui/disclosure';
import { Figure } from '../ui/figure';
import { Hint } from '../ui/hint';
import { Panel } from '../ui/panel';
import { Picker } from '../ui/picker';
import { Column, Grid, Row } from '../ui/stack';
import { Field } from '../ui/typing/field';
import { useLayout } from '../ui/use-layout';

interface FieldsProps {
  heat: Heat;
  form: HeatForm;
  fields: MeasurementForm;
}

function SampleValue({ quantity, heat, form, fields }: FieldsProps & { quantity: keyof Bath }) {
  const { t, f } = useWords();
  const { cramped } = useLayout();
  const predicted = predictedBath(heat)[quantity];
  const problem = fields.problems[quantity];
  const error = problem ? NaN : parseNumber(fields.text[quantity]) - predicted;
  const first = heat.pending?.c === undefined ? 'c' : 't';
  const unit = UNITS[quantity];
  return (
    <Row wrap={cramped} gap="m">
      <Column style={cramped ? { width: '100%' } : { flex: 1.5 }}>
        <NumberField
          {...form.field(fields, quantity)}
          autoFocus={quantity === first}

          hint={
            heat.measurement &&
            t('measure.was', { amount: f.amount(quantity, heat.measurement[quantity]) })
          }
        />
      </Column>
      <Column grow>
        <Figure
          testID={`predicted-${quantity}`}
          label={t('heat.predicted')}
          value={f.figure(quantity, predicted)}
          unit={unit}
        />
      </Column>
      <Column grow>
        <Figure
          testID={`error-${quantity}`}
          label={t('heat.error')}
          value={Number.isNaN(error) ? NO_FIGURE : f.signed(quantity, error)}
          unit={unit}
        />
      </Column>
    </Row>
  );
}

export function SampleFields(props: FieldsProps) {
  const { heat, form, fields } = props;
  const { t, f } = useWords();
  const { taken, timeProblem } = fields;
  const error = timeProblem
    ? t(`measure.timeProblem.${timeProblem}`, { created: f.dateTime(heat.createdAt) })
    : undefined;
  const timeField = (part: 'time' | 'date', label: string) => (
    <Field
      id={part}
      label={label}
      value={taken[part]}
      faint={!fields.timeTyped}
      error={(timeProblem === 'notADate') === (part === 'date') ? error : undefined}
      onEdit={(edit) => form.edit(part, taken[part], edit)}
    />
  );
  return (
    <Panel>
      <Column gap="none">
        <SampleValue quantity="c" {...props} />
        <SampleValue quantity="t" {...props} />
        <Grid cell={146} gap="s">
          {timeField('time', t('measure.takenAt'))}
          {timeField('date', t('measure.date'))}
          <Picker
            labelled
            testID="source"
            label={t('measure.source')}
            options={SOURCES.map((source) => ({ value: source, label: t(`source.${source}`) }))}
            value={fields.source}
            onChange={(source) => form.edit('source', '', () => source)}
          />
        </Grid>
        <Disclosure
          testID="lab-results"
          label={t('measure.lab')}
          pinned={LAB.some((quantity) => fields.text[quantity] !== '')}
        >
          <Grid cell={146} gap="s">
            {LAB.map((quantity) => (
              <NumberField key={quantity} {...form.field(fields, quantity)} />
            ))}
          </Grid>
        </Disclosure>
      </Column>
      {!heat.measurement && <Hint>{t('measure.mayWait')}</Hint>}
    </Panel>
  );
}
