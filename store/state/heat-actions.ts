import type { Core } from './core';
import type { MeasurementForm } from '../formats/measurement-form';
import { withBlowEvent, withoutLastBlowEvent } from '../logbook/blow-log';
import { afterMeasurement, withRefitDue } from '../logbook/calibrating';
import { withUnexported, type Cover } from '../logbook/cover';
import type { Heat, MeasurementEntry } from '../logbook/heat';
import { measure } from '../logbook/measurement';
import { accepted, refused, type Outcome } from '../logbook/outcome';
import type { Bath } from '../model/grades';

/** A new measurement brings the next fit nearer; a changed or deleted one calls for it at once. */
const withLesson = (cover: Cover, before: Heat): Cover =>
  before.measurement ? withRefitDue(cover) : afterMeasurement(cover);

export function heatActions({ store, device, change }: Core) {
  /** Changes the heat as it is stored when its turn comes; null deletes it. */
  function amend<Refusal = never>(
    number: number,
    make: (heat: Heat, now: Date) => Outcome<Heat | null, Refusal>,
  ) {
    const { replacements } = store.getState();
    return change<null, Refusal | 'noSuchHeat'>(async (book) => {
      const before = await book.heats().numbered(number);
      // After a restore, the number is another heat's.
      if (!before || store.getState().replacements !== replacements) return refused('noSuchHeat');
      const now = device.now();
      const after = make(before, now);
      if (!after.ok) return after;
      const cover = withUnexported(book.cover(), now);
      const teaches = before.measurement !== after.value?.measurement;
      await book.writeHeat(number, after.value, teaches ? withLesson(cover, before) : cover);
      if (teaches) store.setState(({ lessons }) => ({ lessons: lessons + 1 }));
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

    keptMeasurementForm: (heatId: string) => store.getState().measurementForms[heatId],

    keepMeasurementForm: (heatId: string, form: MeasurementForm | undefined) =>
      store.setState(({ measurementForms }) => ({
        measurementForms: { ...measurementForms, [heatId]: form },
      })),
  };
}
