import type { Core } from './core';
import type { FormText } from '../formats/measurement-form';
import { withBlowEvent, withoutLastBlowEvent } from '../logbook/blow-log';
import { afterMeasurement, withRefitDue } from '../logbook/calibrating';
import { isClosed } from '../logbook/clock';
import { withUnexported } from '../logbook/facts';
import { withConverter, withFacts, type Header } from '../logbook/header';
import type { Heat, MeasurementEntry } from '../logbook/heat';
import { measure } from '../logbook/measurement';
import { accepted, refused, type Outcome } from '../logbook/outcome';
import type { Bath } from '../model/quantities';

/** A new measurement brings the next fit nearer; a changed or deleted one calls for it at once. */
const withMeasurementChanged = (header: Header, before: Heat): Header =>
  withConverter(header, before.measurement ? withRefitDue : afterMeasurement, before.converterId);

export function heatActions({ store, device, logbook, change }: Core) {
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
      const teaches = before.measurement !== after.value?.measurement;
      await writeHeat(
        number,
        after.value,
        teaches ? withMeasurementChanged(header, before) : header,
      );
      if (teaches)
        store.setState((state) => ({ measurementChanges: state.measurementChanges + 1 }));
      return accepted(null);
    });
  }

  return {
    measure: (number: number, entry: MeasurementEntry) =>
      amend(number, (heat, now) => measure(heat, entry, now)),

    logReading: (number: number, { c, t }: Bath) =>
      amend(number, (heat, now) =>
        accepted(withBlowEvent(heat, { kind: 'reading', at: now.toISOString(), c, t })),
      ),

    logReblow: (number: number, { o2Volume, ore }: { o2Volume: number; ore: number }) =>
      amend(number, (heat, now) =>
        accepted(withBlowEvent(heat, { kind: 'reblow', at: now.toISOString(), o2Volume, ore })),
      ),

    removeLastBlowEvent: (number: number) =>
      amend(number, (heat) => accepted(withoutLastBlowEvent(heat))),

    deleteHeat: (number: number) => amend(number, () => accepted(null)),

    typeMeasurement: (heatId: string, edit: (typed: FormText) => FormText) =>
      store.setState(({ measurementForms: forms }) => ({
        measurementForms: { ...forms, [heatId]: edit(forms[heatId] ?? {}) },
      })),
  };
}
