import type { Observation } from '../../learning/observation';
import type { Cover } from '../../logbook/cover';
import { standingOf, type Heat } from '../../logbook/heat';
import type { Memory } from '../../logbook/memory';
import type { Note } from '../../logbook/shift';
import { createCalibrationTable } from '../calibration-table';
import type { FileContent } from '../file';
import { BACKUP_FORMAT, SCHEMA_VERSION, type Collection } from './schema';

interface BackupSource {
  cover: Cover;
  memory: Memory;
  exportedAt: string;
  notes: Note[];
  eachHeats: (take: (heats: Heat[]) => void) => Promise<void>;
  eachPastHeats: (take: (heats: Observation[], importId: string) => void) => Promise<void>;
  /** Lets the screen draw. */
  pause: () => Promise<void>;
}

const linesOf = (records: object[]) => records.map((record) => JSON.stringify(record)).join(',\n');

/** Plain JSON, one record to a line, written a page of heats at a time. */
export const backupOf =
  (source: BackupSource): FileContent =>
  async (write) => {
    const { cover, memory, exportedAt } = source;
    const measurements: string[] = [];
    const changeLog: string[] = [];
    const { calibrations, positionOf } = createCalibrationTable();

    function split(heats: Heat[]): string {
      const measured = heats.flatMap((heat) =>
        heat.measurement
          ? { heatId: heat.id, ...heat.measurement, inMemory: standingOf(heat) === 'sound' }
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
          ...heat,
          status: heat.measurement ? 'measured' : 'predicted',
          calibration: positionOf(heat.calibration),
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

    const modelState = {
      biasC: memory.bias.c,
      biasT: memory.bias.t,
      memoryHeatIds: memory.heatIds,
      updatedAt: exportedAt,
    };
    const head = { format: BACKUP_FORMAT, schemaVersion: SCHEMA_VERSION, exportedAt };
    write(JSON.stringify({ ...head, ...cover, modelState }).slice(0, -1));
    await list('heats', (add) => source.eachHeats((heats) => add(split(heats))));
    await listOf('measurements', measurements);
    await listOf('changeLog', changeLog);
    await listOf('calibrations', calibrations);
    await list('pastHeats', (add) =>
      source.eachPastHeats((heats, importId) =>
        add(linesOf(heats.map((heat) => ({ importId, ...heat })))),
      ),
    );
    await listOf('notes', source.notes);
    write('}\n');
  };
