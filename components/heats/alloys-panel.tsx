import { router } from 'expo-router';
import compact from 'lodash/compact';
import isEmpty from 'lodash/isEmpty';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';

import { courseOf } from '@/store/logbook/course';
import type { Heat } from '@/store/logbook/heat';
import { aimsOf } from '@/store/logbook/settings';
import type { Tap } from '@/store/logbook/tap-fields';
import type { Alloy } from '@/store/model/tap/alloys';
import { useActions, useApp } from '@/store/state/hooks';

import { openForm } from './heat-form';
import { LadleTable, MixOutcome } from './ladle-table';
import { useTapForm } from './use-tap-form';
import { UNITS } from '../i18n/format';
import { alloyName } from '../i18n/names';
import { useWords } from '../i18n/use-words';
import { TaskButton } from '../shared/task-button';
import { Button } from '../ui/button';
import { Loading } from '../ui/empty-state';
import { Figure } from '../ui/figure';
import { Hint } from '../ui/hint';
import { Notice } from '../ui/notice';
import { Panel } from '../ui/panel';
import { Grid, Row } from '../ui/stack';
import { Text } from '../ui/text';
import { space } from '../ui/theme';

function Weights({ tap: { alloys, weights }, size }: { tap: Tap; size: 'figure' | 'title' }) {
  const words = useWords();
  if (alloys.length === 0) return <Text variant="strong">{words.t('tap.none')}</Text>;
  return (
    <Row wrap gap="xl" style={{ rowGap: space.s }}>
      {alloys.map((alloy) => (
        <Figure
          key={alloy.id}
          size={size}
          testID={`alloy-${alloy.id}`}
          label={alloyName(words, alloy)}
          value={words.f.figure('kilograms', weights[alloy.id])}
          unit={UNITS.kilograms}
        />
      ))}
    </Row>
  );
}

interface Props {
  heat: Heat;
  /** Nothing else is to be done first. */
  isNext: boolean;
}

function Advice({ heat, isNext }: Props) {
  const words = useWords();
  const { t, f } = words;
  const { logEvent } = useActions();
  const { request, advice } = useTapForm(heat);
  const typical = useApp((state) => aimsOf(state.header.settings, heat.grade.code).typical);
  const { steel, aims, alloys, fixed } = request;
  const named = (some: Alloy[]) => some.map((alloy) => alloyName(words, alloy)).join(', ');
  const [lacking, typedOver] = [
    named(alloys.filter((alloy) => alloy.outOfStock)),
    named(alloys.filter(({ id }) => id in fixed)),
  ];
  const basis = [
    t(courseOf(heat).sample.mn === undefined ? 'tap.fromEstimate' : 'tap.fromLab', {
      steel: f.amount('steelYield', steel.steelTonnes),
      mn: f.amount('mn', steel.analysis.mn),
    }),
    typedOver && t('tap.typedOver', { names: typedOver }),
    lacking && t('tap.without', { names: lacking }),
    typical && t('tap.typical'),
  ];

  if (isEmpty(aims)) {
    return (
      <Notice text={t('tap.noAims', { grade: heat.grade.code })}>
        <Button
          testID="set-aims"
          kind="quiet"
          label={t('tap.setAims')}
          onPress={() =>
            router.navigate({ pathname: '/plant/grades', params: { id: heat.grade.code } })
          }
        />
      </Notice>
    );
  }
  return (
    <>
      {advice ? (
        <Weights tap={advice.tap} size="figure" />
      ) : (
        <Notice tone="warning" text={t('setup.fixFirst')} />
      )}
      <Grid cell={200} gap="s">
        <TaskButton
          testID="record-tap"
          kind={isNext ? 'primary' : 'tinted'}
          icon={Check}
          label={t('tap.record')}
          disabled={!advice}
          action={async () => advice && logEvent(heat.number, { kind: 'tap', ...advice.tap })}
        />
        <Button
          testID="change-tap"
          icon={Pencil}
          label={t('tap.change')}
          onPress={() => openForm(heat, 'tap')}
        />
      </Grid>
      {advice && <MixOutcome aims={aims} mix={advice.mix} />}
      {advice && <Hint>{compact(basis).join(' ')}</Hint>}
    </>
  );
}

/** It waits for the converter's learning, so that no weight changes under the operator's eyes. */
export function AlloysPanel({ heat, isNext }: Props) {
  const { t } = useWords();
  const ready = useApp((state) => state.learned[heat.converterId] !== undefined);
  return (
    <Panel title={t('tap.title')} testID="alloys">
      {ready ? <Advice heat={heat} isNext={isNext} /> : <Loading />}
    </Panel>
  );
}

export function TappedPanel({ heat, tap }: { heat: Heat; tap: Tap }) {
  const { t } = useWords();
  const { aims } = aimsOf(
    useApp((state) => state.header.settings),
    heat.grade.code,
  );
  return (
    <Panel title={t('tap.added')} testID="tapped">
      <Weights tap={tap} size="title" />
      <LadleTable aims={aims} expected={tap.expected} found={courseOf(heat).ladle} />
    </Panel>
  );
}
