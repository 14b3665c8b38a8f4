import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { lightPalette, WIDE_FROM, type Palette } from './tokens';

export interface Viewport {
  width: number;
  fontScale: number;
}

// Contexts rather than React Native's hooks, so that a table of figures does not hold a listener for each cell.
export const PaletteContext = createContext<Palette>(lightPalette);
export const ViewportContext = createContext<Viewport>({ width: 390, fontScale: 1 });

export const usePalette = (): Palette => useContext(PaletteContext);
export const useViewport = (): Viewport => useContext(ViewportContext);
export const useIsWide = (): boolean => useViewport().width >= WIDE_FROM;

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
