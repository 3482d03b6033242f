import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';

import { reblowsOf } from './blow-log';
import { isMeasured, statusOf, type Heat } from './heat';
import { blownOf } from './measurement';
import { hitRatesOf } from './memory';
import { roleTonnes, steelYield } from '../model/charge';
import { inWindow } from '../model/grades';
import type { Bath } from '../model/quantities';
import { WARNINGS } from '../model/warnings';

function tally<Key>(keys: readonly Key[], heats: Heat[], has: (heat: Heat, key: Key) => boolean) {
  return keys
    .map((key) => ({ key, heats: heats.filter((heat) => has(heat, key)).length }))
    .filter((row) => row.heats > 0);
}

/** Sums a shift's heats, oldest first, as they were really blown. There must be at least one. */
export function shiftReport(heats: Heat[], biasAtEnd: Bath) {
  const blown = heats.map((heat) => ({
    ...heat,
    ...blownOf(heat, heat.measurement ?? heat.pending),
  }));
  const measured = heats.filter(isMeasured);
  const rated = measured.filter((heat) => statusOf(heat) === 'measured');
  const reblows = heats.flatMap(reblowsOf);
  const steelTonnes = sumBy(blown, steelYield);
  const fluxTonnes = sumBy(blown, (heat) => roleTonnes(heat, 'flux'));
  return {
    heats: heats.length,
    steelTonnes,
    grades: tally(
      uniq(heats.map(({ grade }) => grade.code)).sort(),
      heats,
      ({ grade }, code) => grade.code === code,
    ),
    measured: measured.length,
    inWindow: measured.filter((heat) => inWindow(heat.grade, heat.measurement)).length,
    hitRates: hitRatesOf(rated, measured.length - rated.length),
    oxygenNm3PerTonne: (sumBy(blown, 'o2Volume') + sumBy(reblows, 'o2Volume')) / steelTonnes,
    fluxKgPerTonne: (1000 * fluxTonnes) / steelTonnes,
    reblows: reblows.length,
    warnings: tally(WARNINGS, heats, (heat, warning) => heat.warnings.includes(warning)),
    biasAtStart: { c: heats[0].biasC, t: heats[0].biasT },
    biasAtEnd,
    waiting: heats.filter((heat) => !heat.measurement),
  };
}

export type ShiftReport = ReturnType<typeof shiftReport>;
