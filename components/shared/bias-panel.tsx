import type { ReactNode } from 'react';

import { BIAS_LIMIT, MEMORY_SIZE } from '@/store/learning/bias';
import { recordOf } from '@/store/state/app-state';
import { useApp } from '@/store/state/hooks';

import { UNITS } from '../i18n/format';
import { useWords } from '../i18n/use-words';
import { Figure } from '../ui/figure';
import { Notice } from '../ui/notice';
import { Panel } from '../ui/panel';
import { Grid } from '../ui/stack';
import { Text } from '../ui/text';

export function BiasPanel({ children }: { children?: ReactNode }) {
  const { t, f } = useWords();
  const { bias, heatIds } = useApp((state) => recordOf(state).memory);
  const capped = Math.abs(bias.c) >= BIAS_LIMIT.c || Math.abs(bias.t) >= BIAS_LIMIT.t;
  return (
    <Panel title={t('bias.title')} fill>
      <Grid cell={120}>
        <Figure
          size="figure"
          testID="bias-c"
          label={t('quantity.c')}
          value={f.signed('biasC', bias.c)}
          unit={UNITS.biasC}
        />
        <Figure
          size="figure"
          testID="bias-t"
          label={t('quantity.t')}
          value={f.signed('biasT', bias.t)}
          unit={UNITS.biasT}
        />
      </Grid>
      <Text variant="note" tone="muted" testID="memory-count">
        {t('bias.inMemory', { heats: heatIds.length, size: MEMORY_SIZE })}
      </Text>
      {capped && <Notice tone="warning" text={t('bias.capped')} />}
      {children}
    </Panel>
  );
}
