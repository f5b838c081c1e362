import { formatCount } from '@consorta/domain/numberFormat';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { ListCard } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { ScreenList } from '../../components/screen/ScreenList';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryFallbackScreen } from '../../components/states/QueryFallback';
import { useOrganisationId } from '../../hooks/organisations';
import { useProject } from '../../hooks/projects';
import type { Schema } from '../../lib/apiContract';
import { formatCalendarDate } from '../../lib/calendar';
import { BudgetLinkCard } from '../budget/BudgetRow';
import { PeriodRow } from '../projects/PeriodRow';

type PeriodCardProps = {
  period: Schema<'ReportingPeriod'>;
  isCoordinator: boolean;
};

function PeriodCard({ period, isCoordinator }: PeriodCardProps) {
  const navigation = useNavigation();
  const orgId = useOrganisationId();
  const params = { projectId: period.projectId, periodId: period.id };
  const deadline = period.submittedAt
    ? `Submitted ${formatCalendarDate(period.submittedAt)}`
    : `Due ${formatCalendarDate(period.dueDate)}`;

  return (
    <ListCard>
      <PeriodRow period={period} />
      <ListRow
        title="Financial statement"
        subtitle={isCoordinator ? 'Your organisation’s costs' : deadline}
        statusLabel={`Period ${period.index}`}
        leading={<IconTile icon="calculator" />}
        onPress={() => navigation.navigate('Statement', { ...params, orgId })}
      />
      {isCoordinator && (
        <ListRow
          title="Period report"
          subtitle={`All partners · ${deadline}`}
          statusLabel={`Period ${period.index}`}
          leading={<IconTile icon="documents" />}
          onPress={() => navigation.navigate('PeriodReport', params)}
        />
      )}
    </ListCard>
  );
}

type Props = StaticScreenProps<{ projectId: string }>;

export function ReportsScreen({ route }: Props) {
  const projectQuery = useProject(route.params.projectId);
  const project = projectQuery.data;
  if (!project) {
    return <QueryFallbackScreen title="Reports" queries={[projectQuery]} />;
  }

  const { acronym, periods, role } = project;
  const subtitle = `${acronym} · ${formatCount(periods.length, 'reporting period')}`;
  return (
    <Screen header={<ScreenHeader title="Reports" subtitle={subtitle} />}>
      <ScreenList
        layout="cards"
        items={role === 'staff' ? [] : periods}
        getKey={(period) => period.id}
        renderItem={(period) => (
          <PeriodCard period={period} isCoordinator={role === 'coordinator'} />
        )}
        header={<BudgetLinkCard project={project} />}
        emptyState={
          <EmptyState
            icon="lock-closed"
            title="Reports are for administrators"
            message="Your approved timesheets and expense reports go into your organisation’s statement."
          />
        }
      />
    </Screen>
  );
}
