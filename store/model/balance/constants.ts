// Heats and heat contents are assumed, as one set from 25 °C; do not mix in another reference state.
// "Centred" values were set within their usual range on two plants' heats; see docs/models.md.

/** [MJ / t of the element] Heats of oxidation, from solution in iron. */
export const HEAT_OF = {
  co: 11_640,
  co2: 34_830,
  sio2: 29_200,
  mno: 6_590,
  p2o5: 18_950,
  feo: 4_250,
  fe2o3: 6_460,
};

/** [MJ / t of the oxide] Heats of binding with lime. */
export const SLAG_FORMING_HEAT = { sio2: 1_620, p2o5: 4_880 };

/** [MJ / t CO₂] Assumed. */
export const CALCINATION_HEAT = 4_040;

/** [MJ / t C] Dissolved carbon gives 11,640 as CO and graphite 9,200; coal pays the difference. */
export const CARBON_SOLUTION_HEAT = 2_440;

/** [MJ/t/°C] Assumed. */
export const SPECIFIC_HEAT = { metal: 0.837, slag: 1.247 };

/** [°C] Assumed. Dust leaves as hot as the gas. */
export const OFF_GAS_CELSIUS = 1450;

/** [MJ/t] Heat contents. */
export const HEAT_CONTENT = {
  hotMetal: (celsius: number) => 1_221 + SPECIFIC_HEAT.metal * (celsius - 1340),
  steel: (celsius: number) => 1_426 + SPECIFIC_HEAT.metal * (celsius - 1650),
  slag: (celsius: number) => 209 + SPECIFIC_HEAT.slag * (celsius - 25),
  offGas: 1_620,
};

/** Share of the carbon that burns on to CO₂. Fitted; the usual range is 0.10–0.22. */
export const CO2_SHARE = 0.07;

/** Share of the heat input that is lost. Centred; the usual range is 0.013–0.059. */
export const HEAT_LOSS_SHARE = 0.033;

/** Share of the charge that leaves as iron dust. Centred; the usual range is 0.01–0.016. */
export const DUST_SHARE = 0.01;

/** [%] Iron in the slag before carbon slows. Centred; real slags hold 8–15. */
export const EARLY_SLAG_IRON_PCT = 9;

/** Share of the oxygen that goes into making the slag, until that is made. Assumed. */
export const IMPURITY_OXYGEN_SHARE = 0.5;

/** Share of the oxygen left by carbon that burns iron; the rest passes unused. Fitted. */
export const IRON_OXYGEN_SHARE = 0.75;

/** Share of the iron that an overblow can burn; further oxygen passes unused. Assumed. */
export const MAX_IRON_BURNT_SHARE = 0.2;
