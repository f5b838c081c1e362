import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { Inter_900Black } from '@expo-google-fonts/inter/900Black';
import Ionicons from '@expo/vector-icons/Ionicons';
import type { TextStyle } from 'react-native';

export const FONT_FILES = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
  Inter_900Black,
  // Otherwise the first screen is laid out without its icons.
  ...Ionicons.font,
};

export const TEXT_STYLES = {
  brand: { fontFamily: 'Inter_900Black', fontSize: 40, lineHeight: 48, letterSpacing: -1 },
  display: { fontFamily: 'Inter_900Black', fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  amount: { fontFamily: 'Inter_800ExtraBold', fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  title: { fontFamily: 'Inter_800ExtraBold', fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  heading: { fontFamily: 'Inter_700Bold', fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  strong: { fontFamily: 'Inter_700Bold', fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  body: { fontFamily: 'Inter_400Regular', fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  label: { fontFamily: 'Inter_600SemiBold', fontSize: 14, lineHeight: 20, letterSpacing: -0.1 },
  secondary: { fontFamily: 'Inter_400Regular', fontSize: 14, lineHeight: 20, letterSpacing: -0.1 },
  caption: { fontFamily: 'Inter_600SemiBold', fontSize: 12, lineHeight: 16, letterSpacing: 0 },
} satisfies Record<string, TextStyle & { fontFamily: keyof typeof FONT_FILES }>;

export type TextVariant = keyof typeof TEXT_STYLES;
