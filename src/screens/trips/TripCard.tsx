import { sumExpenseItems } from '@consorta/domain/expenseRules';
import { formatEuros } from '@consorta/domain/numberFormat';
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
  const total = report.isStarted ? formatEuros(sumExpenseItems(report.items).totalEur) : undefined;

  return (
    <Touchable
      label={[trip.destination, describeTrip(trip), status?.label, total]
        .filter(Boolean)
        .join(', ')}
      onPress={() => navigation.navigate('Trip', { projectId: project.id, tripId: trip.id })}
    >
      <Card>
        <TripSummary trip={trip} />
        {(status || trip.isLocked) && (
          <View style={[styles.footer, { borderColor }]}>
            {status && <StatusBadge status={status} />}
            {trip.isLocked && <StatusBadge status={STATUSES.locked} />}
            {total !== undefined && (
              <AppText variant="label" align="right" isFigure style={styles.total}>
                {total}
              </AppText>
            )}
          </View>
        )}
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
