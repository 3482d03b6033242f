import dayjs from 'dayjs';

import { recordOf } from './app-state';
import type { Core } from './core';
import type { Folder } from './device';
import { datedName, exportFile, openFile } from './files';
import { readBackup } from '../formats/backup/read-backup';
import { backupOf } from '../formats/backup/write-backup';
import type { FileContent } from '../formats/file';
import type { Facts } from '../logbook/facts';
import { withFacts } from '../logbook/header';
import { accepted, refused, type Outcome, type Progress } from '../logbook/outcome';
import { holdsRecords } from '../storage/layout';
import { rawDump } from '../storage/raw-dump';

/** A folder that failed is left alone for this long. */
const RETRY_MINUTES = 30;

/** A backup that was written, and the facts as they were when it was begun. */
export interface Written {
  at: string;
  facts: Facts;
}

export function exportActions(core: Core) {
  const { store, device, logbook, amendHeader, note, inLongTurn, withProgress } = core;
  let lastTry: Date | undefined;

  async function backup(progress: Progress): Promise<Written & { content: FileContent }> {
    const book = logbook();
    await book.idle();
    const header = book.header();
    const at = device.now().toISOString();
    const content = backupOf({
      header,
      exportedAt: at,
      memory: recordOf(store.getState()).memory,
      notes: await book.notes().all(),
      eachHeats: (take) => book.heats().scan({}, take, (done) => progress(0.9 * done)),
      eachPastHeats: (take) =>
        book.past().scan(header.facts.imports, take, (done) => progress(0.9 + 0.1 * done)),
      pause: device.pause,
    });
    return { at, facts: header.facts, content };
  }

  const isPartial = () => store.getState().unreadableKeys.some(holdsRecords);

  /** Only for a file that is known to be whole. Work went on meanwhile, and that still counts as not exported. */
  const clearReminder = ({ at, facts }: Written) =>
    amendHeader((header) =>
      withFacts(header, { lastExportAt: at, unexportedSince: header.facts === facts ? null : at }),
    );

  async function saveIn(
    folder: Folder,
    name: string,
    progress: Progress,
  ): Promise<Outcome<unknown, 'notExported' | 'partlyExported'>> {
    try {
      const { content, ...written } = await backup(progress);
      await folder.write(`${name}.json`, content);
      if (isPartial()) return refused('partlyExported');
      note('folderFailed', false);
      return accepted(await clearReminder(written));
    } catch {
      return refused('notExported');
    }
  }

  return {
    canSaveToFolder: device.folders !== null,

    /** Neither a share sheet nor a download tells how it ended, so this clears no reminder. */
    async exportBackup() {
      let written: Written | undefined;
      const exported = await exportFile(core, 'backup', 'json', async (progress) => {
        const { content, ...begun } = await backup(progress);
        written = begun;
        return content;
      });
      return exported.ok ? (isPartial() ? refused('partlyExported') : accepted(written)) : exported;
    },

    /** Reads back the file that the user picks. If it is that export, and whole, the reminder goes. */
    async checkExport(written: Written) {
      const read = await openFile(core, readBackup);
      return (
        read &&
        (read.ok && read.value.exportedAt === written.at
          ? clearReminder(written)
          : refused('notThatExport'))
      );
    },

    async saveToFolder() {
      const folder = await device.folders?.pick();
      return folder
        ? withProgress('exporting', (progress) =>
            saveIn(folder, datedName('backup', device.now()), progress),
          )
        : null;
    },

    repeatsDaily: async () => Boolean(await device.folders?.remembered()),

    /** Once a day, if there is anything new. Each weekday has its own file, so a stick never fills. */
    async repeatSaveToFolder() {
      const now = device.now();
      const { lastExportAt, unexportedSince } = logbook().header().facts;
      const triedLately = lastTry && Math.abs(dayjs(now).diff(lastTry, 'minute')) < RETRY_MINUTES;
      // A logbook that was never backed up is a new one, and must not replace the files of the last.
      if (
        !lastExportAt ||
        !unexportedSince ||
        dayjs(now).isSame(lastExportAt, 'day') ||
        triedLately ||
        isPartial()
      )
        return;
      lastTry = now;
      await device.idle();
      const folder = await device.folders?.remembered();
      if (!folder) return;
      const name = `turndown-daily-${dayjs(now).format('ddd').toLowerCase()}`;
      note('folderFailed', !(await inLongTurn(() => saveIn(folder, name, device.giveWay))).ok);
    },

    /** Works even when the logbook will not open. */
    exportRaw: () =>
      exportFile(core, 'raw', 'json', (progress) => rawDump(device.storage, progress)),
  };
}
