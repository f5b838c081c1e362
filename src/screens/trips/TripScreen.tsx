import { sumExpenseItems } from '@consorta/domain/expenseRules';
import { formatCount, formatEuros } from '@consorta/domain/numberFormat';
import { ASSOCIATED_PARTNER_MESSAGE } from '@consorta/domain/partnerRules';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { AppButton } from '../../components/AppButton';
import { ListCard } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Monogram } from '../../components/Monogram';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/screen/Screen';
import { ScreenFooter } from '../../components/screen/ScreenFooter';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { ScreenScrollView } from '../../components/screen/ScreenScrollView';
import { Section } from '../../components/Section';
import { StatusBadge } from '../../components/StatusBadge';
import { STATUSES, type StatusAppearance } from '../../components/statuses';
import { useCurrentUser } from '../../hooks/session';
import { useIsAssociatedPartner } from '../../hooks/useIsAssociatedPartner';
import { useWorkPackages } from '../../hooks/workPackages';
import type { Schema } from '../../lib/apiContract';
import { countDaysBetween, formatDateRange } from '../../lib/calendar';
import { DeleteTripButton } from './DeleteTripButton';
import { getOwnStatus, NOT_FILED } from './reportStatuses';
import { TripLoader, type TripParams, type TripProps } from './TripLoader';
import { LockedNotice, RemovedTravellerNotice } from './TripNotices';
import { useOwnReport } from './useOwnReport';

function TripDetails({ trip }: Pick<TripProps, 'trip'>) {
  const workPackage = useWorkPackages(trip.projectId).data?.find(
    ({ id }) => id === trip.workPackageId,
  );
  const duration = formatCount(countDaysBetween(trip.startDate, trip.endDate) + 1, 'day');
  return (
    <ListCard>
      <ListRow title={trip.purpose} subtitle="Purpose" leading={<IconTile icon="flag" />} />
      <ListRow
        title={formatDateRange(trip)}
        subtitle={`${duration} · counts in period ${trip.periodIndex}`}
        leading={<IconTile icon="calendar" />}
      />
      {workPackage && (
        <ListRow
          title={`WP${workPackage.number} ${workPackage.title}`}
          subtitle="Work package"
          leading={<IconTile icon="layers" />}
        />
      )}
    </ListCard>
  );
}

type RowProps = {
  displayName: string;
  isUser?: boolean;
  status: StatusAppearance;
  totalEur: string | undefined;
  onPress?(): void;
};

function TravellerRow({ displayName, isUser, status, totalEur, onPress }: RowProps) {
  return (
    <ListRow
      title={isUser ? `${displayName} (you)` : displayName}
      detail={<StatusBadge status={status} isInline />}
      statusLabel={status.label}
      value={totalEur && formatEuros(totalEur)}
      leading={<Monogram name={displayName} />}
      onPress={onPress}
    />
  );
}

function ColleagueRow({ displayName, reportStatus, report }: Schema<'Traveller'>) {
  const navigation = useNavigation();
  return (
    <TravellerRow
      displayName={displayName}
      status={reportStatus ? STATUSES[reportStatus] : NOT_FILED}
      totalEur={report?.totalEur}
      onPress={
        report ? () => navigation.navigate('ExpenseReview', { reportId: report.id }) : undefined
      }
    />
  );
}

function TripView({ project, trip }: TripProps) {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const report = useOwnReport({ project, trip });
  const params = { projectId: project.id, tripId: trip.id };
  const openReport = () => navigation.navigate('ExpenseReport', params);
  const isAssociatedPartner = useIsAssociatedPartner(project.id);
  const canStartReport = !trip.isLocked && !isAssociatedPartner;
  const canOpenReport = report.isTraveller && (report.isStarted || canStartReport);
  const canEdit = trip.canEdit && !trip.isLocked;
  const hasReports = report.isStarted || trip.travellers.some((item) => item.reportStatus);

  const editButton = canEdit && (
    <IconButton
      icon="create"
      label="Edit trip"
      variant="header"
      onPress={() => navigation.navigate('EditTrip', params)}
    />
  );
  const header = (
    <ScreenHeader
      title={trip.destination}
      subtitle={`${project.acronym} · Trip`}
      trailing={editButton}
    />
  );
  const footer = canOpenReport && (
    <ScreenFooter>
      <AppButton label="Expense report" icon="receipt" onPress={openReport} />
    </ScreenFooter>
  );

  return (
    <Screen header={header} footer={footer}>
      <ScreenScrollView>
        <LockedNotice trip={trip} />
        {isAssociatedPartner && <Notice tone="info" title={ASSOCIATED_PARTNER_MESSAGE} />}
        {!report.isTraveller && report.isStarted && (
          <RemovedTravellerNotice action={{ label: 'View', onPress: openReport }} />
        )}
        <TripDetails trip={trip} />
        <Section
          title="Travellers"
          summary={formatCount(trip.travellers.length, 'person', 'people')}
        >
          <ListCard>
            {trip.travellers.map((traveller) =>
              traveller.userId === user.id ? (
                <TravellerRow
                  key={user.id}
                  displayName={traveller.displayName}
                  isUser
                  status={getOwnStatus(report) ?? NOT_FILED}
                  totalEur={report.isStarted ? sumExpenseItems(report.items).totalEur : undefined}
                  onPress={canOpenReport ? openReport : undefined}
                />
              ) : (
                <ColleagueRow key={traveller.userId} {...traveller} />
              ),
            )}
          </ListCard>
        </Section>
        {canEdit && !hasReports && <DeleteTripButton trip={trip} />}
      </ScreenScrollView>
    </Screen>
  );
}

export function TripScreen({ route }: StaticScreenProps<TripParams>) {
  return (
    <TripLoader {...route.params} title="Trip">
      {(props) => <TripView {...props} />}
    </TripLoader>
  );
}
