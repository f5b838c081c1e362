import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppIcon, type IconName } from '../../components/AppIcon';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';
import { usePalette } from '../../theme/theme';

const CHEVRON_SIZE = 16;

const VARIANTS = {
  line: { titleVariant: 'secondary', valueVariant: 'label', tone: 'default', isFilled: false },
  subtotal: { titleVariant: 'label', valueVariant: 'label', tone: 'default', isFilled: false },
  total: { titleVariant: 'strong', valueVariant: 'strong', tone: 'default', isFilled: true },
  contribution: { titleVariant: 'label', valueVariant: 'strong', tone: 'accent', isFilled: true },
} as const;

type Props = {
  title: string;
  value: string;
  variant?: keyof typeof VARIANTS;
  /** A smaller second line, such as "of which subcontracting". */
  detail?: { title: string; value: string };
  leading?: ReactNode;
  /** Leaves the chevron's column empty, so that the figure lines up with the pressable rows. */
  isInset?: boolean;
  /** What pressing does, when it does not open a screen. */
  action?: { icon: IconName; label: string };
  onPress?(): void;
};

/** A row of a table of figures. A figure that does not fit beside its title moves under it. */
export function FigureRow(props: Props) {
  const { title, value, variant = 'line', detail, leading, isInset, action, onPress } = props;
  const { surfaceInput } = usePalette();
  const { titleVariant, valueVariant, tone, isFilled } = VARIANTS[variant];
  const style = [styles.row, isFilled && { backgroundColor: surfaceInput }];
  const label = [title, value, detail?.title, detail?.value].filter(Boolean).join(', ');
  const content = (
    <>
      {leading}
      <View style={styles.cells}>
        <View style={styles.pair}>
          <AppText variant={titleVariant} tone={tone} style={styles.title}>
            {title}
          </AppText>
          <AppText variant={valueVariant} tone={tone} align="right" isFigure style={styles.value}>
            {value}
          </AppText>
        </View>
        {detail && (
          <View style={styles.pair}>
            <AppText variant="caption" tone="muted" style={styles.title}>
              {detail.title}
            </AppText>
            <AppText variant="caption" tone="muted" align="right" isFigure style={styles.value}>
              {detail.value}
            </AppText>
          </View>
        )}
      </View>
      {(onPress || isInset) && (
        <View style={styles.chevron}>
          {onPress && (
            <AppIcon name={action?.icon ?? 'chevron-forward'} size={CHEVRON_SIZE} tone="muted" />
          )}
        </View>
      )}
    </>
  );

  return onPress ? (
    <Touchable
      label={action ? `${action.label} ${label}` : label}
      onPress={() => onPress()}
      style={style}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible aria-label={label} style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  cells: { flex: 1, gap: 2 },
  pair: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  title: { flexShrink: 1 },
  value: { flexGrow: 1 },
  chevron: { width: CHEVRON_SIZE, marginRight: -SPACING.xs },
});
