import { courseOf } from '@/store/logbook/course';
import type { Heat } from '@/store/logbook/heat';
import type { NextStep, SampleAdvice } from '@/store/logbook/next-step';
import { aimsOf } from '@/store/logbook/settings';
import { trimsFor } from '@/store/model/coolant';
import type { Finish } from '@/store/model/finish';
import { predictedBath } from '@/store/model/prediction';
import { useApp } from '@/store/state/hooks';

import { UNITS } from '../i18n/format';
import { materialName } from '../i18n/names';
import { useWords } from '../i18n/use-words';
import { headlineText, sampleText } from '../shared/advice-text';
import { Figure } from '../ui/figure';
import { Hint } from '../ui/hint';
import { Notice } from '../ui/notice';
import { Row } from '../ui/stack';
import { Text } from '../ui/text';
import { space } from '../ui/theme';
import { useLayout } from '../ui/use-layout';

function Amounts({ heat, finish: { o2Volume, seconds, coolant } }: { heat: Heat; finish: Finish }) {
  const words = useWords();
  const { t, f } = words;
  return (
    <Row wrap gap="xl" style={{ rowGap: space.s }}>
      <Figure
        size="title"
        testID="finish-o2Volume"
        label={t('finish.oxygen')}
        value={f.figure('o2Volume', o2Volume)}
        unit={UNITS.o2Volume}
      />
      <Figure
        size="title"
        testID="finish-seconds"
        label={t('finish.seconds')}
        value={f.number(seconds, 0)}
        unit="s"
      />
      {Object.entries({ [trimsFor(heat, heat).coolant]: 0, ...coolant }).map(([id, tonnes]) => (
        <Figure
          key={id}
          size="title"
          testID={`finish-${id}`}
          label={materialName(words, heat.materials, id)}
          value={f.figure('mass', tonnes)}
          unit={UNITS.mass}
        />
      ))}
    </Row>
  );
}

function Reasons({ heat, step }: { heat: Heat; step: SampleAdvice }) {
  const words = useWords();
  const { t, f } = words;
  const { sample, carbonAssumed, finish, overLimit, likelyP, headline } = step;
  const { stillOffCelsius, recarburiseKg } = finish;
  // The alloys' mix holds that carbon already.
  const inMix = useApp(({ header: { settings } }) => {
    const { min, aim = min } = aimsOf(settings, heat.grade.code).aims.c ?? {};
    return settings.alloysAtTap && aim !== undefined;
  });
  const sentences = [
    t('finish.from', { sample: sampleText(words, sample) }),
    carbonAssumed && t('finish.carbonAssumed'),
    finish.verdict !== 'tap' &&
      t('finish.expect', { end: sampleText(words, predictedBath(finish)) }),
  ];
  return (
    <>
      {finish.verdict !== 'tap' && <Amounts heat={heat} finish={finish} />}
      <Hint>{sentences.filter(Boolean).join(' ')}</Hint>
      {likelyP !== undefined && (
        <Text variant="note" testID="likely-phosphorus">
          {t('finish.likelyP', {
            phosphorus: f.amount('p', likelyP),
            limit: f.amount('p', heat.grade.pMax),
          })}
          {(headline === 'tap' || headline === 'waitForLab') && ` ${t(`finish.lab.${headline}`)}`}
        </Text>
      )}
      {overLimit.map(({ quantity, value, limit }) => (
        <Notice
          key={quantity}
          tone="warning"
          text={`${t('finish.overLimit', { found: sampleText(words, { [quantity]: value }), limit: f.amount(quantity, limit) })} ${t(quantity === 'p' ? 'finish.cureP' : 'finish.cureInLadle')}`}
        />
      ))}
      {stillOffCelsius !== 0 && (
        <Notice
          tone="warning"
          text={t(stillOffCelsius < 0 ? 'finish.stillCold' : 'finish.stillHot', {
            gap: f.amount('t', Math.abs(stillOffCelsius)),
          })}
        />
      )}
      {recarburiseKg > 0 && !inMix && (
        <Notice text={t('finish.recarburise', { carbon: f.amount('kilograms', recarburiseKg) })} />
      )}
    </>
  );
}

/** What to do now, in one large line, with the figures behind it. */
export function FinishAdvice({ heat, step }: { heat: Heat; step: NextStep }) {
  const words = useWords();
  const { cramped } = useLayout();
  const end = sampleText(words, courseOf(heat).expected);
  return (
    <>
      <Text variant={cramped ? 'strong' : 'figure'} testID="next-step">
        {headlineText(words, heat, step)}
      </Text>
      {step.finish ? (
        <Reasons heat={heat} step={step} />
      ) : (
        step.headline !== 'measure' &&
        step.headline !== 'tapped' && <Hint>{words.t('finish.expect', { end })}</Hint>
      )}
    </>
  );
}
