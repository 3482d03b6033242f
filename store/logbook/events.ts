import pick from 'lodash/pick';

import { courseOf } from './course';
import { biasOf, entryOf, LOG_LENGTH, withLogged, type Heat, type HeatEvent } from './heat';
import { assessPlan, newHeat, type Assessment } from './new-heat';
import { accepted, refused, type Outcome } from './outcome';
import type { Learned } from '../learning/learn';
import { byField } from '../model/by-field';
import { inputsOf, type HeatPlan } from '../model/heat-plan';
import { ALL_MEASURED } from '../model/quantities';
import type { Chemistry } from '../model/residuals';

export type EventRefusal = 'tooManyEvents' | 'turnedDown';

export function withEvent(heat: Heat, event: HeatEvent): Outcome<Heat, EventRefusal> {
  // A heat is tapped once, however often the button is.
  if (event.kind === 'tap' && courseOf(heat).tap) return accepted(heat);
  return heat.events.length < LOG_LENGTH.events
    ? accepted({ ...heat, events: [...heat.events, event] })
    : refused('tooManyEvents');
}

/** Only the last can go, since each rests on those before. A whole measurement is corrected instead. */
export function removableEvent({ events, pending }: Heat) {
  const last = events.at(-1);
  return last?.kind === 'update' || (last?.kind === 'turndown' && !pending) ? undefined : last;
}

export function withoutLastEvent(heat: Heat, now: Date): Heat {
  const last = removableEvent(heat);
  if (!last) return heat;
  const shortened = { ...heat, events: heat.events.slice(0, -1) };
  if (last.kind !== 'turndown') return shortened;
  return withLogged(
    { ...shortened, pending: undefined },
    byField(ALL_MEASURED, (quantity) => heat.pending?.[quantity]),
    {},
    'correction',
    now,
  );
}

/** A saved heat's charge is judged as the heat was, and all of it counts as in the vessel. */
export const assessUpdate = (
  heat: Heat,
  plan: HeatPlan,
  chemistry: Chemistry,
  learned?: Learned,
): Assessment =>
  assessPlan(
    plan,
    { ...pick(heat, 'model', 'calibration', 'plant'), chemistry, bias: biasOf(heat) },
    learned,
    { allCharged: true },
  );

/** Only before the turndown, so that a heat's prediction is always the last one made before it. */
export function withUpdatedCharge(
  heat: Heat,
  assessment: Assessment,
  now: Date,
): Outcome<Heat, EventRefusal> {
  if (entryOf(heat)) return refused('turnedDown');
  const identity = pick(
    heat,
    'id',
    'number',
    'plantNumber',
    'converterId',
    'createdAt',
    'changeLog',
  );
  const updated = {
    ...newHeat(identity, assessment),
    ...pick(heat, 'events', 'spoilt', 'closingBias'),
  };
  return withEvent(withLogged(updated, inputsOf(heat), inputsOf(updated), 'update', now), {
    kind: 'update',
    at: now.toISOString(),
    ...pick(heat, 'o2Volume', 'predC', 'predT'),
  });
}

/** A backup lists measurements apart from their heats, so an edited one may have either without the other. */
export function withTurndownPlaced(heat: Heat): Heat {
  const others = heat.events.filter(({ kind }) => kind !== 'turndown');
  const wanted: HeatEvent[] = entryOf(heat) ? [{ kind: 'turndown' }] : [];
  return others.length + wanted.length === heat.events.length
    ? heat
    : { ...heat, events: [...others, ...wanted] };
}
