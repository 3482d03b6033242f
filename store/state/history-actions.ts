import partition from 'lodash/partition';

import { LIST_STATUSES } from './app-state';
import type { Core } from './core';
import { exportFile, openFile } from './files';
import type { Mapping } from '../formats/csv/mapping';
import { readHeats, type LogReading } from '../formats/csv/read-heats';
import { readTable, type Table } from '../formats/csv/table';
import { historyTemplate } from '../formats/csv/write-heats';
import { mapInSteps, runPaced } from '../learning/steps';
import { withRefitDue } from '../logbook/calibrating';
import { CAPACITY, FILE_NAME_LENGTH, pastHeatCount } from '../logbook/facts';
import { converterOf, withConverter, withFacts } from '../logbook/header';
import { isMeasured } from '../logbook/heat';
import { observe } from '../logbook/measurement';
import { accepted, refused, type Progress } from '../logbook/outcome';
import { fingerprint, type PastHeat } from '../logbook/past-heat';
import { withId } from '../model/materials';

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
    const count = (heats: Omit<PastHeat, 'grade'>[]) =>
      heats.map(fingerprint).forEach((print) => held.set(print, (held.get(print) ?? 0) + 1));
    const book = logbook();
    await book.heats().scan(
      { statuses: LIST_STATUSES.measured },
      (heats) => count(heats.filter(isMeasured).map((heat) => observe(heat, heat.measurement))),
      (done) => progress(0.8 * done),
    );
    await book
      .past()
      .scan(book.header().facts.imports, count, (done) => progress(0.8 + 0.2 * done));
    return held;
  }

  return {
    exportTemplate: () =>
      exportFile(core, 'template', 'csv', () => (write) => {
        write(historyTemplate(store.getState().header.settings.language));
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
    async previewImport({
      log,
      mapping,
    }: {
      log: OpenLog;
      mapping: Mapping;
    }): Promise<ImportPreview> {
      const { heats, ...faults } = await readHeats(log.table, mapping, device.pause);
      const seen = new Map<string, number>();
      const isNew = (heat: PastHeat) => {
        const print = fingerprint(heat);
        const times = (seen.get(print) ?? 0) + 1;
        seen.set(print, times);
        return times > (log.held.get(print) ?? 0);
      };
      const fresh = await runPaced(mapInSteps(heats, isNew), device.pause);
      const added = heats.filter((_, i) => fresh[i]);
      return { ...faults, heats: added, alreadyHeld: heats.length - added.length };
    },

    importHistory: ({ id, name }: OpenLog, heats: PastHeat[]) =>
      withProgress('importing', (progress) =>
        change<null, 'historyFull'>(async ({ writePastHeats, writeHeader, tidy }) => {
          const header = logbook().header();
          if (withId(header.facts.imports, id)) return accepted(null);
          const added = {
            id,
            name,
            at: device.now().toISOString(),
            heats: heats.length,
            converterId: converterOf(header).id,
            beforeRestart: false,
          };
          const next = withFacts(header, { imports: [...header.facts.imports, added] });
          if (
            pastHeatCount(next.facts) > CAPACITY.pastHeats ||
            next.facts.imports.length > CAPACITY.imports
          ) {
            return refused('historyFull');
          }
          try {
            await writePastHeats(id, heats, progress);
            await writeHeader(withConverter(next, withRefitDue));
          } finally {
            await tidy(() => progress(1));
          }
          return accepted(null);
        }),
      ),

    removeImport: (id: string) =>
      withProgress('deleting', (progress) =>
        change(async ({ writeHeader, tidy }) => {
          const header = logbook().header();
          const [[removed], imports] = partition(header.facts.imports, { id });
          await writeHeader(
            withConverter(withFacts(header, { imports }), withRefitDue, removed?.converterId),
          );
          return accepted(await tidy(progress));
        }),
      ),
  };
}
