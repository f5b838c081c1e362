import { Fraction } from '@consorta/domain/fraction';
import { formatCount, formatQuantity } from '@consorta/domain/numberFormat';
import { Notice } from '../../components/Notice';
import { ConfirmationSheet } from '../../components/sheets/ConfirmationSheet';
import { useApproveTimesheets } from '../../hooks/timesheetApprovals';
import { showSuccess } from '../../store/snackbarStore';
import { SELF_APPROVAL_MESSAGE, type WaitingTimesheet } from './waitingTimesheets';

type Props = {
  projectId: string;
  timesheets: readonly WaitingTimesheet[];
  onClose(): void;
};

export function BatchApprovalSheet({ projectId, timesheets, onClose }: Props) {
  const approval = useApproveTimesheets(projectId);
  const countLabel = formatCount(timesheets.length, 'timesheet');
  const hours = formatQuantity(Fraction.sum(timesheets.map((item) => item.totalHours)));
  const personCount = new Set(timesheets.map((item) => item.userId)).size;

  async function approveSelection() {
    await approval.mutateAsync(
      timesheets.map(({ userId, monthKey, version }) => ({ userId, month: monthKey, version })),
    );
    showSuccess(`${countLabel} approved`);
  }

  return (
    <ConfirmationSheet
      title={`Approve ${countLabel}?`}
      message={`You sign for ${hours} h worked by ${formatCount(personCount, 'person', 'people')}. These hours then count in the financial statement.`}
      confirmLabel="Approve and sign"
      variant="approve"
      onConfirm={approveSelection}
      onClose={onClose}
    >
      {timesheets.some((item) => item.isOwn) && (
        <Notice tone="warning" title={SELF_APPROVAL_MESSAGE} />
      )}
    </ConfirmationSheet>
  );
}
