/** Work that has run this long lets a frame through. */
const SLICE_MS = 10;

/** Enough for a change of screen to be drawn. */
const IDLE_MS = 250;

const wait = (milliseconds: number) => new Promise<void>((done) => setTimeout(done, milliseconds));

let sliceStart = 0;

export async function pause(): Promise<void> {
  if (performance.now() - sliceStart < SLICE_MS) return;
  await wait(0);
  sliceStart = performance.now();
}

export const idle = (): Promise<void> => wait(IDLE_MS);
