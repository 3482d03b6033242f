import { chargeTonnes } from '@/store/model/charge';
import { within, type Range } from '@/store/model/limits';
import { roundCarbon, roundTemperature } from '@/store/model/precision';
import { BASICITY_RANGE } from '@/store/model/warnings';
import { gradeWindow } from '@/store/model/window';
import { useApp } from '@/store/state/hooks';

import { useAssessment } from './shown-results';
import { UNITS, type Quantity } from '../i18n/format';
import { useWords } from '../i18n/use-words';
import { Gauge } from '../ui/gauge';
import { Column, Grid } from '../ui/stack';
import { Text } from '../ui/text';
import { useLayout } from '../ui/use-layout';

/** The window takes the middle third of its scale. */
const scaleAround = ({ min, max }: Range): Range => ({ min: 2 * min - max, max: 2 * max - min });

/** Shares of the vessel's capacity. */
const LOAD_SCALE = { min: 0.7, max: 1.1 };

export function Gauges() {
  const { t, f } = useWords();
  const { roomy } = useLayout();
  const assessment = useAssessment();
  const window = gradeWindow(useApp((state) => state.draft.gradeCode));
  const recipe = useApp((state) => state.draft.mode === 'recipe');
  const capacity = useApp((state) => state.cover.settings.capacity);
  const { advice, plan, opinion } = assessment ?? {};
  const history = opinion === 'unlike' ? null : opinion;

  const reading = (quantity: Quantity, value: number | undefined, range: Range) => ({
    label: t(`quantity.${quantity}`),
    value,
    valueText: f.figure(quantity, value),
    unit: UNITS[quantity],
    scale: scaleAround(range),
    window: range,
    windowText: roomy
      ? t('results.window', { range: f.range(quantity, range) })
      : f.ends(quantity, range),
    outside: value !== undefined && !within(value, range),
  });
  const secondOpinion = (quantity: Quantity, [min, max]: [number, number]) => ({
    bracket: { min, max },
    bracketText: t('results.history', { range: f.range(quantity, { min, max }) }),
  });

  return (
    <Column gap="s">
      <Grid cell={152} gap="l">
        <Gauge
          testID={recipe ? 'result-predC' : undefined}
          {...reading('c', advice && roundCarbon(advice.predC), window.c)}
          {...(history && secondOpinion('c', history.rangeC))}
        />
        <Gauge
          testID={recipe ? 'result-predT' : undefined}
          {...reading('t', advice && roundTemperature(advice.predT), window.t)}
          {...(history && secondOpinion('t', history.rangeT))}
        />
      </Grid>
      {opinion && !advice?.oddBlow && (
        <Text variant="small" tone="muted" testID="second-opinion">
          {t(history ? 'results.historyMeans' : 'results.unlike')}
        </Text>
      )}
      <Grid cell={152} gap="l">
        <Gauge
          testID="result-basicity"
          {...reading('basicity', advice?.basicity, BASICITY_RANGE)}
        />
        <Gauge
          {...reading('load', plan && chargeTonnes(plan), { min: 0, max: capacity })}
          scale={{ min: LOAD_SCALE.min * capacity, max: LOAD_SCALE.max * capacity }}
          windowText={`≤ ${f.amount('capacity', capacity)}`}
        />
      </Grid>
    </Column>
  );
}
