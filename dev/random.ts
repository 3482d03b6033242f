/** Repeatable random numbers (a 32-bit linear congruential generator). */
export function seededRandom(seed: number) {
  let state = Math.imul(seed + 1, 2654435761);
  function uniform(): number {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return (state + 0.5) / 2 ** 32;
  }
  return {
    uniform,
    /** Normal, cut at three standard deviations. */
    normal(mean: number, deviation: number): number {
      const z = Math.sqrt(-2 * Math.log(uniform())) * Math.cos(2 * Math.PI * uniform());
      return mean + deviation * Math.max(-3, Math.min(3, z));
    },
  };
}
