import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';

import { courseOf } from './course';
import { biasOf, isMeasured, statusOf, type Heat } from './heat';
import { hitRatesOf } from './memory';
import { alloysPerTonne } from './tap';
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
export function shiftReport(heats: Heat[], closingBiases: Record<string, Bath>) {
  const blown = heats.map((heat) => ({ ...heat, ...courseOf(heat).total }));
  const measured = heats.filter(isMeasured);
  const rated = measured.filter((heat) => statusOf(heat) === 'measured');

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
    inWindow: measured.filter((heat) =>
      inWindow(heat.grade, courseOf(heat).final ?? heat.measurement),
    ).length,
    hitRates: hitRatesOf(rated, measured.filter((heat) => statusOf(heat) === 'outlier').length),
    oxygenNm3PerTonne: sumBy(blown, 'o2Volume') / steelTonnes,
    fluxKgPerTonne: (1000 * fluxTonnes) / steelTonnes,
    alloyKgPerTonne: alloysPerTonne(heats),
    reblows: sumBy(heats, (heat) => courseOf(heat).reblows),
    warnings: tally(
      WARNINGS,
      heats,
      (heat, warning) => heat.warnings.includes(warning) && !heat.quiet?.includes(warning),
    ),
    biases: uniqBy(heats, 'converterId').map((first) => ({
      converterId: first.converterId,
      atStart: biasOf(first),
      atEnd: closingBiases[first.converterId],
    })),
    waiting: heats.filter((heat) => !heat.measurement),
  };
}

export type ShiftReport = ReturnType<typeof shiftReport>;
