import { CARBON_FLOOR_PCT, type Model } from './blow';
import { chargeTonnes, roleTonnes, steelYield, tonnesOf } from './charge';
import { OXYGEN_IN, OXYGEN_NM3_PER_TONNE } from './chemistry';
import { inventoryOf } from './inventory';
import { burntFluxTonnes, slagOf, slagTonnes } from './slag';

// Every coefficient here is the shop formula's own; see docs/models.md.

/** [Nm³ / t of the element] */
const OXYGEN_DEMAND = { c: 933, si: 800, mn: 204, p: 903 };
const OXYGEN_EFFICIENCY = 0.9;
/** [Nm³ / t steel] */
const IRON_OXYGEN = 3.5;

/** [°C] */
const CONSTANT_RISE = 180;
/** [°C per %] Of silicon, of carbon burnt, and of scrap in the charge. */
const RISE_PER_PCT = { si: 380, c: 90, scrap: -9.5 };
/** [°C/t] On a charge of `BASIS_TONNES`. */
const RISE_PER_TONNE = { ore: -35, lime: -12, dolomite: -10 };
const BASIS_TONNES = 160;

/** The shop formula. It has heat terms only for scrap, ore, lime and dolomite. */
export const linear: Model = (charge) => {
  const burnt = inventoryOf({ ...charge, additions: {} });
  const flux = burntFluxTonnes(charge);
  const siliconNm3 = burnt.si * OXYGEN_DEMAND.si;
  const othersNm3 = burnt.mn * OXYGEN_DEMAND.mn + burnt.p * OXYGEN_DEMAND.p;
  const ironNm3 = IRON_OXYGEN * steelYield(charge);
  const ironOxideTonnes = (ironNm3 / OXYGEN_NM3_PER_TONNE) * (1 + 1 / OXYGEN_IN.feo);

  const scale = BASIS_TONNES / chargeTonnes(charge);
  const silicon = RISE_PER_PCT.si * charge.hmSi;
  const scrap = (RISE_PER_PCT.scrap * 100 * roleTonnes(charge, 'scrap')) / chargeTonnes(charge);
  const ore = RISE_PER_TONNE.ore * tonnesOf(charge, 'ore') * scale;
  const fluxes =
    (RISE_PER_TONNE.lime * tonnesOf(charge, 'lime') +
      RISE_PER_TONNE.dolomite * tonnesOf(charge, 'dolomite')) *
    scale;

  return (o2Volume) => {
    const usefulNm3 = (o2Volume - ironNm3) * OXYGEN_EFFICIENCY;
    const carbonNm3 = usefulNm3 - siliconNm3 - othersNm3;
    const carbonPct = charge.hmC - (100 * carbonNm3) / OXYGEN_DEMAND.c / charge.hmMass;
    const carbon = RISE_PER_PCT.c * (charge.hmC - Math.max(carbonPct, CARBON_FLOOR_PCT));
    return {
      carbonPct,
      celsius: charge.hmTemp + CONSTANT_RISE + silicon + carbon + scrap + ore + fluxes,
      slagTonnes: slagTonnes(flux, burnt, ironOxideTonnes),
      terms: () => ({
        slag: slagOf(inventoryOf(charge), burnt, ironOxideTonnes / (1 + OXYGEN_IN.feo)),
        heat: { constant: CONSTANT_RISE, carbon, silicon, scrap, ore, fluxes },
        oxygen: {
          carbon: carbonNm3,
          silicon: siliconNm3,
          manganesePhosphorus: othersNm3,
          iron: ironNm3,
          losses: o2Volume - ironNm3 - usefulNm3,
        },
      }),
    };
  };
};
