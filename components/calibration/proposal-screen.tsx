import { router } from 'expo-router';
import compact from 'lodash/compact';
import xor from 'lodash/xor';
import Check from 'lucide-react-native/icons/check';
import Factory from 'lucide-react-native/icons/factory';
import { useState } from 'react';

import type { Header } from '@/store/logbook/header';
import type { Proposed } from '@/store/logbook/proposal';
import { idsOf } from '@/store/model/materials';
import { useActions, useApp, useQuery } from '@/store/state/hooks';

import { materialName } from '../i18n/names';
import { useWords } from '../i18n/use-words';
import type { Words } from '../i18n/words';
import { Awaited } from '../shared/awaited';
import { limitsText, practiceText, windowText } from '../shared/plant-text';
import { TaskButton } from '../shared/task-button';
import { Button } from '../ui/button';
import { CheckRow } from '../ui/check-row';
import { EmptyState } from '../ui/empty-state';
import { goBack } from '../ui/go-back';
import { Notice } from '../ui/notice';
import { Panel } from '../ui/panel';
import { Footer, Screen, useIsStillHere } from '../ui/screen';
import { Scroller } from '../ui/scroller';
import { Columns, Split } from '../ui/stack';
import { confirmDone } from '../ui/toast';
import { useLayout } from '../ui/use-layout';

const SIDE_KINDS = ['converter', 'material', 'practice', 'calibration'] as const;

function textOf(
  words: Words,
  item: Proposed,
  { settings }: Header,
  several: boolean,
): { title: string; detail: string } {
  const { t, f } = words;
  const heats = t('common.heats', { count: 'heats' in item ? item.heats : 0 });
  switch (item.kind) {
    case 'converter': {
      const capacity = `${t('quantity.capacity')} ${f.amount('capacity', item.converter.capacity)}`;
      return {
        title: several ? `${item.converter.name} · ${capacity}` : capacity,
        detail: t('proposal.capacity', { heats }),
      };
    }
    case 'material':
      return { title: materialName(words, settings.materials, item.id), detail: heats };
    case 'practice':
      return {
        title: t('proposal.slag'),
        detail: practiceText(words, item.practice, settings.materials),
      };
    case 'grade':
      return {
        title: `${item.grade.code} · ${heats}`,
        detail: `${windowText(words, item.grade)}\n${limitsText(words, item.grade)}`,
      };
    case 'calibration':
      return {
        title: compact([several && item.name, t('offer.accept')]).join(' · '),
        detail: t('proposal.calibrate', { heats }),
      };
  }
}

function Review({ items }: { items: Proposed[] }) {
  const words = useWords();
  const { t } = words;
  const { roomy } = useLayout();
  const { acceptProposal } = useActions();
  const isStillHere = useIsStillHere();
  const header = useApp((state) => state.header);
  const [unticked, setUnticked] = useState<string[]>([]);
  const several =
    new Set([
      ...idsOf(header.converters),
      ...header.facts.imports.map(({ converterId }) => converterId),
    ]).size > 1;
  const ticked = items.filter(({ key }) => !unticked.includes(key));

  function panel(kind: Proposed['kind'], columns = 1) {
    const own = items.filter((item) => item.kind === kind);
    return (
      own.length > 0 && (
        <Panel key={kind} title={t(`proposal.kind.${kind}`)}>
          <Columns count={columns} gap="s">
            {own.map((item) => (
              <CheckRow
                key={item.key}
                testID={`propose-${item.key}`}
                {...textOf(words, item, header, several)}
                value={ticked.includes(item)}
                onChange={() => setUnticked(xor(unticked, [item.key]))}
              />
            ))}
          </Columns>
        </Panel>
      )
    );
  }

  function leave() {
    confirmDone(t('proposal.done'));
    if (isStillHere()) router.dismissTo('/');
  }

  const side = SIDE_KINDS.map((kind) => panel(kind));
  const grades = panel('grade', roomy ? 2 : 1);
  return (
    <>
      <Scroller narrow={!grades}>
        <Notice title={t('proposal.habits')} text={t('proposal.habitsText')} />
        {grades ? <Split ratio={0.6} first={side} second={grades} /> : side}
      </Scroller>
      <Footer>
        <TaskButton
          testID="accept-proposal"
          kind="primary"
          once
          icon={Check}
          label={t('proposal.accept')}
          busyLabel={t('offer.accepting')}
          disabled={ticked.length === 0}
          action={() => acceptProposal(ticked)}
          onDone={leave}
        />
      </Footer>
    </>
  );
}

export function ProposalScreen() {
  const { t } = useWords();
  const answer = useQuery(useActions().readProposal, null);
  // As it was opened, so that it does not empty while it is being accepted.
  const [items, setItems] = useState<Proposed[]>();
  if (answer.found && !items) setItems(answer.found.value);
  return (
    <Screen title={t('proposal.title')} parent="/calibration">
      {!items ? (
        <Awaited {...answer} />
      ) : items.length > 0 ? (
        <Review items={items} />
      ) : (
        <Scroller>
          <EmptyState icon={Factory} title={t('proposal.nothing')} text={t('proposal.nothingText')}>
            <Button
              testID="proposal-done"
              kind="primary"
              label={t('suggestion.done')}
              onPress={() => goBack('/calibration')}
            />
          </EmptyState>
        </Scroller>
      )}
    </Screen>
  );
}
