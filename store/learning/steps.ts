/** A long calculation that pauses often, so that its caller can let the screen draw. */
export type Steps<Result> = Generator<void, Result, void>;

export function runAtOnce<Result>(steps: Steps<Result>): Result {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}

export async function runPaced<Result>(
  steps: Steps<Result>,
  pause: () => unknown,
): Promise<Result> {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
    await pause();
  }
}

const ITEMS_PER_STEP = 25;

export function* mapInSteps<Item, Result>(
  items: Item[],
  map: (item: Item, index: number) => Result,
): Steps<Result[]> {
  const results: Result[] = [];
  for (let i = 0; i < items.length; i++) {
    results.push(map(items[i], i));
    if (i % ITEMS_PER_STEP === 0) yield;
  }
  return results;
}
