import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { browserFontScale, darkPalette, lightPalette } from '../theme';
import { PaletteContext, ViewportContext } from '../theme/appearance';
import { paperThemeFor } from '../theme/libraryThemes';
import { Icon, type IconName } from './Icon';

// Paper and its calendar ask for Material icons by name. Drawing ours saves loading that 1.3 MB font.
const paperIcons: Record<string, IconName> = {
  'chevron-left': 'chevron-left',
  'chevron-right': 'chevron-right',
  'chevron-up': 'chevron-up',
  'menu-up': 'chevron-up',
  close: 'x',
};
const paperSettings = {
  icon: ({ name, size, color }: { name: string; size: number; color?: string }) => (
    <Icon name={paperIcons[name] ?? 'chevron-down'} size={size} color={color} />
  ),
};

/** Follows the system's light or dark setting and the window's size, for the kit and for Paper. */
export function AppearanceProvider({ children }: { children: ReactNode }): ReactElement {
  const palette = useColorScheme() === 'dark' ? darkPalette : lightPalette;
  const { width, fontScale } = useWindowDimensions();
  const viewport = useMemo(() => ({ width, fontScale: fontScale * browserFontScale }), [width, fontScale]);
  const paperTheme = useMemo(() => paperThemeFor(palette), [palette]);
  return (
    <PaletteContext value={palette}>
      <ViewportContext value={viewport}>
        <PaperProvider theme={paperTheme} settings={paperSettings}>
          {children}
        </PaperProvider>
      </ViewportContext>
    </PaletteContext>
  );
}
