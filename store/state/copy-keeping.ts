import type { Core } from './core';
import { accepted, refused, type Progress } from '../logbook/outcome';
import { refusedWrite } from '../storage/checked-store';
import { putBack, restoreWhole } from '../storage/from-copy';

/** Keeps the automatic copy current without making any action wait, and brings it back on request. */
export function keepCopy({
  store,
  device,
  copy,
  note,
  logbook,
  reopen,
  inLongTurn,
  withProgress,
}: Core) {
  let compared: Promise<void> | undefined;
  let running: Promise<void> | null = null;
  let wanted = false;

  async function update() {
    await device.idle();

    wanted = false;
    // Storage that did not open says nothing of what the copy should hold.
    if (store.getState().phase !== 'ready') return;
    await logbook().idle();
    await (compared ??= copy
      .compare(logbook().reaches)
      .then((vanished) => vanished.forEach(copy.main.markVanished)));
    await copy.update(device.giveWay);
  }

  async function catchUp() {
    try {
      while (wanted) await update();
      note('copyFailed', false);
    } catch {
      compared = undefined;
      note('copyFailed', true);
    }
    running = null;
  }

  function start() {
    wanted = true;
    running ??= catchUp();
  }
  copy.whenChanged(start);
  store.subscribe((state, previous) => state.phase !== previous.phase && start());

  /** Pages that were read before are in memory, so the logbook is opened afresh. */
  const bringBack = (work: (progress: Progress) => Promise<unknown>) =>
    withProgress('restoring', async (progress) => {
      await work(progress);
      await reopen();
      store.setState(({ measurementChanges }) => ({ measurementChanges: measurementChanges + 1 }));
      return accepted(null);
    }).catch(refusedWrite);

  return {
    actions: {
      restoreCopy: () =>
        bringBack((progress) => restoreWhole(copy.main, device.spare, device.now(), progress)),
      mendFromCopy: () =>
        bringBack(async (progress) => {
          await logbook().idle();
          await putBack(copy.main, device.spare, store.getState().unreadableKeys, progress);
        }),
      copyHolds: async (keys: string[]) =>
        (await device.spare.keys()).some((key) => keys.includes(key)),
      giveUpCopy: () =>
        inLongTurn(() => copy.remove().then(reopen)).then(accepted, () => refused('notSaved')),
    },

    async settled() {
      while (running) await running;
    },
  };
}
