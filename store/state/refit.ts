import type { Core } from './core';
import { readObservations } from './observations';
import { runPaced } from '../learning/steps';
import { withFreshFit } from '../logbook/calibrating';
import type { Converter } from '../logbook/converter';
import type { Header } from '../logbook/header';

/** The header with the chosen converters calibrated afresh. */
export async function refitted(
  { logbook, device }: Core,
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
      header.converters.map(async (each) => (chosen(each) ? refit(each) : each)),
    ),
  };
}
