const BROWSER_DEFAULT_PX = 16;

/** A browser leaves sizes in pixels alone, so the user's text size is applied here. */
export const OWN_TEXT_SCALE: number =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / BROWSER_DEFAULT_PX;
