import sum from 'lodash/sum';

import { instant, shortText } from './fields';
import { rankOf } from './plant-number';

// The order of logged heats: by date where they have one, and else by the plant's number.

export const ageFields = { number: shortText.optional(), at: instant.optional() };

export interface Age {
  number?: string;
  at?: string;
}

/** A plant that counts afresh each year or campaign falls back to about here. */
const FRESH_COUNT = 3;

const timeOf = ({ at }: Age) => (at ? Date.parse(at) : NaN);

/** False where nothing tells. */
export const isNewer = (heat: Age, other: Age): boolean =>
  (timeOf(heat) - timeOf(other) || rankOf(heat.number) - rankOf(other.number)) > 0;

/** One file's heats, oldest first. Where nothing tells, they keep the file's direction. */
export function inAgeOrder<Heat extends Age>(inFile: Heat[]): Heat[] {
  const aged = inFile.map((heat) => ({ heat, time: timeOf(heat), rank: rankOf(heat.number) }));
  const steps = aged
    .slice(1)
    .map(({ time, rank }, i) => Math.sign(time - aged[i].time || rank - aged[i].rank || 0));
  if (sum(steps) < 0) aged.reverse();

  // Numbers that run on through the file outweigh a mistyped date, or a day that turns at six.
  if (aged.every(({ rank }, i) => i === 0 || rank > aged[i - 1].rank))
    return aged.map(({ heat }) => heat);

  // A heat that lacks one or the other stays behind the heat before it.
  aged.forEach((each, i) => {
    each.time ||= aged[i - 1]?.time ?? 0;
    each.rank ||= aged[i - 1]?.rank ?? 0;
  });
  const falls = aged.filter(({ rank }, i) => rank < aged[i - 1]?.rank);
  const countsAfresh = falls.every(({ rank }) => rank <= FRESH_COUNT);
  return aged
    .sort((a, b) => a.time - b.time || (countsAfresh ? 0 : a.rank - b.rank))
    .map(({ heat }) => heat);
}

/** Two runs, each oldest first, as one. Where nothing tells, those of `later` are the newer. */
export function mergeByAge<Heat extends Age>(earlier: Heat[], later: Heat[]): Heat[] {
  const merged: Heat[] = [];
  let [i, j] = [earlier.length - 1, later.length - 1];
  while (i >= 0 || j >= 0)
    merged.push(j < 0 || (i >= 0 && isNewer(earlier[i], later[j])) ? earlier[i--] : later[j--]);
  return merged.reverse();
}
