import { converterOf } from '@/store/logbook/header';
import { chargeTonnes } from '@/store/model/charge';
import { gradeWindow } from '@/store/model/grades';
import { basicityRange } from '@/store/model/plant';
import { round } from '@/store/model/precision';
import { asShown, type Bath } from '@/store/model/quantities';
import { within, type Range } from '@/store/model/range';
import { useApp } from '@/store/state/hooks';

import { useAssessment, useDraft, useGrade } from './use-draft';
import { UNITS, type Quantity } from '../i18n/format';
import { useWords } from '../i18n/use-words';
import { Gauge } from '../ui/gauge';
import { Column, Grid } from '../ui/stack';
import { useLayout } from '../ui/use-layout';

/** The window takes the middle third of its scale. */
const scaleAround = ({ min, max }: Range): Range => ({ min: 2 * min - max, max: 2 * max - min });

/** Shares of the vessel's capacity. */
const LOAD_SCALE = { min: 0.7, max: 1.1 };

export function Gauges() {
  const { t, f } = useWords();
  const { roomy } = useLayout();
  const assessment = useAssessment();
  const grade = useGrade();
  const window = gradeWindow(grade);
  const practice = useApp((state) => state.header.settings.practice);
  const recipe = useDraft((draft) => draft.mode === 'recipe');
  const capacity = useApp((state) => converterOf(state.header).capacity);
  const { advice, plan, outlook } = assessment ?? {};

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
  const likely = (quantity: keyof Bath) =>
    outlook?.range && {
      bracketTestID: `likely-${quantity}`,
      // Like a warning, the pointer is an alarm only if all of the range is outside.
      outside:
        outlook.range[quantity].min > window[quantity].max ||
        outlook.range[quantity].max < window[quantity].min,
      bracket: outlook.range[quantity],
      bracketText: t('results.likely', { range: f.range(quantity, outlook.range[quantity]) }),
    };

  return (
    <Column gap="s">
      <Grid cell={152} gap="l">
        <Gauge
          testID={recipe ? 'result-predC' : undefined}
          {...reading('c', advice && asShown('c', advice.predC), window.c)}
          {...likely('c')}
        />
        <Gauge
          testID={recipe ? 'result-predT' : undefined}
          {...reading('t', advice && asShown('t', advice.predT), window.t)}
          {...likely('t')}
        />
      </Grid>

      <Grid cell={152} gap="l">
        <Gauge
          testID="result-basicity"
          {...reading(
            'basicity',
            advice && round(advice.basicity, 2),
            basicityRange(practice, grade),
          )}
          outside={advice?.warnings.includes('basicity') ?? false}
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
