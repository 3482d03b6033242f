import {
  CALCINATION_HEAT,
  CARBON_SOLUTION_HEAT,
  CO2_SHARE,
  HEAT_CONTENT,
  HEAT_LOSS_SHARE,
  HEAT_OF,
  OFF_GAS_CELSIUS,
  SLAG_FORMING_HEAT,
  SPECIFIC_HEAT,
} from './constants';
import type { Contents, Products } from './mass-balance';
import { OXYGEN_IN } from '../chemistry';
import { FE2O3_SHARE } from '../slag';

/** [MJ / t burnt] For the mix of oxides that each forms, slag forming included. */
export const HEAT_PER_TONNE = {
  carbon: (1 - CO2_SHARE) * HEAT_OF.co + CO2_SHARE * HEAT_OF.co2,
  si: HEAT_OF.sio2 + (1 + OXYGEN_IN.sio2) * SLAG_FORMING_HEAT.sio2,
  mn: HEAT_OF.mno,
  p: HEAT_OF.p2o5 + (1 + OXYGEN_IN.p2o5) * SLAG_FORMING_HEAT.p2o5,
  iron: (1 - FE2O3_SHARE) * HEAT_OF.feo + FE2O3_SHARE * HEAT_OF.fe2o3,
  /** What it costs to free oxygen from iron, which is nearly the same for every oxide. */
  oxideO: HEAT_OF.fe2o3 / OXYGEN_IN.fe2o3,
};

/** [MJ/°C] Of all that stays in the vessel. */
export const heatCapacity = (contents: Contents, products: Products): number =>
  products.steel * SPECIFIC_HEAT.metal + (products.slag + contents.gangue) * SPECIFIC_HEAT.slag;

/** [°C] The temperature at which steel and slag hold just the heat that is left for them. */
export function endTemperature(contents: Contents, products: Products): number {
  const { charge, inventory } = contents;
  const { burnt } = products;
  const input =
    charge.hmMass * HEAT_CONTENT.hotMetal(charge.hmTemp) +
    products.carbonBurnt * HEAT_PER_TONNE.carbon +
    burnt.si * HEAT_PER_TONNE.si +
    burnt.mn * HEAT_PER_TONNE.mn +
    burnt.p * HEAT_PER_TONNE.p +
    products.ironBurnt * HEAT_PER_TONNE.iron;
  const spent =
    input * HEAT_LOSS_SHARE +
    products.offGas * HEAT_CONTENT.offGas +
    contents.dust * HEAT_CONTENT.steel(OFF_GAS_CELSIUS) +
    inventory.oxideO * HEAT_PER_TONNE.oxideO +
    inventory.co2 * CALCINATION_HEAT +
    inventory.graphite * CARBON_SOLUTION_HEAT;
  const heldAtStart =
    products.steel * HEAT_CONTENT.steel(charge.hmTemp) +
    (products.slag + contents.gangue) * HEAT_CONTENT.slag(charge.hmTemp);
  return charge.hmTemp + (input - spent - heldAtStart) / heatCapacity(contents, products);
}
