import { finishFrom } from '@/store/logbook/blow-log';
import type { Heat } from '@/store/logbook/heat';
import { lowestFinishCarbon } from '@/store/model/finish';
import { targetOf } from '@/store/model/heat-plan';
import { below } from '@/store/model/precision';
import { asShown, type Bath } from '@/store/model/quantities';

import { UNITS } from '../i18n/format';
import { useWords } from '../i18n/use-words';
import { Figure } from '../ui/figure';
import { Hint } from '../ui/hint';
import { Notice } from '../ui/notice';
import { Row } from '../ui/stack';
import { Text } from '../ui/text';
import { space } from '../ui/theme';

export function FinishAdvice({ heat, sample }: { heat: Heat; sample: Bath }) {
  const { t, f } = useWords();
  const finish = finishFrom(heat, sample);
  const target = targetOf(heat);
  const bath = ({ c, t: celsius }: Bath) => `${f.amount('c', c)}\u00A0C, ${f.amount('t', celsius)}`;
  const nothing = finish.o2Volume < 0.5 && finish.ore === 0;
  const overblown = below(asShown('c', finish.predC), heat.grade.cMin);
  return (
    <>
      <Hint>{t('finish.from', { sample: bath(sample), target: bath(target) })}</Hint>
      {nothing ? (
        <Text variant="strong">
          {t(finish.shortfall || overblown ? 'finish.nothingHelps' : 'finish.onTarget')}
        </Text>
      ) : (
        <>
          <Row wrap gap="xl" style={{ rowGap: space.s }}>
            <Figure
              size="figure"
              testID="finish-o2Volume"
              label={t('finish.oxygen')}
              value={f.figure('o2Volume', finish.o2Volume)}
              unit={UNITS.o2Volume}
            />
            <Figure
              size="figure"
              testID="finish-seconds"
              label={t('finish.seconds')}
              value={f.number(finish.seconds, 0)}
              unit="s"
            />
            <Figure
              size="figure"
              testID="finish-ore"
              label={t('finish.ore')}
              value={f.figure('mass', finish.ore)}
              unit={UNITS.mass}
            />
          </Row>
          <Text variant="label">
            {t('finish.expect', { end: bath({ c: finish.predC, t: finish.predT }) })}
          </Text>
        </>
      )}
      {finish.shortfall && (
        <Notice
          tone="warning"
          text={t(`finish.${finish.shortfall}`, {
            gap: f.amount('t', Math.abs(finish.predT - target.t)),
            lowest: f.amount('c', lowestFinishCarbon(heat)),
          })}
        />
      )}
      {overblown && <Notice tone="warning" text={t('finish.overblown')} />}
    </>
  );
}
