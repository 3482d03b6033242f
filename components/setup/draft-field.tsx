import { inputProblem } from '@/store/formats/draft';
import { parseNumber } from '@/store/formats/numbers';
import { within, type InputField } from '@/store/model/limits';
import { gradeWindow } from '@/store/model/window';
import { useActions, useApp } from '@/store/state/hooks';

import { useWords } from '../i18n/use-words';
import { NumberField } from '../shared/number-field';

const TARGETS: Partial<Record<InputField, 'c' | 't'>> = { targetC: 'c', targetT: 't' };

/** Listens to its own text alone, so a key press redraws one field. */
export function DraftField({ field, autoFocus }: { field: InputField; autoFocus?: boolean }) {
  const { t } = useWords();
  const { type } = useActions();
  const text = useApp(({ draft }) => draft.text[field]);
  const hmMassText = useApp(({ draft }) => (field === 'scrap' ? draft.text.hmMass : ''));
  const origin = useApp(({ draft }) => (draft.carried.includes(field) ? draft.origin : undefined));
  const outsideWindow = useApp(({ draft }) => {
    const quantity = TARGETS[field];
    return (
      quantity && !within(parseNumber(draft.text[field]), gradeWindow(draft.gradeCode)[quantity])
    );
  });
  return (
    <NumberField
      quantity={field}
      value={text}
      onEdit={(typed) => type(field, typed)}
      problem={inputProblem(field, text, hmMassText)}
      warning={outsideWindow ? t('setup.outsideWindow') : undefined}
      hint={origin && t(`setup.${origin}`)}
      faint={origin !== undefined}
      autoFocus={autoFocus}
    />
  );
}
