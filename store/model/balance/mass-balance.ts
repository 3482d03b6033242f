import {
  BURNT_SHARE,
  CARBON_OXYGEN_SHARE,
  CO2_SHARE,
  DUST_SHARE,
  FE2O3_SHARE,
  IMPURITY_OXYGEN_SHARE,
  IRON_OXYGEN_SHARE,
  MAX_IRON_BURNT_SHARE,
} from './constants';
import { carbonLeftPct } from './decarburisation';
import { chargeTonnes, type Charge } from '../charge';
import {
  impurityOxygenTonnes,
  impurityTonnes,
  OXYGEN_IN,
  OXYGEN_NM3_PER_TONNE,
  type Impurities,
} from '../chemistry';
import { inventoryOf, type Inventory } from '../inventory';
import { burntFluxTonnes, slagTonnes } from '../slag';

/** [t O / t burnt] For the mix of oxides that each forms. */
export const OXYGEN_PER_TONNE = {
  carbon: (1 - CO2_SHARE) * OXYGEN_IN.co + CO2_SHARE * OXYGEN_IN.co2,
  iron: (1 - FE2O3_SHARE) * OXYGEN_IN.feo + FE2O3_SHARE * OXYGEN_IN.fe2o3,
};

/** [t] A charge, sorted by what the blow does with it. */
export interface Contents {
  charge: Charge;
  inventory: Inventory;
  /** What stays in the vessel: that of oxides is included and the dust's is not. */
  iron: number;
  burnable: Impurities;
  flux: number;
  gangue: number;
  dust: number;
}

export function contentsOf(charge: Charge): Contents {
  const inventory = inventoryOf(charge);
  const { fe, oxideFe, si, mn, p } = inventory;
  const dust = chargeTonnes(charge) * DUST_SHARE;
  const flux = burntFluxTonnes(charge);
  return {
    charge,
    inventory,
    iron: fe + oxideFe - dust,
    burnable: { si: si * BURNT_SHARE.si, mn: mn * BURNT_SHARE.mn, p: p * BURNT_SHARE.p },
    flux,
    gangue: inventory.cao + inventory.mgo + inventory.sio2 + inventory.inert - flux,
    dust,
  };
}

/** [t] What a blow makes of the contents. */
export interface Products {
  burnt: Impurities;
  carbonBurnt: number;
  ironBurnt: number;
  unusedOxygen: number;
  steel: number;
  slag: number;
  offGas: number;
}

/** Shares out the lance's and the ore's oxygen: to impurities, to carbon, and the rest to iron. */
export function massBalance(contents: Contents, o2Volume: number): Products {
  const { inventory, iron, burnable } = contents;
  const carbon = inventory.c;
  const oxygen = o2Volume / OXYGEN_NM3_PER_TONNE + inventory.oxideO;

  const demand = impurityOxygenTonnes(burnable);
  const done = Math.min(1, (oxygen * IMPURITY_OXYGEN_SHARE) / demand);
  const burnt = { si: burnable.si * done, mn: burnable.mn * done, p: burnable.p * done };
  const afterImpurities = oxygen - demand * done;

  const atFullPace = carbon - (afterImpurities * CARBON_OXYGEN_SHARE) / OXYGEN_PER_TONNE.carbon;
  const carbonLeft = (carbonLeftPct((100 * atFullPace) / iron) * iron) / 100;
  const carbonBurnt = carbon - carbonLeft;
  const afterCarbon = afterImpurities - carbonBurnt * OXYGEN_PER_TONNE.carbon;

  const ironOxygen = Math.min(
    afterCarbon * IRON_OXYGEN_SHARE,
    iron * MAX_IRON_BURNT_SHARE * OXYGEN_PER_TONNE.iron,
  );
  const ironBurnt = ironOxygen / OXYGEN_PER_TONNE.iron;
  const unusedOxygen = afterCarbon - ironOxygen;

  return {
    burnt,
    carbonBurnt,
    ironBurnt,
    unusedOxygen,
    steel: iron - ironBurnt + carbonLeft + impurityTonnes(inventory) - impurityTonnes(burnt),
    slag: slagTonnes(contents.flux, burnt, ironBurnt + ironOxygen),
    offGas: carbonBurnt * (1 + OXYGEN_PER_TONNE.carbon) + inventory.co2 + unusedOxygen,
  };
}
