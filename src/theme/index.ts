export { themedStyles, useIsCramped, useIsWide, usePalette, useViewport } from './appearance';
export { browserFontScale } from './textSize';
export * from './tokens';
