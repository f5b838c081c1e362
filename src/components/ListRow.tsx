import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/metrics';
import { AppIcon } from './AppIcon';
import { AppText, type ContentTone } from './AppText';
import { Touchable } from './Touchable';

const MIN_ROW_HEIGHT = 56;

type Props = {
  title: string;
  titleTone?: ContentTone;
  subtitle?: string;
  /** Shown under the subtitle, such as an inline status. */
  detail?: ReactNode;
  /** A right-aligned figure. */
  value?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** The words of `detail` and `trailing`, for screen readers: a pressable row is read as one. */
  statusLabel?: string;
  onPress?(): void;
};

export function ListRow(props: Props) {
  const { title, titleTone, subtitle, detail, value, leading, trailing, onPress } = props;
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <AppText variant="label" tone={titleTone} numberOfLines={3}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" tone="muted" numberOfLines={3}>
            {subtitle}
          </AppText>
        ) : null}
        {detail}
      </View>
      {value !== undefined && (
        <AppText variant="label" align="right" isFigure style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  const label = [title, subtitle, value, props.statusLabel].filter(Boolean).join(', ');
  return (
    <Touchable label={label} onPress={() => onPress()} style={styles.row}>
      {content}
      <View style={styles.chevron}>
        <AppIcon name="chevron-forward" size={16} tone="muted" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1, gap: 2, alignItems: 'flex-start' },
  value: { maxWidth: '60%' },
  chevron: { marginHorizontal: -SPACING.xs },
});
