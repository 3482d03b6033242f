import type { Core } from './core';
import { readObservations } from './observations';
import { runPaced } from '../learning/steps';
import { withFreshFit, withRestart } from '../logbook/calibrating';
import { withMemoryReset, type Cover } from '../logbook/cover';
import { accepted } from '../logbook/outcome';
import { settingsSchema, type Settings } from '../logbook/settings';

export function coverActions({ device, logbook, change }: Core) {
  const amend = (make: (cover: Cover) => Cover | Promise<Cover>) =>
    change(async (book) => accepted(await book.writeCover(await make(book.cover()))));

  const refitted = async (cover: Cover) =>
    runPaced(
      withFreshFit(cover, await readObservations(logbook(), device.pause), device.now()),
      device.pause,
    );

  return {
    /** A calibration belongs to one model, so a change of model and its new fit are one write. */
    changeSettings: (changes: Partial<Settings>) =>
      amend((cover) => {
        const settings = settingsSchema.parse({ ...cover.settings, ...changes });
        const stale = cover.calibration && settings.model !== cover.settings.model;
        return stale ? refitted({ ...cover, settings }) : { ...cover, settings };
      }),

    resetMemory: () => amend((cover) => withMemoryReset(cover, device.now())),
    calibrate: () => amend(refitted),
    removeCalibration: () => amend((cover) => ({ ...cover, calibration: null })),
    restartCalibration: () => amend((cover) => withRestart(cover, device.now())),
  };
}
