import type { Steps } from '../../learning/steps';
import type { Contents } from '../../logbook/contents';
import type { Cover } from '../../logbook/cover';
import { LOG_LENGTH, type Heat } from '../../logbook/heat';
import { accepted, refused, type Outcome } from '../../logbook/outcome';
import { calibrationAt } from '../calibration-table';
import type { Collections } from './schema';

const RECORDS_PER_STEP = 100;

/** The position of the first record that `place` turns down, or -1. */
function* placeEach<Item>(records: Item[], place: (record: Item) => boolean): Steps<number> {
  for (let i = 0; i < records.length; i++) {
    if (!place(records[i])) return i;
    if (i % RECORDS_PER_STEP === 0) yield;
  }
  return -1;
}

/** Gives each heat its own records back. Refuses, naming the record, if they do not fit together. */
export function* joinCollections(
  cover: Cover,
  lists: Collections,
): Steps<Outcome<Contents, string>> {
  const heats = new Map<string, Heat>();
  const numbers = new Set<number>();
  const lackingMeasurement = new Set<string>();
  const pastHeats: Contents['pastHeats'] = new Map(cover.imports.map(({ id }) => [id, []]));
  let { lastNumber } = cover;

  const misfits = {
    heats: yield* placeEach(lists.heats, ({ status, ...heat }) => {
      const calibration = calibrationAt(lists.calibrations, heat.calibration);
      if (calibration === undefined || heats.has(heat.id) || numbers.has(heat.number)) return false;
      heats.set(heat.id, { ...heat, calibration, changeLog: [] });
      numbers.add(heat.number);
      lastNumber = Math.max(lastNumber, heat.number);
      if (status === 'measured') lackingMeasurement.add(heat.id);
      return true;
    }),
    measurements: yield* placeEach(lists.measurements, ({ heatId, ...measurement }) => {
      const heat = heats.get(heatId);
      if (heat) heat.measurement = measurement;
      return lackingMeasurement.delete(heatId);
    }),
    changeLog: yield* placeEach(lists.changeLog, ({ heatId, ...entry }) => {
      const length = heats.get(heatId)?.changeLog.push(entry);
      return length !== undefined && length <= LOG_LENGTH.changes;
    }),
    pastHeats: yield* placeEach(
      lists.pastHeats,
      ({ importId, ...heat }) => pastHeats.get(importId)?.push(heat) !== undefined,
    ),
  };

  const misfit = Object.entries(misfits).find(([, position]) => position >= 0);
  if (misfit) return refused(`${misfit[0]}[${misfit[1]}]`);
  if (lackingMeasurement.size > 0) return refused('measurements');
  if (pastHeats.size < cover.imports.length) return refused('imports');
  const imports = cover.imports.map((each) => ({
    ...each,
    heats: pastHeats.get(each.id)?.length ?? 0,
  }));
  return accepted({
    cover: { ...cover, lastNumber, imports },
    heats: [...heats.values()],
    pastHeats,
    notes: lists.notes,
  });
}
