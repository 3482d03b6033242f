/** [kg/kmol] Standard atomic weights. */
const WEIGHT = { c: 12.011, si: 28.085, mn: 54.938, p: 30.974, fe: 55.845, o: 15.999 };

/** [Nm³/t] An ideal gas fills 22.414 Nm³ a kmol. */
export const OXYGEN_NM3_PER_TONNE = 22_414 / (2 * WEIGHT.o);

/** [t O / t element] The oxygen that an element takes to form each oxide. */
export const OXYGEN_IN = {
  co: WEIGHT.o / WEIGHT.c,
  co2: (2 * WEIGHT.o) / WEIGHT.c,
  sio2: (2 * WEIGHT.o) / WEIGHT.si,
  mno: WEIGHT.o / WEIGHT.mn,
  p2o5: (2.5 * WEIGHT.o) / WEIGHT.p,
  feo: WEIGHT.o / WEIGHT.fe,
  fe2o3: (1.5 * WEIGHT.o) / WEIGHT.fe,
};

/** [t] The elements that burn into the slag ahead of iron. */
export interface Impurities {
  si: number;
  mn: number;
  p: number;
}

export const impurityTonnes = ({ si, mn, p }: Impurities): number => si + mn + p;

/** [t] The oxygen that burns them to SiO₂, MnO and P₂O₅. */
export const impurityOxygenTonnes = ({ si, mn, p }: Impurities): number =>
  si * OXYGEN_IN.sio2 + mn * OXYGEN_IN.mno + p * OXYGEN_IN.p2o5;
