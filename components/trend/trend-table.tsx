import type { TrendPoint } from '@/store/logbook/trend';

import { phosphorusSeries } from './series';
import { useWords } from '../i18n/use-words';
import { Panel } from '../ui/panel';
import { Table } from '../ui/table';

const COLUMNS = ['heat', 'errorC', 'biasC', 'errorT', 'biasT'] as const;

export function TrendTable({ points }: { points: TrendPoint[] }) {
  const { t, f } = useWords();
  const lab = phosphorusSeries(points)?.points.filter(({ value }) => value !== null);
  const rows = points.flatMap(({ heat, error, bias, outlier, resetAfter }) => [
    {
      cells: [
        outlier ? `#${heat.number} ${t('status.outlier')}` : `#${heat.number}`,
        f.signed('c', error.c),
        f.signed('biasC', bias.c),
        f.signed('t', error.t),
        f.signed('biasT', bias.t),
      ],
    },
    resetAfter && { cells: [t('trend.wasReset')], strong: true },
  ]);
  return (
    <Panel title={t('heat.modelError')}>
      <Table
        testID="trend-table"
        nameWidth={1.1}
        headings={COLUMNS.map((column) => t(`trend.column.${column}`))}
        rows={rows.reverse()}
      />
      {lab && (
        <Table
          testID="phosphorus-table"
          headings={[t('trend.chart.p'), t('trend.labLegend.error'), t('trend.labLegend.bias')]}
          rows={lab
            .map(({ label, value, guide }) => ({
              cells: [`#${label}`, ...[value, guide].map((pct) => f.figure('p', pct ?? undefined))],
            }))
            .reverse()}
        />
      )}
    </Panel>
  );
}
