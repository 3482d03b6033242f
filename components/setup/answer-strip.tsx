import { Fading } from './fading';
import { useAssessment, useDraft, useInvalidNames } from './use-draft';
import { NO_FIGURE, UNITS } from '../i18n/format';
import { useWords } from '../i18n/use-words';
import { alarmsFirst, warningTone } from '../shared/warning-chips';
import { Figure } from '../ui/figure';
import { Icon } from '../ui/icon';
import { TONE_ICONS } from '../ui/notice';
import { Row } from '../ui/stack';
import { Text } from '../ui/text';
import { space, themed } from '../ui/theme';
import { useLayout } from '../ui/use-layout';

function useWorst(): { tone: keyof typeof TONE_ICONS; text: string } {
  const { t } = useWords();
  const { advice, outlook, quiet = [] } = useAssessment() ?? {};
  const names = useInvalidNames();
  if (!advice)
    return names
      ? { tone: 'danger', text: t('setup.check', { names }) }
      : { tone: 'muted', text: NO_FIGURE };
  if (outlook?.farFrom) return { tone: 'warning', text: t('results.checkWeights') };
  const [warning, ...others] = alarmsFirst(advice.warnings, quiet);
  if (warning) {
    const more = others.length > 0 ? ` +${others.length}` : '';
    return { tone: warningTone(warning, quiet), text: t(`warning.${warning}.name`) + more };
  }
  if (advice.shortfalls.length > 0) return { tone: 'warning', text: t('unreachable.title') };
  return { tone: 'muted', text: t('results.noWarnings') };
}

/** Keeps the answer and the worst warning in view on a phone, where results lie below the form. */
export function AnswerStrip() {
  const styles = useStyles();
  const { f } = useWords();
  const { cramped } = useLayout();
  const advice = useAssessment()?.advice;
  const recipe = useDraft((draft) => draft.mode === 'recipe');
  const { tone, text } = useWorst();
  const size = cramped ? 'label' : 'title';
  return (
    <Fading gap="none" testID="answer-strip" style={styles.strip}>
      <Row gap="l" align="baseline">
        {recipe && (
          <Figure
            size={size}
            value={f.figure('o2Volume', advice?.o2Volume)}
            unit={UNITS.o2Volume}
          />
        )}
        {!(recipe && cramped) && (
          <>
            <Figure
              size={recipe ? 'label' : size}
              value={f.figure('c', advice?.predC)}
              unit="% C"
            />
            <Figure
              size={recipe ? 'label' : size}
              value={f.figure('t', advice?.predT)}
              unit={UNITS.t}
            />
          </>
        )}
      </Row>
      <Row gap="xs">
        {tone !== 'muted' && <Icon shape={TONE_ICONS[tone]} tone={tone} size={14} />}
        <Text variant="small" tone={tone}>
          {text}
        </Text>
      </Row>
    </Fading>
  );
}

const useStyles = themed((colours) => ({
  strip: { paddingHorizontal: space.l, paddingVertical: 6, backgroundColor: colours.raised },
}));
