import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import pick from 'lodash/pick';
import pickBy from 'lodash/pickBy';

import type { Converter } from './converter';
import { converterOf, markerAt, withConverter, withFacts, type Header } from './header';
import type { Settings } from './settings';
import { typicalCharge } from '../learning/effects';
import {
  CALIBRATION_WINDOW,
  FEWEST_CALIBRATION_HEATS,
  fitCalibration,
  refitInterval,
} from '../learning/fit-calibration';
import { fitChemistry } from '../learning/fit-chemistry';
import { learn, type Learned } from '../learning/learn';
import type { Observation } from '../learning/observation';
import { learnTapping, standingIn } from '../learning/recoveries';
import type { Steps } from '../learning/steps';
import { hotMetalOf } from '../model/charge';
import type { ModelId } from '../model/models';
import { NO_CHEMISTRY } from '../model/residuals';

export const isCalibrated = ({ calibrations }: Converter): boolean =>
  Object.keys(calibrations).length > 0;

/** With too few heats the converter stays as it is: an old fit beats none at all. */
export function* withFreshFit(
  converter: Converter,
  model: ModelId,
  observations: Observation[],
  now: Date,
): Steps<Converter> {
  const heats = observations.slice(-CALIBRATION_WINDOW);
  if (heats.length < FEWEST_CALIBRATION_HEATS) return converter;
  const typical = typicalCharge(heats);
  const fresh = {
    fit: yield* fitCalibration(model, heats),
    fittedAt: now.toISOString(),
    heats: heats.length,
    typical: { ...hotMetalOf(typical), additions: typical.additions },
    refitIn: refitInterval(heats.length),
  };
  return { ...converter, calibrations: { ...converter.calibrations, [model]: fresh } };
}

const withRefitIn = (converter: Converter, heatsToGo: (before: number) => number): Converter => ({
  ...converter,
  calibrations: mapValues(
    converter.calibrations,
    (fit) => fit && { ...fit, refitIn: heatsToGo(fit.refitIn) },
  ),
});

export const afterMeasurement = (converter: Converter) =>
  withRefitIn(converter, (heats) => Math.max(0, heats - 1));

/** For when heats that the fit rests on have changed or gone. */
export const withRefitDue = (converter: Converter) => withRefitIn(converter, () => 0);

export function withRestart(header: Header, now: Date, { id } = converterOf(header)): Header {
  const imports = header.facts.imports.map((each) =>
    each.converterId === id ? { ...each, beforeRestart: true } : each,
  );
  const restart = markerAt(header, now);
  return withConverter(
    withFacts(header, { imports }),
    (converter) => ({ ...withRefitDue(converter), restart }),
    id,
  );
}

/** One round of a converter's learning, due whenever its heats or the settings have changed. */
export function* keepLearning(
  converter: Converter,
  settings: Settings,
  heats: Observation[],
  previous: Learned | undefined,
  now: Date,
): Steps<{ converter: Converter; learned: Learned }> {
  const due = isCalibrated(converter) && !converter.calibrations[settings.model]?.refitIn;
  const refitted = due ? yield* withFreshFit(converter, settings.model, heats, now) : converter;
  // After a restart, what the lab had taught stands in until there are values enough again.
  const chemistry = {
    ...(converter.restart ? converter.chemistry : NO_CHEMISTRY),
    ...pickBy(yield* fitChemistry(heats)),
  };
  const learned = yield* learn(settings, heats, previous);
  const fresh = yield* learnTapping(heats, learned.lab);
  const tapping =
    converter.restart && converter.tapping ? standingIn(converter.tapping, fresh) : fresh;
  const taught = { chemistry, tapping: isEmpty(tapping.taps) ? null : tapping };
  return {
    converter: isEqual(taught, pick(converter, 'chemistry', 'tapping'))
      ? refitted
      : { ...refitted, ...taught },
    learned,
  };
}
