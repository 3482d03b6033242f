// Operators correct as they blow, so a plant's log shows far flatter slopes than its converter has.
// These bounds keep a fit to that log physical. They are set around the uncalibrated model.

import mapValues from 'lodash/mapValues';

import { effectsIn, type Effect } from './effects';
import type { Prior } from './regression';
import type { Model } from '../model/blow';
import { TRAITS, type Trait } from '../model/calibration';
import { ADDITIONS, chargeTonnes, type Charge } from '../model/charge';
import type { Range } from '../model/limits';

/** How far an effect may stray from physics: just inside ±50 %, to hold on other charges too. */
const LEEWAY = 0.45;

/** Ore's net cooling varies most along the blow, so it gets only this share of the leeway. */
const ORE_CAUTION = 0.8;

/** How much of a noisy reading's effect may be discounted. Under 1, so it keeps its sign. */
const MOST_DISCOUNT = 0.9;

/** Sampled rather than weighed, or, for coal, of uncertain yield. */
const NOISY: readonly Trait[] = ['hmTemp', 'hmC', 'hmSi', 'hmMn', 'hmP', 'coal'];

/** These neither take nor bring oxygen. */
const INERT: readonly Trait[] = ['lime', 'dolomite'];

const leewayOn = (effect: number): Range => ({
  min: -LEEWAY * Math.abs(effect),
  max: LEEWAY * Math.abs(effect),
});

const discountOn = (effect: number): Range => ({
  ...leewayOn(effect),
  min: -MOST_DISCOUNT * Math.max(0, effect),
});

/** [Nm³ per unit] Oxygen that a coolant uses up shows in a forecast as cooling, so that bounds it. */
function oxygenRange(trait: Trait, effect: Effect, heatOfOxygen: number): Range {
  if (NOISY.includes(trait)) return discountOn(effect.oxygen);
  if (INERT.includes(trait)) return leewayOn(0);
  if (trait === 'hmMass') return leewayOn(effect.oxygen);
  const hidden = Math.abs(effect.forecastHeat / heatOfOxygen);
  return leewayOn(trait === 'ore' ? Math.min(hidden, Math.abs(effect.oxygen)) : hidden);
}

/** [°C per unit] Must hold in a recipe, and in a forecast that the oxygen slope already cools. */
function heatRange(trait: Trait, effect: Effect, oxygenCooling: number): Range {
  const rangeOn = NOISY.includes(trait) ? discountOn : leewayOn;
  const recipe = rangeOn(effect.recipeHeat);
  // More carbon on the same oxygen burns less iron, so physics itself may turn the sign.
  if (effect.recipeHeat * effect.forecastHeat <= 0) return recipe;
  const forecast = rangeOn(effect.forecastHeat);
  const within = (value: number) => Math.min(recipe.max, Math.max(recipe.min, value));
  return { min: within(forecast.min + oxygenCooling), max: within(forecast.max + oxygenCooling) };
}

/** Priors for a calibration's slopes, in the units of its traits. */
export function slopeBounds(model: Model, charge: Charge) {
  const { o2Volume, heatOfOxygen, of } = effectsIn(model, charge);
  const effects = TRAITS.map((trait) =>
    trait === 'ore' ? mapValues(of(trait), (effect) => effect * ORE_CAUTION) : of(trait),
  );
  const unitsPerTrait = TRAITS.map((trait) =>
    ADDITIONS.some((addition) => addition === trait) ? chargeTonnes(charge) : 1,
  );
  const priorOf = ({ min, max }: Range, scale: number): Prior => ({
    min: min * scale,
    max: max * scale,
    spread: 2 * Math.max(-min, max) * scale,
  });

  return {
    oxygen: TRAITS.map((trait, i) =>
      priorOf(oxygenRange(trait, effects[i], heatOfOxygen), unitsPerTrait[i] / o2Volume),
    ),
    heatGiven: (oxygenSlopes: number[]) =>
      TRAITS.map((trait, i) => {
        const oxygenCooling = (oxygenSlopes[i] * o2Volume * heatOfOxygen) / unitsPerTrait[i];
        return priorOf(heatRange(trait, effects[i], oxygenCooling), unitsPerTrait[i]);
      }),
  };
}
