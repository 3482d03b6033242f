import { draftGrade, type Draft } from '@/store/formats/draft';
import { materialsInUse } from '@/store/logbook/settings';
import { draftOf } from '@/store/state/app-state';
import { draftReading } from '@/store/state/assess';
import { useApp } from '@/store/state/hooks';

import { fieldName } from '../i18n/names';
import { useWords } from '../i18n/use-words';

export const useDraft = <Slice>(select: (draft: Draft) => Slice): Slice =>
  useApp((state) => select(draftOf(state)));

export const useGrade = () => useApp((state) => draftGrade(draftOf(state), state.header.settings));

export const useMaterials = () => materialsInUse(useApp((state) => state.header.settings));

/** The advice on screen, or null while a field is invalid. */
export const useAssessment = () => useApp((state) => state.results?.assessment ?? null);

/** The names of the fields that stand in the way of a result; empty if none does. */
export function useInvalidNames(): string {
  const words = useWords();
  return useApp((state) =>
    Object.keys(draftReading(state).problems)
      .map((field) => fieldName(words, state.header.settings.materials, field))
      .join(', '),
  );
}
