import { draftOf, learnedOf, recordOf, type AppState } from './app-state';
import { readDraft } from '../formats/draft';
import { onceEach } from '../learning/once-each';
import { conditionsOf } from '../logbook/header';
import { assessPlan, type Assessment } from '../logbook/new-heat';

/** Every field asks for this after every key. */
export const draftReading = onceEach((state: AppState) =>
  readDraft(draftOf(state), state.header.settings),
);

/** The advice on a draft as it stands this instant, or null while a field is invalid. */
export function assess(state: AppState, draft = draftOf(state)): Assessment | null {
  const { header } = state;
  const { plan, wishes } = readDraft(draft, header.settings);
  return (
    plan &&
    assessPlan(plan, conditionsOf(header, recordOf(state).memory.bias), learnedOf(state), wishes)
  );
}

export const withResults = (state: AppState): AppState => ({
  ...state,
  results: { draft: draftOf(state), assessment: assess(state) },
});
