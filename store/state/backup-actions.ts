import { NO_FILTER, type LongTask } from './app-state';
import type { Core } from './core';
import { exportFile, openFile } from './files';
import { readBackup, type Backup } from '../formats/backup/read-backup';
import { backupOf } from '../formats/backup/write-backup';
import { emptyContents, type Contents } from '../logbook/contents';
import { blankCover, type Cover } from '../logbook/cover';
import { accepted, refused, type Progress } from '../logbook/outcome';
import { holdsRecords } from '../storage/layout';
import { rawDump } from '../storage/raw-dump';

export function backupActions(core: Core) {
  const { store, device, logbook, inTurn, change, withProgress } = core;

  function replaceAll(task: LongTask, contents: () => Contents) {
    store.setState({ replacing: true });
    return withProgress(task, (progress) =>
      change(async (book) => {
        await book.replaceAll(contents(), progress);
        store.setState({
          draftEdited: false,
          learned: null,
          measurementForms: {},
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
    const cover = book.cover();
    return backupOf({
      cover,
      exportedAt,
      memory: store.getState().overview.memory,
      notes: await book.notes().all(),
      eachHeats: (take) => book.heats().scan({}, take, (done) => progress(0.9 * done)),
      eachPastHeats: (take) =>
        book.past().scan(cover.imports, take, (done) => progress(0.9 + 0.1 * done)),
      pause: device.pause,
    });
  }

  return {
    /** Work goes on meanwhile. The file may lack it, so it then still counts as not exported. */
    async exportBackup() {
      const lastExportAt = device.now().toISOString();
      let exportedCover: Cover | undefined;
      const exported = await exportFile(core, 'backup', 'json', (progress) =>
        inTurn(() => {
          exportedCover = logbook().cover();
          return backup(lastExportAt, progress);
        }),
      );
      if (!exported.ok) return exported;
      if (store.getState().unreadableKeys.some(holdsRecords)) return refused('partlyExported');
      await change(async (book) => {
        const unexportedSince = book.cover() === exportedCover ? null : lastExportAt;
        return accepted(await book.writeCover({ ...book.cover(), lastExportAt, unexportedSince }));
      });
      return exported;
    },

    /** Works even when the logbook will not open. */
    exportRaw: () =>
      exportFile(core, 'raw', 'json', (progress) => rawDump(device.storage, progress)),

    openBackup: () => openFile(core, readBackup),

    restore: ({ contents }: Backup) =>
      replaceAll('restoring', () => {
        const lastNumber = Math.max(contents.cover.lastNumber, logbook().cover().lastNumber);
        return { ...contents, cover: { ...contents.cover, lastNumber } };
      }),

    async deleteAllData() {
      const outcome = await replaceAll('deleting', () =>
        emptyContents(blankCover(device.language())),
      );
      if (outcome.ok) device.forgetFiles();
      return outcome;
    },
  };
}
