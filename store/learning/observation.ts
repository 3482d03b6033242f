import { bathAfter } from '../model/blow';
import type { Charge } from '../model/charge';
import { modelOf, type ModelChoice } from '../model/models';
import { round } from '../model/precision';
import { bathAsShown, byBath, type Bath, type Measured, type Sample } from '../model/quantities';
import type { Alloy, AlloyWeights, Analysis } from '../model/tap/alloys';
import type { Tapped } from '../model/tap/ladle';

/** A tap whose ladle was analysed. */
export interface ObservedTap {
  alloys: Alloy[];
  weights: AlloyWeights;
  /** By the last sample. */
  before: Tapped['analysis'];
  /** Where it was weighed. */
  steelTonnes?: number;
  ladle: Analysis;
}

/** What went into one heat, and what was measured at its end. */
export interface Observation extends Charge, Bath, Omit<Sample, keyof Bath> {
  /** Any name, or none: a plant's log has its own grades. */
  gradeName: string;
  o2Volume: number;
  /** It comes from the plant's log, and so never gave a bias. */
  imported?: boolean;
  tap?: ObservedTap;
}

/** Measured minus predicted, free of floating-point noise. */
export const errorOf = (measured: Bath, predicted: Bath): Bath =>
  byBath((quantity) => round(measured[quantity] - predicted[quantity], 6));

/** A model's error on a heat, against its value as it would be saved. */
export function modelError(observation: Observation, choice: ModelChoice): Bath {
  const blow = modelOf(choice)(observation)(observation.o2Volume);
  return errorOf(observation, bathAsShown(bathAfter(blow, observation)));
}

/** The heats on which a quantity was measured. */
export const withValue = (heats: Observation[], quantity: Measured) =>
  heats
    .map((heat) => ({ heat, value: heat[quantity] ?? NaN }))
    .filter(({ value }) => !Number.isNaN(value));
