import mapValues from 'lodash/mapValues';

import { NO_FILTER, recordOf, type LongTask } from './app-state';
import type { Core } from './core';
import { exportFile, openFile } from './files';
import type { Backup } from '../formats/backup/check';
import { readBackup } from '../formats/backup/read-backup';
import { backupOf } from '../formats/backup/write-backup';
import { emptyContents, type Contents } from '../logbook/contents';
import type { Facts } from '../logbook/facts';
import { blankHeader, withFacts } from '../logbook/header';
import { accepted, refused, type Progress } from '../logbook/outcome';
import { holdsRecords } from '../storage/layout';
import { rawDump } from '../storage/raw-dump';

export function backupActions(core: Core) {
  const { store, device, logbook, change, withProgress } = core;

  function replaceAll(task: LongTask, contents: () => Contents) {
    store.setState({ replacing: true });
    return withProgress(task, (progress) =>
      change(async (transaction) => {
        await transaction.replaceAll(contents(), progress);
        store.setState({
          drafts: mapValues(store.getState().drafts, (draft) => ({ ...draft, edited: false })),
          learned: {},
          forms: {},
          typedNotes: {},
          listFilter: NO_FILTER,
          replacements: store.getState().replacements + 1,
        });
        return accepted(null);
      }),
    ).finally(() => store.setState({ replacing: false }));
  }

  async function backup(exportedAt: string, progress: Progress) {
    const book = logbook();
    const header = book.header();
    return backupOf({
      header,
      exportedAt,
      memory: recordOf(store.getState()).memory,
      notes: await book.notes().all(),
      eachHeats: (take) => book.heats().scan({}, take, (done) => progress(0.9 * done)),
      eachPastHeats: (take) =>
        book.past().scan(header.facts.imports, take, (done) => progress(0.9 + 0.1 * done)),
      pause: device.pause,
    });
  }

  return {
    /** Work goes on meanwhile. The file may lack it, so it then still counts as not exported. */
    async exportBackup() {
      const lastExportAt = device.now().toISOString();
      let exportedFacts: Facts | undefined;
      const exported = await exportFile(core, 'backup', 'json', async (progress) => {
        await logbook().idle();
        exportedFacts = logbook().header().facts;
        return backup(lastExportAt, progress);
      });
      if (!exported.ok) return exported;
      if (store.getState().unreadableKeys.some(holdsRecords)) return refused('partlyExported');
      await change(async ({ writeHeader }) => {
        const header = logbook().header();
        const unexportedSince = header.facts === exportedFacts ? null : lastExportAt;
        return accepted(await writeHeader(withFacts(header, { lastExportAt, unexportedSince })));
      });
      return exported;
    },

    /** Works even when the logbook will not open. */
    exportRaw: () =>
      exportFile(core, 'raw', 'json', (progress) => rawDump(device.storage, progress)),

    openBackup: () => openFile(core, readBackup),

    restore: ({ contents }: Backup) =>
      replaceAll('restoring', () => {
        const lastNumber = Math.max(
          contents.header.facts.lastNumber,
          logbook().header().facts.lastNumber,
        );
        return { ...contents, header: withFacts(contents.header, { lastNumber }) };
      }),

    async deleteAllData() {
      const outcome = await replaceAll('deleting', () =>
        emptyContents(blankHeader(device.language())),
      );
      if (outcome.ok) device.forgetFiles();
      return outcome;
    },
  };
}
