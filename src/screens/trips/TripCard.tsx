import { sumExpenseItems } from '@consorta/domain/expenseRules';
import { formatCount, formatEuros } from '@consorta/domain/numberFormat';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { StatusBadge } from '../../components/StatusBadge';
import { STATUSES } from '../../components/statuses';
import { Touchable } from '../../components/Touchable';
import { SPACING } from '../../theme/metrics';
import { usePalette } from '../../theme/theme';
import { getOwnStatus } from './reportStatuses';
import type { TripProps } from './TripLoader';
import { describeTrip, TripSummary } from './TripSummary';
import { useOwnReport } from './useOwnReport';

export function TripCard({ project, trip }: TripProps) {
  const navigation = useNavigation();
  const borderColor = usePalette().divider;
  const report = useOwnReport({ project, trip });
  const status = getOwnStatus(report);
  const approvedCount = trip.travellers.filter((item) => item.reportStatus === 'approved').length;
  const progress = `${approvedCount} of ${formatCount(trip.travellers.length, 'report')} approved`;
  const total = report.isStarted ? formatEuros(sumExpenseItems(report.items).totalEur) : undefined;

  return (
    <Touchable
      label={[trip.destination, describeTrip(trip), status?.label ?? progress, total]
        .filter(Boolean)
        .join(', ')}
      onPress={() => navigation.navigate('Trip', { projectId: project.id, tripId: trip.id })}
    >
      <Card>
        <TripSummary trip={trip} />
        <View style={[styles.footer, { borderColor }]}>
          {status && <StatusBadge status={status} />}
          {trip.isLocked && <StatusBadge status={STATUSES.locked} />}
          {!status && (
            <AppText variant="caption" tone="secondary">
              {progress}
            </AppText>
          )}
          {total !== undefined && (
            <AppText variant="label" align="right" isFigure style={styles.total}>
              {total}
            </AppText>
          )}
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
  },
  total: { flexGrow: 1 },
});
