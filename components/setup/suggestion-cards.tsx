import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';

import { round } from '@/store/model/precision';
import type { Change } from '@/store/model/suggestions';
import { useActions, useApp } from '@/store/state/hooks';

import { Fading } from './fading';
import { useAssessment } from './shown-results';
import { useWords } from '../i18n/use-words';
import type { Words } from '../i18n/words';
import { Button } from '../ui/button';
import { Hint } from '../ui/hint';
import { Column, Row } from '../ui/stack';
import { Steady } from '../ui/steady';
import { Text } from '../ui/text';
import { RADIUS, space, themed, TOUCH } from '../ui/theme';
import { useLayout } from '../ui/use-layout';

const order = ({ t, f }: Words, { field, from, to }: Change) =>
  t(to > from ? 'suggestion.add' : 'suggestion.remove', {
    amount: f.amount(field, Math.abs(to - from)),
    material: t(`suggestion.material.${field}`),
  });

function Card({ kind }: { kind: 'lime' | 'coolant' }) {
  const styles = useStyles();
  const words = useWords();
  const { t, f } = words;
  const { cramped } = useLayout();
  const { apply } = useActions();
  const assessment = useAssessment();
  const suggestion = assessment?.advice.suggestions[kind];
  if (!suggestion) {
    return (
      <Row style={[styles.card, styles.empty]}>
        {assessment && <Hint>{t(`suggestion.none.${kind}`)}</Hint>}
      </Row>
    );
  }

  const { after, basicityAfter, changes } = suggestion;
  const temperature = f.amount('t', after.predT);
  const outcome = kind === 'lime' ? `B\u00A0${f.number(basicityAfter, 1)}` : temperature;
  const title = `${changes.map((change) => order(words, change)).join('\n')} →\u00A0${outcome}`;
  const oxygenChange = round(after.o2Volume, 0) - round(assessment.advice.o2Volume, 0);
  const sideEffect =
    assessment.plan.mode === 'recipe'
      ? t('suggestion.oxygen', { change: f.change('o2Volume', oxygenChange) })
      : t('suggestion.carbon', { carbon: f.amount('c', after.predC) });

  return (
    <Row wrap={cramped} style={[styles.card, styles.open]} testID={`suggestion-${kind}`}>
      <Column gap="none" grow={!cramped} style={cramped && styles.ownLine}>
        <Text variant="label">{title}</Text>
        <Text variant="small" tone="muted">
          {kind === 'lime' ? t('suggestion.cools', { temperature }) : sideEffect}
        </Text>
      </Column>
      <Button
        testID={`apply-${changes[0].field}`}
        kind="tinted"
        label={t('suggestion.apply')}
        aria-label={`${t('suggestion.apply')}: ${title}`}
        onPress={() => apply(kind)}
      />
    </Row>
  );
}

/** Offered whenever lime's cooling makes the two together differ from the one card. */
function ApplyAll({ undo }: { undo: ReactNode }) {
  const styles = useStyles();
  const { t, f } = useWords();
  const { roomy } = useLayout();
  const { apply } = useActions();
  const { lime, coolant, all } = useAssessment()?.advice.suggestions ?? {};
  if (!all || !lime || (!coolant && all.changes.length === 1)) return undo;
  const changes = all.changes.map(
    ({ field, from, to }) =>
      `${f.change(field, to - from)}\u00A0${t(`suggestion.material.${field}`)}`,
  );
  return (
    <>
      <Button
        testID="apply-all"
        kind="tinted"
        label={t('suggestion.applyAll')}
        onPress={() => apply('all')}
      />
      {!roomy && undo}
      <Text variant="small" tone="muted" style={roomy ? styles.together : styles.ownLine}>
        {`${changes.join(', ')} →\u00A0${f.amount('t', all.after.predT)}`}
      </Text>
      {roomy && undo}
    </>
  );
}

/** Each card has its place, filled or not. */
export function SuggestionCards() {
  const styles = useStyles();
  const { t } = useWords();
  const { undoApply } = useActions();
  const canUndo = useApp((state) => state.undo !== null);
  return (
    <Fading gap="xs">
      <Steady>
        <Card kind="lime" />
      </Steady>
      <Steady>
        <Card kind="coolant" />
      </Steady>
      <Steady>
        <Row wrap gap="xs" style={styles.foot}>
          <ApplyAll
            undo={
              canUndo && (
                <Button
                  testID="undo"
                  icon={Undo2}
                  label={t('suggestion.undo')}
                  onPress={undoApply}
                  style={styles.undo}
                />
              )
            }
          />
        </Row>
      </Steady>
    </Fading>
  );
}

const useStyles = themed((colours) => ({
  card: {
    flexGrow: 1,
    minHeight: 66,
    padding: space.xs,
    paddingLeft: space.m,
    paddingRight: space.s,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colours.line,
  },
  open: { backgroundColor: colours.raised },
  empty: { borderStyle: 'dashed' },
  ownLine: { width: '100%' },
  together: { flex: 1, paddingHorizontal: space.xs },
  // From the right, so that Apply all keeps its place as Undo comes and goes.
  foot: { minHeight: TOUCH, flexDirection: 'row-reverse' },
  undo: { marginRight: 'auto' },
}));
