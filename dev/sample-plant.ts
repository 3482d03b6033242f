import { closeSync, openSync, writeSync } from 'node:fs';

import dayjs from 'dayjs';
import chunk from 'lodash/chunk';
import without from 'lodash/without';
import Papa from 'papaparse';

import { backupOf } from '@/store/formats/backup/write-backup';
import type { FileContent } from '@/store/formats/file';
import { headingOf } from '@/store/formats/log/headings';
import { REQUIRED } from '@/store/formats/log/meanings';
import { heatsCsv } from '@/store/formats/log/write-heats';
import { emptyContents, type Contents } from '@/store/logbook/contents';
import { FIRST_CONVERTER } from '@/store/logbook/converter';
import { blankHeader, withFacts, withSettings } from '@/store/logbook/header';
import { isMeasured, type Heat } from '@/store/logbook/heat';
import { memoryOf, RETRIED_HEATS } from '@/store/logbook/memory';
import type { Language } from '@/store/logbook/settings';

import { MINUTES_PER_HEAT, simulate, type Converter } from './simulation';

/** Older heats repeat these, which makes ten years as quick to produce as one month. */
const SIMULATED_HEATS = 1000;

function renumbered(heat: Heat, number: number, heatsEarlier: number): Heat {
  const earlier = (at: string) =>
    new Date(Date.parse(at) - heatsEarlier * MINUTES_PER_HEAT * 60_000).toISOString();
  const { measurement } = heat;
  return {
    ...heat,
    id: `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`,
    number,
    plantNumber: `K2-${String(number).padStart(6, '0')}`,
    createdAt: earlier(heat.createdAt),
    changeLog: heat.changeLog.map((entry) => ({ ...entry, at: earlier(entry.at) })),
    measurement: measurement && {
      ...measurement,
      takenAt: earlier(measurement.takenAt),
      enteredAt: earlier(measurement.enteredAt),
    },
  };
}

interface Options extends Converter {
  language?: Language;
  until?: Date;
}

/** A logbook of any size. Its last heat still waits for its measurement. */
export function samplePlant(
  count: number,
  { language = 'en', until = new Date(), ...converter }: Options = {},
): Contents {
  const { header, heats: run } = simulate(Math.min(count, SIMULATED_HEATS), until, converter);
  const heats = Array.from({ length: count }, (_, i) => {
    const age = count - 1 - i;
    const heat = renumbered(
      run[run.length - 1 - (age % run.length)],
      i + 1,
      age - (age % run.length),
    );
    return age === 0 ? { ...heat, measurement: undefined, events: [] } : heat;
  });
  return {
    ...emptyContents(withSettings(withFacts(header, { lastNumber: count }), { language })),
    heats,
  };
}

export const asBackup = ({ header, heats, notes }: Contents): FileContent =>
  backupOf({
    header,
    notes,
    memory: memoryOf(heats.slice(-RETRIED_HEATS).filter(isMeasured), header),
    exportedAt: heats.at(-1)?.createdAt ?? new Date().toISOString(),
    eachHeats: async (take) => chunk(heats, 100).forEach((page) => take(page)),
    eachPastHeats: async () => {},
    pause: async () => {},
  });

export function asPlantLog({ header, heats }: Contents): string {
  const csv = heatsCsv(header);
  return csv.headings + csv.lines(heats);
}

export async function writeFile(path: string, content: FileContent): Promise<void> {
  const file = openSync(path, 'w');
  await content((text) => writeSync(file, text));
  closeSync(file);
}

export async function textOf(content: FileContent): Promise<string> {
  const pieces: string[] = [];
  await content((text) => pieces.push(text));
  return pieces.join('');
}

/** The log of a shop with two converters and grades of its own, which does not analyse its hot metal's carbon. */
export function shopLog(count: number, language: Language, until: Date): string {
  const runs = [1, 2].map((number) =>
    samplePlant(count / 2, {
      until: dayjs(until).subtract(30, 'day').toDate(),
      seed: 1 + number,
      offsetCelsius: -35 * number,
    }),
  );
  const converters = runs.map((_, i) => ({
    ...FIRST_CONVERTER,
    id: String(i),
    name: `LD${i + 1}`,
  }));
  const heats = runs.flatMap((run, i) =>
    run.heats.map((heat) => ({
      ...heat,
      converterId: String(i),
      number: 41_000 + 10_000 * i + heat.number,
      grade: { ...heat.grade, code: `K-${/\d+/.exec(heat.grade.code)?.[0]}` },
    })),
  );
  const header = { ...blankHeader(language), converters };
  const [headings, ...rows] = Papa.parse<string[]>(
    asPlantLog({ ...emptyContents(header), heats }).trim(),
  ).data;
  const kept = ['heat', 'date', 'converter', 'grade', ...without(REQUIRED, 'hmC')].map((id) =>
    headings.indexOf(headingOf(id, header.settings)[language]),
  );
  return Papa.unparse([headings, ...rows].map((cells) => kept.map((column) => cells[column])));
}
