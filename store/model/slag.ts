import { roleTonnes, type Charge } from './charge';
import { impurityOxygenTonnes, impurityTonnes, OXYGEN_IN, type Impurities } from './chemistry';
import type { Inventory } from './inventory';

/** Share of each impurity that a full blow burns. Assumed. */
const BURNT_SHARE = { si: 1, mn: 0.65, p: 0.85 };

/** Share of the burnt iron that goes on to Fe₂O₃. Assumed. */
export const FE2O3_SHARE = 0.3;

/** [t O / t Fe] */
export const OXYGEN_PER_SLAG_IRON =
  (1 - FE2O3_SHARE) * OXYGEN_IN.feo + FE2O3_SHARE * OXYGEN_IN.fe2o3;

export const SLAG_PARTS = ['cao', 'sio2', 'mgo', 'mno', 'p2o5', 'fe'] as const;

/** Its analysis in %, where `fe` is all its iron. The tonnes take in gangue and ash. */
export type Slag = Record<(typeof SLAG_PARTS)[number] | 'tonnes', number>;

export const burnableIn = ({ si, mn, p }: Inventory): Impurities => ({
  si: si * BURNT_SHARE.si,
  mn: mn * BURNT_SHARE.mn,
  p: p * BURNT_SHARE.p,
});

/** What the fluxes leave in the slag. */
export const burntFluxTonnes = (charge: Charge): number =>
  roleTonnes(charge, 'flux') - roleTonnes(charge, 'flux', 'co2');

/** What all additions leave in it: flux, gangue and ash. */
export const mineralTonnes = ({ cao, mgo, sio2, inert }: Inventory): number =>
  cao + mgo + sio2 + inert;

/** Minerals plus the oxides of the silicon, manganese, phosphorus and iron burnt. */
export const slagTonnes = (minerals: number, burnt: Impurities, ironOxideTonnes: number): number =>
  minerals + impurityTonnes(burnt) + impurityOxygenTonnes(burnt) + ironOxideTonnes;

/** [t] The iron that must burn for the finished slag to hold that much of it. */
export function ironFor(fePct: number, inventory: Inventory): number {
  const rest = slagTonnes(mineralTonnes(inventory), burnableIn(inventory), 0);
  return (rest * fePct) / (100 - fePct * (1 + OXYGEN_PER_SLAG_IRON));
}

export function slagOf(inventory: Inventory, burnt: Impurities, ironTonnes: number): Slag {
  const tonnes = slagTonnes(
    mineralTonnes(inventory),
    burnt,
    ironTonnes * (1 + OXYGEN_PER_SLAG_IRON),
  );
  const pctPerTonne = 100 / tonnes;
  return {
    tonnes,
    cao: pctPerTonne * inventory.cao,
    sio2: pctPerTonne * (inventory.sio2 + burnt.si * (1 + OXYGEN_IN.sio2)),
    mgo: pctPerTonne * inventory.mgo,
    mno: pctPerTonne * burnt.mn * (1 + OXYGEN_IN.mno),
    p2o5: pctPerTonne * burnt.p * (1 + OXYGEN_IN.p2o5),
    fe: pctPerTonne * ironTonnes,
  };
}
