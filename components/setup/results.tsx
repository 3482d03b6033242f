import Check from 'lucide-react-native/icons/check';

import { recordOf } from '@/store/state/app-state';
import { useApp } from '@/store/state/hooks';

import { Answer } from './answer';
import { Fading } from './fading';
import { Gauges } from './gauges';
import { useAssessment, useInvalidNames } from './use-draft';
import { UNITS, type Quantity } from '../i18n/format';
import { useWords } from '../i18n/use-words';
import { AdviceNotices } from '../shared/advice-notices';
import { WarningChips } from '../shared/warning-chips';
import { Figure } from '../ui/figure';
import { Hint } from '../ui/hint';
import { Icon } from '../ui/icon';
import { Notice } from '../ui/notice';
import { Row } from '../ui/stack';
import { space, themed } from '../ui/theme';

export function Warnings({ mostExplained }: { mostExplained?: number }) {
  const { t } = useWords();
  const assessment = useAssessment();
  const names = useInvalidNames();
  if (!assessment) return <Notice tone="danger" title={t('results.invalid')} text={names} />;
  const { advice, plan, conditions, quiet } = assessment;
  return (
    <Fading>
      {advice.warnings.length > 0 ? (
        <WarningChips
          warnings={advice.warnings}
          quiet={quiet}
          plan={plan}
          plant={conditions.plant}
          estimates={advice}
          mostExplained={mostExplained}
        />
      ) : (
        <Row>
          <Icon shape={Check} size={18} />
          <Hint>{t('results.noWarnings')}</Hint>
        </Row>
      )}
    </Fading>
  );
}

export function Results() {
  const styles = useStyles();
  const { t, f } = useWords();
  const assessment = useAssessment();
  const hasPhosphorus = useApp((state) => state.header.settings.model !== 'linear');
  const bias = useApp((state) => recordOf(state).memory.bias);

  const fact = (quantity: Quantity, value: string) => (
    <Figure
      key={quantity}
      testID={`result-${quantity}`}
      label={t(`quantity.${quantity}`)}
      value={value}
      unit={UNITS[quantity]}
    />
  );

  return (
    <Fading gap="s">
      <Answer />
      {assessment && <AdviceNotices {...assessment} />}

      <Gauges />
      <Row wrap spread style={styles.facts}>
        {(['blowTimeMin', 'steelYield', 'slagMass'] as const).map((quantity) =>
          fact(quantity, f.figure(quantity, assessment?.advice[quantity])),
        )}
        {hasPhosphorus && (
          <Figure
            testID="result-endP"
            label={t('results.endP')}
            value={f.figure('p', assessment?.advice.endP ?? undefined)}
            unit={UNITS.p}
          />
        )}
        {fact('biasC', f.signed('biasC', bias.c))}
        {fact('biasT', f.signed('biasT', bias.t))}
      </Row>
    </Fading>
  );
}

const useStyles = themed((colours) => ({
  facts: { paddingTop: space.s, borderTopWidth: 1, borderColor: colours.line },
}));
