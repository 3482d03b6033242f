import { shallow } from 'zustand/shallow';

import type { AppState } from './app-state';
import { withResults } from './assess';
import type { Core } from './core';
import { readObservations } from './observations';
import { weighCalibration } from '../learning/calibration-offer';
import { learnHistory } from '../learning/plant-history';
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

  async function learn() {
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

    const offer = cover.calibration
      ? null
      : await runPaced(weighCalibration(cover.settings, heats), device.giveWay);
    report(0.75);
    const history = await runPaced(learnHistory(heats, null), device.giveWay);
    const learned = { heats: heats.length, offer, history };
    if (!wanted) store.setState((state) => withResults({ ...state, learned }));
  }

  async function catchUp() {
    try {
      while (wanted) {
        report(0);
        await device.idle();
        wanted = false;
        await learn();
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
