import {
  CO2_SHARE,
  DUST_SHARE,
  EARLY_SLAG_IRON_PCT,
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
import {
  burnableIn,
  burntFluxTonnes,
  ironFor,
  mineralTonnes,
  OXYGEN_PER_SLAG_IRON,
  slagTonnes,
} from '../slag';

/** [t O / t burnt] For the mix of oxides that each forms. */
export const OXYGEN_PER_TONNE = {
  carbon: (1 - CO2_SHARE) * OXYGEN_IN.co + CO2_SHARE * OXYGEN_IN.co2,
  iron: OXYGEN_PER_SLAG_IRON,
};

/** [t] A charge, sorted by what the blow does with it. */
export interface Contents {
  charge: Charge;
  inventory: Inventory;
  /** What stays in the vessel: that of oxides is included and the dust's is not. */
  iron: number;
  burnable: Impurities;
  /** The iron that burns with them, whatever the carbon. */
  earlyIron: number;
  flux: number;
  gangue: number;
  dust: number;
}

export function contentsOf(charge: Charge): Contents {
  const inventory = inventoryOf(charge);
  const { fe, oxideFe } = inventory;
  const dust = chargeTonnes(charge) * DUST_SHARE;
  const flux = burntFluxTonnes(charge);
  return {
    charge,
    inventory,
    iron: fe + oxideFe - dust,
    burnable: burnableIn(inventory),
    earlyIron: ironFor(EARLY_SLAG_IRON_PCT, inventory),
    flux,
    gangue: mineralTonnes(inventory) - flux,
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

/** Shares out the lance's and the ore's oxygen: to the slag, to carbon, and the rest to iron. */
export function massBalance(contents: Contents, o2Volume: number): Products {
  const { inventory, iron, burnable, earlyIron } = contents;
  const carbon = inventory.c;
  const oxygen = o2Volume / OXYGEN_NM3_PER_TONNE + inventory.oxideO;

  const demand = impurityOxygenTonnes(burnable) + earlyIron * OXYGEN_PER_TONNE.iron;
  const done = Math.min(1, (oxygen * IMPURITY_OXYGEN_SHARE) / demand);
  const burnt = { si: burnable.si * done, mn: burnable.mn * done, p: burnable.p * done };
  const afterImpurities = oxygen - demand * done;

  const atFullPace = carbon - afterImpurities / OXYGEN_PER_TONNE.carbon;
  const carbonLeft = (carbonLeftPct((100 * atFullPace) / iron) * iron) / 100;
  const carbonBurnt = carbon - carbonLeft;
  const afterCarbon = Math.max(0, afterImpurities - carbonBurnt * OXYGEN_PER_TONNE.carbon);

  const ironOxygen = Math.min(
    afterCarbon * IRON_OXYGEN_SHARE,
    iron * MAX_IRON_BURNT_SHARE * OXYGEN_PER_TONNE.iron,
  );
  const ironBurnt = earlyIron * done + ironOxygen / OXYGEN_PER_TONNE.iron;
  const unusedOxygen = afterCarbon - ironOxygen;

  return {
    burnt,
    carbonBurnt,
    ironBurnt,
    unusedOxygen,
    steel: iron - ironBurnt + carbonLeft + impurityTonnes(inventory) - impurityTonnes(burnt),
    slag: slagTonnes(contents.flux, burnt, ironBurnt * (1 + OXYGEN_PER_TONNE.iron)),
    offGas: carbonBurnt * (1 + OXYGEN_PER_TONNE.carbon) + inventory.co2 + unusedOxygen,
  };
}
