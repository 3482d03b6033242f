import { router } from 'expo-router';
import truncate from 'lodash/truncate';

import { shiftAt } from '@/store/logbook/shift';
import { useActions, useApp, useQuery } from '@/store/state/hooks';

import { useWords } from '../i18n/use-words';
import { Panel } from '../ui/panel';
import { Text } from '../ui/text';
import { space } from '../ui/theme';
import { Touchable } from '../ui/touchable';

/** What the last crew wanted the next to know. A tap opens its shift. */
export function LastNote() {
  const { t, f } = useWords();
  const typedNotes = useApp((state) => state.typedNotes);
  const starts = useApp((state) => state.header.settings.shiftStarts);
  const note = useQuery(useActions().readLastNote, typedNotes, { keepLast: true }).found?.value;
  if (!note) return null;
  const { start, end } = shiftAt(Date.parse(note.at), starts);
  return (
    <Touchable
      testID="last-note"
      onPress={() => router.navigate({ pathname: '/shift', params: { at: note.at } })}
    >
      <Panel style={{ rowGap: space.xs }}>
        <Text
          variant="small"
          tone="muted"
        >{`${t('shift.note')} · ${f.dateTime(start)}–${f.time(end)}`}</Text>
        <Text>
          {truncate(note.text.trim().replace(/\n+/g, '\n'), {
            length: 240,
            separator: /\s/,
            omission: ' …',
          })}
        </Text>
      </Panel>
    </Touchable>
  );
}
