import { biasFrom, isOutlier, MEMORY_SIZE, remembered } from '@/store/learning/bias';
import { weighCalibration } from '@/store/learning/calibration-offer';
import { modelError, type Observation } from '@/store/learning/observation';
import { HISTORY_WINDOW, learnHistory, type PlantHistory } from '@/store/learning/plant-history';
import { runAtOnce } from '@/store/learning/steps';
import { afterMeasurement, isRefitDue, withFreshFit } from '@/store/logbook/calibrating';
import { choiceOf, type Cover } from '@/store/logbook/cover';
import { RETRIED_HEATS } from '@/store/logbook/memory';
import { plantOf } from '@/store/logbook/settings';
import type { Conditions } from '@/store/model/models';

/** The app's learning, heat by heat and without storage. It accepts calibration when offered. */
export function createLearner(start: Cover, { calibrate }: { calibrate: boolean }) {
  let cover = start;
  let history: PlantHistory | null = null;
  let recent: Observation[] = [];
  let sound: Observation[] = [];

  return {
    cover: () => cover,
    history: () => history,

    conditions(): Conditions {
      const choice = choiceOf(cover);
      const retried = recent.slice(-RETRIED_HEATS);
      const heats = [...sound.filter((heat) => !retried.includes(heat)), ...retried];
      const memory = remembered(heats.map((heat) => ({ error: modelError(heat, choice) })));
      const bias = biasFrom(memory, cover.settings.alpha);
      return { ...choice, plant: plantOf(cover.settings), bias };
    },

    learn(heat: Observation, now: Date): { outlier: boolean } {
      const outlier = isOutlier(modelError(heat, choiceOf(cover)));
      if (!outlier) sound = [...sound, heat].slice(-MEMORY_SIZE);
      recent = [...recent, heat].slice(-HISTORY_WINDOW);
      history = runAtOnce(learnHistory(recent, history));

      cover = afterMeasurement(cover);
      const due = cover.calibration
        ? isRefitDue(cover, recent.length)
        : calibrate && runAtOnce(weighCalibration(cover.settings, recent)) !== null;
      if (due) cover = runAtOnce(withFreshFit(cover, recent, now));
      return { outlier };
    },
  };
}
