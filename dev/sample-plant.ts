import { closeSync, openSync, writeSync } from 'node:fs';

import chunk from 'lodash/chunk';

import { backupOf } from '@/store/formats/backup/write-backup';
import type { FileContent } from '@/store/formats/file';
import { heatsCsv } from '@/store/formats/log/write-heats';
import { emptyContents, type Contents } from '@/store/logbook/contents';
import { withFacts, withSettings } from '@/store/logbook/header';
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
    return age === 0 ? { ...heat, measurement: undefined } : heat;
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
