import { learnInBackground } from './background-learning';
import { backupActions } from './backup-actions';
import { createCore } from './core';
import type { Device } from './device';
import { draftActions } from './draft-actions';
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
  let chores = Promise.resolve();

  async function doChores() {
    await device.idle();
    await core.logbook().heats().warmIndex(device.giveWay);
    await core.transact(async ({ tidy }) => accepted(await tidy(device.pause)));
  }

  return {
    store: core.store,

    actions: {
      now: device.now,
      async open({ insist = false } = {}) {
        await core.open(insist);
        if (core.store.getState().phase === 'ready') chores = doChores();
      },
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
    },
  };
}

export type App = ReturnType<typeof createApp>;
