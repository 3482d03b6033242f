import sum from 'lodash/sum';

import { CALCINATION_HEAT, HEAT_CONTENT } from './constants';
import { HEAT_PER_TONNE, heatCapacity } from './heat-balance';
import { OXYGEN_PER_TONNE, type Contents, type Products } from './mass-balance';
import type { Terms } from '../blow';
import { roleTonnes } from '../charge';
import { OXYGEN_IN, OXYGEN_NM3_PER_TONNE } from '../chemistry';
import { burntFluxTonnes, slagOf } from '../slag';

/** Puts a balanced blow into an operator's terms: degrees and cubic metres for each cause. */
export function termsOf(contents: Contents, products: Products, celsius: number): Terms {
  const { charge, inventory } = contents;
  const { burnt } = products;
  const degrees = (megajoules: number) => megajoules / heatCapacity(contents, products);
  const volume = (tonnes: number) => tonnes * OXYGEN_NM3_PER_TONNE;
  const melting = HEAT_CONTENT.steel(charge.hmTemp);
  const stoneGas = inventory.co2;
  const coolantIron = inventory.oxideFe + roleTonnes(charge, 'coolant', 'fe');

  const named = {
    carbon: degrees(products.carbonBurnt * HEAT_PER_TONNE.carbon),
    silicon: degrees(burnt.si * HEAT_PER_TONNE.si),
    manganesePhosphorus: degrees(burnt.mn * HEAT_PER_TONNE.mn + burnt.p * HEAT_PER_TONNE.p),
    iron: degrees(products.ironBurnt * HEAT_PER_TONNE.iron),
    scrap: -degrees(roleTonnes(charge, 'scrap') * melting),
    ore: -degrees(inventory.oxideO * HEAT_PER_TONNE.oxideO + coolantIron * melting),
    fluxes: -degrees(
      burntFluxTonnes(charge) * HEAT_CONTENT.slag(charge.hmTemp) +
        stoneGas * (CALCINATION_HEAT + HEAT_CONTENT.offGas),
    ),
    offGas: -degrees(
      (products.offGas - stoneGas) * HEAT_CONTENT.offGas - products.carbonBurnt * melting,
    ),
  };
  return {
    slag: slagOf(inventory, burnt, products.ironBurnt),
    // The rest: radiation, dust, and warming the oxides and gangue.
    heat: { ...named, losses: celsius - charge.hmTemp - sum(Object.values(named)) },
    oxygen: {
      carbon: volume(products.carbonBurnt * OXYGEN_PER_TONNE.carbon),
      silicon: volume(burnt.si * OXYGEN_IN.sio2),
      manganesePhosphorus: volume(burnt.mn * OXYGEN_IN.mno + burnt.p * OXYGEN_IN.p2o5),
      iron: volume(products.ironBurnt * OXYGEN_PER_TONNE.iron),
      ore: -volume(inventory.oxideO),
      losses: volume(products.unusedOxygen),
    },
  };
}
