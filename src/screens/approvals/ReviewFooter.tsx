import { isActionAllowed } from '@consorta/domain/approvalStatus';
import { useState } from 'react';
import { AppButton } from '../../components/AppButton';
import { ScreenFooter } from '../../components/screen/ScreenFooter';
import { CommentSheet } from '../../components/sheets/CommentSheet';
import { useAsyncAction } from '../../components/useAsyncAction';
import { useCurrentUser } from '../../hooks/session';
import { useApproveTimesheet, useReturnTimesheet } from '../../hooks/timesheetApprovals';
import type { Schema } from '../../lib/apiContract';
import { showSuccess } from '../../store/snackbarStore';
import { SELF_APPROVAL_MESSAGE } from './waitingTimesheets';

type Props = {
  timesheet: Schema<'TimesheetMonth'>;
  /** Opens the next month that is waiting, when there is one. */
  onNext?(): void;
};

function getHint({ status, canApprove }: Props['timesheet'], isOwn: boolean) {
  if (canApprove) {
    const text = isOwn ? SELF_APPROVAL_MESSAGE : 'Approving signs these hours in your name';
    return { icon: 'create', text } as const;
  }
  if (isOwn && status === 'submitted') {
    return { icon: 'people', text: 'Another approver has to approve your own hours' } as const;
  }
  return undefined;
}

/** The approver's actions on a month of an open period. */
export function ReviewFooter({ timesheet, onNext }: Props) {
  const { projectId, userId, monthKey, version, status, displayName, canApprove } = timesheet;
  const isOwn = useCurrentUser().id === userId;
  const path = { projectId, userId, month: monthKey };
  const approveMutation = useApproveTimesheet(path);
  const returnMutation = useReturnTimesheet(path);
  const [isReturnSheetOpen, setIsReturnSheetOpen] = useState(false);

  const approval = useAsyncAction(async () => {
    await approveMutation.mutateAsync(version);
    showSuccess('Timesheet approved');
  });

  async function returnTimesheet(comment: string) {
    await returnMutation.mutateAsync({ version, comment });
    showSuccess('Timesheet returned');
  }

  const canReturn = isActionAllowed(status, 'return');
  const consequence =
    status === 'approved'
      ? 'Its hours leave the financial statement until it is approved again.'
      : 'It can then be corrected and submitted again.';

  return (
    <>
      {(canReturn || onNext || approval.errorMessage) && (
        <ScreenFooter hint={getHint(timesheet, isOwn)} errorMessage={approval.errorMessage}>
          {canReturn && (
            <AppButton
              label="Return"
              variant="outline"
              icon="arrow-undo"
              needsConnection
              onPress={() => setIsReturnSheetOpen(true)}
            />
          )}
          {canApprove && (
            <AppButton
              label="Approve"
              variant="approve"
              icon="checkmark-circle"
              needsConnection
              isLoading={approval.isRunning}
              onPress={approval.run}
            />
          )}
          {!canApprove && onNext && <AppButton label="Review next" onPress={onNext} />}
        </ScreenFooter>
      )}
      {isReturnSheetOpen && (
        <CommentSheet
          title="Return this timesheet?"
          message={`It goes back to ${displayName} with your comment. ${consequence}`}
          fieldLabel="What needs to change"
          submitLabel="Return timesheet"
          onSubmit={returnTimesheet}
          onClose={() => setIsReturnSheetOpen(false)}
        />
      )}
    </>
  );
}
