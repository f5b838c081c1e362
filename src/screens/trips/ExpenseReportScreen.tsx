import { NOT_TRAVELLER_MESSAGE } from '@consorta/domain/expenseRules';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/screen/Screen';
import { ScreenScrollView } from '../../components/screen/ScreenScrollView';
import { SignatureSection } from '../../components/SignatureSection';
import { EmptyState } from '../../components/states/EmptyState';
import { EmptyStateScreen } from '../../components/states/EmptyStateScreen';
import { useCurrentUser } from '../../hooks/session';
import { retryRecord } from '../../offline/recordActions';
import { showFailure } from '../../store/snackbarStore';
import { HistoryRow } from '../history/HistoryRow';
import { DiscardReportButton } from './DiscardReportButton';
import { ExpenseItemList } from './ExpenseItemList';
import { OwnReportFooter } from './OwnReportFooter';
import { ReportConflict } from './ReportConflict';
import { REPORT_TITLE, ReportHeader } from './ReportHeader';
import { BLOCKED } from './reportStatuses';
import { TripLoader, type TripParams, type TripProps } from './TripLoader';
import { LockedNotice, RemovedTravellerNotice, ReturnedNotice } from './TripNotices';
import { TripSummary } from './TripSummary';
import { useOwnReport, type OwnReportProps } from './useOwnReport';

function ReportContent({ project, trip, report }: OwnReportProps) {
  const navigation = useNavigation();
  const { items, queuedDraft, isEditable, isTraveller } = report;
  const retrySending = queuedDraft && (() => void retryRecord(queuedDraft.key).catch(showFailure));
  const openItem = (index: number) =>
    navigation.navigate('EditExpenseItem', {
      projectId: project.id,
      tripId: trip.id,
      index: String(index),
    });

  return (
    <ScreenScrollView>
      {!isTraveller && <RemovedTravellerNotice />}
      {isTraveller && queuedDraft?.refusal && retrySending && (
        <Notice
          tone="danger"
          title={queuedDraft.refusal.message}
          message="Your items are kept on this phone."
          action={{ label: 'Retry', onPress: retrySending }}
        />
      )}
      <LockedNotice trip={trip} />
      <ReturnedNotice report={trip.ownReport} />
      <Card>
        <TripSummary trip={trip} />
      </Card>
      {items.length > 0 ? (
        <ExpenseItemList
          items={items}
          onPressItem={isEditable ? openItem : undefined}
          onRetryUpload={retrySending}
        />
      ) : (
        <EmptyState
          icon="receipt"
          title="No items yet"
          message="Tickets, hotel nights and meals go here, each with a photo of its receipt. This works offline too."
        />
      )}
      {trip.ownReport && (
        <SignatureSection submitterName={trip.ownReport.filerName} record={trip.ownReport} />
      )}
      {trip.ownReport && (
        <HistoryRow record={{ recordType: 'expenseReport', id: trip.ownReport.id }} />
      )}
    </ScreenScrollView>
  );
}

function OwnReportView(tripProps: TripProps) {
  const user = useCurrentUser();
  const report = useOwnReport(tripProps);
  const props = { ...tripProps, report };
  if (!report.isTraveller && !report.isStarted) {
    return (
      <EmptyStateScreen
        screenTitle={REPORT_TITLE}
        icon="people"
        title="You were not on this trip"
        message={NOT_TRAVELLER_MESSAGE}
      />
    );
  }
  if (report.hasConflict) {
    return <ReportConflict {...props} />;
  }

  const header = (
    <ReportHeader
      acronym={props.project.acronym}
      filerName={user.displayName}
      status={report.isTraveller ? report.badge : BLOCKED}
      items={report.items}
      trailing={<DiscardReportButton {...props} />}
    />
  );
  return (
    <Screen header={header} footer={<OwnReportFooter {...props} />}>
      <ReportContent {...props} />
    </Screen>
  );
}

export function ExpenseReportScreen({ route }: StaticScreenProps<TripParams>) {
  return (
    <TripLoader {...route.params} title={REPORT_TITLE}>
      {(props) => <OwnReportView {...props} />}
    </TripLoader>
  );
}
