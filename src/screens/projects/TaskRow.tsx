import { useNavigation } from '@react-navigation/native';
import type { IconName } from '../../components/AppIcon';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { StatusBadge } from '../../components/StatusBadge';
import { STATUSES } from '../../components/statuses';
import { getQueueBadge, useQueuedDrafts } from '../../hooks/offlineRecords';
import { useTimesheetQueueBadges } from '../../hooks/timesheets';
import type { Schema } from '../../lib/apiContract';
import { expenseReportKind } from '../../offline/kinds/expenseReportKind';
import type { StatusTone } from '../../theme/colors';

type Task = Schema<'Task'>;

const TARGET_ICONS: Record<Task['target']['type'], IconName> = {
  newWorkPackage: 'layers',
  newDeliverable: 'flag',
  invitePartner: 'person-add',
  team: 'people',
  approvals: 'checkmark-done',
  timesheet: 'time',
  personnelRates: 'cash',
  statement: 'calculator',
  periodReport: 'document-text',
  deliverable: 'flag',
  expenseReport: 'airplane',
  expenseReview: 'receipt',
};

const URGENCY_TONES: Record<Task['urgency'], StatusTone | undefined> = {
  overdue: 'danger',
  attention: 'warning',
  normal: undefined,
};

/** The server lists a task until its submission arrives, so one that is still queued says so. */
function useQueueBadge(projectId: string, target: Task['target']) {
  const getTimesheetBadge = useTimesheetQueueBadges();
  const reportDrafts = useQueuedDrafts(expenseReportKind);
  if (target.type === 'expenseReport') {
    return getQueueBadge(reportDrafts.find(({ draft }) => draft.tripId === target.tripId)?.status);
  }
  return target.type === 'timesheet' ? getTimesheetBadge(projectId, target.month) : undefined;
}

type Props = {
  task: Task;
};

export function TaskRow({ task: { projectId, title, detail, urgency, target } }: Props) {
  const navigation = useNavigation();
  const queueBadge = useQueueBadge(projectId, target);
  const queueStatus = queueBadge && STATUSES[queueBadge];

  function openTarget() {
    switch (target.type) {
      case 'newWorkPackage':
        return navigation.navigate('EditWorkPackage', { projectId });
      case 'newDeliverable':
        return navigation.navigate('EditDeliverable', { projectId });
      case 'invitePartner':
        return navigation.navigate('InvitePartner', { projectId });
      case 'team':
        return navigation.navigate('ProjectTeam', { projectId });
      case 'approvals':
        return navigation.navigate('TimesheetApprovals', { projectId });
      case 'timesheet':
        return navigation.navigate('Timesheet', { projectId, month: target.month });
      case 'personnelRates':
        return navigation.navigate('PersonnelRates', { year: String(target.year) });
      case 'statement':
        return navigation.navigate('Statement', {
          projectId,
          periodId: target.periodId,
          orgId: target.orgId,
        });
      case 'periodReport':
        return navigation.navigate('PeriodReport', { projectId, periodId: target.periodId });
      case 'deliverable':
        return navigation.navigate('Deliverable', {
          projectId,
          deliverableId: target.deliverableId,
        });
      case 'expenseReport':
        return navigation.navigate('ExpenseReport', { projectId, tripId: target.tripId });
      case 'expenseReview':
        return navigation.navigate('ExpenseReview', { reportId: target.reportId });
    }
  }

  return (
    <ListRow
      title={title}
      subtitle={queueStatus ? undefined : detail}
      detail={queueStatus && <StatusBadge status={queueStatus} isInline />}
      statusLabel={queueStatus?.label}
      leading={<IconTile icon={TARGET_ICONS[target.type]} tone={URGENCY_TONES[urgency]} />}
      onPress={openTarget}
    />
  );
}
