import type { PastHeat } from './past-heat';
import { mapInSteps, type Steps } from '../learning/steps';

// Whether two records are of one heat, though a value in one of them may have been mended.

const figuresOf = ({ hmMass, hmTemp, hmSi, additions, o2Volume, c, t }: PastHeat) => [
  hmMass,
  hmTemp,
  hmSi,
  additions.scrap,
  additions.lime,
  o2Volume,
  c,
  t,
];

/** One record may have the day alone, and the other the time of the tap. */
const SAME_DAY_MS = 24 * 3600 * 1000;

/** Of the eight figures. Two different heats share two or three at most. */
const MOST_MENDED = { withNumber: 3, without: 1 };

/** Only a made-up log has more heats alike than this. */
const MOST_COMPARED = 50;

const numberOf = ({ number }: PastHeat) => number?.toLowerCase().replace(/^[0#]+/, '');

/** Plants give a number again, some of them every day, so a number alone settles nothing. */
export function isSameHeat(heat: PastHeat, other: PastHeat, exactly = false): boolean {
  const theirs = figuresOf(other);
  const differing = figuresOf(heat).filter((figure, i) => figure !== theirs[i]).length;
  const apartMs =
    heat.at && other.at ? Math.abs(Date.parse(heat.at) - Date.parse(other.at)) : undefined;
  const bothNumbered = heat.number && other.number;
  if (bothNumbered && numberOf(heat) === numberOf(other) && !exactly)
    return differing <= MOST_MENDED.withNumber;
  return (
    (apartMs ?? 0) < SAME_DAY_MS && differing <= (bothNumbered || exactly ? 0 : MOST_MENDED.without)
  );
}

/** Two records of one heat share at least one of these. The likeliest come first. */
const KEYS: ((heat: PastHeat) => string | undefined)[] = [
  (heat) => heat.number && `${numberOf(heat)} ${heat.at?.slice(0, 10)}`,
  (heat) => figuresOf(heat).join(),
  numberOf,
  (heat) => figuresOf(heat).slice(0, 4).join(),
  (heat) => figuresOf(heat).slice(4).join(),
];

/** For each heat, the held record of it if there is one. No record serves twice, and some must match `exactly`. */
export function* matchHeats<Held extends { heat: PastHeat }>(
  heats: PastHeat[],
  held: Held[],
  exactly: (record: Held) => boolean,
): Steps<(Held | undefined)[]> {
  const matches = new Array<Held | undefined>(heats.length);
  const free = new Set(held);
  for (const keyOf of KEYS) {
    if (free.size === 0 || held.length - free.size === heats.length) break;
    const waiting = new Map<string | undefined, number[]>();
    yield* mapInSteps(heats, (heat, i) => {
      const key = matches[i] ? undefined : keyOf(heat);
      if (key && !waiting.get(key)?.push(i)) waiting.set(key, [i]);
    });
    yield* mapInSteps(waiting.size > 0 ? [...free] : [], (record) => {
      const alike = waiting.get(keyOf(record.heat)) ?? [];
      const place = alike
        .slice(0, MOST_COMPARED)
        .findIndex((i) => isSameHeat(heats[i], record.heat, exactly(record)));
      if (place < 0) return;
      matches[alike.splice(place, 1)[0]] = record;
      free.delete(record);
    });
  }
  return matches;
}
