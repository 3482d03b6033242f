import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import ListX from 'lucide-react-native/icons/list-x';
import { useState } from 'react';

import type { LeftOut } from '@/store/formats/log/read-heats';
import type { ImportPreview } from '@/store/state/history-actions';
import { useApp } from '@/store/state/hooks';

import { leftOutText } from './import-text';
import { LeftOutSheet } from './left-out-sheet';
import { UNITS } from '../i18n/format';
import { useWords } from '../i18n/use-words';
import { Button } from '../ui/button';
import { Figure } from '../ui/figure';
import { Notice } from '../ui/notice';
import { Row } from '../ui/stack';
import { Table } from '../ui/table';

const SHOWN = { heats: 3, causes: 3, rowNumbers: 8 };
const COLUMNS = ['hmMass', 'o2Volume', 'c', 't'] as const;

function LeftOutRows({ rows }: { rows: LeftOut[] }) {
  const words = useWords();
  const { t } = words;
  const stock = useApp((state) => state.header.settings);
  const [open, setOpen] = useState(false);
  const causes = Object.values(
    groupBy(rows, (row) => ('cell' in row ? row.meaning + row.cause : row.cause)),
  );
  const where = (alike: LeftOut[]) =>
    t('history.rows', {
      count: alike.length,
      rows:
        alike
          .slice(0, SHOWN.rowNumbers)
          .map(({ row }) => row)
          .join(', ') + (alike.length > SHOWN.rowNumbers ? ' …' : ''),
    });
  return (
    <>
      {sortBy(causes, (alike) => -alike.length)
        .slice(0, SHOWN.causes)
        .map((alike) => (
          <Notice
            key={alike[0].row}
            text={`${leftOutText(words, alike[0], stock)} ${where(alike)}`}
          />
        ))}
      <Button
        testID="show-left-out"
        icon={ListX}
        label={t('history.showLeftOut')}
        onPress={() => setOpen(true)}
      />
      {open && <LeftOutSheet rows={rows} onClose={() => setOpen(false)} />}
    </>
  );
}

export function Preview({ preview: { counts, leftOut, parts } }: { preview: ImportPreview }) {
  const { t, f } = useWords();
  const first = parts.at(0)?.heats.slice(0, SHOWN.heats);
  const figure = (testID: string, label: string, count: number) => (
    <Figure size="figure" testID={testID} label={label} value={f.number(count)} />
  );
  return (
    <>
      <Row wrap spread gap="l">
        {figure('preview-new', t('history.new'), counts.added)}
        {counts.mended > 0 && figure('preview-mended', t('history.mended'), counts.mended)}
        {figure('preview-held', t('history.held'), counts.held)}
        {figure('preview-left-out', t('history.leftOut'), leftOut.length)}
      </Row>
      {first && (
        <Table
          nameWidth={1.5}
          headings={[
            t('history.oldest'),
            ...COLUMNS.map((column) => (column === 'c' ? '% C' : UNITS[column])),
          ]}
          rows={first.map((heat) => ({
            cells: [
              heat.number ?? heat.grade,
              ...COLUMNS.map((column) => f.figure(column, heat[column])),
            ],
          }))}
        />
      )}
      {leftOut.length > 0 && <LeftOutRows rows={leftOut} />}
    </>
  );
}
