import { StyleSheet, View } from 'react-native';
import { AppButton } from '../../components/AppButton';
import { AppIcon } from '../../components/AppIcon';
import { AppText } from '../../components/AppText';
import { Monogram } from '../../components/Monogram';
import { Notice } from '../../components/Notice';
import { StatusBadge } from '../../components/StatusBadge';
import { STATUSES } from '../../components/statuses';
import { getQueueBadge, useIsSending } from '../../hooks/offlineRecords';
import { isPdf, type AttachedFile } from '../../lib/attachedFile';
import { retryRecord } from '../../offline/recordActions';
import { showFailure } from '../../store/snackbarStore';
import { RADII, SPACING } from '../../theme/metrics';
import { usePalette } from '../../theme/theme';
import { AttachmentRow } from '../attachments/AttachmentRow';
import { AttachmentThumbnail } from '../attachments/AttachmentThumbnail';
import { UploadFailureNotice } from '../attachments/UploadFailureNotice';
import { formatTimeOfDay } from './supportLabels';
import type { ThreadMessage } from './threadMessages';

const SENDING_STATUS = { ...STATUSES.waitingToSend, label: 'Sending' };

function MessageFiles({ files }: { files: readonly AttachedFile[] }) {
  const { surface, surfaceInput } = usePalette();
  const photos = files.filter((file) => !isPdf(file));
  return (
    <>
      {photos.length > 0 && (
        <View style={styles.photos}>
          {photos.map((file) => (
            <AttachmentThumbnail
              key={file.id}
              file={file}
              style={[styles.photo, { backgroundColor: surface }]}
            />
          ))}
        </View>
      )}
      {files.filter(isPdf).map((file) => (
        <AttachmentRow key={file.id} file={file} style={{ backgroundColor: surfaceInput }} />
      ))}
    </>
  );
}

function UnsentMessageFooter({ record, onEdit, onDiscard }: NonNullable<ThreadMessage['unsent']>) {
  const isSending = useIsSending(record.key);
  const { refusal, draft } = record;
  const canRetry = refusal !== undefined && refusal.code !== 'REQUEST_CLOSED';
  const retrySending = () => void retryRecord(record.key).catch(showFailure);
  const status = isSending ? SENDING_STATUS : STATUSES[getQueueBadge(record.status) ?? 'draft'];

  return (
    <>
      {refusal ? (
        <Notice tone="danger" title={status.label} message={refusal.message} />
      ) : (
        <>
          {draft.files.map((file) => (
            <UploadFailureNotice key={file.id} file={file} onRetry={retrySending} />
          ))}
          <View style={styles.footer}>
            <StatusBadge status={status} />
          </View>
        </>
      )}
      {record.canEdit && (
        <View style={styles.actions}>
          <AppButton label="Discard" variant="dangerText" onPress={onDiscard} />
          {onEdit && <AppButton label="Edit" variant="text" onPress={onEdit} />}
          {canRetry && <AppButton label="Retry" variant="text" onPress={retrySending} />}
        </View>
      )}
    </>
  );
}

export function MessageBubble({ message }: { message: ThreadMessage }) {
  const { surface, surfaceSelected, border } = usePalette();
  const { author, body, files, timestamp, isInformationRequest, unsent } = message;
  const bubbleStyle = author
    ? [styles.receivedBubble, { backgroundColor: surface, borderColor: border }]
    : [styles.ownBubble, { backgroundColor: surfaceSelected }];

  return (
    <View style={[styles.row, author ? styles.receivedRow : styles.ownRow]}>
      {author && <Monogram name={author.name} />}
      <View style={[styles.bubble, bubbleStyle, files.length > 0 && styles.wideBubble]}>
        {author && (
          <AppText variant="caption" tone="accent" numberOfLines={2}>
            {[author.name, author.isAgent && 'Support'].filter(Boolean).join(' · ')}
          </AppText>
        )}
        {body !== '' && <AppText selectable>{body}</AppText>}
        <MessageFiles files={files} />
        {unsent ? (
          <UnsentMessageFooter {...unsent} />
        ) : (
          <View style={styles.footer}>
            <AppText variant="caption" tone="secondary" style={styles.time}>
              {isInformationRequest && 'Asked for information · '}
              {formatTimeOfDay(timestamp)}
            </AppText>
            {!author && <AppIcon name="checkmark-done" size={14} />}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  ownRow: { justifyContent: 'flex-end', paddingLeft: '15%' },
  receivedRow: { paddingRight: SPACING.xxl },
  bubble: { flexShrink: 1, gap: SPACING.sm, padding: SPACING.md, borderRadius: RADII.card },
  wideBubble: { flex: 1 },
  ownBubble: { borderBottomRightRadius: SPACING.xs },
  receivedBubble: { borderBottomLeftRadius: SPACING.xs, borderWidth: 1 },
  photos: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  photo: { flexGrow: 1, flexBasis: '40%', height: 124, borderRadius: RADII.input },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
  },
  time: { flexShrink: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
});
