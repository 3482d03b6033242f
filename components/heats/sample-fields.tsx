import type { MeasurementForm } from '@/store/formats/measurement-form';
import { parseNumber } from '@/store/formats/numbers';
import { SOURCES, type Heat } from '@/store/logbook/heat';
import { predictedBath } from '@/store/model/prediction';
import { LAB, type Bath } from '@/store/model/quantities';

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
import type { Edit } from '../ui/typing/form';
import { useLayout } from '../ui/use-layout';

export interface FieldsProps {
  heat: Heat;
  form: MeasurementForm;
  /** `untyped` is what the field shows until it is typed in. */
  onEdit: (field: string, untyped: string, edit: Edit) => void;
}

function SampleValue({ quantity, heat, form, onEdit }: FieldsProps & { quantity: keyof Bath }) {
  const { t, f } = useWords();
  const { cramped } = useLayout();
  const predicted = predictedBath(heat)[quantity];
  const problem = form.problems[quantity];
  const error = problem ? NaN : parseNumber(form.text[quantity]) - predicted;
  const first = heat.pending?.c === undefined ? 'c' : 't';
  const unit = UNITS[quantity];
  return (
    <Row wrap={cramped} gap="m">
      <Column style={cramped ? { width: '100%' } : { flex: 1.5 }}>
        <NumberField
          field={quantity}
          autoFocus={quantity === first}
          value={form.text[quantity]}
          problem={problem}
          hint={
            heat.measurement &&
            t('measure.was', { amount: f.amount(quantity, heat.measurement[quantity]) })
          }
          onEdit={(edit) => onEdit(quantity, form.text[quantity], edit)}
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
  const { heat, form, onEdit } = props;
  const { t, f } = useWords();
  const { taken, timeProblem } = form;
  const error = timeProblem
    ? t(`measure.timeProblem.${timeProblem}`, { created: f.dateTime(heat.createdAt) })
    : undefined;
  const timeField = (part: 'time' | 'date', label: string) => (
    <Field
      id={part}
      label={label}
      value={taken[part]}
      faint={!form.timeTyped}
      error={(timeProblem === 'notADate') === (part === 'date') ? error : undefined}
      onEdit={(edit) => onEdit(part, taken[part], edit)}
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
            value={form.source}
            onChange={(source) => onEdit('source', '', () => source)}
          />
        </Grid>
        <Disclosure
          testID="lab-results"
          label={t('measure.lab')}
          pinned={LAB.some((quantity) => form.text[quantity] !== '')}
        >
          <Grid cell={146} gap="s">
            {LAB.map((quantity) => (
              <NumberField
                key={quantity}
                field={quantity}
                value={form.text[quantity]}
                problem={form.problems[quantity]}
                onEdit={(edit) => onEdit(quantity, form.text[quantity], edit)}
              />
            ))}
          </Grid>
        </Disclosure>
      </Column>
      {!heat.measurement && <Hint>{t('measure.mayWait')}</Hint>}
    </Panel>
  );
}
