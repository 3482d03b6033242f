import { learnInBackground } from './background-learning';
import { backupActions } from './backup-actions';
import { keepCopy } from './copy-keeping';
import { createCore } from './core';
import type { Device } from './device';
import { draftActions } from './draft-actions';
import { exportActions } from './export-actions';
import { heatActions } from './heat-actions';
import { historyActions } from './history-actions';
import { plantActions } from './plant-actions';
import { reviewActions } from './review-actions';
import { settingsActions } from './settings-actions';
import { accepted } from '../logbook/outcome';

/** The whole app but its screens. */
export function createApp(device: Device) {
  const core = createCore(device);
  const learning = learnInBackground(core);
  const copying = keepCopy(core);
  const { repeatSaveToFolder, ...exporting } = exportActions(core);
  let chores = Promise.resolve();

  device.hosting?.onUpdateWaiting(() => core.store.setState({ updateWaiting: true }));
  core.store.subscribe(({ phase, overview }, previous) => {
    if (phase === 'ready' && previous.phase !== 'ready') chores = doChores();
    if (overview !== previous.overview) chores = chores.then(repeatSaveToFolder);
  });

  async function doChores() {
    await device.idle();
    await core.logbook().heats().warmIndex(device.giveWay);
    await core.transact(async ({ tidy }) => accepted(await tidy(device.pause)));
  }

  return {
    store: core.store,

    actions: {
      now: device.now,
      open: ({ insist = false } = {}) => core.open(insist),
      hosting: device.hosting,
      /** Once all that was typed is stored. */
      restartToUpdate: () =>
        core.inLongTurn(() => core.logbook().idle().then(device.hosting?.restart)),
      ...copying.actions,
      ...exporting,
      ...draftActions(core),
      ...heatActions(core),
      ...settingsActions(core),
      ...plantActions(core),
      ...reviewActions(core),
      ...historyActions(core),
      ...backupActions(core),
    },

    /** Resolves once all work that was started in the background has ended. */
    async settled() {
      await chores;
      await learning();
      if (core.store.getState().phase === 'ready') await core.logbook().idle();
      await copying.settled();
    },
  };
}

export type App = ReturnType<typeof createApp>;
