const USUAL_PX = 16;

/** The browser's font size setting. Sizes in px ignore it, so the app applies it as a phone would: to text alone. */
export const browserFontScale = Math.max(
  1,
  parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_PX,
);
