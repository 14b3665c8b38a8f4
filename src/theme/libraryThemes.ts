import { DefaultTheme, type Theme } from '@react-navigation/native';
import { configureFonts, DefaultTheme as paperDefault, type MD3Theme } from 'react-native-paper';
import { darkPalette, typeface, type Palette } from './tokens';

export function paperThemeFor(palette: Palette): MD3Theme {
  const fonts = configureFonts({
    config: { fontFamily: typeface.regular, fontWeight: '400', letterSpacing: 0 },
  });
  return {
    ...paperDefault,
    dark: palette === darkPalette,
    fonts: { ...fonts, bodySmall: fonts.bodyMedium },
    colors: {
      ...paperDefault.colors,
      onBackground: palette.ink,
      onSurfaceDisabled: palette.outline,
      primary: palette.primary,
      onPrimary: palette.onPrimary,
      primaryContainer: palette.info.tint,
      onPrimaryContainer: palette.info.text,
      background: palette.ground,
      surface: palette.card,
      onSurface: palette.ink,
      surfaceVariant: palette.hairline,
      // The calendar fades this colour, and must still have contrast.
      onSurfaceVariant: palette.ink,
      outline: palette.outline,
      outlineVariant: palette.hairline,
      error: palette.danger.text,
      backdrop: palette.scrim,
      elevation: { ...paperDefault.colors.elevation, level3: palette.card },
    },
  };
}

export function navigationThemeFor(palette: Palette): Theme {
  // Each weight is a family of its own, so none is thickened again.
  const face = (fontFamily: string) => ({ fontFamily, fontWeight: '400' as const });
  return {
    dark: palette === darkPalette,
    colors: {
      ...DefaultTheme.colors,
      primary: palette.primary,
      background: palette.ground,
      card: palette.card,
      text: palette.ink,
      border: palette.hairline,
    },
    fonts: {
      regular: face(typeface.regular),
      medium: face(typeface.medium),
      bold: face(typeface.heavy),
      heavy: face(typeface.heavy),
    },
  };
}
