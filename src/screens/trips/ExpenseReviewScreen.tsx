import { formatCount } from '@consorta/domain/numberFormat';
import type { StaticScreenProps } from '@react-navigation/native';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/screen/Screen';
import { ScreenScrollView } from '../../components/screen/ScreenScrollView';
import { SignatureSection } from '../../components/SignatureSection';
import { QueryFallbackScreen } from '../../components/states/QueryFallback';
import { STATUSES } from '../../components/statuses';
import { useExpenseReport } from '../../hooks/expenseReports';
import type { Schema } from '../../lib/apiContract';
import { HistoryRow } from '../history/HistoryRow';
import { ExpenseItemList } from './ExpenseItemList';
import { ExpenseReviewFooter } from './ExpenseReviewFooter';
import { REPORT_TITLE, ReportHeader } from './ReportHeader';
import { BLOCKED } from './reportStatuses';
import { TripLoader, type TripProps } from './TripLoader';
import { LockedNotice, RemovedTravellerNotice, ReturnedNotice } from './TripNotices';
import { TripSummary } from './TripSummary';

type ViewProps = TripProps & { report: Schema<'ExpenseReportDetail'> };

function ReviewView({ project, trip, report }: ViewProps) {
  const { filerName, items, isBlocked } = report;
  const missingCount = items.filter((item) => !item.attachment).length;
  const header = (
    <ReportHeader
      acronym={project.acronym}
      filerName={filerName}
      status={isBlocked ? BLOCKED : STATUSES[report.status]}
      items={items}
    />
  );
  const footer = project.canApprove && !trip.isLocked && (
    <ExpenseReviewFooter project={project} report={report} />
  );

  return (
    <Screen header={header} footer={footer}>
      <ScreenScrollView>
        {isBlocked && <RemovedTravellerNotice name={filerName} />}
        <LockedNotice trip={trip} />
        <ReturnedNotice report={report} />
        <Card>
          <TripSummary trip={trip} />
        </Card>
        {report.canApprove && missingCount > 0 && (
          <Notice
            tone="warning"
            title={`${formatCount(missingCount, 'item has', 'items have')} no receipt`}
          />
        )}
        <ExpenseItemList items={items} />
        <SignatureSection submitterName={filerName} record={report} />
        <HistoryRow record={{ recordType: 'expenseReport', id: report.id }} />
      </ScreenScrollView>
    </Screen>
  );
}

export function ExpenseReviewScreen({ route }: StaticScreenProps<{ reportId: string }>) {
  const reportQuery = useExpenseReport(route.params.reportId);
  const report = reportQuery.data;
  if (!report) {
    return <QueryFallbackScreen title={REPORT_TITLE} queries={[reportQuery]} />;
  }
  // "Review next" changes the params of this screen; the key resets its scrolling and errors.
  return (
    <TripLoader projectId={report.projectId} tripId={report.tripId} title={REPORT_TITLE}>
      {(props) => <ReviewView key={report.id} {...props} report={report} />}
    </TripLoader>
  );
}
