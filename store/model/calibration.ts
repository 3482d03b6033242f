import type { Model } from './blow';
import { chargeTonnes, isHotMetalField, tonnesOf, type Charge } from './charge';
import { withId } from './materials';
import { heldTo, type Range } from './range';

/** The hot metal's inputs that a plant is learned on. Sulphur moves neither heat nor oxygen. */
export const READINGS = ['hmMass', 'hmTemp', 'hmC', 'hmSi', 'hmMn', 'hmP'] as const;

/**
 * What a regression sees of these fields of a charge. A tonne of any addition moves its feature by
 * 1 / charge, as its cooling does. Scrap is itself part of the charge, hence its logarithm.
 */
export function featuresOf(charge: Charge, fields: readonly string[]): number[] {
  const tonnes = chargeTonnes(charge);
  const perTonneOfScrap = Math.log(tonnes / charge.hmMass) / (tonnes - charge.hmMass || 1);
  return fields.map((field) => {
    if (isHotMetalField(field)) return charge[field];
    const isScrap = withId(charge.materials, field)?.role === 'scrap';
    return tonnesOf(charge, field) * (isScrap ? perTonneOfScrap : 1 / tonnes);
  });
}

/** `oxygen` is the logarithm of a factor on oxygen, and `heat` a term on temperature [°C]. */
interface Correction {
  oxygen: number;
  heat: number;
}

/** How one converter differs from a model. */
export interface Calibration {
  constant: Correction;
  /** By field: the slopes on its feature, and the range beyond which physics alone acts. */
  slopes: Record<string, Correction & Range>;
}

/** Whatever a log says, a coolant keeps this share of its effect, and a point of carbon of its oxygen. */
export const PHYSICAL_SHARE: Range = { min: 0.5, max: 1.5 };

export function correctionFor({ constant, slopes }: Calibration, charge: Charge) {
  const fields = Object.keys(slopes);
  let { oxygen, heat } = constant;
  featuresOf(charge, fields).forEach((feature, i) => {
    const slope = slopes[fields[i]];
    const held = heldTo(feature, slope);
    oxygen += slope.oxygen * held;
    heat += slope.heat * held;
  });
  return { oxygenFactor: heldTo(Math.exp(oxygen), PHYSICAL_SHARE), shiftCelsius: heat };
}

/** The same physics, moved to one converter's level. */
export const calibrated =
  (model: Model, calibration: Calibration): Model =>
  (charge) => {
    const curve = model(charge);
    const { oxygenFactor, shiftCelsius } = correctionFor(calibration, charge);
    return (o2Volume) => {
      const blow = curve(o2Volume / oxygenFactor);
      return {
        carbonPct: blow.carbonPct,
        celsius: blow.celsius + shiftCelsius,
        slagTonnes: blow.slagTonnes,
        terms: () => {
          const { heat, oxygen, slag } = blow.terms();
          return {
            slag,
            heat: { ...heat, calibration: shiftCelsius },
            oxygen: { ...oxygen, calibration: o2Volume - o2Volume / oxygenFactor },
          };
        },
      };
    };
  };
