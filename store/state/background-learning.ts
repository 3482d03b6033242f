import { shallow } from 'zustand/shallow';

import type { AppState } from './app-state';
import { withResults } from './assess';
import type { Core } from './core';
import { readObservations } from './observations';
import { learn } from '../learning/learn';
import { runPaced } from '../learning/steps';
import { isRefitDue, withFreshFit } from '../logbook/calibrating';
import { accepted, refused } from '../logbook/outcome';

/** All that learning depends on. Saving a heat changes none of it. */
const basisOf = ({
  phase,
  lessons,
  cover: { settings, calibration, restart, imports },
}: AppState) => ({
  phase,
  lessons,
  calibration,
  restart,
  imports,
  model: settings.model,
  alpha: settings.alpha,
});

/** Keeps calibration, its offer and plant history current, without making any action wait. */
export function learnInBackground({ store, device, logbook, change }: Core) {
  let running: Promise<void> | null = null;
  let wanted = false;
  const report = (learning: number | null) => store.setState({ learning });

  async function learnOnce() {
    const cover = logbook().cover();
    const heats = await readObservations(logbook(), device.giveWay);
    report(0.25);

    if (isRefitDue(cover, heats.length)) {
      const { calibration } = await runPaced(
        withFreshFit(cover, heats, device.now()),
        device.giveWay,
      );

      await change(async (book) =>
        wanted
          ? refused('outdated')
          : accepted(await book.writeCover({ ...book.cover(), calibration })),
      );
    }
    if (wanted) return;
    report(0.5);

    const learned = await runPaced(
      learn(cover.settings, heats, store.getState().learned),
      device.giveWay,
    );
    if (!wanted) store.setState((state) => withResults({ ...state, learned }));
  }

  async function catchUp() {
    try {
      while (wanted) {
        report(0);
        await device.idle();
        wanted = false;
        await learnOnce();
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
