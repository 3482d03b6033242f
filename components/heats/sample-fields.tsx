import { memo } from 'react';

import {
  shownTime,
  type MeasurementForm,
  type readMeasurementForm,
} from '@/store/formats/measurement-form';
import { parseNumber } from '@/store/formats/numbers';
import { SOURCES, type Heat, type Source } from '@/store/logbook/heat';
import { predictionOf } from '@/store/logbook/measurement';
import { useActions } from '@/store/state/hooks';

import { NO_FIGURE, UNITS } from '../i18n/format';
import { useWords } from '../i18n/use-words';
import { NumberField } from '../shared/number-field';
import { Field } from '../ui/typing/field';
import { Figure } from '../ui/figure';
import { Hint } from '../ui/hint';
import { Panel } from '../ui/panel';
import { Picker } from '../ui/picker';
import { Column, Grid, Row } from '../ui/stack';
import { Text } from '../ui/text';
import { useLayout } from '../ui/use-layout';

interface Props {
  heat: Heat;
  form: MeasurementForm;
  reading: ReturnType<typeof readMeasurementForm>;
  onEdit: (changes: Partial<MeasurementForm>) => void;
}

function SampleValue({ quantity, heat, form, reading, onEdit }: Props & { quantity: 'c' | 't' }) {
  const { t, f } = useWords();
  const { cramped } = useLayout();
  const predicted = predictionOf(heat)[quantity];
  const problem = reading.problems[quantity];
  const error = problem ? NaN : parseNumber(form[quantity]) - predicted;
  const first = heat.pending?.c === undefined ? 'c' : 't';
  const unit = UNITS[quantity];
  return (
    <Row wrap={cramped} gap="m">
      <Column style={cramped ? { width: '100%' } : { flex: 1.5 }}>
        <NumberField
          quantity={quantity}
          autoFocus={quantity === first}
          value={form[quantity]}
          problem={problem}
          hint={
            heat.measurement &&
            t('measure.was', { amount: f.amount(quantity, heat.measurement[quantity]) })
          }
          onEdit={(edit) => onEdit({ [quantity]: edit(form[quantity]) })}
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

const SourcePicker = memo(function SourcePicker({
  value,
  onEdit,
}: Pick<Props, 'onEdit'> & { value: Source }) {
  const { t } = useWords();
  return (
    <Column style={{ rowGap: 2 }}>
      <Text variant="small" tone="muted">
        {t('measure.source')}
      </Text>
      <Picker
        testID="source"
        label={t('measure.source')}
        options={SOURCES.map((source) => ({ value: source, label: t(`source.${source}`) }))}
        value={value}
        onChange={(source) => onEdit({ source })}
      />
    </Column>
  );
});

export function SampleFields(props: Props) {
  const { heat, form, reading, onEdit } = props;
  const { t, f } = useWords();
  const { now } = useActions();
  const taken = shownTime(form, heat, now());
  const { timeProblem } = reading;
  const error = timeProblem
    ? t(`measure.timeProblem.${timeProblem}`, { created: f.dateTime(heat.createdAt) })
    : undefined;
  const timeField = (part: 'time' | 'date', label: string) => (
    <Field
      id={part}
      label={label}
      value={taken[part]}
      faint={!form.taken}
      error={(timeProblem === 'notADate') === (part === 'date') ? error : undefined}
      onEdit={(edit) => onEdit({ taken: { ...taken, [part]: edit(taken[part]) } })}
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
          <SourcePicker value={form.source} onEdit={onEdit} />
        </Grid>
      </Column>
      {!heat.measurement && <Hint>{t('measure.mayWait')}</Hint>}
    </Panel>
  );
}
