import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppButton } from '../../components/AppButton';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Notice } from '../../components/Notice';
import { StatusBadge } from '../../components/StatusBadge';
import { STATUSES, type StatusAppearance } from '../../components/statuses';
import { useIsSending } from '../../hooks/offlineRecords';
import {
  getLatestEntry,
  getQueueStatus,
  getRecordKey,
  hasVersionConflict,
  type OfflineRecord,
  type QueueStatus,
} from '../../offline/offlineRecord';
import { retryRecord } from '../../offline/recordActions';
import { getRecordKind } from '../../offline/recordKind';
import { useConnectionStatus } from '../../store/connectionStore';
import { showFailure } from '../../store/snackbarStore';
import { SPACING } from '../../theme/metrics';

const BADGES: Record<QueueStatus, StatusAppearance> = {
  localDraft: STATUSES.draft,
  saving: { ...STATUSES.waitingToSend, label: 'Draft waiting to sync' },
  submitting: STATUSES.waitingToSend,
  refused: STATUSES.failed,
};

type Props = {
  record: OfflineRecord;
  onDiscard(): void;
};

export function OfflineRecordCard({ record, onDiscard }: Props) {
  const navigation = useNavigation();
  const isOffline = useConnectionStatus() === 'offline';
  const isSending = useIsSending(getRecordKey(record));
  const kind = getRecordKind(record.kind);
  const { draft } = getLatestEntry(record);
  const { title, subtitle } = kind.describeDraft(draft);
  const status = getQueueStatus(record);
  const canCompare = hasVersionConflict(record) && kind.openConflict !== undefined;

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <IconTile icon={kind.icon} />
        <View style={styles.text}>
          <AppText variant="strong" role="heading" numberOfLines={3}>
            {title}
          </AppText>
          <AppText variant="caption" tone="muted" numberOfLines={3}>
            {subtitle}
          </AppText>
          <StatusBadge status={BADGES[status]} />
        </View>
      </View>
      {record.refusal && <Notice tone="danger" title={record.refusal.message} />}
      <View style={styles.actions}>
        <AppButton
          label="Discard"
          variant="dangerText"
          isDisabled={isSending}
          onPress={onDiscard}
        />
        <AppButton label="Edit" variant="text" onPress={() => kind.openEditor(navigation, draft)} />
        {canCompare && (
          <AppButton
            label="Compare"
            variant="text"
            onPress={() => kind.openConflict?.(navigation, draft)}
          />
        )}
        {!canCompare && status !== 'localDraft' && (
          <AppButton
            label="Retry"
            icon="refresh"
            variant="text"
            isLoading={isSending}
            isDisabled={isOffline && status !== 'refused'}
            onPress={() => void retryRecord(getRecordKey(record)).catch(showFailure)}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.sm },
  heading: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1, alignItems: 'flex-start', gap: SPACING.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
});
