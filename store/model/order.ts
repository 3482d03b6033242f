import { roleTonnes, steelYield, tonnesOf, withField, YIELD } from './charge';
import { otherScrapTonnes } from './coolant';
import type { HeatPlan } from './heat-plan';
import { INPUT_LIMITS, maxScrapTonnes } from './limits';
import { clamp, round, roundDown, roundUp } from './precision';

/** Scales a charge to a wanted weight of steel [t]. From there, hot metal gives way as scrap comes in. */
export function chargeForOrder(plan: HeatPlan, steelTonnes: number, scrapCharged: boolean) {
  const { min, max } = INPUT_LIMITS.hmMass;
  const scrapBeside = (hmMass: number) =>
    (steelTonnes - YIELD.hotMetal * hmMass) / YIELD.scrap - otherScrapTonnes(plan);
  const leastHotMetal = Math.max(
    min,
    steelTonnes / (YIELD.hotMetal + YIELD.scrap * maxScrapTonnes(1)),
  );
  const room = {
    min: Math.max(0, scrapBeside(max)),
    max: clamp(scrapBeside(leastHotMetal), 0, maxScrapTonnes(max) - otherScrapTonnes(plan)),
  };

  function withHotMetal(changed: HeatPlan): HeatPlan {
    const scrap = roleTonnes(changed, 'scrap');
    const hmMass = round((steelTonnes - YIELD.scrap * scrap) / YIELD.hotMetal, 1);
    return {
      ...changed,
      hmMass: clamp(hmMass, Math.max(min, roundUp(scrap / maxScrapTonnes(1), 1)), max),
    };
  }

  const scaled = round((tonnesOf(plan, 'scrap') * steelTonnes) / steelYield(plan), 1);
  const scrap = clamp(scaled, roundUp(room.min, 1), roundDown(room.max, 1));
  return {
    start: withHotMetal(scrapCharged ? plan : withField(plan, 'scrap', scrap)),
    scrapRoom: scrapCharged ? null : room,
    withHotMetal,
  };
}
