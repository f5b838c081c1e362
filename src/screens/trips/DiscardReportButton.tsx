import { isActionAllowed } from '@consorta/domain/approvalStatus';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { IconButton } from '../../components/IconButton';
import { ConfirmationSheet } from '../../components/sheets/ConfirmationSheet';
import { useDeleteReport } from '../../hooks/expenseReports';
import { useIsSending } from '../../hooks/offlineRecords';
import { discardRecord } from '../../offline/recordActions';
import { showSuccess } from '../../store/snackbarStore';
import type { OwnReportProps } from './useOwnReport';

/** Deletes a draft. Of a report that cannot be deleted, it discards changes that were refused. */
export function DiscardReportButton({ trip, report }: Omit<OwnReportProps, 'project'>) {
  const navigation = useNavigation();
  const deletion = useDeleteReport();
  const [isConfirming, setIsConfirming] = useState(false);
  const { queuedDraft } = report;
  const isSending = useIsSending(queuedDraft?.key);
  const isDraft = report.isStarted && !trip.isLocked && isActionAllowed(report.status, 'delete');
  if (report.hasConflict || queuedDraft?.status === 'submitting') {
    return null;
  }
  if (!isDraft && !queuedDraft?.refusal) {
    return null;
  }

  async function discardReport() {
    if (isDraft && trip.ownReport) {
      await deletion.mutateAsync(trip.ownReport);
    }
    if (queuedDraft) {
      await discardRecord(queuedDraft.key);
    }
    showSuccess(isDraft ? 'Draft deleted' : 'Changes discarded');
    navigation.goBack();
  }

  const label = isDraft ? 'Delete draft' : 'Discard changes';
  return (
    <>
      <IconButton
        icon="trash"
        label={label}
        variant="header"
        isDisabled={isSending}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationSheet
          title={isDraft ? 'Delete this draft?' : 'Discard your changes?'}
          message={
            isDraft
              ? 'Its items and receipts are deleted. This cannot be undone.'
              : 'What could not be sent is deleted from this phone.'
          }
          confirmLabel={label}
          variant="danger"
          needsConnection={isDraft && trip.ownReport !== null}
          onConfirm={discardReport}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
