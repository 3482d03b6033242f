/** Far below any instrument's resolution, far above floating-point and solver noise. */
const NOISE = 1e-7;

/** `value > limit`, where a value that sits exactly on the limit never passes by rounding noise. */
export const above = (value: number, limit: number): boolean => value > limit + NOISE;

export const below = (value: number, limit: number): boolean => above(limit, value);

export const clamp = (value: number, min: number, max: number): number =>
  Math.min(max, Math.max(min, value));

/** Rounds halves away from zero, and never returns −0. */
export function round(value: number, decimals: number): number {
  const scale = 10 ** decimals;
  return (Math.sign(value) * Math.round(Math.abs(value) * scale + NOISE)) / scale + 0;
}

export function roundUp(value: number, decimals: number): number {
  const scale = 10 ** decimals;
  return Math.ceil(value * scale - NOISE) / scale + 0;
}

export const roundDown = (value: number, decimals: number): number => 0 - roundUp(-value, decimals);
