import type { Learned } from '@/store/learning/learn';
import type { ObservedTap } from '@/store/learning/observation';
import { HISTORY_WINDOW } from '@/store/learning/plant-history';
import { runAtOnce } from '@/store/learning/steps';
import {
  afterMeasurement,
  isCalibrated,
  keepLearning,
  withFreshFit,
} from '@/store/logbook/calibrating';
import { conditionsOf, converterOf, withConverter, type Header } from '@/store/logbook/header';
import { isMeasured, statusOf, type Heat, type MeasuredHeat } from '@/store/logbook/heat';
import { measure, observe } from '@/store/logbook/measurement';
import { memoryCandidates, memoryOf } from '@/store/logbook/memory';
import type { Bath, Sample } from '@/store/model/quantities';

/** One converter's heats, saved, measured and learned from as the app does it, but without storage. */
export function createPlantRun(start: Header, { calibrate }: { calibrate: boolean }) {
  let header = start;
  let learned: Learned | undefined;
  let measured: MeasuredHeat[] = [];

  return {
    header: () => header,
    learned: () => learned,
    conditions: () => conditionsOf(header, memoryOf(measured, header).bias),

    /** Its operator accepts calibration as soon as Start prompts for it. */
    measure(heat: Heat, sample: Sample & Bath, now: Date, tap?: ObservedTap): MeasuredHeat {
      const outcome = measure(
        heat,
        { source: 'sublance', takenAt: now.toISOString(), ...sample },
        now,
      );
      if (!outcome.ok || !isMeasured(outcome.value)) throw new Error('The measurement was refused');
      measured.push(outcome.value);
      measured = memoryCandidates(
        measured.filter((each) => statusOf(each) === 'measured'),
        measured,
      );

      const { settings } = header;
      const heats = [...(learned?.heats ?? []), { ...observe(heat, sample), tap }].slice(
        -HISTORY_WINDOW,
      );
      const round = runAtOnce(
        keepLearning(afterMeasurement(converterOf(header)), settings, heats, learned, now),
      );
      learned = round.learned;
      const accepts = calibrate && !isCalibrated(round.converter) && learned.offer?.clearGain;
      header = withConverter(header, () =>
        accepts
          ? runAtOnce(withFreshFit(round.converter, settings.model, heats, now))
          : round.converter,
      );
      return outcome.value;
    },
  };
}
