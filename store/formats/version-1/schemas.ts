// Format version 1, as releases 1.0.0 and 1.0.1 wrote it. Frozen: it imports nothing of the live code.

import { z } from 'zod';

const between = (min: number, max = 1e9) => z.number().min(min).max(max);
const instant = z.iso.datetime({ offset: true });
const count = z.int().min(0);
const identifier = z.string().regex(/^[\w-]{1,64}$/);
const figure = z.number();

const additions = {
  scrap: between(0),
  lime: between(0),
  dolomite: between(0),
  ore: between(0),
  limestone: between(0),
  rawDolomite: between(0),
  coal: between(0),
};
const charge = {
  hmMass: between(50, 400),
  hmTemp: between(1250, 1450),
  hmC: between(3.5, 5),
  hmSi: between(0.1, 1.5),
  hmMn: between(0, 1.5),
  hmP: between(0, 0.2),
  hmS: between(0, 0.1),
  ...additions,
};
const o2Volume = between(1000, 20000);
const bath = { c: between(0, 5), t: between(1200, 2200) };
const plant = { capacity: between(50, 650), o2Flow: between(100, 2000), limeCaO: between(0.5, 1) };
const gradeCode = z.enum(['DC04', 'DC01', 'DD11', 'S235JR', 'S355J2', 'S420MC', 'C45', '16MnCr5']);
const model = z.enum(['balance', 'linear']);
const source = z.enum(['sublance', 'lab']);

const perField = z.array(figure).length(13);
const linearFit = z.object({ constant: figure, slopes: perField });
const calibration = z.object({ low: perField, high: perField, oxygen: linearFit, heat: linearFit });

const logged = z.union([figure, source, instant]);
const change = z.object({
  at: instant,
  field: identifier,
  from: logged,
  to: logged,
  reason: z.enum(['basicity', 'tooHot', 'tooCold', 'correction']),
});

const entry = z.object({
  source,
  c: bath.c.optional(),
  t: bath.t.optional(),
  takenAt: instant,
  asBlown: z.object({ o2Volume, ...additions }).optional(),
});
const measurement = entry.extend({ ...bath, enteredAt: instant, errC: figure, errT: figure });

const range = z.tuple([figure, figure]);
const heatFields = {
  id: identifier,
  number: z.int().min(1).max(99_999_999),
  plantNumber: z.string().max(32).regex(/^.*$/),
  createdAt: instant,
  gradeCode,
  ...charge,
  o2Volume,
  predC: figure,
  predT: figure,
  basicity: figure,
  blowTimeMin: figure,
  slagMass: figure,
  warnings: z
    .array(
      z.enum([
        'overload',
        'overheating',
        'coldCharge',
        'overOxidation',
        'carbonOffGrade',
        'pReversion',
        'basicity',
        'sulphur',
      ]),
    )
    .max(8),
  biasC: figure,
  biasT: figure,
  modelC: figure,
  modelT: figure,
  model,
  plant: z.object(plant),
  secondOpinion: z
    .object({ likelyC: figure, likelyT: figure, rangeC: range, rangeT: range })
    .optional(),
  pending: entry.optional(),
  blowLog: z
    .array(
      z.discriminatedUnion('kind', [
        z.object({ kind: z.literal('reading'), at: instant, ...bath }),
        z.object({
          kind: z.literal('reblow'),
          at: instant,
          o2Volume: between(0, 20_000),
          ore: between(0, 50),
        }),
      ]),
    )
    .max(20),
};

const heatWith = <Fields extends z.ZodRawShape>(fields: Fields) =>
  z.discriminatedUnion('mode', [
    z.object({
      ...heatFields,
      ...fields,
      mode: z.literal('recipe'),
      targetC: between(0.01, 3),
      targetT: bath.t,
    }),
    z.object({ ...heatFields, ...fields, mode: z.literal('forecast') }),
  ]);

const ownRecords = { measurement: measurement.optional(), changeLog: z.array(change).max(100) };
const heat = heatWith({ ...ownRecords, calibration: calibration.nullable() });
const pastHeat = z.object({ grade: z.string().max(60), ...charge, o2Volume, ...bath });
const note = z.object({ at: instant, text: z.string().max(1000) });
const marker = z.object({ at: instant, afterNumber: count });

const cover = z.object({
  settings: z.object({
    ...plant,
    alpha: between(0.1, 0.5),
    language: z.enum(['en', 'el']),
    model,
    shiftStarts: z
      .array(z.iso.time({ precision: -1 }))
      .min(1)
      .max(4),
  }),
  lastNumber: count,
  resets: z.array(marker).max(500),
  calibration: z
    .object({
      fit: calibration,
      fittedAt: instant,
      heats: count,
      typical: z.object(charge),
      refitIn: count,
    })
    .nullable(),
  restart: marker.nullable(),
  imports: z
    .array(z.object({ id: identifier, name: z.string().max(120), at: instant, heats: count }))
    .max(500),
  lastExportAt: instant.nullable(),
  unexportedSince: instant.nullable(),
});

export const V1 = {
  cover,
  calibration,
  entry,
  heat,
  pastHeat,
  root: z.object({
    schemaVersion: z.literal(1),
    sequence: count,
    generation: count,
    cover,
    journal: z.array(z.object({ number: count, heat: heat.nullable() })),
  }),
  heatPage: z.object({
    calibrations: z.array(calibration),
    heats: z.array(heatWith({ ...ownRecords, calibration: count.nullable() })),
  }),
  /** For each of a block's pages, null if it holds no heat. */
  indexPage: z.array(z.object({}).nullable()),
  pastPage: z.array(pastHeat),
  notePage: z.array(note),
  draft: z.object({
    id: identifier,
    gradeCode,
    mode: z.enum(['recipe', 'forecast']),
    text: z.record(identifier, z.string()),
    plantNumber: z.string(),
    scrapCharged: z.boolean(),
    origin: z.enum(['lastHeat', 'typical']),
    carried: z.array(identifier),
    changeLog: z.array(change),
  }),
};

export type Version1<Name extends keyof typeof V1> = z.infer<(typeof V1)[Name]>;

/** One record of each of a backup's lists. */
export const V1_BACKUP_RECORDS = {
  heats: heatWith({ calibration: count.nullable(), status: z.enum(['predicted', 'measured']) }),
  measurements: measurement.extend({ heatId: identifier }),
  changeLog: change.extend({ heatId: identifier }),
  calibrations: calibration,
  pastHeats: pastHeat.extend({ importId: identifier }),
  notes: note,
};
