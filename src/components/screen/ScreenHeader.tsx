import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GLOW_SHADOW, GRADIENTS } from '../../theme/colors';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/metrics';
import { AppText, MaxFontScaleContext } from '../AppText';
import { IconButton } from '../IconButton';
import { useIsNarrowWindow } from '../useIsNarrowWindow';

/** The header does not scroll, so larger text would leave too little room for the content. */
const MAX_FONT_SCALE = 1.2;
const GRADIENT_START = { x: 0, y: 0.2 };
const GRADIENT_END = { x: 1, y: 0.8 };

type Props = {
  title: string;
  subtitle?: string;
  /** `tab` has no back button; `project` is Project home's; every other screen is `compact`. */
  variant?: 'tab' | 'project' | 'compact';
  /** An IconButton with variant="header", or a HeaderBadge. */
  trailing?: ReactNode;
  /** HeaderStats, HeaderSummary or HeaderStepper. */
  children?: ReactNode;
};

export function ScreenHeader({ title, subtitle, variant = 'compact', trailing, children }: Props) {
  const navigation = useNavigation();
  const isTab = variant === 'tab';
  // Between two buttons on a narrow phone, a long word would otherwise break.
  const titleVariant = useIsNarrowWindow() ? 'heading' : 'title';

  return (
    <LinearGradient
      colors={variant === 'compact' ? GRADIENTS.headerCompact : GRADIENTS.header}
      start={GRADIENT_START}
      end={GRADIENT_END}
      style={[styles.header, isTab && styles.tabHeader]}
    >
      <MaxFontScaleContext value={MAX_FONT_SCALE}>
        <View style={styles.titleRow}>
          {!isTab && (
            <IconButton
              icon="chevron-back"
              label="Back"
              variant="header"
              onPress={() => navigation.goBack()}
            />
          )}
          <View style={styles.titles}>
            <AppText
              variant={isTab ? 'display' : titleVariant}
              tone="onGradient"
              role="heading"
              numberOfLines={2}
            >
              {title}
            </AppText>
            {subtitle ? (
              <AppText variant={isTab ? 'label' : 'caption'} tone="onGradient" numberOfLines={2}>
                {subtitle}
              </AppText>
            ) : null}
          </View>
          {trailing}
        </View>
        {children}
      </MaxFontScaleContext>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.header,
    boxShadow: GLOW_SHADOW,
  },
  tabHeader: { gap: SPACING.lg, padding: SPACING.lg },
  titleRow: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  titles: { flex: 1 },
});
