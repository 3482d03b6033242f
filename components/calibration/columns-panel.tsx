import { StyleSheet } from 'react-native';

import { cellDate } from '@/store/formats/log/cell-date';
import { readColumns, type ColumnReading } from '@/store/formats/log/column';
import { chosenFor } from '@/store/formats/log/guess-columns';
import { meaningName } from '@/store/formats/log/headings';
import { withColumn, type ColumnChoice, type Mapping } from '@/store/formats/log/mapping';
import { meaningsFor, unitsOf } from '@/store/formats/log/meanings';
import { cellIn, type Table } from '@/store/formats/log/table';
import { withId } from '@/store/model/materials';
import { useApp } from '@/store/state/hooks';

import { columnName, figuresText } from './import-text';
import { useWords } from '../i18n/use-words';
import { Hint } from '../ui/hint';
import { Panel } from '../ui/panel';
import { Picker } from '../ui/picker';
import { Column, Row } from '../ui/stack';
import { Text } from '../ui/text';

const NONE = 'none';

export interface MappingProps {
  table: Table;
  mapping: Mapping;
  onChange: (mapping: Mapping) => void;
}

/** What one column means, and its unit. */
export function ColumnPickers({
  table,
  mapping,
  onChange,
  column,
  prefix = '',
}: MappingProps & { column: number; prefix?: string }) {
  const words = useWords();
  const { t, language } = words;

  const stock = useApp((state) => state.header.settings);
  const meanings = meaningsFor(stock);
  const { meaning, unit } = mapping.columns[column];
  const units = unitsOf(withId(meanings, meaning));
  const name = columnName(words, table, column);
  const choose = (choice: ColumnChoice) => onChange(withColumn(mapping, column, choice));

  return (
    <Row wrap gap="xs">
      <Column style={styles.meaning}>
        <Picker
          testID={`${prefix}meaning-${column}`}
          label={t('history.meaning', { name })}
          options={[
            { value: NONE, label: t('history.notUsed') },
            ...meanings.map(({ id }) => ({ value: id, label: meaningName(id, stock, language) })),
          ]}
          value={meaning ?? NONE}
          onChange={(id) => choose(chosenFor(table, column, withId(meanings, id)))}
        />
      </Column>
      {units.length > 1 && (
        <Column style={styles.unit}>
          <Picker
            testID={`${prefix}unit-${meaning}`}
            label={t('history.unit', { name })}
            options={units.map((value) => ({ value, label: t(`history.units.${value}`) }))}
            value={unit}
            onChange={(chosen) => choose({ meaning, unit: chosen })}
          />
        </Column>
      )}
    </Row>
  );
}

/** Every column of the file, with what was made of it. */
export function ColumnsPanel(props: MappingProps) {
  const { table, mapping } = props;
  const words = useWords();
  const { t, f } = words;
  const stock = useApp((state) => state.header.settings);
  const meanings = meaningsFor(stock);

  function understood({ median }: ColumnReading, column: number): string {
    const { meaning: id, unit } = mapping.columns[column];
    const meaning = withId(meanings, id);
    const first = table.sample.map((row) => cellIn(row, column)).find(Boolean);
    if (first === undefined) return t('history.emptyColumn');
    if (median !== undefined && (!meaning || meaning.usual))
      return t('history.median', { median: figuresText(words, meaning, median) });
    const day = meaning?.kind === 'date' && cellDate(first, unit).day;
    return t('history.example', { example: day ? f.date(day) : first.slice(0, 24) });
  }

  return (
    <Panel title={t('history.columns')} testID="columns">
      <Hint>{t('history.columnsText')}</Hint>
      {readColumns(table, mapping, stock).map((reading, column) => (
        <Row key={column} wrap testID={`column-${mapping.columns[column].meaning ?? column}`}>
          <Column gap="none" style={styles.heading}>
            <Text variant="label" tone={mapping.columns[column].meaning ? 'text' : 'muted'}>
              {columnName(words, table, column)}
            </Text>
            <Hint>{understood(reading, column)}</Hint>
          </Column>
          <Column style={styles.pickers}>
            <ColumnPickers {...props} column={column} />
          </Column>
        </Row>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  meaning: { flexGrow: 1, flexShrink: 1, flexBasis: 195 },
  unit: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
  heading: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
  pickers: { flexGrow: 3, flexShrink: 1, flexBasis: 300 },
});
