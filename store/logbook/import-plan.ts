import isEqual from 'lodash/isEqual';
import partition from 'lodash/partition';
import pick from 'lodash/pick';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';

import { inAgeOrder } from './age';
import { withRefitDue } from './calibrating';
import { converterKey, FIRST_CONVERTER } from './converter';
import { FILE_NAME_LENGTH, withUnexported } from './facts';
import { converterOf, withConverter, withFacts, type Header } from './header';
import type { PastHeat } from './past-heat';
import { matchHeats } from './same-heat';
import { mapInSteps, type Steps } from '../learning/steps';
import { withId } from '../model/materials';

// What importing a log would change, worked out before anything is stored.

/** A heat that the device has: one of its own, or with `importId` an imported one. */
export interface HeldHeat {
  heat: PastHeat;
  converterId: string;
  importId?: string;
  /** Its file said which converter it was blown in. */
  named?: boolean;
}

/** One converter's heats in a file, oldest first. */
export interface LogPart {
  converterId: string;
  converterName: string;
  beforeRestart: boolean;
  heats: PastHeat[];
}

export interface ImportPlan {
  /** Each becomes an import. */
  parts: LogPart[];
  /** The earlier imports that change, by id, each with all its heats. */
  rewritten: Map<string, PastHeat[]>;
  counts: { added: number; mended: number; held: number };
}

/** A heat that is held already is mended where it stands, so that it keeps its age. */
export function* planImport(inFile: LogPart[], held: HeldHeat[]): Steps<ImportPlan> {
  const counts = { added: 0, mended: 0, held: 0 };
  const replacements = new Map<HeldHeat, PastHeat[]>();
  const parts: LogPart[] = [];

  for (const part of inFile) {
    const isElsewhere = ({ converterId }: HeldHeat) => converterId !== part.converterId;
    const rivals = sortBy(
      held.filter(
        (each) => !isElsewhere(each) || Boolean(each.named) !== Boolean(part.converterName),
      ),
      isElsewhere,
    );
    const matches = yield* matchHeats(part.heats, rivals, isElsewhere);
    const fresh = new Set<PastHeat>();
    /** New heats with nothing but their place in the file to tell their age. */
    const placed: PastHeat[] = [];
    yield* mapInSteps(part.heats, (heat, i) => {
      const moves = matches[i]?.importId && isElsewhere(matches[i]) && part.converterName;
      // A file that names the converter knows better than one that did not.
      if (moves && matches[i]) replacements.set(matches[i], []);
      const match = moves ? undefined : matches[i];
      const mended = match?.importId ? { ...match.heat, ...heat } : match?.heat;
      const fate = !match ? 'added' : isEqual(mended, match.heat) ? 'held' : 'mended';
      counts[fate] += 1;
      if (!match || !mended) {
        fresh.add(heat);
        if (!heat.number && !heat.at) placed.push(heat);
      } else if (match.importId && (fate === 'mended' || placed.length > 0)) {
        placed.forEach((each) => fresh.delete(each));
        replacements.set(match, [...placed.splice(0), mended]);
      }
    });
    if (fresh.size > 0) parts.push({ ...part, heats: [...fresh] });
  }

  const changed = uniq([...replacements.keys()].flatMap(({ importId }) => importId ?? []));
  const heatsOf = (id: string) =>
    held.flatMap((each) => (each.importId === id ? (replacements.get(each) ?? each.heat) : []));
  return { parts, counts, rewritten: new Map(changed.map((id) => [id, inAgeOrder(heatsOf(id))])) };
}

/**
 * The converter that each of a file's names most likely means, or undefined for a new one. A plant's
 * only converter stands for the first name, until a file has called it something.
 */
export function convertersNamed(names: string[], header: Header): (string | undefined)[] {
  const { converters, facts } = header;
  const called = facts.imports
    .flatMap(({ converterId: id, converterName: name }) => (name ? { id, name } : []))
    .reverse();
  const known = names.map(
    (name) =>
      (name
        ? [
            ...called,
            ...converters.filter(
              ({ id, name }) => name !== FIRST_CONVERTER.name || !withId(called, id),
            ),
          ].find((each) => converterKey(each.name) === converterKey(name))
        : converterOf(header)
      )?.id,
  );
  const isFree = converters.length === 1 && called.length === 0 && !known.some(Boolean);
  return isFree ? known.map((_, i) => converters[i]?.id) : known;
}

/**
 * Parts a converter's heats at the restart of its learning. Of a heat with no date only the user
 * knows; and a restart that lies in the future was timed by a wrong clock, and bars nothing.
 */
export function splitAtRestart(
  part: LogPart,
  header: Header,
  now: Date,
  undatedAreNew: boolean,
): LogPart[] {
  const restart = withId(header.converters, part.converterId)?.restart;
  if (!restart || new Date(restart.at) > now) return [part];
  const sides = partition(part.heats, ({ at }) =>
    at ? Date.parse(at) <= Date.parse(restart.at) : !undatedAreNew,
  );
  return sides.flatMap((heats, side) =>
    heats.length > 0 ? { ...part, heats, beforeRestart: side === 0 } : [],
  );
}

/** The header after an import, and the heats to store by the id of their import. Stored heats never change, so a mended import gets a new id. */
export function withImport(
  before: Header,
  { parts, rewritten }: ImportPlan,
  fileName: string,
  now: Date,
  newId: () => string,
) {
  const pages = new Map<string, PastHeat[]>();
  function holding(heats: PastHeat[]) {
    const id = newId();
    pages.set(id, heats);
    return { id, heats: heats.length, newest: pick(heats[heats.length - 1], 'number', 'at') };
  }
  const imports = [
    ...before.facts.imports.flatMap((each) => {
      const heats = rewritten.get(each.id);
      if (!heats) return each;
      return heats.length > 0 ? { ...each, ...holding(heats) } : [];
    }),
    ...parts.map((part) => ({
      ...part,
      ...holding(part.heats),
      name: fileName.slice(0, FILE_NAME_LENGTH),
      at: now.toISOString(),
      afterNumber: before.facts.lastNumber,
    })),
  ];
  const taught = imports.filter(({ id, beforeRestart }) => pages.has(id) && !beforeRestart);
  const header = taught.reduce(
    (each, { converterId }) => withConverter(each, withRefitDue, converterId),
    withFacts(before, { ...withUnexported(before.facts, now), imports }),
  );
  return { header, pages };
}
