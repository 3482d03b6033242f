import Trash2 from 'lucide-react-native/icons/trash-2';

import { useActions } from '@/store/state/hooks';

import { FinishPanel } from './finish-panel';
import { HeatActions } from './heat-actions';
import { LogPanel } from './log-panel';
import { NoSuchHeat } from './no-such-heat';
import { OutcomePanel } from './outcome-panel';
import { SnapshotPanel } from './snapshot-panel';
import { useHeat } from './use-heat';
import { useWords } from '../i18n/use-words';
import { Awaited } from '../shared/awaited';
import { ConfirmButton } from '../shared/confirm-sheet';
import { StatusLabel } from '../shared/status-label';
import { useIsStillHere } from '../ui/screen';
import { Scroller } from '../ui/scroller';
import { Column, Row } from '../ui/stack';
import { Text } from '../ui/text';
import { confirmDone } from '../ui/toast';

interface Props {
  number: number;
  /** Where the screen's own title does not name the heat. */
  titled?: boolean;
  onDeleted: () => void;
}

export function HeatDetail({ number, titled, onDeleted }: Props) {
  const { t, f } = useWords();
  const { deleteHeat } = useActions();
  const isStillHere = useIsStillHere();
  const stored = useHeat(number);
  const heat = stored.found?.value;
  if (!heat) return stored.found ? <NoSuchHeat /> : <Awaited {...stored} />;

  const facts = [
    heat.plantNumber,
    heat.grade.code,
    t(`mode.${heat.mode}`),
    f.dateTime(heat.createdAt),
  ];
  return (
    <Scroller>
      <Column gap="xs" testID="detail">
        {titled && (
          <Text variant="title" heading={2}>
            {t('heat.title', { number })}
          </Text>
        )}
        <Row wrap spread>
          <Text variant="note">{facts.filter(Boolean).join(' · ')}</Text>
          <StatusLabel heat={heat} />
        </Row>
      </Column>
      <HeatActions heat={heat} />

      <FinishPanel heat={heat} />
      <OutcomePanel heat={heat} />
      <SnapshotPanel heat={heat} />
      <LogPanel heat={heat} />
      <Row>
        <ConfirmButton
          testID="delete-heat"
          icon={Trash2}
          label={t('heat.delete')}
          title={t('heat.deleteTitle', { number })}
          text={t('heat.deleteText')}
          confirm={t('common.delete')}
          action={() => deleteHeat(number)}
          onDone={() => {
            confirmDone(t('heat.deleted', { number }));
            if (isStillHere()) onDeleted();
          }}
        />
      </Row>
    </Scroller>
  );
}
