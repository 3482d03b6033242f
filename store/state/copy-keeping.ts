import type { Core } from './core';
import { accepted, refused } from '../logbook/outcome';
import { refusedWrite } from '../storage/checked-store';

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
      .compare()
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
  const putBack = (keys?: string[]) =>
    withProgress('restoring', async (progress) => {
      if (keys) await logbook().idle();
      await copy.putBack(keys, progress);
      await reopen();
      store.setState(({ measurementChanges }) => ({ measurementChanges: measurementChanges + 1 }));
      return accepted(null);
    }).catch(refusedWrite);

  return {
    actions: {
      restoreCopy: () => putBack(),
      mendFromCopy: () => putBack(store.getState().unreadableKeys),
      copyHolds: async (keys: string[]) => (await copy.keys()).some((key) => keys.includes(key)),
      giveUpCopy: () =>
        inLongTurn(() => copy.remove().then(reopen)).then(accepted, () => refused('notSaved')),
    },

    async settled() {
      while (running) await running;
    },
  };
}
