import type { AppState } from './app-state';
import { readDraft } from '../formats/draft';
import { isUnlike, secondOpinion } from '../learning/plant-history';
import { choiceOf } from '../logbook/cover';
import type { Assessment } from '../logbook/new-heat';
import { plantOf } from '../logbook/settings';
import { advise } from '../model/advice';

/** The advice on the draft as it stands this instant, or null while a field is invalid. */
export function assess({ draft, cover, overview, learned }: AppState): Assessment | null {
  const { plan } = readDraft(draft);
  if (!plan) return null;
  const conditions = {
    ...choiceOf(cover),
    plant: plantOf(cover.settings),
    bias: overview.memory.bias,
  };
  const advice = advise(plan, conditions, draft.scrapCharged);
  const run = { ...plan, grade: plan.gradeCode, o2Volume: advice.o2Volume };
  const history = learned?.history ?? null;
  const opinion = history && (isUnlike(history, run) ? 'unlike' : secondOpinion(history, run));
  return { plan, conditions, advice, opinion };
}

export const withResults = (state: AppState): AppState => ({
  ...state,
  results: { draft: state.draft, assessment: assess(state) },
});
