import { byField } from './by-field';
import { round } from './precision';

/** All that a sample can tell. `limits` are what it can physically read; anything inside is stored. */
export const MEASURED = {
  c: { unit: '%', decimals: 3, limits: { min: 0, max: 5 } },
  t: { unit: '°C', decimals: 0, limits: { min: 1200, max: 2200 } },
  p: { unit: '%', decimals: 3, limits: { min: 0.0001, max: 0.3 } },
  mn: { unit: '%', decimals: 2, limits: { min: 0.001, max: 2 } },
  s: { unit: '%', decimals: 3, limits: { min: 0.0001, max: 0.2 } },
} as const;

export type Measured = keyof typeof MEASURED;

export const ALL_MEASURED = Object.keys(MEASURED) as Measured[];

/** The two that a blow is steered by. They alone have a window, a bias and a hit. */
export const BATH = ['c', 't'] as const satisfies Measured[];

/** The rest come from the lab, if at all. */
export const LAB = ALL_MEASURED.filter(
  (quantity): quantity is Exclude<Measured, keyof Bath> => !BATH.some((each) => each === quantity),
);

/** A bath's carbon [%] and temperature [°C]: a sample, a target, or the difference of two. */
export type Bath = Record<(typeof BATH)[number], number>;

export type Sample = Partial<Record<Measured, number>>;

export const byBath = <Value>(valueOf: (quantity: keyof Bath) => Value) => byField(BATH, valueOf);

export const hasBath = <Given extends Sample>(sample: Given): sample is Given & Bath =>
  BATH.every((quantity) => sample[quantity] !== undefined);

/** Figures are saved and judged as they are shown. */
export const asShown = (quantity: Measured, value: number): number =>
  round(value, MEASURED[quantity].decimals);

export const bathAsShown = (bath: Bath): Bath =>
  byBath((quantity) => asShown(quantity, bath[quantity]));
