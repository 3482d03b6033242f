import sumBy from 'lodash/sumBy';

import { reblowsOf } from './blow-log';
import { isMeasured, standingOf, type Heat } from './heat';
import { blownOf } from './measurement';
import { hitRatesOf } from './memory';
import { steelYield } from '../model/charge';
import { GRADE_CODES, type Bath } from '../model/grades';
import { WARNINGS } from '../model/warnings';
import { inWindow } from '../model/window';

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
  const sound = measured.filter((heat) => standingOf(heat) === 'sound');
  const reblows = heats.flatMap(reblowsOf);
  const steelTonnes = sumBy(blown, steelYield);
  const fluxTonnes = sumBy(
    blown,
    (heat) => heat.lime + heat.dolomite + heat.limestone + heat.rawDolomite,
  );
  return {
    heats: heats.length,
    steelTonnes,
    grades: tally(GRADE_CODES, heats, (heat, code) => heat.gradeCode === code),
    measured: measured.length,
    inWindow: measured.filter((heat) => inWindow(heat.gradeCode, heat.measurement)).length,
    hitRates: hitRatesOf(sound, measured.length - sound.length),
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
