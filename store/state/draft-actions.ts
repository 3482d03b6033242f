import debounce from 'lodash/debounce';

import { assess, withResults } from './assess';
import type { Core } from './core';
import { withChanges, withGrade, withText, type Draft } from '../formats/draft';
import { writeNumber } from '../formats/numbers';
import { CAPACITY, withUnexported } from '../logbook/cover';
import { newHeat } from '../logbook/new-heat';
import { accepted, refused } from '../logbook/outcome';
import { tidyPlantNumber } from '../logbook/plant-number';
import type { GradeCode } from '../model/grades';
import type { Mode } from '../model/heat-plan';
import type { InputField } from '../model/limits';
import type { SuggestionKind } from '../model/suggestions';

const RESULTS_DELAY_MS = 300;
const UNDO_MS = 5000;

export function draftActions({ store, device, logbook, inTurn, change }: Core) {
  const language = () => store.getState().cover.settings.language;
  const showResults = debounce(() => store.setState(withResults), RESULTS_DELAY_MS);
  const expireUndo = debounce(() => store.setState({ undo: null }), UNDO_MS);
  let writeQueued = false;
  /** The form is locked while it is being saved, since a later edit would not be in the heat. */
  let saving = false;

  /** Keys pressed during a slow write share the next one. A failure shows when the heat is saved. */
  function keepDraft() {
    if (writeQueued) return;
    writeQueued = true;
    inTurn(async () => {
      writeQueued = false;
      await logbook().takeBack();
      const { draft, draftEdited } = store.getState();
      return logbook()
        .draft()
        .write(draftEdited ? draft : null);
    }).catch(() => {});
  }

  /** An edit is made to the undo buffer too, so that Undo takes back the Apply and nothing else. */
  function edit(make: (draft: Draft) => Draft) {
    if (saving) return;
    store.setState(({ draft, undo }) => ({
      draft: make(draft),
      undo: undo && make(undo),
      draftEdited: true,
    }));
    showResults();
    keepDraft();
  }

  /** A tap is complete in itself, so its results do not wait. */
  function choose(make: (draft: Draft) => Draft) {
    edit(make);
    showResults.flush();
  }

  return {
    type: (field: InputField, text: string | ((text: string) => string)) =>
      edit((draft) =>
        withText(draft, field, typeof text === 'string' ? text : text(draft.text[field])),
      ),
    typePlantNumber: (plantNumber: string) => edit((draft) => ({ ...draft, plantNumber })),
    chooseGrade: (code: GradeCode) => choose((draft) => withGrade(draft, code, language())),
    setScrapCharged: (scrapCharged: boolean) => choose((draft) => ({ ...draft, scrapCharged })),

    /** Going to Forecast carries the recipe's oxygen over. */
    chooseMode(mode: Mode) {
      const state = store.getState();
      if (mode === state.draft.mode) return;
      const recipe = mode === 'forecast' ? assess(state) : null;
      const volume = recipe && writeNumber(recipe.advice.o2Volume, language(), 0);
      choose((draft) => ({ ...(volume ? withText(draft, 'o2Volume', volume) : draft), mode }));
    },

    apply(kind: SuggestionKind) {
      const state = store.getState();
      const suggestion = assess(state)?.advice.suggestions[kind];
      if (!suggestion) return;
      const at = device.now().toISOString();
      choose((draft) => withChanges(draft, suggestion.changes, at, language()));
      store.setState({ undo: state.draft });
      expireUndo();
    },

    undoApply() {
      const { undo } = store.getState();
      store.setState({ undo: null });
      if (undo) choose(() => undo);
    },

    /** Gives the heat's number. Saving the same draft again gives that number again. */
    saveHeat() {
      const { draft, draftEdited } = store.getState();
      const assessment = assess(store.getState());
      saving = true;
      return change<number, 'invalid' | 'logbookFull'>(async (book) => {
        const saved = store.getState().overview.latest.find(({ id }) => id === draft.id);
        if (saved) return accepted(saved.number);
        if (!assessment) return refused('invalid');
        if (book.count() >= CAPACITY.heats) return refused('logbookFull');

        const now = device.now();
        const number = book.cover().lastNumber + 1;
        const identity = {
          id: draft.id,
          number,
          plantNumber: tidyPlantNumber(draft.plantNumber),
          createdAt: now.toISOString(),
          changeLog: draft.changeLog,
        };
        const cover = withUnexported({ ...book.cover(), lastNumber: number }, now);
        await book.writeHeat(number, newHeat(identity, assessment), cover);
        if (draftEdited) keepDraft();
        return accepted(number);
      }).finally(() => (saving = false));
    },
  };
}
