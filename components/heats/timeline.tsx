import Undo2 from 'lucide-react-native/icons/undo-2';

import { removableEvent } from '@/store/logbook/events';
import { entryOf, type ChangeLogEntry, type Heat, type HeatEvent } from '@/store/logbook/heat';
import { useActions } from '@/store/state/hooks';

import { useWords } from '../i18n/use-words';
import type { Words } from '../i18n/words';
import {
  additionsText,
  alloysText,
  analysisText,
  recipeText,
  sampleText,
} from '../shared/advice-text';
import { ConfirmButton } from '../shared/confirm-sheet';
import { changeLine, LogLines, type LogLine } from '../shared/log-lines';
import { Panel } from '../ui/panel';
import { Row } from '../ui/stack';

/** In the order of the events. A change stands with the event that it belongs to. */
function linesOf(words: Words, heat: Heat): LogLine[] {
  const { t, f } = words;
  const { events, materials } = heat;
  const changes = (wanted: (entry: ChangeLogEntry) => boolean) =>
    heat.changeLog.filter(wanted).map((entry) => changeLine(words, materials, entry));
  const line = (at: string, why: string, what: string): LogLine => ({
    at,
    why,
    what,
    strong: true,
  });
  // An update holds the prediction that it replaced.
  const recipeFrom = (place: number) =>
    recipeText(words, events.slice(place).find((event) => event.kind === 'update') ?? heat);
  const turndown = events.findIndex(({ kind }) => kind === 'turndown');

  function linesFor(event: HeatEvent, place: number): LogLine[] {
    switch (event.kind) {
      case 'update':
        return [
          line(event.at, t('timeline.update'), recipeFrom(place + 1)),
          ...changes(({ reason, at }) => reason === 'update' && at === event.at),
        ];
      case 'reading': {
        const counter =
          event.counter === undefined ? '' : ` · ${f.amount('o2Volume', event.counter)}`;
        return [
          line(
            event.at,
            t(turndown >= 0 && place > turndown ? 'finish.sample' : 'finish.reading'),
            sampleText(words, event) + counter,
          ),
        ];
      }
      case 'turndown': {
        const entry = entryOf(heat);
        const taken = entry
          ? [
              line(
                entry.takenAt,
                `${t('measure.title')}, ${t(`source.${entry.source}`)}`,
                sampleText(words, entry),
              ),
            ]
          : [];
        return [...taken, ...changes(({ reason }) => reason === 'correction')];
      }
      case 'tap':
        return [
          line(
            event.at,
            `${t('next.tapped')}, ${f.amount('steelYield', event.steelTonnes)}`,
            alloysText(words, event),
          ),
        ];
      case 'ladle':
        return [line(event.at, t('tap.ladle'), analysisText(words, event.analysis))];
      case 'followed':
      case 'reblow': {
        const amounts = [
          event.o2Volume > 0 && f.amount('o2Volume', event.o2Volume),
          additionsText(words, materials, event.additions),
        ];
        const kind = event.kind === 'reblow' && event.o2Volume === 0 ? 'cooling' : event.kind;
        return [
          line(
            event.at,
            t(`timeline.${kind}`),
            amounts.filter(Boolean).join(', ') || t('timeline.stopped'),
          ),
        ];
      }
    }
  }

  return [
    ...changes(({ reason }) => reason !== 'update' && reason !== 'correction'),
    line(heat.createdAt, t('timeline.saved'), recipeFrom(0)),
    ...events.flatMap(linesFor),
  ];
}

export function Timeline({ heat, closed }: { heat: Heat; closed: boolean }) {
  const words = useWords();
  const { t } = words;
  const { removeLastEvent } = useActions();
  const last = !closed && removableEvent(heat);
  const removal =
    last && t(last.kind === 'turndown' ? 'timeline.clearHalf' : 'timeline.removeLast');
  return (
    <Panel title={t('timeline.title')} testID="timeline">
      <LogLines lines={linesOf(words, heat)} />
      {removal ? (
        <Row>
          <ConfirmButton
            testID="remove-blow-event"
            icon={Undo2}
            label={removal}
            title={removal}
            text={t('timeline.removeText')}
            confirm={t('common.remove')}
            action={() => removeLastEvent(heat.number)}
          />
        </Row>
      ) : null}
    </Panel>
  );
}
