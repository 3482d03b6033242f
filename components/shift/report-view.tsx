import type { ShiftReport } from '@/store/logbook/shift-report';
import { useApp } from '@/store/state/hooks';

import { reportText } from './report-text';
import { useWords } from '../i18n/use-words';
import { Figure } from '../ui/figure';
import { Panel } from '../ui/panel';
import { Columns, Grid } from '../ui/stack';
import { Table } from '../ui/table';
import { useLayout } from '../ui/use-layout';

export function ReportView({ report }: { report: ShiftReport }) {
  const { cramped, tablet } = useLayout();
  const { figures, sections } = reportText(
    useWords(),
    report,
    useApp((state) => state.header.converters),
  );
  return (
    <>
      <Panel>
        <Columns count={cramped ? 1 : tablet ? 3 : 2} gap="l">
          {figures.map(({ id, ...figure }) => (
            <Figure key={id} testID={`shift-${id}`} size="figure" {...figure} />
          ))}
        </Columns>
      </Panel>

      <Grid cell={250}>
        {sections.map(({ id, title, rows }) => (
          <Panel key={id} title={title} fill>
            <Table
              testID={`shift-${id}`}
              nameWidth={id === 'bias' ? 0.9 : 2.4}
              rows={rows.map((cells) => ({ cells }))}
            />
          </Panel>
        ))}
      </Grid>
    </>
  );
}
