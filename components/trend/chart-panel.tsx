import { View } from 'react-native';

import { HIT_TOLERANCE } from '@/store/learning/accuracy';

import type { ChartProps } from './chart-props';
import { LazyChart } from './lazy-chart';
import { useWords } from '../i18n/use-words';
import { Panel } from '../ui/panel';
import { Column, Row } from '../ui/stack';
import { Text } from '../ui/text';
import { space, themed } from '../ui/theme';

const MARKS = ['error', 'bias', 'band', 'outlier', 'reset'] as const;

export function ChartPanel(props: ChartProps) {
  const styles = useStyles();
  const { t, f } = useWords();
  const { quantity, points, selected } = props;
  const { heat, error } = points[selected];
  const title = t(`trend.chart.${quantity}`);
  return (
    <Panel
      title={title}
      aside={
        <Text variant="note">{`#${heat.number}: ${f.change(quantity, error[quantity])}`}</Text>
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
          <LazyChart {...props} />
        </View>
        <Text variant="small" tone="muted" align="center">
          {t('trend.chart.axis')}
        </Text>
      </Column>
      <Row wrap gap="m" style={styles.legend}>
        {MARKS.map((mark) => (
          <Row key={mark} gap="xs">
            <View style={styles[mark]} />
            <Text variant="small" tone="muted">
              {t(`trend.legend.${mark}`, {
                tolerance: f.amount(quantity, HIT_TOLERANCE[quantity]),
              })}
            </Text>
          </Row>
        ))}
      </Row>
    </Panel>
  );
}

const useStyles = themed((colours) => ({
  chart: { height: 220 },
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
