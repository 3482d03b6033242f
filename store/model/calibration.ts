import type { Model } from './blow';
import { ADDITIONS, chargeTonnes, type Charge } from './charge';
import { clamp } from './precision';

const READINGS = ['hmMass', 'hmTemp', 'hmC', 'hmSi', 'hmMn', 'hmP'] as const;

/** The inputs that a plant is learned on. Sulphur is left out: it moves neither heat nor oxygen. */
export const TRAITS = [...READINGS, ...ADDITIONS] as const;

export type Trait = (typeof TRAITS)[number];

/**
 * In the order of `TRAITS`. A tonne of any addition moves its trait by 1 / charge, as its cooling
 * does. Scrap is itself part of the charge, hence its logarithm.
 */
export function traitsOf(charge: Charge): number[] {
  const tonnes = chargeTonnes(charge);
  return [
    ...READINGS.map((field) => charge[field]),
    ...ADDITIONS.map((field) =>
      field === 'scrap' ? Math.log(tonnes / charge.hmMass) : charge[field] / tonnes,
    ),
  ];
}

/** A constant and a slope for each input. */
export interface Plane {
  constant: number;
  slopes: number[];
}

export function heightAt({ constant, slopes }: Plane, inputs: number[]): number {
  let height = constant;
  for (let i = 0; i < slopes.length; i++) height += slopes[i] * inputs[i];
  return height;
}

/** The range of each input among the heats of a fit. */
export interface Span {
  low: number[];
  high: number[];
}

export const heldWithin = ({ low, high }: Span, inputs: number[]): number[] =>
  inputs.map((input, i) => clamp(input, low[i], high[i]));

/** How one plant differs from a model. Beyond its span of traits, physics alone acts. */
export interface Calibration extends Span {
  /** The logarithm of the factor on oxygen. */
  oxygen: Plane;
  /** [°C] The term on temperature. */
  heat: Plane;
}

/** A point of carbon keeps this share of its physical oxygen, whatever a log says. */
const OXYGEN_FACTOR_RANGE = [0.5, 1.5] as const;

export function correctionFor(calibration: Calibration, charge: Charge) {
  const traits = heldWithin(calibration, traitsOf(charge));
  return {
    oxygenFactor: clamp(Math.exp(heightAt(calibration.oxygen, traits)), ...OXYGEN_FACTOR_RANGE),
    shiftC: heightAt(calibration.heat, traits),
  };
}

/** The same physics, moved to one plant's level. */
export const calibrated =
  (model: Model, calibration: Calibration): Model =>
  (charge) => {
    const curve = model(charge);
    const { oxygenFactor, shiftC } = correctionFor(calibration, charge);
    return (o2Volume) => {
      const blow = curve(o2Volume / oxygenFactor);
      return {
        carbonPct: blow.carbonPct,
        temperatureC: blow.temperatureC + shiftC,
        slagTonnes: blow.slagTonnes,
        terms: () => {
          const { heat, oxygen } = blow.terms();
          return {
            heat: { ...heat, calibration: shiftC },
            oxygen: { ...oxygen, calibration: o2Volume - o2Volume / oxygenFactor },
          };
        },
      };
    };
  };
