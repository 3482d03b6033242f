import isEqual from 'lodash/isEqual';
import uniq from 'lodash/uniq';
import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { View } from 'react-native';

import type { Assessment } from '@/store/logbook/new-heat';
import { basicity } from '@/store/model/basicity';
import { steelYield, tonnesOf } from '@/store/model/charge';
import { limeNeed } from '@/store/model/flux';
import { targetOf } from '@/store/model/heat-plan';
import { round } from '@/store/model/precision';
import { endPhosphorusPct } from '@/store/model/residuals';
import type { Suggestion, SuggestionKind } from '@/store/model/suggestions';
import { useActions, useApp } from '@/store/state/hooks';

import { Fading } from './fading';
import { HoldHeight } from './hold-height';
import { useAssessment } from './use-draft';
import { withUnit } from '../i18n/format';
import { useWords } from '../i18n/use-words';
import type { Words } from '../i18n/words';
import { changesIn, ordersIn } from '../shared/advice-text';
import { Button } from '../ui/button';
import { Hint } from '../ui/hint';
import { Icon } from '../ui/icon';
import { Column, Row } from '../ui/stack';
import { Text } from '../ui/text';
import { RADIUS, space, themed } from '../ui/theme';
import { useLayout } from '../ui/use-layout';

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
  kind: Exclude<SuggestionKind, 'all'>;
  suggestion: Suggestion;
  assessment: Assessment;
}

function cardText(
  words: Words,
  { kind, suggestion, assessment: { advice, conditions } }: CardProps,
) {
  const { t, f } = words;
  const { plan, after, changes } = suggestion;
  const temperature = f.amount('t', after.predT);
  const oxygenChange = round(after.o2Volume, 0) - round(advice.o2Volume, 0);
  const oxygen = t(`suggestion.oxygen.${plan.mode}`, {
    change: f.change('o2Volume', oxygenChange),
  });
  const orders = ordersIn(words, suggestion).join('\n');
  if (kind === 'coolant') return { orders, outcome: temperature, notes: [oxygen] };
  if (kind === 'order') {
    const weights = {
      hotMetal: f.amount('mass', plan.hmMass),
      scrap: f.amount('mass', tonnesOf(plan, 'scrap')),
    };
    return {
      orders: t('suggestion.order', weights),
      outcome: `${f.amount('steelYield', steelYield(plan))}, ${temperature}`,
      notes: [changesIn(words, suggestion), oxygen],
    };
  }

  const reasons = uniq([...changes.map(({ reason }) => reason), limeNeed(plan, conditions).setBy]);
  const figures = {
    phosphorus: f.amount('p', endPhosphorusPct(plan, targetOf(plan), conditions.chemistry)),
    mgO: withUnit(f.number(after.blow.terms().slag.mgo, 1), '%'),
  };
  const decided = (['basicity', 'phosphorus', 'mgO'] as const).filter((reason) =>
    reasons.includes(reason),
  );
  return {
    orders,
    outcome: `B\u00A0${f.number(basicity(plan, conditions.plant), 1)}`,
    notes: [
      ...decided.map((reason) => t(`suggestion.for.${reason}`, figures)),
      t('suggestion.then', { temperature }),
      plan.mode === 'forecast' && oxygenChange !== 0 ? oxygen : '',
    ],
  };
}

function Card(props: CardProps) {
  const { kind, suggestion } = props;
  const styles = useStyles();
  const words = useWords();
  const { t } = words;
  const { cramped } = useLayout();
  const { apply } = useActions();
  const { orders, outcome, notes } = cardText(words, props);
  const title = `${orders} →\u00A0${outcome}`;
  // A fuel's card holds its lime too, and is still not the flux card.
  const named =
    kind === 'coolant' ? suggestion.changes.find(({ field }) => field !== 'lime')?.field : kind;

  return (
    <Row wrap={cramped} style={[styles.card, styles.open]} testID={`suggestion-${kind}`}>
      <Column gap="none" grow={!cramped} style={cramped && styles.ownLine}>
        <Text variant="label">{title}</Text>
        <Text variant="small" tone="muted">
          {notes.filter(Boolean).join(' · ')}
        </Text>
        <Raises {...suggestion} />
      </Column>
      <Button
        testID={`apply-${named}`}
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

  const { lime, coolant, all, order } = useAssessment()?.advice.suggestions ?? {};
  const together =
    all && lime && !order && (coolant || !isEqual(all.changes, lime.changes)) ? all : null;
  if (!together && !canUndo) return null;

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
          >{`${changesIn(words, together)} →\u00A0${f.amount('t', together.after.predT)}`}</Text>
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
      {(['lime', 'coolant', 'order'] as const).map((kind) => {
        const suggestions = assessment?.advice.suggestions;
        // An order holds all other advice.
        const suggestion = suggestions?.order && kind !== 'order' ? null : suggestions?.[kind];
        return (
          <HoldHeight key={kind} vacant={vacant}>
            {assessment && suggestion && (
              <Card kind={kind} suggestion={suggestion} assessment={assessment} />
            )}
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
