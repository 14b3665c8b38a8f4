import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { LARGE_TEXT_FROM, lightPalette, PHONE_BELOW, WIDE_FROM, type Palette } from './tokens';

export interface Viewport {
  width: number;
  fontScale: number;
}

// Contexts rather than React Native's hooks, so that a table of figures does not hold a listener for each cell.
export const PaletteContext = createContext<Palette>(lightPalette);
export const ViewportContext = createContext<Viewport>({ width: 390, fontScale: 1 });

export const usePalette = (): Palette => useContext(PaletteContext);
export const useViewport = (): Viewport => useContext(ViewportContext);

/** Large text needs a wider window for the same layout. */
export function useIsWide(): boolean {
  const { width, fontScale } = useViewport();
  return width >= WIDE_FROM * Math.max(1, fontScale);
}

/** Large text on a phone, where decoration gives its room to the words. */
export function useIsCramped(): boolean {
  const { width, fontScale } = useViewport();
  return width < PHONE_BELOW && fontScale >= LARGE_TEXT_FROM;
}

/** `const useStyles = themedStyles((palette) => ({ … }))`. Each sheet is built once for each palette. */
export function themedStyles<Sheet extends StyleSheet.NamedStyles<Sheet>>(
  build: (palette: Palette) => Sheet,
): () => Sheet {
  const sheets = new Map<Palette, Sheet>();
  return function useStyles() {
    const palette = usePalette();
    const sheet = sheets.get(palette) ?? StyleSheet.create(build(palette));
    sheets.set(palette, sheet);
    return sheet;
  };
}
