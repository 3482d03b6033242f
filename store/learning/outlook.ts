import mapValues from 'lodash/mapValues';

import { HIT_TOLERANCE } from './accuracy';
import { OUTLIER_LIMIT } from './bias';
import type { Learned } from './learn';
import { isUnlike, secondOpinion, type SecondOpinion } from './plant-history';
import { likelyRange, middleRange } from './statistics';
import { targetOf, type HeatPlan } from '../model/heat-plan';
import type { ModelChoice } from '../model/models';
import { predictedBath, type Prediction } from '../model/prediction';
import { BATH, byBath, type Bath } from '../model/quantities';
import { widened, within, type Range } from '../model/range';

const FEWEST_RANGE_HEATS = 10;

/** Leaves out the odd mistyped measurement. */
const SEEN_SHARE = 0.98;

/** What a converter's earlier heats say of one prediction. */
export interface Outlook {
  /** The prediction, plus where 80 % of the model's recent errors fell. */
  range: Record<keyof Bath, Range> | null;
  opinion: (SecondOpinion & { unlike: boolean }) | null;
  /** [°C] Where the plant's heats end, if this prediction is so far from there that a weight must be wrong. */
  farFrom: Range | null;
}

export function outlookFor(
  plan: HeatPlan,
  prediction: Pick<Prediction, 'predC' | 'predT' | 'o2Volume'>,
  choice: ModelChoice,
  learned: Learned | undefined,
): Outlook {
  const backtest = choice.calibration ? learned?.calibrated : learned?.plain;
  if (
    learned?.method.model !== choice.model ||
    !backtest ||
    backtest.errors.length < FEWEST_RANGE_HEATS
  ) {
    return { range: null, opinion: null, farFrom: null };
  }

  const { heats, history } = learned;
  const predicted = predictedBath(prediction);
  const seen = byBath((quantity) =>
    middleRange(
      heats.map((heat) => heat[quantity]),
      SEEN_SHARE,
    ),
  );
  const unseen = (bath: Bath) =>
    BATH.some(
      (quantity) => !within(bath[quantity], widened(seen[quantity], HIT_TOLERANCE[quantity])),
    );
  const run = { ...plan, gradeName: plan.grade.code, o2Volume: prediction.o2Volume };

  return {
    range: byBath((quantity) => {
      const errors = likelyRange(backtest.errors.map((error) => error[quantity]));
      return mapValues(errors, (error) => Math.max(0, predicted[quantity] + error));
    }),
    opinion: history && {
      ...secondOpinion(history, run),
      unlike: isUnlike(history, run) || unseen(predicted) || unseen(targetOf(plan)),
    },
    farFrom: within(predicted.t, widened(seen.t, OUTLIER_LIMIT.t)) ? null : seen.t,
  };
}
