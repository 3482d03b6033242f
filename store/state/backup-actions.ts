import { NO_FILTER, type LongTask } from './app-state';
import type { Core } from './core';
import { exportFile, openFile } from './files';
import { readBackup, type Backup } from '../formats/backup/read-backup';
import { backupOf } from '../formats/backup/write-backup';
import { emptyContents, type Contents } from '../logbook/contents';
import { blankCover } from '../logbook/cover';
import { accepted, refused, type Progress } from '../logbook/outcome';
import { holdsRecords } from '../storage/layout';
import { rawDump } from '../storage/raw-dump';

export function backupActions(core: Core) {
  const { store, device, logbook, inTurn, change, withProgress } = core;

  const replaceAll = (task: LongTask, contents: () => Contents) =>
    withProgress(task, (progress) =>
      change(async (book) => {
        await book.replaceAll(contents(), progress);
        store.setState({
          draftEdited: false,
          learned: null,
          measurementForms: {},
          listFilter: NO_FILTER,
          replacements: store.getState().replacements + 1,
        });
        return accepted(null);
      }),
    );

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
    async exportBackup() {
      const lastExportAt = device.now().toISOString();
      // Both take their turns now, so that no change can fall between the file and the note of it.
      const exported = inTurn(() =>
        exportFile(core, 'backup', 'json', (progress) => backup(lastExportAt, progress)).then(
          (outcome) =>
            outcome.ok && store.getState().unreadableKeys.some(holdsRecords)
              ? refused('partlyExported')
              : outcome,
        ),
      );
      await change<void, string>(async (book) => {
        const outcome = await exported;
        if (outcome.ok)
          await book.writeCover({ ...book.cover(), lastExportAt, unexportedSince: null });
        return outcome;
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
