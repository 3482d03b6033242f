import { shallow } from 'zustand/shallow';

import type { AppState } from './app-state';
import { withResults } from './assess';
import type { Core } from './core';
import { readObservations } from './observations';
import { runPaced } from '../learning/steps';
import { keepLearning } from '../logbook/calibrating';
import type { Converter } from '../logbook/converter';
import { withConverter } from '../logbook/header';
import { accepted, refused } from '../logbook/outcome';

/** All that learning depends on. Saving a heat changes none of it. */
const basisOf = ({
  phase,
  measurementChanges,
  header: { settings, converters, facts },
}: AppState) => [
  phase,
  measurementChanges,
  converters,
  facts.imports,
  settings.model,
  settings.alpha,
  settings.materials,
];

/** Keeps calibration, its offer and plant history current, without making any action wait. */
export function learnInBackground({ store, device, logbook, change }: Core) {
  let running: Promise<void> | null = null;
  let wanted = false;
  const report = (learning: number | null) => store.setState({ learning });

  async function learnFor(before: Converter) {
    const { id } = before;
    const heats = await readObservations(logbook(), before, device.giveWay);
    report(1 / 3);
    const { settings } = logbook().header();
    const steps = keepLearning(before, settings, heats, store.getState().learned[id], device.now());
    const { converter, learned } = await runPaced(steps, device.giveWay);
    report(2 / 3);
    if (wanted) return;
    store.setState((state) =>
      withResults({ ...state, learned: { ...state.learned, [id]: learned } }),
    );
    if (converter === before) return;
    await change(async ({ writeHeader }) =>
      wanted
        ? refused('outdated')
        : accepted(await writeHeader(withConverter(logbook().header(), () => converter, id))),
    );
  }

  async function catchUp() {
    try {
      while (wanted) {
        report(0);
        await device.idle();
        wanted = false;
        for (const converter of logbook().header().converters)
          if (!wanted) await learnFor(converter);
      }
    } finally {
      running = null;
      report(null);
    }
  }

  store.subscribe((state, previous) => {
    if (state.phase !== 'ready' || shallow(basisOf(state), basisOf(previous))) return;
    wanted = true;
    running ??= catchUp();
  });

  /** Resolves once nothing is left to learn. */
  return async () => {
    while (running) await running;
  };
}
