import type { Core } from './core';
import { refitted } from './refit';
import { withBasicSetting, type BasicSetting } from '../logbook/basic-settings';
import { isCalibrated, withRestart } from '../logbook/calibrating';
import { withMemoryReset } from '../logbook/converter';
import { converterOf, markerAt, withConverter, withSettings } from '../logbook/header';
import type { Settings } from '../logbook/settings';

export function settingsActions(core: Core) {
  const { device, logbook, refresh, writeLatest, amendHeader: amend } = core;

  /** For a setting that is stored as it is typed. */
  const amendLatest = (name: string, make: Parameters<typeof amend>[0]) =>
    writeLatest(`setting ${name}`, async ({ writeHeader }) => {
      await writeHeader(await make(logbook().header()));
      await refresh();
    });

  return {
    /** A calibration belongs to one model, so a change of model and its new fits are one write. */
    changeSettings: (changes: Partial<Settings>) =>
      amendLatest(Object.keys(changes).join(), (header) =>
        changes.model && changes.model !== header.settings.model
          ? refitted(core, withSettings(header, changes), isCalibrated)
          : withSettings(header, changes),
      ),

    changeBasicSetting: (setting: BasicSetting, value: number) =>
      amendLatest(setting, (header) => withBasicSetting(header, setting, value)),

    resetMemory: () =>
      amend((header) =>
        withConverter(header, (converter) =>
          withMemoryReset(converter, markerAt(header, device.now())),
        ),
      ),
    calibrate: () =>
      amend((header) => refitted(core, header, (converter) => converter === converterOf(header))),
    removeCalibration: () =>
      amend((header) => withConverter(header, (converter) => ({ ...converter, calibrations: {} }))),
    restartCalibration: () => amend((header) => withRestart(header, device.now())),
  };
}
