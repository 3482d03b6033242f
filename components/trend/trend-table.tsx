import type { TrendPoint } from '@/store/logbook/trend';

import { phosphorusSeries } from './series';
import { useWords } from '../i18n/use-words';
import { Panel } from '../ui/panel';
import { Table } from '../ui/table';

const COLUMNS = ['heat', 'errorC', 'biasC', 'errorT', 'biasT'] as const;

export function TrendTable({ points }: { points: TrendPoint[] }) {
  const { t, f } = useWords();
  const hasLab = phosphorusSeries(points) !== null;
  const rows = points.flatMap(({ heat, error, bias, outlier, resetAfter }) => [
    {
      cells: [
        outlier ? `#${heat.number} ${t('status.outlier')}` : `#${heat.number}`,
        f.signed('c', error.c),
        f.signed('biasC', bias.c),
        f.signed('t', error.t),
        f.signed('biasT', bias.t),
        ...(hasLab ? [f.figure('p', heat.measurement.p)] : []),
      ],
    },
    resetAfter && { cells: [t('trend.wasReset')], strong: true },
  ]);
  return (
    <Panel title={t('heat.modelError')}>
      <Table
        testID="trend-table"
        nameWidth={1.1}
        headings={[
          ...COLUMNS.map((column) => t(`trend.column.${column}`)),
          ...(hasLab ? ['P, %'] : []),
        ]}
        rows={rows.reverse()}
      />
    </Panel>
  );
}
