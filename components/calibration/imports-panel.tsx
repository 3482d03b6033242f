import { router } from 'expo-router';
import compact from 'lodash/compact';
import Download from 'lucide-react-native/icons/download';
import Factory from 'lucide-react-native/icons/factory';
import Trash2 from 'lucide-react-native/icons/trash-2';

import type { HistoryImport } from '@/store/logbook/facts';
import { converterOf } from '@/store/logbook/header';
import { withId } from '@/store/model/materials';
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
  const header = useApp((state) => state.header);
  const isAdded = (converterId: string) => withId(header.converters, converterId) !== undefined;
  const imports = header.facts.imports.filter(
    ({ converterId }) => converterId === converterOf(header).id || !isAdded(converterId),
  );
  const factsOf = ({ heats, at, converterId, converterName = '', beforeRestart }: HistoryImport) =>
    compact([
      t('common.heats', { count: heats }),
      f.date(at),
      beforeRestart && t('history.teachesNoMore'),
      !isAdded(converterId) && t('history.converterNotAdded', { name: converterName }),
    ]).join(' · ');
  return (
    <Panel title={t('history.imported')} fill>
      <Hint>{t('history.text')}</Hint>
      {imports.map(({ id, name }, i) => (
        <Row key={id} wrap testID="import-row">
          <Column gap="none" grow style={{ minWidth: 150 }}>
            <Text variant="label">{name}</Text>
            <Hint>{factsOf(imports[i])}</Hint>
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
      {imports.length > 0 && (
        <Button
          testID="open-proposal"
          icon={Factory}
          label={t('proposal.open')}
          onPress={() => router.navigate('/calibration/proposal')}
        />
      )}
    </Panel>
  );
}
