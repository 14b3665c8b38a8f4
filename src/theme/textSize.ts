/** A phone enlarges text by itself, to the reader's setting. */
export const browserFontScale = 1;
