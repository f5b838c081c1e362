import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';
import { MD3DarkTheme, MD3LightTheme, useTheme, type MD3Theme } from 'react-native-paper';
import { DARK_PALETTE, LIGHT_PALETTE, ON_GRADIENT_COLOR, type Palette } from './colors';

interface AppTheme extends MD3Theme {
  palette: Palette;
  navigationTheme: Theme;
}

function createTheme(paperTheme: MD3Theme, navigationTheme: Theme, palette: Palette): AppTheme {
  const [background] = palette.background;
  return {
    ...paperTheme,
    palette,
    colors: {
      ...paperTheme.colors,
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

export const DARK_THEME = createTheme(MD3DarkTheme, DarkTheme, DARK_PALETTE);
export const LIGHT_THEME = createTheme(MD3LightTheme, DefaultTheme, LIGHT_PALETTE);

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}

export function usePalette(): Palette {
  return useAppTheme().palette;
}
