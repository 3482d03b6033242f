import { useState } from 'react';

import { readShiftStarts } from '@/store/formats/times';
import { MOST_SHIFTS } from '@/store/logbook/settings';
import { useActions, useApp } from '@/store/state/hooks';

import { useWords } from '../i18n/use-words';
import { RetryButton, useAutosave } from '../shared/autosave';
import { Hint } from '../ui/hint';
import { Panel } from '../ui/panel';
import { Columns } from '../ui/stack';
import { Field } from '../ui/typing/field';
import { useLayout } from '../ui/use-layout';

export function ShiftsPanel() {
  const { t } = useWords();
  const { wide } = useLayout();
  const [before, setBefore] = useState(useApp((state) => state.header.settings.shiftStarts));
  const [texts, setTexts] = useState(
    Array.from({ length: MOST_SHIFTS }, (_, i) => before[i] ?? ''),
  );
  const autosave = useAutosave(useActions().changeSettings);
  const { starts, problems } = readShiftStarts(texts);

  function type(position: number, text: string) {
    const typed = texts.map((each, i) => (i === position ? text : each));
    setTexts(typed);
    autosave.save({ shiftStarts: readShiftStarts(typed).starts ?? before });
  }

  return (
    <Panel title={t('settings.shifts')}>
      <Columns count={wide ? MOST_SHIFTS : 2}>
        {texts.map((text, i) => (
          <Field
            key={i}
            id={`shift${i + 1}`}
            inputMode="decimal"
            label={t('settings.shift', { number: i + 1 })}
            placeholder="––:––"
            maxLength={5}
            value={text}
            error={problems[i] && t(`settings.shiftProblem.${problems[i]}`)}
            onChange={(typed) => type(i, typed)}
            onLeave={() => starts && setBefore(starts)}
          />
        ))}
      </Columns>
      {!starts && <Hint>{t('settings.stillInUse', { value: before.join(', ') })}</Hint>}
      <RetryButton {...autosave} />
    </Panel>
  );
}
