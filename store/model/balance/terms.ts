import sum from 'lodash/sum';

import type { Terms } from '../blow';
import { OXYGEN_IN, OXYGEN_NM3_PER_TONNE } from '../chemistry';
import { burntFluxTonnes, fluxCo2Tonnes } from '../slag';
import { CALCINATION_HEAT, HEAT_CONTENT, HEAT_OF } from './constants';
import { HEAT_PER_TONNE, heatCapacity } from './heat-balance';
import { OXYGEN_PER_TONNE, type Contents, type Products } from './mass-balance';

/** Puts a balanced blow into an operator's terms: degrees and cubic metres for each cause. */
export function termsOf(contents: Contents, products: Products, temperatureC: number): Terms {
  const { charge } = contents;
  const { burnt } = products;
  const degrees = (megajoules: number) => megajoules / heatCapacity(contents, products);
  const volume = (tonnes: number) => tonnes * OXYGEN_NM3_PER_TONNE;
  const melting = HEAT_CONTENT.steel(charge.hmTemp);
  const stoneGas = fluxCo2Tonnes(charge);

  const named = {
    carbon: degrees(products.carbonBurnt * HEAT_PER_TONNE.carbon),
    silicon: degrees(burnt.si * HEAT_PER_TONNE.si),
    manganesePhosphorus: degrees(burnt.mn * HEAT_PER_TONNE.mn + burnt.p * HEAT_PER_TONNE.p),
    iron: degrees(products.ironBurnt * HEAT_PER_TONNE.iron),
    scrap: -degrees(charge.scrap * melting),
    ore: -degrees(contents.oreIron * (HEAT_OF.fe2o3 + melting)),
    fluxes: -degrees(
      burntFluxTonnes(charge) * HEAT_CONTENT.slag(charge.hmTemp) +
        stoneGas * (CALCINATION_HEAT + HEAT_CONTENT.offGas),
    ),
    offGas: -degrees(
      (products.offGas - stoneGas) * HEAT_CONTENT.offGas - products.carbonBurnt * melting,
    ),
  };
  return {
    // The rest: radiation, dust, and warming the oxides and gangue.
    heat: { ...named, losses: temperatureC - charge.hmTemp - sum(Object.values(named)) },
    oxygen: {
      carbon: volume(products.carbonBurnt * OXYGEN_PER_TONNE.carbon),
      silicon: volume(burnt.si * OXYGEN_IN.sio2),
      manganesePhosphorus: volume(burnt.mn * OXYGEN_IN.mno + burnt.p * OXYGEN_IN.p2o5),
      iron: volume(products.ironBurnt * OXYGEN_PER_TONNE.iron),
      ore: -volume(contents.oreOxygen),
      losses: volume(products.unusedOxygen),
    },
  };
}
