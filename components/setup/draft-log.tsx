import RotateCcw from 'lucide-react-native/icons/rotate-ccw';

import { useActions } from '@/store/state/hooks';

import { useDraft, useMaterials } from './use-draft';
import { useWords } from '../i18n/use-words';
import { changeLine, LogLines } from '../shared/log-lines';
import { Button } from '../ui/button';
import { Hint } from '../ui/hint';
import { Column } from '../ui/stack';
import { Text } from '../ui/text';

export function DraftLog() {
  const words = useWords();
  const { t } = words;
  const entries = useDraft((draft) => draft.changeLog);
  const edited = useDraft((draft) => draft.edited);
  const materials = useMaterials();
  const { startAfresh } = useActions();
  return (
    <Column gap="xs">
      <Text variant="label" heading={2}>
        {t('log.title')}
      </Text>
      {entries.length > 0 ? (
        <LogLines lines={entries.map((entry) => changeLine(words, materials, entry))} />
      ) : (
        <Hint>{t('log.emptyDraft')}</Hint>
      )}
      <Button
        testID="start-afresh"
        kind="quiet"
        icon={RotateCcw}
        label={t('setup.afresh')}
        disabled={!edited}
        onPress={startAfresh}
      />
    </Column>
  );
}
