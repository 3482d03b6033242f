import isEqual from 'lodash/isEqual';
import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { View } from 'react-native';

import type { Assessment } from '@/store/logbook/new-heat';
import { round } from '@/store/model/precision';
import type { Suggestion } from '@/store/model/suggestions';
import { useActions, useApp } from '@/store/state/hooks';

import { Fading } from './fading';
import { HoldHeight } from './hold-height';
import { useAssessment, useMaterials } from './use-draft';
import { materialName } from '../i18n/names';
import { useWords } from '../i18n/use-words';
import { Button } from '../ui/button';
import { Hint } from '../ui/hint';
import { Icon } from '../ui/icon';
import { Column, Row } from '../ui/stack';
import { Text } from '../ui/text';
import { RADIUS, space, themed } from '../ui/theme';
import { useLayout } from '../ui/use-layout';

const materialChanges = ({ changes }: Suggestion) =>
  changes.filter(({ field }) => field !== 'o2Volume');

function Raises({ raises }: Suggestion) {
  const { t } = useWords();
  const warnings = raises.map((warning) => t(`warning.${warning}.name`)).join(', ');
  return (
    raises.length > 0 && (
      <Text variant="small" tone="warning">
        {t('suggestion.raises', { warnings })}
      </Text>
    )
  );
}

interface CardProps {
  kind: 'lime' | 'coolant';
  suggestion: Suggestion;
  assessment: Assessment;
}

function Card({ kind, suggestion, assessment: { plan, advice } }: CardProps) {
  const styles = useStyles();
  const words = useWords();
  const { t, f } = words;
  const { cramped } = useLayout();
  const { apply } = useActions();

  const { after, basicityAfter, changes } = suggestion;
  const orders = materialChanges(suggestion).map(({ field, from, to }) =>
    t(to > from ? 'suggestion.add' : 'suggestion.remove', {
      amount: f.amount('mass', Math.abs(to - from)),
      material: materialName(words, plan.materials, field, 'object'),
    }),
  );
  const temperature = f.amount('t', after.predT);
  const outcome = kind === 'lime' ? `B\u00A0${f.number(basicityAfter, 1)}` : temperature;
  const title = `${orders.join('\n')} →\u00A0${outcome}`;
  const change = f.change('o2Volume', round(after.o2Volume, 0) - round(advice.o2Volume, 0));

  return (
    <Row wrap={cramped} style={[styles.card, styles.open]} testID={`suggestion-${kind}`}>
      <Column gap="none" grow={!cramped} style={cramped && styles.ownLine}>
        <Text variant="label">{title}</Text>
        <Text variant="small" tone="muted">
          {kind === 'lime'
            ? t('suggestion.cools', { temperature })
            : t(`suggestion.oxygen.${plan.mode}`, { change })}
        </Text>
        <Raises {...suggestion} />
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

/** Apply all is offered whenever the two together differ from the one card. */
function Foot() {
  const styles = useStyles();
  const words = useWords();
  const { t, f } = words;
  const { cramped } = useLayout();
  const { apply, undoApply } = useActions();
  const canUndo = useApp((state) => state.undo !== null);
  const materials = useMaterials();
  const { lime, coolant, all } = useAssessment()?.advice.suggestions ?? {};
  const together = all && lime && (coolant || !isEqual(all.changes, lime.changes)) ? all : null;
  if (!together && !canUndo) return null;

  const summary = (suggestion: Suggestion) =>
    materialChanges(suggestion)
      .map(
        ({ field, from, to }) =>
          `${f.change('mass', to - from)}\u00A0${materialName(words, materials, field, 'object')}`,
      )
      .join(', ');
  return (
    <Row wrap gap="xs" style={styles.foot}>
      {together && (
        <Button
          testID="apply-all"
          kind="tinted"
          label={t('suggestion.applyAll')}
          onPress={() => apply('all')}
        />
      )}
      {together && !canUndo && (
        <View style={cramped ? styles.ownLine : styles.together}>
          <Text
            variant="small"
            tone="muted"
          >{`${summary(together)} →\u00A0${f.amount('t', together.after.predT)}`}</Text>
          <Raises {...together} />
        </View>
      )}
      {canUndo && (
        <Button
          testID="undo"
          icon={Undo2}
          label={t('suggestion.undo')}
          onPress={undoApply}
          style={styles.undo}
        />
      )}
    </Row>
  );
}

export function SuggestionCards() {
  const styles = useStyles();
  const { t } = useWords();
  const assessment = useAssessment();
  const vacant = (
    <Row style={styles.card}>
      <Icon shape={Check} size={18} />
      <Hint>{t('suggestion.done')}</Hint>
    </Row>
  );
  return (
    <Fading gap="none">
      {(['lime', 'coolant'] as const).map((kind) => {
        const suggestion = assessment?.advice.suggestions[kind];
        return (
          <HoldHeight key={kind} vacant={vacant}>
            {suggestion && <Card kind={kind} suggestion={suggestion} assessment={assessment} />}
          </HoldHeight>
        );
      })}
      <HoldHeight>
        <Foot />
      </HoldHeight>
    </Fading>
  );
}

const useStyles = themed((colours) => ({
  card: {
    flexGrow: 1,
    marginTop: space.xs,
    padding: space.xs,
    paddingLeft: space.m,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colours.line,
  },
  open: { backgroundColor: colours.raised },
  ownLine: { width: '100%' },
  together: { flex: 1, paddingHorizontal: space.xs },
  // From the right, so that Apply all keeps its place as Undo comes and goes.
  foot: { marginTop: space.xs, flexDirection: 'row-reverse' },
  undo: { marginRight: 'auto' },
}));
