import { MAX_EXPENSE_ITEM_COUNT, sumExpenseItems } from '@consorta/domain/expenseRules';
import { formatCount, formatEuros } from '@consorta/domain/numberFormat';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { AppButton } from '../../components/AppButton';
import { Notice } from '../../components/Notice';
import { ScreenFooter } from '../../components/screen/ScreenFooter';
import { ConfirmationSheet } from '../../components/sheets/ConfirmationSheet';
import { useIsSending } from '../../hooks/offlineRecords';
import { useConnectionStatus } from '../../store/connectionStore';
import { showFailure } from '../../store/snackbarStore';
import type { OwnReport, OwnReportProps } from './useOwnReport';

function SubmitSheet({ report, onClose }: { report: OwnReport; onClose(): void }) {
  const total = formatEuros(sumExpenseItems(report.items).totalEur);
  const missingCount = report.items.filter((item) => !item.attachment).length;
  return (
    <ConfirmationSheet
      title={`Claim ${total}?`}
      message="You confirm that you paid these costs on this trip. You can change the report again only if it is returned."
      confirmLabel="Submit"
      needsConnection={false}
      onConfirm={report.submitReport}
      onClose={onClose}
    >
      {missingCount > 0 && (
        <Notice
          tone="warning"
          title={`${formatCount(missingCount, 'item has', 'items have')} no receipt`}
          message="That is fine for a daily allowance. For other costs, an auditor will ask for one."
        />
      )}
    </ConfirmationSheet>
  );
}

function EditingFooter({ project, trip, report }: OwnReportProps) {
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const hasItems = report.items.length > 0;
  const params = { projectId: project.id, tripId: trip.id };

  return (
    <>
      <ScreenFooter>
        <AppButton
          label="Add item"
          icon="add"
          variant={hasItems ? 'outline' : 'primary'}
          isDisabled={report.items.length >= MAX_EXPENSE_ITEM_COUNT}
          onPress={() => navigation.navigate('EditExpenseItem', params)}
        />
        {hasItems && <AppButton label="Submit report" onPress={() => setIsConfirming(true)} />}
      </ScreenFooter>
      {isConfirming && <SubmitSheet report={report} onClose={() => setIsConfirming(false)} />}
    </>
  );
}

function WaitingFooter({ report: { queuedDraft, items, saveItems } }: { report: OwnReport }) {
  const isSending = useIsSending(queuedDraft?.key);
  const isOffline = useConnectionStatus() === 'offline';
  const waitingText = isOffline
    ? 'We will send this report when you are back online'
    : 'We will keep trying until this report is sent';

  return (
    <ScreenFooter hint={{ icon: 'time', text: isSending ? 'Sending this report' : waitingText }}>
      {queuedDraft?.canEdit && !isSending && (
        <AppButton
          label="Withdraw and edit"
          variant="outline"
          onPress={() => void saveItems(items).catch(showFailure)}
        />
      )}
    </ScreenFooter>
  );
}

export function OwnReportFooter(props: OwnReportProps) {
  const navigation = useNavigation();
  const { project, trip, report } = props;
  if (report.isEditable) {
    return <EditingFooter {...props} />;
  }
  if (report.queuedDraft?.status === 'submitting') {
    return <WaitingFooter report={report} />;
  }
  if (trip.ownReport?.status !== 'submitted' || trip.isLocked) {
    return <ScreenFooter hint={{ icon: 'lock-closed', text: 'This report is read-only' }} />;
  }
  const reportId = trip.ownReport.id;
  return (
    <ScreenFooter hint={{ icon: 'paper-plane', text: 'Waiting for approval' }}>
      {project.canApprove && (
        <AppButton
          label="Review as approver"
          variant="outline"
          needsConnection
          onPress={() => navigation.navigate('ExpenseReview', { reportId })}
        />
      )}
    </ScreenFooter>
  );
}
