import { isActionAllowed } from '@consorta/domain/approvalStatus';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { AppButton } from '../../components/AppButton';
import { ScreenFooter } from '../../components/screen/ScreenFooter';
import { CommentSheet } from '../../components/sheets/CommentSheet';
import { useAsyncAction } from '../../components/useAsyncAction';
import { useApproveReport, usePendingReports, useReturnReport } from '../../hooks/expenseReports';
import { useCurrentUser } from '../../hooks/session';
import type { Schema } from '../../lib/apiContract';
import { showSuccess } from '../../store/snackbarStore';

type Props = {
  project: Schema<'Project'>;
  report: Schema<'ExpenseReportDetail'>;
};

function getHint({ status, canApprove }: Props['report'], isOwn: boolean): string | undefined {
  if (canApprove) {
    return isOwn
      ? 'You are the only approver, so this is recorded as self-approved'
      : 'Approving signs these costs in your name';
  }
  return status === 'submitted' ? 'Another approver has to approve your own report' : undefined;
}

export function ExpenseReviewFooter({ project, report }: Props) {
  const navigation = useNavigation();
  const hintText = getHint(report, useCurrentUser().id === report.filedBy);
  const nextReport = usePendingReports(project).data?.find(({ id }) => id !== report.id);
  const approveReport = useApproveReport(report).mutateAsync;
  const returnReport = useReturnReport(report).mutateAsync;
  const approval = useAsyncAction(() => approveReport().then(() => showSuccess('Report approved')));
  const [isReturning, setIsReturning] = useState(false);
  const canReturn = isActionAllowed(report.status, 'return');
  if (!canReturn && !nextReport && !approval.errorMessage) {
    return null;
  }

  const consequence =
    report.status === 'approved'
      ? 'Its costs leave the financial statement until it is approved again.'
      : 'It can then be corrected and submitted again.';

  return (
    <>
      <ScreenFooter
        hint={hintText ? { icon: 'create', text: hintText } : undefined}
        errorMessage={approval.errorMessage}
      >
        {canReturn && (
          <AppButton
            label="Return"
            icon="arrow-undo"
            variant="outline"
            needsConnection
            onPress={() => setIsReturning(true)}
          />
        )}
        {report.canApprove && (
          <AppButton
            label="Approve"
            icon="checkmark-circle"
            variant="approve"
            needsConnection
            isLoading={approval.isRunning}
            onPress={approval.run}
          />
        )}
        {!report.canApprove && nextReport && (
          <AppButton
            label="Review next"
            onPress={() => navigation.navigate('ExpenseReview', { reportId: nextReport.id })}
          />
        )}
      </ScreenFooter>
      {isReturning && (
        <CommentSheet
          title="Return this report?"
          message={`It goes back to ${report.filerName} with your comment. ${consequence}`}
          fieldLabel="What needs to change"
          submitLabel="Return report"
          onSubmit={(comment) => returnReport(comment).then(() => showSuccess('Report returned'))}
          onClose={() => setIsReturning(false)}
        />
      )}
    </>
  );
}
