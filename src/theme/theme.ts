import { DarkTheme, DefaultTheme as LightTheme, type Theme } from '@react-navigation/native';
import { DefaultTheme as PaperTheme, useTheme, type MD3Theme } from 'react-native-paper';
import { DARK_PALETTE, LIGHT_PALETTE, ON_GRADIENT_COLOR, type ThemePalette } from './colors';

interface AppTheme extends MD3Theme {
  palette: ThemePalette;
  navigationTheme: Theme;
}

// Both schemes extend Paper's DefaultTheme. Its Babel plugin has no mapping for MD3DarkTheme, so
// importing that would bundle the whole library.
function createTheme(navigationTheme: Theme, palette: ThemePalette): AppTheme {
  const [background] = palette.background;
  return {
    ...PaperTheme,
    dark: navigationTheme.dark,
    palette,
    colors: {
      ...PaperTheme.colors,
      primary: palette.accent,
      onPrimary: ON_GRADIENT_COLOR,
      background,
      surface: palette.surface,
      onSurface: palette.text,
      outline: palette.borderInput,
      outlineVariant: palette.divider,
    },
    navigationTheme: {
      ...navigationTheme,
      colors: {
        ...navigationTheme.colors,
        primary: palette.accentText,
        background,
        card: palette.tabBar,
        text: palette.text,
        border: palette.border,
      },
    },
  };
}

export const DARK_THEME = createTheme(DarkTheme, DARK_PALETTE);
export const LIGHT_THEME = createTheme(LightTheme, LIGHT_PALETTE);

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}

export function usePalette(): ThemePalette {
  return useAppTheme().palette;
}
