import { learn, type Learned } from '@/store/learning/learn';
import { HISTORY_WINDOW } from '@/store/learning/plant-history';
import { runAtOnce } from '@/store/learning/steps';
import { afterMeasurement, isRefitDue, withFreshFit } from '@/store/logbook/calibrating';
import { choiceOf, type Cover } from '@/store/logbook/cover';
import { biasFrom, isOutlier, latestInMemory } from '@/store/learning/bias';
import { modelError, type Observation } from '@/store/learning/observation';
import { plantOf } from '@/store/logbook/settings';

export function createLearner(start: Cover, { calibrate }: { calibrate: boolean }) {
  let cover = start;
  let learned: Learned | null = null;
  return {
    cover: () => cover,
    learned: () => learned,
    history: () => learned?.history ?? null,
    conditions() {
      const choice = choiceOf(cover);
      const { memory } = latestInMemory(learned?.heats ?? [], (heat) => modelError(heat, choice));
      return {
        ...choice,
        plant: plantOf(cover.settings),
        bias: biasFrom(memory, cover.settings.alpha),
      };
    },
    learn(heat: Observation, now: Date) {
      const outlier = isOutlier(modelError(heat, choiceOf(cover)));
      const heats = [...(learned?.heats ?? []), heat].slice(-HISTORY_WINDOW);
      learned = runAtOnce(learn(cover.settings, heats, learned));
      cover = afterMeasurement(cover);
      const due = cover.calibration
        ? isRefitDue(cover, heats.length)
        : calibrate && learned.offer?.clearGain;
      if (due) cover = runAtOnce(withFreshFit(cover, heats, now));
      return { outlier };
    },
  };
}
