import { basicity, limeFor } from './basicity';
import { chargeTonnes, tonnesOf, withField, type Additions, type Charge } from './charge';
import { ON_TARGET_CELSIUS } from './coolant';
import { targetOf, type HeatPlan } from './heat-plan';
import { MAX_SHARE } from './limits';
import { shareOf, withId } from './materials';
import type { Conditions } from './models';
import { basicityRange } from './plant';
import { above, below, clamp, round, roundDown, roundUp } from './precision';
import { predict } from './prediction';
import { endPhosphorusPct } from './residuals';
import { solve } from './solve';

/** Of hot metal plus scrap. More lime than this would not dissolve in one blow. Assumed. */
const MOST_LIME_SHARE = 0.08;

/** Of hot metal plus scrap. More slag than this comes out of the vessel's mouth. Assumed. */
const SLOPPING_SLAG_SHARE = 0.14;

/** [t] Lime is not taken out for less than this, so that a change of coolant does not bring a new card. */
const SPARE_LIME = 0.2;

/** [%] Nearer than this to its aim, MgO is left alone. */
const ON_MGO_AIM_PCT = 0.3;

/** Fluxes are weighed to 100 kg. */
const FLUX_DECIMALS = 1;

export interface LimeNeed {
  tonnes: number;
  setBy: 'basicity' | 'phosphorus';
  /** Even this lime leaves phosphorus over the grade's limit. */
  fallsShort: boolean;
}

/** The least lime that meets both the grade's basicity and, at the target, its phosphorus. */
export function limeNeed(plan: HeatPlan, { plant, model, chemistry }: Conditions): LimeNeed {
  const { basicityTarget, pMax } = plan.grade;
  const ceiling = roundDown(MAX_SHARE.addition * chargeTonnes(plan), FLUX_DECIMALS);
  const least = Math.min(ceiling, roundUp(limeFor(basicityTarget, plan, plant), FLUX_DECIMALS));
  const { c, t } = targetOf(plan);
  const excessWith = (lime: number) =>
    Math.log(
      endPhosphorusPct(withField(plan, 'lime', lime), { c, t: t + ON_TARGET_CELSIUS }, chemistry) /
        pMax,
    );
  if (model === 'linear' || excessWith(least) <= 0)
    return { tonnes: least, setBy: 'basicity', fallsShort: false };

  const most = Math.max(least, roundDown(MOST_LIME_SHARE * chargeTonnes(plan), FLUX_DECIMALS));
  const exact = solve(excessWith, most, least, 1e-3);
  return {
    tonnes: roundUp(exact, FLUX_DECIMALS),
    setBy: exact > least ? 'phosphorus' : 'basicity',
    fallsShort: exact === most,
  };
}

/** Whether the charge holds more lime than that. */
export const hasSpareLime = (charge: Charge, need: LimeNeed): boolean =>
  above(tonnesOf(charge, 'lime'), need.tonnes + (need.tonnes > 0 ? SPARE_LIME : 0));

export const wouldSlop = (charge: Charge, slagMass: number): boolean =>
  slagMass > SLOPPING_SLAG_SHARE * chargeTonnes(charge);

/** Dolomite displaces lime, so this comes nearer to the aim each time that both are set. */
function withDolomite(plan: HeatPlan, conditions: Conditions, least = 0): HeatPlan {
  const { mgOAim } = conditions.plant;
  const mgoShare = shareOf(withId(plan.materials, 'dolomite'), 'mgo');
  if (mgOAim === null || 100 * mgoShare <= mgOAim) return plan;
  const { slag } = predict(plan, conditions).blow.terms();
  const lackingTonnes = ((mgOAim - slag.mgo) * slag.tonnes) / 100 / mgoShare;
  if (
    Math.abs(mgOAim - slag.mgo) < ON_MGO_AIM_PCT ||
    Math.abs(lackingTonnes) < 10 ** -FLUX_DECIMALS
  )
    return plan;
  const most = roundDown(MAX_SHARE.addition * chargeTonnes(plan), FLUX_DECIMALS);
  const tonnes = clamp(
    round(tonnesOf(plan, 'dolomite') + lackingTonnes, FLUX_DECIMALS),
    least,
    most,
  );
  return tonnes === tonnesOf(plan, 'dolomite') ? plan : withField(plan, 'dolomite', tonnes);
}

/** Lime goes up to what is needed, and comes down to that once basicity is above its range. */
export function withFlux(
  start: HeatPlan,
  conditions: Conditions,
  inVessel: Additions = {},
): HeatPlan {
  const plan = withDolomite(start, conditions, inVessel.dolomite);
  const need = limeNeed(plan, conditions);
  const tooBasic = above(
    round(basicity(plan, conditions.plant), 2),
    basicityRange(conditions.plant, plan.grade).max,
  );
  // Lime that was typed to the kilogram may meet the need that is rounded up from it.
  const lacks =
    need.setBy === 'phosphorus'
      ? below(tonnesOf(plan, 'lime'), need.tonnes)
      : below(basicity(plan, conditions.plant), plan.grade.basicityTarget);
  const changes = plan !== start || lacks || (tooBasic && hasSpareLime(plan, need));
  const lime = Math.max(need.tonnes, inVessel.lime ?? 0);
  return changes && lime !== tonnesOf(plan, 'lime') ? withField(plan, 'lime', lime) : plan;
}
