import isEqual from 'lodash/isEqual';

import type { Core } from './core';
import type { FormText } from '../formats/heat-forms';
import { afterMeasurement, withRefitDue } from '../logbook/calibrating';
import { isClosed } from '../logbook/clock';
import { withEvent, withoutLastEvent, withUpdatedCharge } from '../logbook/events';
import { withUnexported } from '../logbook/facts';
import { withConverter, withFacts, type Header } from '../logbook/header';
import { isMeasured, type Heat, type HeatEvent, type MeasurementEntry } from '../logbook/heat';
import { measure, observeMeasured, taughtBy } from '../logbook/measurement';
import type { Assessment } from '../logbook/new-heat';
import { accepted, refused, type Outcome } from '../logbook/outcome';

/** A new measurement brings the next fit nearer; a changed or deleted one calls for it at once. */
const withTeachingChanged = (header: Header, before: Heat, after: Heat | null): Header =>
  isEqual(taughtBy(before), taughtBy(after))
    ? header
    : withConverter(
        header,
        before.measurement ? withRefitDue : afterMeasurement,
        before.converterId,
      );

const lessonOf = (heat: Heat | null) =>
  heat && isMeasured(heat) && !heat.spoilt ? observeMeasured(heat) : null;

/** Forms that were typed in and never saved are dropped in the end. */
const MOST_FORMS = 20;

type Untimed<Event> = Event extends { at: string } ? Omit<Event, 'at'> : never;

export function heatActions({ store, device, logbook, change, keepTyped }: Core) {
  /** Changes the heat as it is stored when its turn comes; null deletes it. */
  function amend<Refusal = never>(
    number: number,
    make: (heat: Heat, now: Date) => Outcome<Heat | null, Refusal>,
  ) {
    const { replacements } = store.getState();
    return change<null, Refusal | 'noSuchHeat' | 'tooLate'>(async ({ writeHeat }) => {
      const before = await logbook().heats().numbered(number);
      // After a restore, the number is another heat's.
      if (!before || store.getState().replacements !== replacements) return refused('noSuchHeat');
      const now = device.now();
      const after = make(before, now);
      if (!after.ok) return after;
      if (after.value && isClosed(before, store.getState().overview.latest, now))
        return refused('tooLate');
      const header = withFacts(logbook().header(), withUnexported(logbook().header().facts, now));
      const teaches = !isEqual(lessonOf(before), lessonOf(after.value));
      await writeHeat(number, after.value, withTeachingChanged(header, before, after.value));
      if (teaches)
        store.setState((state) => ({ measurementChanges: state.measurementChanges + 1 }));
      return accepted(null);
    });
  }

  return {
    measure: (number: number, entry: MeasurementEntry) =>
      amend(number, (heat, now) => measure(heat, entry, now)),

    logEvent: (number: number, event: Untimed<HeatEvent>) =>
      amend(number, (heat, now) => withEvent(heat, { ...event, at: now.toISOString() })),

    removeLastEvent: (number: number) =>
      amend(number, (heat, now) => accepted(withoutLastEvent(heat, now))),

    updateCharge: (number: number, assessment: Assessment) =>
      amend(number, (heat, now) => withUpdatedCharge(heat, assessment, now)),

    markSpoilt: (number: number, spoilt: boolean) =>
      amend(number, (heat) => accepted({ ...heat, spoilt })),

    deleteHeat: (number: number) => amend(number, () => accepted(null)),

    /** An empty text forgets the form. */
    typeInForm(key: string, edit: (typed: FormText) => FormText) {
      const { [key]: typed = {}, ...others } = store.getState().forms;
      const forms = Object.entries({ ...others, [key]: edit(typed) }).filter(
        ([, text]) => Object.keys(text).length > 0,
      );
      store.setState({ forms: Object.fromEntries(forms.slice(-MOST_FORMS)) });
      keepTyped();
    },
  };
}
