import { COLUMN_NAMES, LOG_FIELDS, type LogField } from '@/store/formats/csv/column-names';
import {
  isMass,
  MASS_UNITS,
  sourceProblem,
  type FieldSource,
  type Mapping,
} from '@/store/formats/csv/mapping';
import type { Table } from '@/store/formats/csv/table';

import { useWords } from '../i18n/use-words';
import type { Words } from '../i18n/words';
import { NumberField } from '../shared/number-field';
import { Hint } from '../ui/hint';
import { Panel } from '../ui/panel';
import { Picker } from '../ui/picker';
import { Segmented } from '../ui/segmented';
import { Column, Columns, Row } from '../ui/stack';
import { Text } from '../ui/text';
import { useLayout } from '../ui/use-layout';

const NONE = 'none';

/** How much of a heading or a cell is shown. */
const EXCERPT = 40;

/** The template's heading, without its unit. */
export const logFieldName = ({ language }: Words, field: LogField): string =>
  COLUMN_NAMES[field][language].replace(/ \(.*/, '');

interface Props {
  table: Table;
  onChange: (field: LogField, source: FieldSource) => void;
}

function FieldColumn({
  field,
  source,
  table,
  onChange,
}: Props & { field: LogField; source: FieldSource }) {
  const words = useWords();
  const { t } = words;
  const { textScale } = useLayout();
  const name = logFieldName(words, field);
  const change = (changes: Partial<FieldSource>) => onChange(field, { ...source, ...changes });
  const columns = table.headings.map((heading, i) => ({
    value: String(i),
    label: heading.slice(0, EXCERPT) || t('history.unnamed', { number: i + 1 }),
  }));
  const example =
    source.column === null ? '' : table.rows[0].cells[source.column]?.trim().slice(0, EXCERPT);

  return (
    <Column gap="xs">
      <Text variant="small" tone="muted">
        {example ? t('history.example', { name, example }) : name}
      </Text>
      <Row wrap gap="xs">
        <Column grow style={{ minWidth: 140 * textScale }}>
          <Picker
            testID={`column-${field}`}
            label={name}
            options={[{ value: NONE, label: t('history.notLogged') }, ...columns]}
            value={String(source.column ?? NONE)}
            onChange={(value) => change({ column: value === NONE ? null : Number(value) })}
          />
        </Column>
        {source.column !== null && isMass(field) && (
          <Segmented
            testID={`unit-${field}`}
            label={t('history.unit', { name })}
            options={MASS_UNITS}
            labelOf={String}
            value={source.unit}
            onChange={(unit) => change({ unit })}
          />
        )}
      </Row>
      {source.column === null && field !== 'grade' && (
        <NumberField
          field={field}
          inputMode="decimal"
          label={t('history.oneValue', { name })}
          value={source.value}
          problem={sourceProblem(field, source)}
          onChange={(value) => change({ value })}
        />
      )}
    </Column>
  );
}

export function ColumnsPanel({ mapping, ...props }: Props & { mapping: Mapping }) {
  const { t } = useWords();
  const { tablet, wide, roomy } = useLayout();
  return (
    <Panel title={t('history.columns')}>
      <Hint>{t('history.columnsText')}</Hint>
      <Columns count={roomy || (tablet && !wide) ? 2 : 1} gap="m">
        {LOG_FIELDS.map((field) => (
          <FieldColumn key={field} field={field} source={mapping[field]} {...props} />
        ))}
      </Columns>
    </Panel>
  );
}
