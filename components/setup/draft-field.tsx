import { textIn } from '@/store/formats/draft';
import { parseNumber } from '@/store/formats/numbers';
import { gradeWindow } from '@/store/model/grades';
import type { Bath } from '@/store/model/quantities';
import { within } from '@/store/model/range';
import { draftReading } from '@/store/state/assess';
import { useActions, useApp } from '@/store/state/hooks';

import { useDraft, useGrade } from './use-draft';
import { useWords } from '../i18n/use-words';
import { NumberField } from '../shared/number-field';

const TARGETS: Partial<Record<string, keyof Bath>> = { targetC: 'c', targetT: 't' };

/** Listens to its own text alone, so a key press redraws one field. */
export function DraftField({ field, autoFocus }: { field: string; autoFocus?: boolean }) {
  const { t } = useWords();
  const { type } = useActions();
  const text = useDraft((draft) => textIn(draft, field));
  const origin = useDraft((draft) => (draft.carried.includes(field) ? draft.origin : undefined));
  const problem = useApp((state) => draftReading(state).problems[field]);
  const materials = useApp((state) => state.header.settings.materials);
  const window = gradeWindow(useGrade());
  const target = TARGETS[field];
  return (
    <NumberField
      field={field}
      materials={materials}
      value={text}
      onEdit={(edit) => type(field, edit)}
      problem={problem}
      warning={
        target && !within(parseNumber(text), window[target]) ? t('setup.outsideWindow') : undefined
      }
      hint={origin && t(`setup.${origin}`)}
      faint={origin !== undefined}
      autoFocus={autoFocus}
      {...(field === 'tapWeight' && { hint: t('common.optional') })}
    />
  );
}
