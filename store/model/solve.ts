const MAX_STEPS = 60;

/**
 * Where a continuous `f` crosses zero between `from` and `to`, by Ridders' method. If it does not
 * cross, the end that comes nearer, so that a caller gets the nearest reachable value.
 */
export function solve(
  f: (x: number) => number,
  from: number,
  to: number,
  tolerance: number,
): number {
  let a = from;
  let b = to;
  let fa = f(a);
  let fb = f(b);
  if (fa * fb >= 0) return Math.abs(fb) < Math.abs(fa) ? b : a;

  for (let step = 0; step < MAX_STEPS && Math.abs(fb) > tolerance; step++) {
    const middle = (a + b) / 2;
    const fm = f(middle);
    const x = middle + ((middle - a) * Math.sign(fa) * fm) / Math.sqrt(fm * fm - fa * fb);
    const fx = f(x);
    if (fm * fx < 0) {
      a = middle;
      fa = fm;
    } else if (fb * fx < 0) {
      a = b;
      fa = fb;
    }
    b = x;
    fb = fx;
  }
  return b;
}
