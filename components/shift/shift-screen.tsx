import { router, useLocalSearchParams } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { Platform } from 'react-native';

import { blankNote, shiftAt } from '@/store/logbook/shift';
import { withId } from '@/store/model/materials';
import { useActions, useApp, useQuery } from '@/store/state/hooks';
import { describeKey } from '@/store/storage/layout';

import { HandoverNote } from './handover-note';
import { reportPage } from './report-page';
import { shiftName } from './report-text';
import { ReportView } from './report-view';
import { ShiftChooser } from './shift-chooser';
import { useWords } from '../i18n/use-words';
import { Awaited } from '../shared/awaited';
import { ConverterChoice } from '../shared/converter-choice';
import { DamageNotice } from '../shared/damage-notice';
import { HeatRow } from '../shared/heat-row';
import { TaskButton } from '../shared/task-button';
import { EmptyState } from '../ui/empty-state';
import { Notice } from '../ui/notice';
import { Panel } from '../ui/panel';
import { Screen } from '../ui/screen';
import { Scroller } from '../ui/scroller';
import { Split } from '../ui/stack';
import { useLayout } from '../ui/use-layout';

const PRINTS = Platform.OS === 'web';

export function ShiftScreen() {
  const words = useWords();
  const { t } = words;
  const { tablet } = useLayout();
  const { now, readReport, readNotes, shareReport } = useActions();
  const starts = useApp((state) => state.header.settings.shiftStarts);
  const [opened] = useState(() => now().getTime());
  const time = Date.parse(useLocalSearchParams<{ at?: string }>().at ?? '') || opened;
  const shift = shiftAt(time, starts);
  const converters = useApp((state) => state.header.converters);
  const [chosenId, chooseConverter] = useState('all');
  const converter = withId(converters, chosenId);
  const asked = { ...shift, converterId: converter?.id };
  const answer = useQuery(readReport, asked);
  const stored = answer.found;
  const notes = useQuery(readNotes, shift).found?.value;
  const [note = blankNote(shift), ...others] = notes ?? [];
  const waiting = stored?.value?.waiting ?? [];

  const typedNotes = useApp((state) => state.typedNotes);
  const partial = useApp((state) =>
    state.unreadableKeys.some((key) => describeKey(key).part === 'heats'),
  );

  // The note as it is on the screen, stored or not.
  async function share() {
    const text = [note, ...others].map((each) => (typedNotes[each.at] ?? each).text).join('\n');
    return shareReport(
      shift,
      reportPage(words, {
        shift,
        report: await readReport(asked),
        converter,
        note: text,
        converters,
        partial,
      }),
    );
  }

  const shareButton = (
    <TaskButton
      testID="share-report"
      kind="primary"
      icon={PRINTS ? Printer : Share}
      iconOnly={!tablet}
      label={t(PRINTS ? 'shift.print' : 'shift.share')}
      action={share}
    />
  );
  const figures = stored?.value ? (
    <ReportView report={stored.value} />
  ) : (
    <Panel fill>
      <EmptyState icon={ClipboardList} title={t('shift.empty')} text={t('shift.emptyText')} />
    </Panel>
  );
  const handover = (
    <>
      {notes && <HandoverNote key={shift.start} note={note} others={others} />}
      {waiting.length > 0 && (
        <Panel
          flush
          testID="shift-waiting"
          title={t('start.awaiting', { waiting: waiting.length })}
        >
          {waiting.map((heat) => (
            <HeatRow key={heat.id} heat={heat} />
          ))}
        </Panel>
      )}
    </>
  );
  return (
    <Screen title={t('shift.title')} subtitle={shiftName(words, shift)} actions={shareButton}>
      <Scroller>
        {partial && <Notice tone="warning" text={t('shift.partial')} />}
        <DamageNotice />
        <ConverterChoice
          withAll
          testID="report-converter"
          value={converter?.id ?? 'all'}
          onChange={chooseConverter}
        />
        <ShiftChooser
          shift={shift}
          onChoose={(chosen) => router.setParams({ at: new Date(chosen).toISOString() })}
        />
        {stored ? <Split ratio={1.5} first={figures} second={handover} /> : <Awaited {...answer} />}
      </Scroller>
    </Screen>
  );
}
