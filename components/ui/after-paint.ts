let coming: Promise<void> | undefined;

/** Resolves once the next frame is on the screen. All who wait for one frame go on together. */
export const afterPaint = (): Promise<void> =>
  (coming ??= new Promise((painted) =>
    requestAnimationFrame(() => {
      coming = undefined;
      setTimeout(painted);
    }),
  ));
