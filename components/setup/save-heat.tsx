import { draftReading } from '@/store/state/assess';
import { useActions, useApp } from '@/store/state/hooks';

import { useWords } from '../i18n/use-words';
import { TaskButton } from '../shared/task-button';
import { goBack } from '../ui/go-back';
import { useIsStillHere } from '../ui/screen';
import { Text } from '../ui/text';
import { confirmDone } from '../ui/toast';
import { useLayout } from '../ui/use-layout';

const useIsValid = () => useApp((state) => draftReading(state).plan !== null);

/** The words beside Save. Unapplied advice never blocks it. */
export function SaveRemark({ otherwise = '' }: { otherwise?: string }) {
  const { t } = useWords();
  const valid = useIsValid();
  const unapplied = useApp((state) => Boolean(state.results?.assessment?.advice.suggestions.all));
  if (!valid) return t('setup.fixFirst');
  return unapplied ? t('setup.unapplied') : otherwise;
}

export function SaveHeat() {
  const { t } = useWords();
  const { tablet, cramped, textScale } = useLayout();
  const { saveHeat } = useActions();
  const isStillHere = useIsStillHere();
  const valid = useIsValid();

  function leave(number: number) {
    confirmDone(t('setup.saved', { number }));
    if (isStillHere()) goBack('/');
  }

  return (
    <>
      {tablet && (
        <Text variant="small" tone="muted" align="right" style={{ width: 72 * textScale }}>
          <SaveRemark />
        </Text>
      )}
      <TaskButton
        testID="save-heat"
        kind="primary"
        once
        label={t('setup.save')}
        disabled={!valid}
        action={saveHeat}
        onDone={leave}
        style={!cramped && { minWidth: 132, maxWidth: 180 * textScale }}
      />
    </>
  );
}
