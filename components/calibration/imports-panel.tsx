import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Trash2 from 'lucide-react-native/icons/trash-2';

import { useActions, useApp } from '@/store/state/hooks';

import { useWords } from '../i18n/use-words';
import { ConfirmButton } from '../shared/confirm-sheet';
import { Button } from '../ui/button';
import { Hint } from '../ui/hint';
import { Panel } from '../ui/panel';
import { Column, Row } from '../ui/stack';
import { Text } from '../ui/text';

export function ImportsPanel() {
  const { t, f } = useWords();
  const { removeImport } = useActions();
  const imports = useApp((state) => state.header.facts.imports);
  return (
    <Panel title={t('history.imported')} fill>
      <Hint>{t('history.text')}</Hint>
      {imports.map(({ id, name, at, heats }) => (
        <Row key={id} wrap testID="import-row">
          <Column gap="none" grow style={{ minWidth: 150 }}>
            <Text variant="label">{name}</Text>
            <Hint>{`${t('common.heats', { count: heats })} · ${f.date(at)}`}</Hint>
          </Column>
          <ConfirmButton
            testID="remove-import"
            icon={Trash2}
            label={t('common.remove')}
            title={t('history.removeTitle')}
            text={t('history.removeText', { name })}
            confirm={t('common.remove')}
            action={() => removeImport(id)}
          />
        </Row>
      ))}
      <Button
        testID="open-import"
        kind="tinted"
        icon={Download}
        label={t('history.import')}
        onPress={() => router.navigate('/calibration/import')}
      />
    </Panel>
  );
}
