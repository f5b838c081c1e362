import { formatQuantity } from '@consorta/domain/numberFormat';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '../../components/AppIcon';
import { AppText } from '../../components/AppText';
import { STATUSES } from '../../components/statuses';
import { Touchable } from '../../components/Touchable';
import type { Schema } from '../../lib/apiContract';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/metrics';
import { usePalette } from '../../theme/theme';

type Props = {
  /** The person and the month, for screen readers. */
  label: string;
  summary: Schema<'TimesheetSummary'> | undefined;
  /** Replaces the server's status while the user's own month is in the offline queue. */
  queueBadge?: 'waitingToSend' | 'failed';
  onOpen(summary: Schema<'TimesheetSummary'>): void;
};

export function MonthCell({ label, summary, queueBadge, onOpen }: Props) {
  const palette = usePalette();
  if (!summary) {
    // A month that was filled in offline is not on the server yet.
    const queueStatus = queueBadge && STATUSES[queueBadge];
    return (
      <View
        accessible
        role="group"
        aria-label={`${label}, ${queueStatus?.label ?? 'no timesheet'}`}
        style={styles.cell}
      >
        <View style={[styles.tile, styles.emptyTile, { borderColor: palette.divider }]}>
          {queueStatus && <AppIcon name={queueStatus.icon} size={18} tone={queueStatus.tone} />}
        </View>
      </View>
    );
  }

  const status = STATUSES[queueBadge ?? summary.status];
  return (
    <Touchable
      label={`${label}, ${formatQuantity(summary.totalHours)} h, ${status.label}`}
      onPress={() => onOpen(summary)}
      style={styles.cell}
    >
      <View style={[styles.tile, { backgroundColor: palette.status[status.tone].fill }]}>
        <AppIcon name={status.icon} size={14} tone={status.tone} />
        <AppText variant="caption" tone={status.tone} numberOfLines={1} adjustsFontSizeToFit>
          {formatQuantity(summary.totalHours, 1)}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, paddingHorizontal: 2 },
  tile: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADII.cell,
  },
  emptyTile: { borderWidth: 1, borderStyle: 'dashed' },
});
