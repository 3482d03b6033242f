import { FEWEST_RATED_HEATS, hitRate, meanAbsolute, medianBath } from './accuracy';
import { errorOf } from './observation';
import type { Bath } from '../model/quantities';

/** The baseline repeats the median of this many heats. */
export const BASELINE_HEATS = 20;

/** A measured heat, with what was said of it beforehand. */
interface Call {
  measured: Bath;
  model: Bath;
  history: Bath | null;
}

interface Score {
  predictor: 'model' | 'history' | 'median';
  error: Bath;
  hitRate: number | null;
}

/**
 * Scores the predictors on the same heats: the last `count` of those given, oldest first. Once plant
 * history has spoken on enough of them, only those count. Outliers stay in, as a miss is a miss.
 */
export function trackRecord(
  calls: Call[],
  count: number,
): { heats: number; scores: Score[] } | null {
  const baths = calls.map(({ measured }) => measured);
  const recent = calls
    .slice(1)
    .map((call, i) => ({
      ...call,
      median: medianBath(baths.slice(0, i + 1).slice(-BASELINE_HEATS)),
    }))
    .slice(-count);
  const withHistory = recent.filter(({ history }) => history);
  const scored = withHistory.length >= FEWEST_RATED_HEATS ? withHistory : recent;
  if (scored.length < FEWEST_RATED_HEATS) return null;

  const scores = (['model', 'history', 'median'] as const).flatMap((predictor) => {
    const errors = scored.flatMap((call) => {
      const said = call[predictor];
      return said ? [errorOf(call.measured, said)] : [];
    });
    if (errors.length < scored.length) return [];
    return [{ predictor, error: meanAbsolute(errors), hitRate: hitRate(errors) }];
  });
  return { heats: scored.length, scores };
}
