import { formatQuantity } from '@consorta/domain/numberFormat';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { HeaderSummary } from '../../components/screen/HeaderSummary';
import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { QueryFallbackScreen } from '../../components/states/QueryFallback';
import { HeaderBadge } from '../../components/StatusBadge';
import { STATUSES } from '../../components/statuses';
import { useProject } from '../../hooks/projects';
import { useCurrentUser } from '../../hooks/session';
import { useTimesheetOverview } from '../../hooks/timesheetApprovals';
import type { TimesheetPath } from '../../hooks/timesheetQueries';
import { useTimesheet } from '../../hooks/timesheets';
import { useWorkPackages } from '../../hooks/workPackages';
import type { Schema } from '../../lib/apiContract';
import { formatProjectMonth } from '../../lib/calendar';
import { ReviewedMonth } from './ReviewedMonth';
import { ReviewFooter } from './ReviewFooter';
import { listWaitingTimesheets } from './waitingTimesheets';

type ActionsProps = {
  project: Schema<'Project'>;
  timesheet: Schema<'TimesheetMonth'>;
};

function ApproverActions({ project, timesheet }: ActionsProps) {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const overview = useTimesheetOverview(project.id).data;
  const waiting = overview ? listWaitingTimesheets(project, overview, user.id) : [];
  const next = waiting.find(
    ({ userId, monthKey, canApprove }) =>
      canApprove && (userId !== timesheet.userId || monthKey !== timesheet.monthKey),
  );

  return (
    <ReviewFooter
      timesheet={timesheet}
      onNext={
        next &&
        (() =>
          navigation.navigate('TimesheetReview', {
            projectId: project.id,
            userId: next.userId,
            month: next.monthKey,
          }))
      }
    />
  );
}

type Props = StaticScreenProps<TimesheetPath>;

export function TimesheetReviewScreen({ route: { params } }: Props) {
  const projectQuery = useProject(params.projectId);
  const workPackagesQuery = useWorkPackages(params.projectId);
  const timesheetQuery = useTimesheet(params);
  const project = projectQuery.data;
  const timesheet = timesheetQuery.data;
  if (!project || !timesheet || !workPackagesQuery.data) {
    const queries = [projectQuery, workPackagesQuery, timesheetQuery];
    return <QueryFallbackScreen title="Timesheet" queries={queries} />;
  }

  const header = (
    <ScreenHeader
      title={timesheet.displayName}
      subtitle={`${project.acronym} · ${formatProjectMonth(timesheet)}`}
    >
      <HeaderSummary
        leadingLabel="Status"
        leading={<HeaderBadge status={STATUSES[timesheet.status]} />}
        amountLabel="Total"
        amount={`${formatQuantity(timesheet.totalHours)} h`}
      />
    </ScreenHeader>
  );
  const footer = project.canApprove && timesheet.lockedByPeriodIndex === null && (
    <ApproverActions project={project} timesheet={timesheet} />
  );

  // "Review next" changes the params of this screen; the key resets its scrolling and errors.
  return (
    <Screen key={`${params.userId}/${params.month}`} header={header} footer={footer}>
      <ReviewedMonth timesheet={timesheet} workPackages={workPackagesQuery.data} />
    </Screen>
  );
}
