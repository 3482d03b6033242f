import mapValues from 'lodash/mapValues';

import { NO_FILTER, type LongTask } from './app-state';
import type { Core } from './core';
import { openFile } from './files';
import type { Backup } from '../formats/backup/check';
import { readBackup } from '../formats/backup/read-backup';
import { emptyContents, roomNeeded, type Contents } from '../logbook/contents';
import { blankHeader, withFacts } from '../logbook/header';
import { accepted, refused } from '../logbook/outcome';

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

  return {
    openBackup: () => openFile(core, readBackup),

    async restore({ contents }: Backup) {
      if (roomNeeded(contents) > (await device.freeBytes())) return refused('noRoom');
      return replaceAll('restoring', () => {
        const lastNumber = Math.max(
          contents.header.facts.lastNumber,
          logbook().header().facts.lastNumber,
        );
        return { ...contents, header: withFacts(contents.header, { lastNumber }) };
      });
    },

    async deleteAllData() {
      const empty = () =>
        replaceAll('deleting', () => emptyContents(blankHeader(device.language())));
      let outcome = await empty();
      if (!outcome.ok && outcome.refusal === 'storageFull')
        outcome = await logbook().discardRecords().then(empty);
      if (!outcome.ok) return outcome;
      device.forgetFiles();
      return Promise.all([core.copy.remove(), device.folders?.forget()]).then(
        () => outcome,
        () => refused('notSaved'),
      );
    },
  };
}
