import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { StatusBadge } from '../../components/StatusBadge';
import type { Schema } from '../../lib/apiContract';
import { formatCalendarDate } from '../../lib/calendar';
import { getDeliverableStatus } from './deliverableLabels';

type Props = {
  deliverable: Schema<'Deliverable'>;
  onPress?(): void;
};

export function DeliverableRow({ deliverable, onPress }: Props) {
  const { number, title, leadShortName, dueDate } = deliverable;
  const status = getDeliverableStatus(deliverable);
  return (
    <ListRow
      title={title}
      subtitle={`Due ${formatCalendarDate(dueDate)} · ${leadShortName}`}
      leading={
        <View style={styles.number}>
          <AppText variant="caption" tone="muted">
            {number}
          </AppText>
        </View>
      }
      detail={<StatusBadge status={status} isInline />}
      statusLabel={`${number}, ${status.label}`}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  number: { minWidth: 36, maxWidth: 64 },
});
