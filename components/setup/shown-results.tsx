import { createContext, use, useDeferredValue, type ReactNode } from 'react';

import type { AppState } from '@/store/state/app-state';
import { useApp } from '@/store/state/hooks';

const ResultsContext = createContext<AppState['results']>(null);

/** Draws new results in the background, so that a key pressed meanwhile does not wait for them. */
export function ShownResults({ children }: { children: ReactNode }) {
  const results = useDeferredValue(useApp((state) => state.results));
  return <ResultsContext value={results}>{children}</ResultsContext>;
}

/** The form as it was when the results on screen were worked out. */
export const useAnsweredDraft = () => use(ResultsContext)?.draft;

/** The advice on screen, or null while a field is invalid. */
export const useAssessment = () => use(ResultsContext)?.assessment ?? null;
