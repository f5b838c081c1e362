import { formatCount, formatEuros } from '@consorta/domain/numberFormat';
import { ASSOCIATED_PARTNER_MESSAGE } from '@consorta/domain/partnerRules';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { AppButton } from '../../components/AppButton';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Monogram } from '../../components/Monogram';
import { Screen } from '../../components/screen/Screen';
import { ScreenFooter } from '../../components/screen/ScreenFooter';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { ScreenList } from '../../components/screen/ScreenList';
import { Section } from '../../components/Section';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryFallbackScreen } from '../../components/states/QueryFallback';
import { useIsNarrowWindow } from '../../components/useIsNarrowWindow';
import { usePendingReports } from '../../hooks/expenseReports';
import { useProject } from '../../hooks/projects';
import { useTrips } from '../../hooks/trips';
import { useIsAssociatedPartner } from '../../hooks/useIsAssociatedPartner';
import type { Schema } from '../../lib/apiContract';
import { TripCard } from './TripCard';

function PendingReports({ reports }: { reports: readonly Schema<'PendingExpenseReport'>[] }) {
  const navigation = useNavigation();
  const isNarrow = useIsNarrowWindow();
  return (
    <>
      <Section title="Waiting for approval" summary={formatCount(reports.length, 'report')}>
        <ListCard>
          {reports.map(({ id: reportId, filerName, destination, totalEur }) => (
            <ListRow
              key={reportId}
              title={filerName}
              subtitle={destination}
              value={formatEuros(totalEur)}
              leading={!isNarrow && <Monogram name={filerName} />}
              onPress={() => navigation.navigate('ExpenseReview', { reportId })}
            />
          ))}
        </ListCard>
      </Section>
      <Section title="All trips" />
    </>
  );
}

type ListProps = {
  project: Schema<'Project'>;
  trips: readonly Schema<'Trip'>[];
  isAssociatedPartner: boolean;
};

function TripList({ project, trips, isAssociatedPartner }: ListProps) {
  const pendingReports = usePendingReports(project).data ?? [];
  return (
    <ScreenList
      layout="cards"
      items={trips}
      getKey={(trip) => trip.id}
      renderItem={(trip) => <TripCard project={project} trip={trip} />}
      header={pendingReports.length > 0 && <PendingReports reports={pendingReports} />}
      emptyState={
        isAssociatedPartner ? (
          <EmptyState
            icon="link"
            title="No travel costs to claim"
            message={ASSOCIATED_PARTNER_MESSAGE}
          />
        ) : (
          <EmptyState
            icon="airplane"
            title="No trips yet"
            message="Add a trip and say who travelled. Each traveller can then claim their costs, with receipts."
          />
        )
      }
    />
  );
}

type Props = StaticScreenProps<{ projectId: string }>;

export function TripsScreen({ route }: Props) {
  const { projectId } = route.params;
  const navigation = useNavigation();
  const projectQuery = useProject(projectId);
  const tripsQuery = useTrips(projectId);
  const isAssociatedPartner = useIsAssociatedPartner(projectId);
  const project = projectQuery.data;
  const trips = tripsQuery.data;
  if (!project || !trips) {
    return <QueryFallbackScreen title="Trips" queries={[projectQuery, tripsQuery]} />;
  }

  const subtitle = `${project.acronym} · ${formatCount(trips.length, 'trip')}`;
  const footer = !isAssociatedPartner && (
    <ScreenFooter>
      <AppButton
        label="Add trip"
        icon="add"
        needsConnection
        onPress={() => navigation.navigate('EditTrip', { projectId })}
      />
    </ScreenFooter>
  );
  return (
    <Screen header={<ScreenHeader title="Trips" subtitle={subtitle} />} footer={footer}>
      <TripList project={project} trips={trips} isAssociatedPartner={isAssociatedPartner} />
    </Screen>
  );
}
