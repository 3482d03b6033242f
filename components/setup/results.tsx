import Check from 'lucide-react-native/icons/check';

import { readDraft } from '@/store/formats/draft';
import type { Assessment } from '@/store/logbook/new-heat';
import { useApp } from '@/store/state/hooks';

import { AdviceNotices } from './advice-notices';
import { Answer } from './answer';
import { Fading } from './fading';
import { Gauges } from './gauges';
import { useAnsweredDraft, useAssessment } from './shown-results';
import { UNITS, type Quantity } from '../i18n/format';
import { useWords } from '../i18n/use-words';
import { WarningChips } from '../shared/warning-chips';
import { Figure } from '../ui/figure';
import { Hint } from '../ui/hint';
import { Icon } from '../ui/icon';
import { Later } from '../ui/later';
import { Notice } from '../ui/notice';
import { Row } from '../ui/stack';
import { space, themed } from '../ui/theme';

function InvalidFields() {
  const { t } = useWords();
  const draft = useAnsweredDraft();
  const names = draft ? readDraft(draft).invalid.map((field) => t(`quantity.${field}`)) : [];
  return <Notice tone="danger" title={t('results.invalid')} text={names.join(', ')} />;
}

function Warnings({ advice: { warnings }, plan, conditions }: Assessment) {
  const { t } = useWords();
  if (warnings.length > 0)
    return <WarningChips warnings={warnings} plan={plan} plant={conditions.plant} />;
  return (
    <Row>
      <Icon shape={Check} size={18} />
      <Hint>{t('results.noWarnings')}</Hint>
    </Row>
  );
}

export function Results() {
  const styles = useStyles();
  const { t, f } = useWords();
  const assessment = useAssessment();
  const bias = useApp((state) => state.overview.memory.bias);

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
    <Fading gap="s" testID="results">
      <Answer />
      {assessment && <AdviceNotices {...assessment} />}
      <Later>
        <Gauges />
        <Row wrap spread style={styles.facts}>
          {(['blowTimeMin', 'steelYield', 'slagMass'] as const).map((quantity) =>
            fact(quantity, f.figure(quantity, assessment?.advice[quantity])),
          )}
          {fact('biasC', f.signed('biasC', bias.c))}
          {fact('biasT', f.signed('biasT', bias.t))}
        </Row>
        {assessment ? <Warnings {...assessment} /> : <InvalidFields />}
      </Later>
    </Fading>
  );
}

const useStyles = themed((colours) => ({
  facts: { paddingTop: space.s, borderTopWidth: 1, borderColor: colours.line },
}));
