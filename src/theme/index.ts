export { themedStyles, useIsWide, usePalette, useViewport } from './appearance';
export { browserFontScale } from './textSize';
export * from './tokens';
