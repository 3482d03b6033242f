import { LIST_STATUSES } from './app-state';
import type { Core } from './core';
import { exportFile, openFile } from './files';
import type { Mapping } from '../formats/csv/mapping';
import { readHeats, type LogReading } from '../formats/csv/read-heats';
import { readTable, type Table } from '../formats/csv/table';
import { historyTemplate } from '../formats/csv/write-heats';
import type { Observation } from '../learning/observation';
import { mapInSteps, runPaced } from '../learning/steps';
import { withRefitDue } from '../logbook/calibrating';
import { CAPACITY, FILE_NAME_LENGTH, pastHeatCount } from '../logbook/cover';
import { isMeasured } from '../logbook/heat';
import { observe } from '../logbook/measurement';
import { accepted, refused, type Progress } from '../logbook/outcome';
import { fingerprint } from '../logbook/past-heat';

/** A plant's log, opened for import. */
export interface OpenLog {
  id: string;
  name: string;
  table: Table;
  /** How many heats of each fingerprint the device holds. */
  held: Map<string, number>;
}

export interface ImportPreview extends LogReading {
  alreadyHeld: number;
}

export function historyActions(core: Core) {
  const { store, device, logbook, change, withProgress } = core;

  async function heldHeats(progress: Progress) {
    const held = new Map<string, number>();
    const count = (heats: Observation[]) =>
      heats.map(fingerprint).forEach((print) => held.set(print, (held.get(print) ?? 0) + 1));
    const book = logbook();
    await book.heats().scan(
      { standings: LIST_STATUSES.measured },
      (heats) => count(heats.filter(isMeasured).map((heat) => observe(heat, heat.measurement))),
      (done) => progress(0.8 * done),
    );
    await book.past().scan(book.cover().imports, count, (done) => progress(0.8 + 0.2 * done));
    return held;
  }

  return {
    exportTemplate: () =>
      exportFile(core, 'template', 'csv', () => (write) => {
        write(historyTemplate(store.getState().cover.settings.language));
      }),

    openLog: () =>
      openFile(core, async (file, progress) => {
        const table = await readTable(file, (done) => progress(done / 2));
        if (!table.ok) return table;
        const held = await heldHeats((done) => progress((1 + done) / 2));
        const name = file.name.slice(0, FILE_NAME_LENGTH);
        return accepted<OpenLog>({ id: device.newId(), name, table: table.value, held });
      }),

    /** Each held heat cancels one row, so two heats that happen to be alike both count. */
    async previewImport(
      log: OpenLog,
      mapping: Mapping,
      progress: Progress,
    ): Promise<ImportPreview> {
      const { heats, ...faults } = await readHeats(log.table, mapping, async (done) => {
        await progress(done);
        await device.pause();
      });
      const seen = new Map<string, number>();
      const isNew = (heat: Observation) => {
        const print = fingerprint(heat);
        const times = (seen.get(print) ?? 0) + 1;
        seen.set(print, times);
        return times > (log.held.get(print) ?? 0);
      };
      const fresh = await runPaced(mapInSteps(heats, isNew), device.pause);
      const added = heats.filter((_, i) => fresh[i]);
      return { ...faults, heats: added, alreadyHeld: heats.length - added.length };
    },

    importHistory: ({ id, name }: OpenLog, heats: Observation[]) =>
      withProgress('importing', (progress) =>
        change<null, 'historyFull'>(async (book) => {
          const cover = book.cover();
          if (cover.imports.some((each) => each.id === id)) return accepted(null);
          const at = device.now().toISOString();
          const next = {
            ...cover,
            imports: [...cover.imports, { id, name, at, heats: heats.length }],
          };
          if (pastHeatCount(next) > CAPACITY.pastHeats || next.imports.length > CAPACITY.imports) {
            return refused('historyFull');
          }
          try {
            await book.past().write(id, heats, progress);
            await book.writeCover(withRefitDue(next));
          } finally {
            await book.tidy(() => progress(1));
          }
          return accepted(null);
        }),
      ),

    removeImport: (id: string) =>
      withProgress('deleting', (progress) =>
        change(async (book) => {
          const imports = book.cover().imports.filter((each) => each.id !== id);
          await book.writeCover(withRefitDue({ ...book.cover(), imports }));
          return accepted(await book.tidy(progress));
        }),
      ),
  };
}
