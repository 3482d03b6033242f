import type { Core } from './core';
import { readObservations } from './observations';
import { runPaced } from '../learning/steps';
import { withBasicSetting, type BasicSetting } from '../logbook/basic-settings';
import { isCalibrated, withFreshFit, withRestart } from '../logbook/calibrating';
import { withMemoryReset, type Converter } from '../logbook/converter';
import { converterOf, markerAt, withConverter, withSettings, type Header } from '../logbook/header';
import { accepted } from '../logbook/outcome';
import type { Settings } from '../logbook/settings';

export function settingsActions({ device, logbook, change, refresh, writeLatest }: Core) {
  type Amendment = (header: Header) => Header | Promise<Header>;

  const amend = (make: Amendment) =>
    change(async ({ writeHeader }) => accepted(await writeHeader(await make(logbook().header()))));

  /** For a setting that is stored as it is typed. */
  const amendLatest = (name: string, make: Amendment) =>
    writeLatest(`setting ${name}`, async ({ writeHeader }) => {
      await writeHeader(await make(logbook().header()));
      await refresh();
    });

  async function refitted(
    header: Header,
    chosen: (converter: Converter) => boolean,
  ): Promise<Header> {
    async function refit(converter: Converter) {
      const heats = await readObservations(logbook(), converter, device.pause);
      return runPaced(
        withFreshFit(converter, header.settings.model, heats, device.now()),
        device.pause,
      );
    }
    return {
      ...header,
      converters: await Promise.all(
        header.converters.map((each) => (chosen(each) ? refit(each) : each)),
      ),
    };
  }

  return {
    /** A calibration belongs to one model, so a change of model and its new fits are one write. */
    changeSettings: (changes: Partial<Settings>) =>
      amendLatest(Object.keys(changes).join(), (header) =>
        changes.model && changes.model !== header.settings.model
          ? refitted(withSettings(header, changes), isCalibrated)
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
      amend((header) => refitted(header, (converter) => converter === converterOf(header))),
    removeCalibration: () =>
      amend((header) => withConverter(header, (converter) => ({ ...converter, calibrations: {} }))),
    restartCalibration: () => amend((header) => withRestart(header, device.now())),
  };
}
