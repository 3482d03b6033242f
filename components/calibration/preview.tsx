import groupBy from 'lodash/groupBy';

import type { ImportPreview } from '@/store/state/history-actions';

import { logFieldName } from './columns-panel';
import { quantityOf, UNITS } from '../i18n/format';
import { useWords } from '../i18n/use-words';
import { allowedText } from '../shared/number-field';
import { Figure } from '../ui/figure';
import { Notice } from '../ui/notice';
import { Row } from '../ui/stack';
import { Table } from '../ui/table';

const SHOWN = { heats: 5, rowNumbers: 8, characters: 20 };
const COLUMNS = ['hmMass', 'o2Volume', 'c', 't'] as const;

export function Preview({ heats, leftOut, misaligned, alreadyHeld }: ImportPreview) {
  const words = useWords();
  const { t, f } = words;
  const faults = Object.entries(groupBy(leftOut, ({ field, cause }) => field + cause));
  const where = (rows: number[]) =>
    t('history.rows', {
      count: rows.length,
      rows:
        rows.slice(0, SHOWN.rowNumbers).join(', ') + (rows.length > SHOWN.rowNumbers ? ' …' : ''),
    });
  return (
    <>
      <Row wrap spread gap="l">
        <Figure
          size="figure"
          testID="preview-new"
          label={t('history.new')}
          value={f.number(heats.length)}
        />
        <Figure
          size="figure"
          testID="preview-held"
          label={t('history.held')}
          value={f.number(alreadyHeld)}
        />
        <Figure
          size="figure"
          testID="preview-left-out"
          label={t('history.leftOut')}
          value={f.number(leftOut.length + misaligned.length)}
        />
      </Row>
      {heats.length > 0 && (
        <Table
          nameWidth={1.5}
          headings={[
            t('heat.grade'),
            ...COLUMNS.map((column) => (column === 'c' ? '% C' : UNITS[column])),
          ]}
          rows={heats.slice(0, SHOWN.heats).map((heat) => ({
            cells: [heat.grade, ...COLUMNS.map((column) => f.figure(column, heat[column]))],
          }))}
        />
      )}
      {misaligned.length > 0 && (
        <Notice tone="warning" text={`${t('history.misaligned')} ${where(misaligned)}`} />
      )}
      {faults.map(([key, rows]) => {
        const [{ field, cause, cell, range }] = rows;

        const why = t(`history.cause.${cause}`, {
          cell: cell.slice(0, SHOWN.characters),
          range: allowedText(words, quantityOf(field), range),
        });

        return (
          <Notice
            key={key}
            tone="warning"
            title={logFieldName(words, field)}
            text={`${why} ${where(rows.map(({ row }) => row))}`}
          />
        );
      })}
    </>
  );
}
