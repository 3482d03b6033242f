// Operators correct as they blow, so a plant's log shows far flatter slopes than its converter has.
// These bounds keep a fit to that log physical. They are set around the uncalibrated model.

import mapValues from 'lodash/mapValues';

import { effectsIn, type Effect } from './effects';
import type { Prior } from './regression';
import type { Model } from '../model/blow';
import { chargeTonnes, isHotMetalField, type Charge } from '../model/charge';
import { withId } from '../model/materials';
import type { Range } from '../model/range';

/** How far an effect may stray from physics: just inside ±50 %, to hold on other charges too. */
const LEEWAY = 0.43;

/** Ore's net cooling varies most along the blow, so it gets only this share of the leeway. */
const ORE_CAUTION = 0.8;

/** How much of a noisy reading's effect may be discounted. Under 1, so it keeps its sign. */
const MOST_DISCOUNT = 0.9;

/** `noisy` is sampled rather than weighed, or of uncertain yield. `inert` takes oxygen only for the iron in its slag. */
type Kind = 'mass' | 'noisy' | 'inert' | 'ore' | 'other';

function kindOf(field: string, { materials }: Charge): Kind {
  const material = withId(materials, field);
  if (!material) return field === 'hmMass' ? 'mass' : 'noisy';
  if (material.role === 'fuel') return 'noisy';
  if (material.role === 'flux') return material.analysis.co2 ? 'other' : 'inert';
  return material.analysis.oxideO ? 'ore' : 'other';
}

/** In widths of the bound: so wide that the bounds hold a slope, more than the ridge does. */
const PRIOR_WIDTH = 3;

const leewayOn = (effect: number): Range => ({
  min: -LEEWAY * Math.abs(effect),
  max: LEEWAY * Math.abs(effect),
});

const discountOn = (effect: number): Range => ({
  ...leewayOn(effect),
  min: -MOST_DISCOUNT * Math.max(0, effect),
});

/** [Nm³ per unit] Oxygen that a coolant uses up shows in a forecast as cooling, so that bounds it. */
function oxygenRange(kind: Kind, effect: Effect, heatOfOxygen: number): Range {
  if (kind === 'noisy') return discountOn(effect.oxygen);
  if (kind === 'inert') return { min: -Math.abs(effect.oxygen), max: 0 };
  if (kind === 'mass') return leewayOn(effect.oxygen);
  const hidden = Math.abs(effect.forecastHeat / heatOfOxygen);
  return leewayOn(kind === 'ore' ? Math.min(hidden, Math.abs(effect.oxygen)) : hidden);
}

/** [°C per unit] Must hold in a recipe, and in a forecast that the oxygen slope already cools. */
function heatRange(kind: Kind, effect: Effect, oxygenCooling: number): Range {
  const rangeOn = kind === 'noisy' ? discountOn : leewayOn;
  const recipe = rangeOn(effect.recipeHeat);
  // More carbon on the same oxygen burns less iron, so physics itself may turn the sign.
  if (effect.recipeHeat * effect.forecastHeat <= 0) return recipe;
  const forecast = rangeOn(effect.forecastHeat);
  const within = (value: number) => Math.min(recipe.max, Math.max(recipe.min, value));
  return { min: within(forecast.min + oxygenCooling), max: within(forecast.max + oxygenCooling) };
}

/** Priors for a calibration's slopes, in the units of their features. */
export function slopeBounds(model: Model, charge: Charge, fields: string[]) {
  const { o2Volume, heatOfOxygen, of } = effectsIn(model, charge);
  const inputs = fields.map((field) => {
    const kind = kindOf(field, charge);
    const effect = mapValues(of(field), (size) => size * (kind === 'ore' ? ORE_CAUTION : 1));
    return { kind, effect, units: isHotMetalField(field) ? 1 : chargeTonnes(charge) };
  });
  const priorOf = ({ min, max }: Range, scale: number): Prior => ({
    min: min * scale,
    max: max * scale,
    spread: PRIOR_WIDTH * Math.max(-min, max) * scale,
  });

  return {
    oxygen: inputs.map(({ kind, effect, units }) =>
      priorOf(oxygenRange(kind, effect, heatOfOxygen), units / o2Volume),
    ),
    heatGiven: (oxygenSlopes: number[]) =>
      inputs.map(({ kind, effect, units }, i) => {
        const oxygenCooling = (oxygenSlopes[i] * o2Volume * heatOfOxygen) / units;
        return priorOf(heatRange(kind, effect, oxygenCooling), units);
      }),
  };
}
