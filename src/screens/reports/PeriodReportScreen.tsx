import { Fraction } from '@consorta/domain/fraction';
import { formatEuros } from '@consorta/domain/numberFormat';
import { findEarlierOpenPeriod } from '@consorta/domain/statementRules';
import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { ListCard } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/screen/Screen';
import { ScreenList } from '../../components/screen/ScreenList';
import { Section } from '../../components/Section';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryFallbackScreen } from '../../components/states/QueryFallback';
import { usePeriodReport } from '../../hooks/periodReports';
import { useProject } from '../../hooks/projects';
import type { Schema } from '../../lib/apiContract';
import { formatCalendarDate, getToday } from '../../lib/calendar';
import { DocumentsLink } from '../documents/DocumentsLink';
import { HistoryRow } from '../history/HistoryRow';
import { ReminderNotice } from '../reminders/ReminderNotice';
import { DueDeliverablesSection } from './DueDeliverablesSection';
import { FigureRow } from './FigureRow';
import { PeriodReportHeader } from './PeriodReportHeader';
import { PersonMonthsSection } from './PersonMonthsSection';
import { PortalNotice } from './PortalNotice';
import { ReopenFooter } from './ReopenFooter';
import { ReportPartnerRow } from './ReportPartnerRow';
import { describeUnapprovedItems, formatSignedEuros } from './statementLabels';
import { ReopeningNotice, SubmissionsSection } from './SubmissionsSection';
import { SubmitPeriodFooter } from './SubmitPeriodFooter';

type ReportProps = { report: Schema<'PeriodReport'> };

function ReportIntroduction({ report, isNextReport }: ReportProps & { isNextReport: boolean }) {
  const { period, statements, submission, submissions } = report;
  const readyCount = statements.filter(
    ({ status, isExcluded }) => status === 'ready' && !isExcluded,
  ).length;

  return (
    <>
      {submission && (
        <Notice
          tone="neutral"
          icon={submission.reopening ? 'archive' : undefined}
          title={
            submission.reopening
              ? `Version ${submission.number}, as it was submitted`
              : `Period ${period.index} is locked`
          }
          message={`Submitted by ${submission.submittedByName} on ${formatCalendarDate(submission.submittedAt)}.`}
        />
      )}
      <ReopeningNotice submission={submission ?? submissions.at(-1)} />
      {!submission && isNextReport && period.endDate < getToday() && (
        <ReminderNotice projectId={period.projectId} subject="statements" />
      )}
      <Section
        title="Partners"
        summary={`${readyCount} of ${statements.length} ${submission ? 'included' : 'ready'}`}
      />
    </>
  );
}

function ReportTotals({ report }: ReportProps) {
  const { submission, adjustmentsEur } = report;
  return (
    <ListCard>
      {!submission && (
        <FigureRow
          variant="subtotal"
          title="Ready total"
          value={formatEuros(report.readyTotalEur)}
        />
      )}
      <FigureRow
        variant="subtotal"
        title={submission ? 'Total' : 'Expected total'}
        value={formatEuros(report.totalEur)}
        detail={
          Fraction.from(adjustmentsEur).isZero()
            ? undefined
            : { title: 'of which adjustments', value: formatSignedEuros(adjustmentsEur) }
        }
      />
      <FigureRow
        variant="contribution"
        title="EU contribution"
        value={formatEuros(report.euContributionEur)}
      />
    </ListCard>
  );
}

function ReportDetails({ report }: ReportProps) {
  const navigation = useNavigation();
  const { projectId, id: periodId } = report.period;
  const supersededNumber = report.submission?.reopening
    ? String(report.submission.number)
    : undefined;
  const unapprovedItems = describeUnapprovedItems(report.statements);
  const openSubmission = (submission: string) =>
    navigation.dispatch(StackActions.push('PeriodReport', { projectId, periodId, submission }));

  return (
    <>
      <ReportTotals report={report} />
      {unapprovedItems ? (
        <Notice
          tone="warning"
          title="Not approved, and not in the totals"
          message={unapprovedItems}
        />
      ) : null}
      <DueDeliverablesSection report={report} />
      <DocumentsLink projectId={projectId} periodId={periodId} submission={supersededNumber} />
      <PersonMonthsSection {...report} />
      {!supersededNumber && (
        <SubmissionsSection submissions={report.submissions} onOpen={openSubmission} />
      )}
      <PortalNotice />
      <HistoryRow record={{ recordType: 'period', id: periodId }} />
    </>
  );
}

type Props = StaticScreenProps<{
  projectId: string;
  periodId: string;
  /** The number of a submission that was reopened. */
  submission?: string;
}>;

export function PeriodReportScreen({ route: { params } }: Props) {
  const projectQuery = useProject(params.projectId);
  const reportQuery = usePeriodReport(params.periodId, params.submission);
  const project = projectQuery.data;
  const report = reportQuery.data;
  if (!project || !report) {
    return <QueryFallbackScreen title="Period report" queries={[projectQuery, reportQuery]} />;
  }

  const { period, submission } = report;
  const footer = submission ? (
    !submission.reopening && <ReopenFooter project={project} period={period} />
  ) : (
    <SubmitPeriodFooter project={project} report={report} />
  );
  return (
    <Screen
      header={<PeriodReportHeader acronym={project.acronym} report={report} />}
      footer={footer}
    >
      <ScreenList
        items={[...report.statements, ...report.associatedPartners]}
        getKey={({ orgId }) => orgId}
        renderItem={(partner) => <ReportPartnerRow partner={partner} />}
        header={
          <ReportIntroduction
            report={report}
            isNextReport={!findEarlierOpenPeriod(project.periods, period.index)}
          />
        }
        footer={<ReportDetails report={report} />}
        emptyState={
          <EmptyState
            icon="people"
            title="No statements"
            message="Each beneficiary’s statement is listed here."
          />
        }
      />
    </Screen>
  );
}
