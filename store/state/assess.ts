import { draftOf, learnedOf, type AppState } from './app-state';
import { readDraft } from '../formats/draft';
import { conditionsOf } from '../logbook/header';
import { assessPlan, type Assessment } from '../logbook/new-heat';

const readings = new WeakMap<AppState, ReturnType<typeof readDraft>>();

/** Every field asks for this after every key, so it is worked out once for each state. */
export function draftReading(state: AppState) {
  const reading = readings.get(state) ?? readDraft(draftOf(state), state.header.settings);
  readings.set(state, reading);
  return reading;
}

/** The advice on a draft as it stands this instant, or null while a field is invalid. */
export function assess(state: AppState, draft = draftOf(state)): Assessment | null {
  const { header, overview } = state;
  const { plan } = readDraft(draft, header.settings);
  return (
    plan &&
    assessPlan(
      plan,
      conditionsOf(header, overview.memory.bias),
      learnedOf(state),
      draft.scrapCharged,
    )
  );
}

export const withResults = (state: AppState): AppState => ({
  ...state,
  results: { draft: draftOf(state), assessment: assess(state) },
});
