export { themedStyles, useIsWide, usePalette, useViewport } from './appearance';
export * from './tokens';
