import { chargeTonnes, type Charge } from '../charge';
import {
  impurityOxygenTonnes,
  impurityTonnes,
  OXYGEN_IN,
  OXYGEN_NM3_PER_TONNE,
  type Impurities,
} from '../chemistry';
import { fluxCo2Tonnes, hotMetalImpurities, slagTonnes } from '../slag';
import {
  BURNT_SHARE,
  CARBON_IN,
  CARBON_OXYGEN_SHARE,
  CO2_SHARE,
  DUST_SHARE,
  FE2O3_SHARE,
  IMPURITY_OXYGEN_SHARE,
  IRON_OXYGEN_SHARE,
  MAX_IRON_BURNT_SHARE,
  ORE_FE2O3,
} from './constants';
import { carbonLeftPct } from './decarburisation';

/** [t O / t burnt] For the mix of oxides that each forms. */
export const OXYGEN_PER_TONNE = {
  carbon: (1 - CO2_SHARE) * OXYGEN_IN.co + CO2_SHARE * OXYGEN_IN.co2,
  iron: (1 - FE2O3_SHARE) * OXYGEN_IN.feo + FE2O3_SHARE * OXYGEN_IN.fe2o3,
};

/** [t] A charge, sorted by what the blow does with it. */
export interface Contents {
  charge: Charge;
  carbon: number;
  /** What stays in the vessel: the ore's is included and the dust's is not. */
  iron: number;
  impurities: Impurities;
  burnable: Impurities;
  oreIron: number;
  oreOxygen: number;
  /** Ore's gangue and coal's ash. */
  gangue: number;
  dust: number;
}

export function contentsOf(charge: Charge): Contents {
  const impurities = hotMetalImpurities(charge);
  const metalCarbon = (charge.hmMass * charge.hmC) / 100 + charge.scrap * CARBON_IN.scrap;
  const oreIron = (charge.ore * ORE_FE2O3) / (1 + OXYGEN_IN.fe2o3);
  const dust = chargeTonnes(charge) * DUST_SHARE;
  return {
    charge,
    carbon: metalCarbon + charge.coal * CARBON_IN.coal,
    iron: chargeTonnes(charge) - metalCarbon - impurityTonnes(impurities) + oreIron - dust,
    impurities,
    burnable: {
      si: impurities.si * BURNT_SHARE.si,
      mn: impurities.mn * BURNT_SHARE.mn,
      p: impurities.p * BURNT_SHARE.p,
    },
    oreIron,
    oreOxygen: oreIron * OXYGEN_IN.fe2o3,
    gangue: charge.ore * (1 - ORE_FE2O3) + charge.coal * (1 - CARBON_IN.coal),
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
  const { charge, carbon, iron, impurities, burnable } = contents;
  const oxygen = o2Volume / OXYGEN_NM3_PER_TONNE + contents.oreOxygen;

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
    steel: iron - ironBurnt + carbonLeft + impurityTonnes(impurities) - impurityTonnes(burnt),
    slag: slagTonnes(charge, burnt, ironBurnt + ironOxygen),
    offGas: carbonBurnt * (1 + OXYGEN_PER_TONNE.carbon) + fluxCo2Tonnes(charge) + unusedOxygen,
  };
}
