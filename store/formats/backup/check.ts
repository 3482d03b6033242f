// What reading a backup takes in every version: checking its records, and putting them together.

import { z } from 'zod';

import { mapInSteps, type Steps } from '../../learning/steps';
import type { Contents } from '../../logbook/contents';
import type { Header } from '../../logbook/header';
import { LOG_LENGTH, type Heat } from '../../logbook/heat';
import type { PastHeat } from '../../logbook/past-heat';
import type { Note } from '../../logbook/shift';
import { withId } from '../../model/materials';

export interface Backup {
  exportedAt: string;
  contents: Contents;
}

/** A file's top-level keys, as parsed. */
export type BackupJson = Map<string, unknown>;

/** Its message is the place in the file. `readBackup` turns it into a refusal. */
export class Damaged extends Error {}

function checked<Value>(schema: z.ZodType<Value>, value: unknown, ...place: string[]): Value {
  const parsed = schema.safeParse(value);
  if (!parsed.success) throw new Damaged([...place, ...parsed.error.issues[0].path].join('.'));
  return parsed.data;
}

export const checkedFrame = <Frame>(json: BackupJson, schema: z.ZodType<Frame>): Frame =>
  checked(schema, Object.fromEntries(json));

/** Checks the lists in place, so that a large file is not held twice. */
export function* checkedLists<Records extends Record<string, z.ZodType>>(
  json: BackupJson,
  records: Records,
) {
  for (const [name, schema] of Object.entries(records)) {
    const list = json.get(name);
    if (!Array.isArray(list)) throw new Damaged(name);
    yield* mapInSteps(
      list,
      (record, i) => void (list[i] = checked(schema, record, `${name}[${i}]`)),
    );
  }
  return Object.fromEntries(json) as { [Name in keyof Records]: z.infer<Records[Name]>[] };
}

interface OwnRecords<Measured, Changed> {
  measurement?: Omit<Measured, 'heatId'>;
  changeLog: Omit<Changed, 'heatId'>[];
}

/** Gives each heat its own records back. `heatOf` gives undefined for one that does not fit together. */
export function* joinHeats<
  Saved extends { id: string; number: number; status: string },
  Measured extends { heatId: string },
  Changed extends { heatId: string },
>(
  lists: { heats: Saved[]; measurements: Measured[]; changeLog: Changed[] },
  heatOf: (saved: Saved, own: OwnRecords<Measured, Changed>) => Heat | undefined,
): Steps<Heat[]> {
  const own = new Map<string, OwnRecords<Measured, Changed>>();
  const numbers = new Set<number>();
  const lackingMeasurement = new Set<string>();

  yield* mapInSteps(lists.heats, ({ id, number, status }, i) => {
    if (own.has(id) || numbers.has(number)) throw new Damaged(`heats[${i}]`);
    own.set(id, { changeLog: [] });
    numbers.add(number);
    if (status === 'measured') lackingMeasurement.add(id);
  });
  yield* mapInSteps(lists.measurements, ({ heatId, ...measurement }, i) => {
    const records = own.get(heatId);
    if (!records || !lackingMeasurement.delete(heatId)) throw new Damaged(`measurements[${i}]`);
    records.measurement = measurement;
  });
  if (lackingMeasurement.size > 0) throw new Damaged('measurements');
  yield* mapInSteps(lists.changeLog, ({ heatId, ...entry }, i) => {
    const length = own.get(heatId)?.changeLog.push(entry) ?? Infinity;
    if (length > LOG_LENGTH.changes) throw new Damaged(`changeLog[${i}]`);
  });
  return yield* mapInSteps(lists.heats, (saved, i) => {
    const heat = heatOf(saved, own.get(saved.id) ?? { changeLog: [] });
    if (!heat) throw new Damaged(`heats[${i}]`);
    return heat;
  });
}

/** Sets the header's counts by the records. */
export function backupFrom(
  exportedAt: string,
  header: Header,
  records: { heats: Heat[]; pastHeats: { importId: string; heat: PastHeat }[]; notes: Note[] },
): Backup {
  const { heats, notes } = records;
  const homeless = heats.findIndex(({ converterId }) => !withId(header.converters, converterId));
  if (homeless >= 0) throw new Damaged(`heats[${homeless}].converterId`);

  const pastHeats: Contents['pastHeats'] = new Map(header.facts.imports.map(({ id }) => [id, []]));
  if (pastHeats.size < header.facts.imports.length) throw new Damaged('imports');
  records.pastHeats.forEach(({ importId, heat }, i) => {
    if (!pastHeats.get(importId)?.push(heat)) throw new Damaged(`pastHeats[${i}]`);
  });

  const facts = {
    lastNumber: heats.reduce((last, { number }) => Math.max(last, number), header.facts.lastNumber),
    imports: header.facts.imports.map((each) => ({
      ...each,
      heats: pastHeats.get(each.id)?.length ?? 0,
    })),
    lastExportAt: exportedAt,
    unexportedSince: null,
  };
  return { exportedAt, contents: { header: { ...header, facts }, heats, pastHeats, notes } };
}
