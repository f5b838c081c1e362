import { createContext, use } from 'react';
import { StyleSheet, type TextProps } from 'react-native';
import { Text } from 'react-native-paper';
import { ON_GRADIENT_COLOR, type ThemePalette, type StatusTone } from '../theme/colors';
import { usePalette } from '../theme/theme';
import { TEXT_STYLES, type TextVariant } from '../theme/typography';

export type ContentTone = 'default' | 'secondary' | 'muted' | 'accent' | 'onGradient' | StatusTone;

/** How far text follows the phone's text size setting. */
export const MaxFontScaleContext = createContext(2);

export function getToneColor(palette: ThemePalette, tone: ContentTone): string {
  switch (tone) {
    case 'default':
      return palette.text;
    case 'secondary':
      return palette.textSecondary;
    case 'muted':
      return palette.textMuted;
    case 'accent':
      return palette.accentText;
    case 'onGradient':
      return ON_GRADIENT_COLOR;
    default:
      return palette.status[tone].text;
  }
}

type Props = TextProps & {
  variant?: TextVariant;
  tone?: ContentTone;
  align?: 'left' | 'center' | 'right';
  /** Gives digits equal widths, so that columns of figures line up. */
  isFigure?: boolean;
};

export function AppText({
  variant = 'body',
  tone = 'default',
  align,
  isFigure,
  style,
  children,
  ...textProps
}: Props) {
  const color = getToneColor(usePalette(), tone);
  return (
    <Text
      maxFontSizeMultiplier={use(MaxFontScaleContext)}
      style={[TEXT_STYLES[variant], { color, textAlign: align }, isFigure && styles.figure, style]}
      {...textProps}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  figure: { fontVariant: ['tabular-nums'] },
});
