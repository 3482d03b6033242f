import { NOTE_LENGTH, type Note } from '@/store/logbook/shift';
import { useActions, useApp } from '@/store/state/hooks';

import { useWords } from '../i18n/use-words';
import { RetryButton } from '../shared/autosave';
import { Hint } from '../ui/hint';
import { Panel } from '../ui/panel';
import { Text } from '../ui/text';
import { Field } from '../ui/typing/field';

/** `others` were written for shifts that a change of start times has since joined to this one. */
export function HandoverNote({ note, others }: { note: Note; others: Note[] }) {
  const { t } = useWords();
  const { writeNote } = useActions();
  const typed = useApp((state) => state.typedNotes[note.at]);
  const { text, fate } = typed ?? { text: note.text, fate: 'stored' };
  const write = (newText: string) => writeNote({ at: note.at, text: newText });

  return (
    <Panel title={t('shift.note')}>
      <Field
        bare
        multiline
        id="note"
        label={t('shift.note')}
        placeholder={t('shift.notePlaceholder')}
        maxLength={NOTE_LENGTH}
        value={text}
        onChange={write}
      />
      <Hint>{`${text.length} / ${NOTE_LENGTH}${text !== '' && fate === 'stored' ? ` · ${t('common.saved')}` : ''}`}</Hint>
      <RetryButton failed={fate === 'failed'} retry={() => write(text)} />
      {others.map((other) => (
        <Text key={other.at}>{other.text}</Text>
      ))}
    </Panel>
  );
}
