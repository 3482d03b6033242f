import Trash2 from 'lucide-react-native/icons/trash-2';

import { courseOf } from '@/store/logbook/course';
import type { Heat } from '@/store/logbook/heat';
import { useActions } from '@/store/state/hooks';

import { TappedPanel } from './alloys-panel';
import { NextStepPanel } from './next-step-panel';
import { NoSuchHeat } from './no-such-heat';
import { OutcomePanel } from './outcome-panel';
import { SnapshotPanel } from './snapshot-panel';
import { Timeline } from './timeline';
import { useHeat } from './use-heat';
import { useWords } from '../i18n/use-words';
import { SavedToggle } from '../shared/autosave';
import { Awaited } from '../shared/awaited';
import { ConfirmButton } from '../shared/confirm-sheet';
import { StatusLabel } from '../shared/status-label';
import { useNamed } from '../shared/use-named';
import { useIsClosed, useNextStep } from '../shared/use-next-step';
import { Hint } from '../ui/hint';
import { useIsStillHere } from '../ui/screen';
import { Scroller } from '../ui/scroller';
import { Column, Row } from '../ui/stack';
import { Text } from '../ui/text';
import { confirmDone } from '../ui/toast';

function Story({ heat }: { heat: Heat }) {
  const { t } = useWords();
  const { markSpoilt } = useActions();
  const closed = useIsClosed(heat);
  const step = useNextStep(heat);
  const { tap } = courseOf(heat);
  return (
    <>
      {closed ? <Hint>{t('measure.closed')}</Hint> : <NextStepPanel heat={heat} step={step} />}
      {tap && <TappedPanel heat={heat} tap={tap} />}
      <Timeline heat={heat} closed={closed} />
      <OutcomePanel heat={heat}>
        {!closed && (
          <SavedToggle
            testID="spoilt"
            label={t('heat.spoilt')}
            value={heat.spoilt ?? false}
            save={(value) => markSpoilt(heat.number, value)}
          />
        )}
      </OutcomePanel>
    </>
  );
}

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
  const title = useNamed(t('heat.title', { number }), heat?.converterId);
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
            {title}
          </Text>
        )}
        <Row wrap spread>
          <Text variant="note">{facts.filter(Boolean).join(' · ')}</Text>
          <StatusLabel heat={heat} />
        </Row>
      </Column>
      <Story heat={heat} />
      <SnapshotPanel heat={heat} />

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
