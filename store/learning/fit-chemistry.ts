import { CALIBRATION_WINDOW } from './fit-calibration';
import { withValue, type Observation } from './observation';
import { onceEach } from './once-each';
import { fitWithLevel, type Prior } from './regression';
import { rangesOf, recencyWeights } from './statistics';
import { mapInSteps, type Steps } from './steps';
import { byField } from '../model/by-field';
import { PHOSPHORUS_FACTORS, physicalPhosphorus, type Chemistry } from '../model/residuals';

const FEWEST_LAB_VALUES = { p: 10, s: 30 };

/** Fitted. */
const HALF_LIFE_VALUES = 100;

/** Share of each surprise that moves the level, which drifts faster than the slopes. Fitted. */
const LEVEL_GAIN = 0.1;

/** Logged flux and phosphorus act less than physics says. Lime keeps at least 40 % of its effect. */
const PHOSPHORUS_PRIORS = {
  slag: { min: -0.6, max: 0, spread: 0.3 },
  input: { min: -0.7, max: 0, spread: 0.3 },
};

const SULPHUR_PRIOR = { min: 0.1, max: 1, spread: 0.5 };

function* fitInputs(rows: number[][], values: number[], priors: Prior[], leastNoise: number) {
  const weights = recencyWeights(rows.length, HALF_LIFE_VALUES);
  const fit = yield* fitWithLevel({ rows, values, weights, priors, leastNoise }, LEVEL_GAIN);
  return {
    constant: fit.constant,
    inputs: rangesOf(rows).map((range, i) => ({ ...range, slope: fit.slopes[i] })),
  };
}

const physicsAtSample = onceEach((heat: Observation) => physicalPhosphorus(heat, heat));

function* fitPhosphorus(heats: Observation[]): Steps<Chemistry['phosphorus']> {
  const known = withValue(
    heats.filter(({ hmP }) => hmP > 0),
    'p',
  ).slice(-CALIBRATION_WINDOW);
  if (known.length < FEWEST_LAB_VALUES.p) return null;
  const physics = yield* mapInSteps(known, ({ heat }) => physicsAtSample(heat));
  const { constant, inputs } = yield* fitInputs(
    physics.map((physical) => PHOSPHORUS_FACTORS.map((factor) => physical[factor])),
    known.map(({ value }, i) => Math.log(value / physics[i].pct)),
    PHOSPHORUS_FACTORS.map((factor) => PHOSPHORUS_PRIORS[factor]),
    0.1,
  );
  return { constant, ...byField(PHOSPHORUS_FACTORS, (_, i) => inputs[i]) };
}

function* fitSulphur(heats: Observation[]): Steps<Chemistry['sulphur']> {
  const known = withValue(heats, 's').slice(-CALIBRATION_WINDOW);
  if (known.length < FEWEST_LAB_VALUES.s) return null;
  const { constant, inputs } = yield* fitInputs(
    known.map(({ heat }) => [heat.hmS]),
    known.map(({ value }) => value),
    [SULPHUR_PRIOR],
    0.001,
  );
  return { constant, ...inputs[0] };
}

/** From heats given oldest first. Its slopes stay physical, since it sizes the lime. */
export function* fitChemistry(heats: Observation[]): Steps<Chemistry> {
  return { phosphorus: yield* fitPhosphorus(heats), sulphur: yield* fitSulphur(heats) };
}
