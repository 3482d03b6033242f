/** [%] Below this, carbon reaches the jet more slowly than oxygen does. Assumed. */
export const CRITICAL_PCT = 0.3;

/** Share of full pace that the slag's iron oxide keeps up at the end of a blow. Fitted. */
const LATE_PACE = 0.115;

/** [%] Below this, far under the carbon floor, what is left decays towards zero. Assumed. */
const TAIL_PCT = 0.01;

const paceAt = (carbonPct: number) => LATE_PACE + (1 - LATE_PACE) * (carbonPct / CRITICAL_PCT) ** 2;

// Integrating that pace gives carbon = SCALE · tan(angle), with the angle falling evenly.
const SCALE_PCT = CRITICAL_PCT * Math.sqrt(LATE_PACE / (1 - LATE_PACE));
const ANGLE_PER_PCT = LATE_PACE / SCALE_PCT;
const CRITICAL_ANGLE = Math.atan(CRITICAL_PCT / SCALE_PCT);
const TAIL_STARTS_PCT = (CRITICAL_ANGLE - Math.atan(TAIL_PCT / SCALE_PCT)) / ANGLE_PER_PCT;
const TAIL_DECAY_PER_PCT = paceAt(TAIL_PCT) / TAIL_PCT;

/**
 * [%] The carbon that is really left, given what would be left had it kept full pace (which goes
 * negative in a long blow). The curve has no kink.
 */
export function carbonLeftPct(atFullPacePct: number): number {
  const past = CRITICAL_PCT - atFullPacePct;
  if (past <= 0) return atFullPacePct;
  if (past <= TAIL_STARTS_PCT) return SCALE_PCT * Math.tan(CRITICAL_ANGLE - past * ANGLE_PER_PCT);
  return TAIL_PCT * Math.exp((TAIL_STARTS_PCT - past) * TAIL_DECAY_PER_PCT);
}
