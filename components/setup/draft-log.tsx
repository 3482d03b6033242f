import { useApp } from '@/store/state/hooks';

import { useWords } from '../i18n/use-words';
import { LogLines } from '../shared/log-lines';
import { Hint } from '../ui/hint';
import { Column } from '../ui/stack';
import { Text } from '../ui/text';

export function DraftLog() {
  const { t } = useWords();
  const entries = useApp((state) => state.draft.changeLog);
  return (
    <Column gap="xs">
      <Text variant="label" heading={2}>
        {t('log.title')}
      </Text>
      {entries.length > 0 ? <LogLines entries={entries} /> : <Hint>{t('log.emptyDraft')}</Hint>}
    </Column>
  );
}
