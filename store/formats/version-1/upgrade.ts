// Version 1's records as version 2 has them. Storage and backups both come through here.

import dayjs from 'dayjs';
import keyBy from 'lodash/keyBy';
import memoize from 'lodash/memoize';
import omit from 'lodash/omit';

import type { Version1 } from './schemas';
import { withLimeCaO } from '../../logbook/basic-settings';
import { FIRST_CONVERTER } from '../../logbook/converter';
import type { Header } from '../../logbook/header';
import type { Heat, HeatEvent } from '../../logbook/heat';
import type { PastHeat } from '../../logbook/past-heat';
import { defaultSettings } from '../../logbook/settings';
import { byField } from '../../model/by-field';
import type { Calibration } from '../../model/calibration';
import { additionsOf, hotMetalOf, type Additions } from '../../model/charge';
import { STANDARD_GRADES } from '../../model/grades';
import { STANDARD_MATERIALS } from '../../model/materials';
import { DEFAULT_PRACTICE } from '../../model/plant';
import { round } from '../../model/precision';
import { endSulphurPct, NO_CHEMISTRY } from '../../model/residuals';
import { NOTHING_TYPED, type TypedForms } from '../typed-forms';

const ADDITIONS = ['scrap', 'lime', 'dolomite', 'ore', 'limestone', 'rawDolomite', 'coal'] as const;

/** The order of a calibration's lists. */
const CALIBRATED_FIELDS = ['hmMass', 'hmTemp', 'hmC', 'hmSi', 'hmMn', 'hmP', ...ADDITIONS];

const converterId = FIRST_CONVERTER.id;

const additionsIn = (record: Record<(typeof ADDITIONS)[number], number>): Additions =>
  byField(
    ADDITIONS.filter((id) => record[id] > 0),
    (id) => record[id],
  );

/** Version 1 had the standard grades and materials, and a setting for the lime. */
const materialsWith = memoize((limeCaO: number) =>
  withLimeCaO(STANDARD_MATERIALS, limeCaO).filter(({ id }) =>
    ADDITIONS.some((each) => each === id),
  ),
);
const GRADES = keyBy(STANDARD_GRADES, 'code');

export const upgradeCalibration = ({
  low,
  high,
  oxygen,
  heat,
}: Version1<'calibration'>): Calibration => ({
  constant: { oxygen: oxygen.constant, heat: heat.constant },
  slopes: byField(CALIBRATED_FIELDS, (_, i) => ({
    min: low[i],
    max: high[i],
    oxygen: oxygen.slopes[i],
    heat: heat.slopes[i],
  })),
});

function upgradeEntry<Entry extends Version1<'entry'>>({ asBlown, ...entry }: Entry) {
  return {
    ...entry,
    ...(asBlown && { asBlown: { o2Volume: asBlown.o2Volume, additions: additionsIn(asBlown) } }),
  };
}

/** Version 1 kept no order between the measurement and the rest, so their times must tell it. */
function eventsOf({ blowLog, measurement, pending }: Version1<'heat'>): HeatEvent[] {
  const entry = measurement ?? pending;
  const events = blowLog.map((event): HeatEvent =>
    event.kind === 'reading'
      ? event
      : { ...omit(event, 'ore'), additions: additionsOf(['ore'], () => event.ore) },
  );
  if (!entry) return events;
  // A typed time has no seconds, so an event in the same minute came first unless it was logged later.
  const taken = dayjs(entry.takenAt).endOf('minute').valueOf();
  const turndown = Math.min(taken, measurement ? Date.parse(measurement.enteredAt) : taken);
  const after = blowLog.findIndex(
    ({ kind, at }) => Date.parse(at) >= turndown + Number(kind === 'reading'),
  );
  const place = after < 0 ? blowLog.length : after;
  return [...events.slice(0, place), { kind: 'turndown' }, ...events.slice(place)];
}

/** Heats share their calibration, so it is upgraded once and passed in. */
export function upgradeHeat(old: Version1<'heat'>, calibration: Calibration | null): Heat {
  const { scrap, lime, dolomite, ore, limestone, rawDolomite, coal, ...rest } = old;
  const { gradeCode, plant, measurement, pending, blowLog, ...kept } = rest;
  return {
    ...kept,
    converterId,
    grade: GRADES[gradeCode],
    additions: additionsIn(old),
    materials: materialsWith(plant.limeCaO),
    plant: { capacity: plant.capacity, o2Flow: plant.o2Flow, ...DEFAULT_PRACTICE },
    endS: round(endSulphurPct(old, NO_CHEMISTRY), 6),
    calibration,
    events: eventsOf(old),
    measurement: measurement && upgradeEntry(measurement),
    pending: pending && upgradeEntry(pending),
  };
}

export const upgradePastHeat = (old: Version1<'pastHeat'>): PastHeat => ({
  grade: old.grade,
  ...hotMetalOf(old),
  additions: additionsIn(old),
  o2Volume: old.o2Volume,
  c: old.c,
  t: old.t,
});

export const upgradeDraft = (old: Version1<'draft'>): TypedForms => ({
  ...NOTHING_TYPED,
  drafts: { [converterId]: { ...old, edited: true, oxygenTyped: old.mode === 'forecast' } },
});

export function upgradeHeader(old: Version1<'cover'>): Header {
  const { capacity, o2Flow, limeCaO, ...settings } = old.settings;
  const { resets, restart, calibration, lastNumber, lastExportAt, unexportedSince } = old;
  const calibrations = calibration && {
    [settings.model]: {
      ...calibration,
      // It was fitted to an earlier heat balance.
      refitIn: 0,
      fit: upgradeCalibration(calibration.fit),
      typical: { ...hotMetalOf(calibration.typical), additions: additionsIn(calibration.typical) },
    },
  };
  const imports = old.imports.map((each) => ({
    ...each,
    converterId,
    afterNumber: 0,
    newest: {},
    beforeRestart: restart !== null && Date.parse(each.at) <= Date.parse(restart.at),
  }));
  return {
    settings: {
      ...defaultSettings(settings.language),
      ...settings,
      materials: withLimeCaO(STANDARD_MATERIALS, limeCaO),
    },
    converters: [
      { ...FIRST_CONVERTER, capacity, o2Flow, resets, restart, calibrations: calibrations ?? {} },
    ],
    facts: { lastNumber, imports, lastExportAt, unexportedSince },
  };
}
