import { router } from 'expo-router';

import { readDraft } from '@/store/formats/draft';
import { useActions, useApp } from '@/store/state/hooks';

import { useWords } from '../i18n/use-words';
import { TaskButton } from '../shared/task-button';
import { Column, Row } from '../ui/stack';
import { Text } from '../ui/text';
import { confirmDone } from '../ui/toast';
import { useLayout } from '../ui/use-layout';

export function SaveHeat() {
  const { t } = useWords();
  const { tablet, cramped, textScale } = useLayout();
  const { saveHeat } = useActions();
  const valid = useApp((state) => readDraft(state.draft).plan !== null);
  const unapplied = useApp((state) => Boolean(state.results?.assessment?.advice.suggestions.all));

  function leave(number: number) {
    confirmDone(t('setup.saved', { number }));
    router.dismissTo('/');
  }

  const Line = cramped ? Column : Row;
  return (
    <Line gap={cramped ? 'none' : 's'}>
      <Text
        variant="small"
        tone="muted"
        align={tablet ? 'right' : undefined}
        grow={!tablet && !cramped}
        style={tablet && { width: 104 * textScale }}
      >
        {valid ? unapplied && t('setup.unapplied') : t('setup.fixFirst')}
      </Text>
      <TaskButton
        testID="save-heat"
        kind="primary"
        once
        label={t('setup.save')}
        disabled={!valid}
        action={saveHeat}
        onDone={leave}
        style={{ minWidth: tablet ? 140 : 180 }}
      />
    </Line>
  );
}
