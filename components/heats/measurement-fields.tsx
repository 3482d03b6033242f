import {
  shownTime,
  type MeasurementForm,
  type readMeasurementForm,
} from '@/store/formats/measurement-form';
import { parseNumber } from '@/store/formats/numbers';
import { SOURCES, type BlownField, type Heat } from '@/store/logbook/heat';
import { predictionOf } from '@/store/logbook/measurement';
import { MAIN_ADDITIONS, MORE_ADDITIONS } from '@/store/model/charge';
import { useActions } from '@/store/state/hooks';

import { NO_FIGURE, UNITS } from '../i18n/format';
import { useWords } from '../i18n/use-words';
import { NumberField } from '../shared/number-field';
import { Disclosure } from '../ui/disclosure';
import { Field } from '../ui/field';
import { Figure } from '../ui/figure';
import { Hint } from '../ui/hint';
import { Notice } from '../ui/notice';
import { Panel } from '../ui/panel';
import { Picker } from '../ui/picker';
import { Column, Columns, Grid, Row } from '../ui/stack';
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
          onChange={(text) => onEdit({ [quantity]: text })}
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
      onChange={(text) => onEdit({ taken: { ...taken, [part]: text } })}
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
          <Column style={{ rowGap: 2 }}>
            <Text variant="small" tone="muted">
              {t('measure.source')}
            </Text>
            <Picker
              testID="source"
              label={t('measure.source')}
              options={SOURCES.map((source) => ({ value: source, label: t(`source.${source}`) }))}
              value={form.source}
              onChange={(source) => onEdit({ source })}
            />
          </Column>
        </Grid>
      </Column>
      {!heat.measurement && <Hint>{t('measure.mayWait')}</Hint>}
    </Panel>
  );
}

export function AsBlownFields({ heat, form, reading, onEdit }: Props) {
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
            problem={reading.problems[field]}
            onChange={(text) => onEdit({ [field]: text })}
          />
        );
      })}
    </Columns>
  );
  return (
    <Panel title={t('measure.asBlown')}>
      {heat.blowLog.length > 0 ? (
        <Notice text={t('measure.afterReading')} />
      ) : (
        <Hint>{t('measure.asBlownText')}</Hint>
      )}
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
}
