import { useState } from 'react';

import { NOTE_LENGTH, type Note } from '@/store/logbook/shift';
import { useActions } from '@/store/state/hooks';

import { useWords } from '../i18n/use-words';
import { RetryButton, useAutosave } from '../shared/autosave';
import { Field } from '../ui/field';
import { Hint } from '../ui/hint';
import { Panel } from '../ui/panel';
import { Text } from '../ui/text';

/** `others` were written for shifts that a change of start times has since joined to this one. */
export function HandoverNote({ note, others }: { note: Note; others: Note[] }) {
  const { t } = useWords();
  const { writeNote } = useActions();
  const [text, setText] = useState(note.text);
  const [stored, setStored] = useState(note.text);
  const autosave = useAutosave(async (typed: string) => {
    const outcome = await writeNote({ at: note.at, text: typed });
    if (outcome.ok) setStored(typed);
    return outcome;
  });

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
        onChange={(typed) => {
          setText(typed);
          autosave.save(typed);
        }}
      />
      <Hint>{`${text.length} / ${NOTE_LENGTH}${text !== '' && text === stored ? ` · ${t('common.saved')}` : ''}`}</Hint>
      <RetryButton {...autosave} />
      {others.map((other) => (
        <Text key={other.at}>{other.text}</Text>
      ))}
    </Panel>
  );
}
