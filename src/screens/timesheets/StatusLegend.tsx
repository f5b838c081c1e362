import { APPROVAL_STATUSES } from '@consorta/domain/approvalStatus';
import { StyleSheet, View } from 'react-native';
import { StatusBadge } from '../../components/StatusBadge';
import { STATUSES } from '../../components/statuses';
import { SPACING } from '../../theme/metrics';

/** Names the icons in a grid of months. */
export function StatusLegend() {
  return (
    <View style={styles.legend}>
      {APPROVAL_STATUSES.map((status) => (
        <StatusBadge key={status} status={STATUSES[status]} isInline />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.md },
});
