import debounce from 'lodash/debounce';

import { draftOf, recordOf } from './app-state';
import { assess, withResults } from './assess';
import type { Core } from './core';
import { draftGrade, draftReducer, type Draft, type DraftEdit } from '../formats/draft';
import { CAPACITY, withUnexported } from '../logbook/facts';
import { converterOf } from '../logbook/header';
import { newHeat } from '../logbook/new-heat';
import { accepted, refused } from '../logbook/outcome';
import { tidyPlantNumber } from '../logbook/plant-number';
import type { Mode } from '../model/heat-plan';
import type { SuggestionKind } from '../model/suggestions';

const RESULTS_DELAY_MS = 300;
const UNDO_MS = 5000;

export function draftActions({ store, device, logbook, freshDraft, change, keepTyped }: Core) {
  const showResults = debounce(() => store.setState(withResults), RESULTS_DELAY_MS);
  const expireUndo = debounce(() => store.setState({ undo: null }), UNDO_MS);

  /** The form is locked while it is being saved, since a later edit would not be in the heat. */
  let saving = false;

  function setDraft(draft: Draft, undo: Draft | null) {
    store.setState(({ drafts, header }) => ({
      drafts: { ...drafts, [converterOf(header).id]: draft },
      undo,
    }));
    showResults();
    keepTyped();
  }

  /** An edit is made to the undo buffer too, so that Undo takes back the Apply and nothing else. */
  function dispatch(edit: DraftEdit) {
    if (saving) return;
    const state = store.getState();
    const edited = (draft: Draft) => draftReducer(draft, edit, state.header.settings.language);
    setDraft(
      edited(draftOf(state)),
      edit.type === 'apply' ? draftOf(state) : state.undo && edited(state.undo),
    );
  }

  /** A tap is complete in itself, so its results do not wait. */
  function choose(edit: DraftEdit) {
    dispatch(edit);
    showResults.flush();
  }

  return {
    type: (field: string, edit: (text: string) => string) =>
      dispatch({ type: 'text', field, edit }),
    typePlantNumber: (plantNumber: string) => dispatch({ type: 'plantNumber', plantNumber }),
    chooseGrade: (gradeCode: string) =>
      choose({ type: 'grade', grade: draftGrade({ gradeCode }, store.getState().header.settings) }),
    setScrapCharged: (scrapCharged: boolean) => choose({ type: 'scrapCharged', scrapCharged }),
    chooseMode: (mode: Mode) =>
      choose({
        type: 'mode',
        mode,
        oxygenOf: (draft) => assess(store.getState(), draft)?.advice.o2Volume,
      }),

    apply(kind: SuggestionKind) {
      const suggestion = assess(store.getState())?.advice.suggestions[kind];
      if (!suggestion) return;
      choose({ type: 'apply', kind, changes: suggestion.changes, at: device.now().toISOString() });
      expireUndo();
    },

    undoApply() {
      const { undo } = store.getState();
      if (undo && !saving) setDraft(undo, null);
      showResults.flush();
    },

    startAfresh() {
      if (saving) return;
      const { header } = store.getState();
      const typed = draftOf(store.getState());
      setDraft({ ...freshDraft(header, recordOf(store.getState())), id: typed.id }, typed);
      showResults.flush();
      expireUndo();
    },

    /** Gives the heat's number. Saving the same draft again gives that number again. */
    saveHeat() {
      const draft = draftOf(store.getState());
      const converterId = converterOf(store.getState().header).id;
      const assessment = assess(store.getState());
      saving = true;
      return change<number, 'invalid' | 'logbookFull'>(async ({ writeHeat }) => {
        const saved = store.getState().overview.latest.find(({ id }) => id === draft.id);
        if (saved) return accepted(saved.number);
        if (!assessment) return refused('invalid');
        if (logbook().count() >= CAPACITY.heats) return refused('logbookFull');

        const now = device.now();
        const header = logbook().header();
        const number = header.facts.lastNumber + 1;
        const identity = {
          id: draft.id,
          number,
          converterId,
          plantNumber: tidyPlantNumber(draft.plantNumber),
          createdAt: now.toISOString(),
          changeLog: draft.changeLog,
        };
        const facts = withUnexported({ ...header.facts, lastNumber: number }, now);
        await writeHeat(number, newHeat(identity, assessment), { ...header, facts });
        if (draft.edited) {
          store.setState(({ drafts }) => ({
            drafts: { ...drafts, [converterId]: { ...draft, edited: false } },
          }));
          keepTyped();
        }
        return accepted(number);
      }).finally(() => (saving = false));
    },
  };
}
