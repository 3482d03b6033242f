import { View } from 'react-native';

import type { Series } from './series';
import { NO_FIGURE } from '../i18n/format';
import { useWords } from '../i18n/use-words';
import type { ChartProps } from '../ui/animated/chart';
import { useChartModule } from '../ui/animated/load';
import { Loading } from '../ui/empty-state';
import { Panel } from '../ui/panel';
import { Column, Row } from '../ui/stack';
import { Text } from '../ui/text';
import { space, themed } from '../ui/theme';

const MARKS = ['error', 'bias', 'band', 'outlier', 'reset'] as const;

export function ChartPanel({
  series: { quantity, ...series },
  ...props
}: { series: Series } & Pick<ChartProps, 'selected' | 'onSelect'>) {
  const styles = useStyles();
  const { t, f } = useWords();
  const loaded = useChartModule();
  const { points, band } = series;
  const { label, value } = points[props.selected];
  const write = quantity === 'p' ? f.amount : f.change;
  const tolerance = f.amount(quantity, band.max);
  const legend = (mark: (typeof MARKS)[number]) =>
    quantity !== 'p'
      ? t(`trend.legend.${mark}`, { tolerance })
      : mark !== 'reset' && t(`trend.labLegend.${mark}`, { tolerance });
  const title = t(`trend.chart.${quantity}`);
  return (
    <Panel
      title={title}
      aside={
        <Text variant="note">{`#${label}: ${value === null ? NO_FIGURE : write(quantity, value)}`}</Text>
      }
    >
      <Column gap="none">
        <View
          testID={`chart-${quantity}`}
          accessible
          role="figure"
          aria-label={t('trend.chart.spoken', { title })}
          style={styles.chart}
        >
          {loaded ? (
            <loaded.Chart
              {...series}
              {...props}
              writeValue={(tick) => (quantity === 'p' ? f.figure : f.signed)(quantity, tick)}
            />
          ) : (
            <Loading />
          )}
        </View>
        <Text variant="small" tone="muted" align="center">
          {t('trend.chart.axis')}
        </Text>
      </Column>
      <Row wrap gap="m" style={styles.legend}>
        {MARKS.filter(legend).map((mark) => (
          <Row key={mark} gap="xs" style={styles.mark}>
            <View style={styles[mark]} />
            <Text variant="small" tone="muted">
              {legend(mark)}
            </Text>
          </Row>
        ))}
      </Row>
    </Panel>
  );
}

const useStyles = themed((colours) => ({
  chart: { height: 220 },
  mark: { maxWidth: '100%' },
  legend: { rowGap: space.xs },
  error: { width: 6, height: 6, borderRadius: 3, backgroundColor: colours.text },
  bias: { width: 14, height: 3, backgroundColor: colours.accent },
  band: { width: 14, height: 10, backgroundColor: colours.band },
  outlier: {
    borderLeftWidth: 6,
    borderRightWidth: 6,
    borderBottomWidth: 10,
    borderColor: 'transparent',
    borderBottomColor: colours.warning,
  },
  reset: {
    width: 2,
    height: 12,
    borderTopWidth: 4,
    borderBottomWidth: 4,
    borderColor: colours.text,
  },
}));
