import { useState } from 'react';

import { useAssessment, useDraft } from './use-draft';
import { WhySheet } from './why-sheet';
import { UNITS } from '../i18n/format';
import { useWords } from '../i18n/use-words';
import { Figure } from '../ui/figure';
import { Row } from '../ui/stack';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';
import { useLayout } from '../ui/use-layout';

/** What the operator came for, in the largest digits on the screen. */
export function Answer() {
  const { t, f } = useWords();
  const { roomy, textScale } = useLayout();
  const assessment = useAssessment();
  const mode = useDraft((draft) => draft.mode);
  const [explaining, setExplaining] = useState(false);
  const advice = assessment?.advice;

  return (
    <Row wrap spread style={{ rowGap: 0 }}>
      {mode === 'recipe' ? (
        <Figure
          size="answer"
          testID="result-o2Volume"
          label={t(advice?.suggestions.coolant ? 'results.oxygenAsEntered' : 'results.oxygen')}
          value={f.figure('o2Volume', advice?.o2Volume)}
          unit={UNITS.o2Volume}
        />
      ) : (
        <>
          <Figure
            size="pair"
            testID="result-predC"
            label={t('results.endCarbon')}
            value={f.figure('c', advice?.predC)}
            unit={UNITS.c}
          />
          <Figure
            size="pair"
            testID="result-predT"
            label={t('results.tapTemperature')}
            value={f.figure('t', advice?.predT)}
            unit={UNITS.t}
          />
        </>
      )}
      <Touchable
        testID="why"
        disabled={!assessment}
        onPress={() => setExplaining(true)}
        style={{ maxWidth: roomy ? 84 * textScale : '100%' }}
      >
        <Text
          variant="label"
          tone={assessment ? 'accent' : 'muted'}
          align={roomy ? 'right' : undefined}
        >
          {t('why.title')}
        </Text>
      </Touchable>
      {explaining && assessment && (
        <WhySheet assessment={assessment} onClose={() => setExplaining(false)} />
      )}
    </Row>
  );
}
