import { StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { RADII, SPACING } from '../theme/metrics';
import { LIGHT_THEME, usePalette } from '../theme/theme';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import type { StatusAppearance } from './statuses';

type Props = {
  /** Usually one of STATUSES. */
  status: StatusAppearance;
  /** Without the pill, for use under a row's title. */
  isInline?: boolean;
};

export function StatusBadge({ status: { label, icon, tone }, isInline = false }: Props) {
  const backgroundColor = usePalette().status[tone].fill;
  return (
    <View style={[styles.badge, !isInline && [styles.pill, { backgroundColor }]]}>
      <AppIcon name={icon} size={14} tone={tone} />
      <AppText variant="caption" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

/** On a header's gradient, badges take the light colours in both schemes. */
export function HeaderBadge({ status }: Pick<Props, 'status'>) {
  return (
    <ThemeProvider theme={LIGHT_THEME}>
      <StatusBadge status={status} />
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  badge: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  pill: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs, borderRadius: RADII.pill },
  label: { flexShrink: 1 },
});
