import ChartLine from 'lucide-react-native/icons/chart-line';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Table2 from 'lucide-react-native/icons/table-2';
import { useState } from 'react';

import { converterOf } from '@/store/logbook/header';
import { trendOf, type TrendPoint } from '@/store/logbook/trend';
import { recordOf } from '@/store/state/app-state';
import { useActions, useApp } from '@/store/state/hooks';

import { ChartPanel } from './chart-panel';
import { errorSeries, phosphorusSeries } from './series';
import { TrackRecordPanel } from './track-record-panel';
import { TrendTable } from './trend-table';
import { useWords } from '../i18n/use-words';
import { BiasPanel } from '../shared/bias-panel';
import { ConfirmButton } from '../shared/confirm-sheet';
import { HeatRow } from '../shared/heat-row';
import { HitRatePanel } from '../shared/hit-rate-panel';
import { useNamed } from '../shared/use-named';
import { canDrawCharts } from '../ui/animated/load';
import { useLiveRegion } from '../ui/announce';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { Notice } from '../ui/notice';
import { Panel } from '../ui/panel';
import { Screen } from '../ui/screen';
import { Scroller } from '../ui/scroller';
import { Grid, Split } from '../ui/stack';
import { confirmDone } from '../ui/toast';
import { useLayout } from '../ui/use-layout';

/** The tapped heat is named where both charts can see it: under them, or between them. */
function Charts({ points }: { points: TrendPoint[] }) {
  const { t } = useWords();
  const { wide } = useLayout();
  const [tapped, setTapped] = useState(Infinity);
  const selected = Math.min(tapped, points.length - 1);
  const phosphorus = phosphorusSeries(points);
  const chart = { selected, onSelect: setTapped };
  const { number } = points[selected].heat;
  const live = useLiveRegion(tapped < Infinity && t('heat.title', { number }), 'polite');
  const named = (
    <Panel flush testID="trend-selected" {...live} style={{ borderTopWidth: 0 }}>
      <HeatRow heat={points[selected].heat} />
    </Panel>
  );
  return (
    <>
      <Split
        first={
          <>
            <ChartPanel series={errorSeries(points, 'c')} {...chart} />
            {!wide && named}
          </>
        }
        second={<ChartPanel series={errorSeries(points, 't')} {...chart} />}
      />
      {wide && named}
      {phosphorus && <ChartPanel series={phosphorus} {...chart} />}
    </>
  );
}

function ResetMemory() {
  const { t } = useWords();
  const { resetMemory } = useActions();
  return (
    <ConfirmButton
      testID="reset-memory"
      icon={RotateCcw}
      label={t('trend.reset')}
      title={useNamed(t('trend.resetTitle'))}
      text={t('trend.resetText')}
      confirm={t('trend.resetConfirm')}
      action={resetMemory}
      onDone={() => confirmDone(t('trend.wasReset'))}
    />
  );
}

export function TrendScreen() {
  const { t } = useWords();
  const { tablet } = useLayout();
  const measured = useApp((state) => recordOf(state).measured);
  const resets = useApp((state) => converterOf(state.header).resets);
  const points = trendOf(measured, resets);
  const [tableChosen, setTableChosen] = useState(false);
  const any = points.length > 0;
  const drawable = any && canDrawCharts();

  const toggle = (
    <Button
      testID="trend-view"
      icon={tableChosen ? ChartLine : Table2}
      iconOnly={!tablet}
      label={t(tableChosen ? 'trend.showCharts' : 'trend.showTable')}
      onPress={() => setTableChosen(!tableChosen)}
    />
  );
  return (
    <Screen
      title={useNamed(t('nav.trend'))}
      subtitle={any ? t('trend.basis', { count: points.length }) : undefined}
      actions={drawable && toggle}
    >
      <Scroller>
        {!any && (
          <Panel>
            <EmptyState icon={ChartLine} title={t('trend.empty')} text={t('trend.emptyText')} />
          </Panel>
        )}
        {any && !drawable && <Notice text={t('trend.noCharts')} />}
        {any &&
          (drawable && !tableChosen ? <Charts points={points} /> : <TrendTable points={points} />)}

        <Grid cell={320}>
          <TrackRecordPanel />
          <HitRatePanel />
          <BiasPanel>{any && <ResetMemory />}</BiasPanel>
        </Grid>
      </Scroller>
    </Screen>
  );
}
