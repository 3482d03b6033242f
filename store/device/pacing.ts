/** Enough for a change of screen to be drawn. */
const IDLE_MS = 250;

const wait = (milliseconds: number) => new Promise<void>((done) => setTimeout(done, milliseconds));

/** Safari cannot tell when it has nothing to do. */
const spareTime = () =>
  typeof requestIdleCallback === 'function'
    ? new Promise((done) => requestIdleCallback(done, { timeout: IDLE_MS }))
    : wait(0);

/** A browser holds a repeated timer back by 4 ms, which is a third of a slice. */
const nextTask = () => (typeof scheduler === 'object' ? scheduler.postTask(() => {}) : wait(0));

/** Once work has run for `sliceMs`, it waits for `turn`. */
function paced(sliceMs: number, turn: () => Promise<unknown>) {
  let sliceStart = 0;
  return async (): Promise<void> => {
    if (performance.now() - sliceStart < sliceMs) return;
    await turn();
    sliceStart = performance.now();
  };
}

export const pause = paced(12, nextTask);

export const giveWay = paced(5, spareTime);

export const idle = (): Promise<void> => wait(IDLE_MS);
