import { FEWEST_RATED_HEATS } from '@/store/learning/accuracy';
import { recordOf } from '@/store/state/app-state';
import { useApp } from '@/store/state/hooks';

import { useWords } from '../i18n/use-words';
import { Figure } from '../ui/figure';
import { Hint } from '../ui/hint';
import { Panel } from '../ui/panel';
import { Grid } from '../ui/stack';
import { Text } from '../ui/text';

export function HitRatePanel() {
  const { t, f } = useWords();
  const { heats, outliersDropped, modelAlone, withCorrection } = useApp(
    (state) => recordOf(state).hitRates,
  );
  const rated = modelAlone !== null && withCorrection !== null;
  const basis = rated
    ? t('hitRate.basis', { heats })
    : t('hitRate.needs', { heats: FEWEST_RATED_HEATS });
  return (
    <Panel title={t('hitRate.title')} fill>
      {rated ? (
        <Grid cell={120}>
          <Figure
            size="figure"
            testID="hit-rate-model"
            label={t('hitRate.modelAlone')}
            value={f.number(100 * modelAlone, 0)}
            unit="%"
          />
          <Figure
            size="figure"
            testID="hit-rate-corrected"
            label={t('hitRate.withCorrection')}
            value={f.number(100 * withCorrection, 0)}
            unit="%"
          />
        </Grid>
      ) : (
        <Text variant="title" tone="muted">
          {t('hitRate.notEnough')}
        </Text>
      )}
      <Hint>
        {outliersDropped > 0
          ? `${basis} ${t('hitRate.dropped', { count: outliersDropped })}`
          : basis}
      </Hint>
    </Panel>
  );
}
