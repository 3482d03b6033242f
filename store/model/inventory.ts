import { byField } from './by-field';
import { tonnesOf, type Charge } from './charge';
import { COMPONENTS, type Component } from './materials';

/** [t] A charge by what it is made of, hot metal and additions together. */
export interface Inventory extends Record<Component, number> {
  /** Ash, alumina and whatever else an analysis leaves out. */
  inert: number;
  /** The part of `c` that is not yet dissolved in iron. */
  graphite: number;
}

const NOTHING: Inventory = { ...byField(COMPONENTS, () => 0), inert: 0, graphite: 0 };

export function inventoryOf(charge: Charge): Inventory {
  const { hmMass, hmC, hmSi, hmMn, hmP } = charge;
  const [c, si, mn, p] = [hmC, hmSi, hmMn, hmP].map((percent) => (hmMass * percent) / 100);
  const inventory = { ...NOTHING, c, si, mn, p, fe: hmMass - c - si - mn - p };

  for (const { id, analysis } of charge.materials) {
    const tonnes = tonnesOf(charge, id);
    if (tonnes === 0) continue;
    inventory.inert += tonnes;
    for (const component of COMPONENTS) {
      const part = (tonnes * (analysis[component] ?? 0)) / 100;
      inventory[component] += part;
      inventory.inert -= part;
      if (component === 'c' && !analysis.fe) inventory.graphite += part;
    }
  }
  return inventory;
}
