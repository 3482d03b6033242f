import type { Charge } from './charge';
import type { Component } from './materials';

/** [t] A charge by what it is made of, hot metal and additions together. */
export interface Inventory extends Record<Component, number> {
  /** Ash, alumina and whatever else an analysis leaves out. */
  inert: number;
  /** The part of `c` that is not yet dissolved in iron. */
  graphite: number;
}

/** Solvers call this hundreds of times for one recipe, so it names each component rather than loop over them. */
export function inventoryOf({
  hmMass,
  hmC,
  hmSi,
  hmMn,
  hmP,
  materials,
  additions,
}: Charge): Inventory {
  const metal = hmMass / 100;
  const all = {
    fe: metal * (100 - hmC - hmSi - hmMn - hmP),
    c: metal * hmC,
    si: metal * hmSi,
    mn: metal * hmMn,
    p: metal * hmP,
    oxideFe: 0,
    oxideO: 0,
    cao: 0,
    mgo: 0,
    sio2: 0,
    co2: 0,
    inert: 0,
    graphite: 0,
  };

  for (const { id, analysis } of materials) {
    const added = (additions[id] ?? 0) / 100;
    if (added === 0) continue;
    const { fe = 0, c = 0, si = 0, mn = 0, p = 0 } = analysis;
    const { oxideFe = 0, oxideO = 0, cao = 0, mgo = 0, sio2 = 0, co2 = 0 } = analysis;
    all.fe += added * fe;
    all.c += added * c;
    all.si += added * si;
    all.mn += added * mn;
    all.p += added * p;
    all.oxideFe += added * oxideFe;
    all.oxideO += added * oxideO;
    all.cao += added * cao;
    all.mgo += added * mgo;
    all.sio2 += added * sio2;
    all.co2 += added * co2;
    all.inert += added * (100 - fe - c - si - mn - p - oxideFe - oxideO - cao - mgo - sio2 - co2);
    if (fe === 0) all.graphite += added * c;
  }
  return all;
}
