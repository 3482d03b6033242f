import omit from 'lodash/omit';

import { BACKUP_FORMAT, flattened, type Collection } from './schema';
import { basicSettingsOf, limeCaOIn } from '../../logbook/basic-settings';
import { converterOf, type Header } from '../../logbook/header';
import { statusOf, type Heat, type HeatEvent, type MeasurementEntry } from '../../logbook/heat';
import type { Memory } from '../../logbook/memory';
import type { PastHeat } from '../../logbook/past-heat';
import type { Note } from '../../logbook/shift';
import { tonnesOf } from '../../model/charge';
import type { FileContent } from '../file';
import { createSharedLists } from '../shared-records';
import { SCHEMA_VERSION } from '../version';

interface BackupSource {
  header: Header;
  memory: Memory;
  exportedAt: string;
  notes: Note[];
  eachHeats: (take: (heats: Heat[]) => void) => Promise<void>;
  eachPastHeats: (take: (heats: PastHeat[], importId: string) => void) => Promise<void>;
  /** Lets the screen draw. */
  pause: () => Promise<void>;
}

const linesOf = (records: object[]) => records.map((record) => JSON.stringify(record)).join(',\n');

const flatEntry = (entry: MeasurementEntry) => ({
  ...entry,
  asBlown: entry.asBlown && flattened(entry.asBlown),
});

/** The readings and reblows among a heat's events, as readers of earlier backups know them. */
function asBlowLog(event: HeatEvent): object[] {
  if (event.kind === 'reblow')
    return [{ ...omit(event, 'additions'), ore: tonnesOf(event, 'ore') }];
  return event.kind === 'reading' ? [event] : [];
}

/** Repeats, for readers of the file, what is in force on the converter that the screens show. */
function inForce({ header, memory, exportedAt }: BackupSource) {
  const { resets, restart, calibrations } = converterOf(header);
  return {
    settings: { ...basicSettingsOf(header), ...header.settings },
    calibration: calibrations[header.settings.model] ?? null,
    resets,
    restart,
    modelState: {
      biasC: memory.bias.c,
      biasT: memory.bias.t,
      memoryHeatIds: memory.heatIds,
      updatedAt: exportedAt,
    },
  };
}

/** Plain JSON, one record to a line, written a page of heats at a time. */
export const backupOf =
  (source: BackupSource): FileContent =>
  async (write) => {
    const { header, exportedAt } = source;
    const measurements: string[] = [];
    const changeLog: string[] = [];
    const { lists, placesOf } = createSharedLists();

    function split(heats: Heat[]): string {
      const measured = heats.flatMap((heat) =>
        heat.measurement
          ? {
              heatId: heat.id,
              ...flatEntry(heat.measurement),
              inMemory: statusOf(heat) === 'measured',
            }
          : [],
      );
      measurements.push(linesOf(measured));
      changeLog.push(
        linesOf(
          heats.flatMap((heat) => heat.changeLog.map((entry) => ({ heatId: heat.id, ...entry }))),
        ),
      );
      return linesOf(
        heats.map((heat) => ({
          ...flattened(heat),
          ...placesOf(heat),
          gradeCode: heat.grade.code,
          blowLog: heat.events.flatMap(asBlowLog),
          plant: { ...heat.plant, limeCaO: limeCaOIn(heat.materials) },
          pending: heat.pending && flatEntry(heat.pending),
          status: heat.measurement ? 'measured' : 'predicted',

          measurement: undefined,
          changeLog: undefined,
        })),
      );
    }

    async function list(name: Collection, fill: (add: (lines: string) => void) => Promise<void>) {
      let separator = '\n';
      write(`,\n"${name}":[`);
      await fill((lines) => {
        if (lines === '') return;
        write(separator + lines);
        separator = ',\n';
      });
      write(']');
    }

    const listOf = (name: Collection, pieces: (string | object)[]) =>
      list(name, async (add) => {
        for (const piece of pieces) {
          add(typeof piece === 'string' ? piece : linesOf([piece]));
          await source.pause();
        }
      });

    const head = { format: BACKUP_FORMAT, schemaVersion: SCHEMA_VERSION, exportedAt };
    write(
      JSON.stringify({
        ...head,
        ...inForce(source),
        converters: header.converters,
        ...header.facts,
      }).slice(0, -1),
    );
    await list('heats', (add) => source.eachHeats((heats) => add(split(heats))));
    await listOf('measurements', measurements);
    await listOf('changeLog', changeLog);
    for (const name of ['grades', 'materialLists', 'calibrations'] as const)
      await listOf(name, lists[name]);
    await list('pastHeats', (add) =>
      source.eachPastHeats((heats, importId) =>
        add(linesOf(heats.map((heat) => ({ importId, ...flattened(heat) })))),
      ),
    );
    await listOf('notes', source.notes);
    write('}\n');
  };
