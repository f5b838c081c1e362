import type { StaticScreenProps } from '@react-navigation/native';
import { EmptyStateScreen } from '../../components/states/EmptyStateScreen';
import { QueryFallbackScreen } from '../../components/states/QueryFallback';
import { useCostItem } from '../../hooks/costItems';
import { useProject } from '../../hooks/projects';
import { findPeriodOfDate } from './costItemForm';
import { CostItemFormScreen } from './CostItemFormScreen';
import { LockedCostItemScreen } from './LockedCostItemScreen';

type Props = StaticScreenProps<{
  projectId: string;
  periodId: string;
  /** Omitted for a new cost. */
  costItemId?: string;
  /** Preselected for a new cost. */
  category?: string;
}>;

export function EditCostItemScreen({ route }: Props) {
  const { projectId, periodId, costItemId, category } = route.params;
  const projectQuery = useProject(projectId);
  const costItemQuery = useCostItem(costItemId);
  const project = projectQuery.data;
  const costItem = costItemQuery.data;
  if (!project || (costItemId && !costItem)) {
    return <QueryFallbackScreen title="Cost" queries={[projectQuery, costItemQuery]} />;
  }

  const period = costItem
    ? findPeriodOfDate(project, costItem.date)
    : project.periods.find(({ id }) => id === periodId);
  if (!period) {
    return (
      <EmptyStateScreen
        screenTitle="Cost"
        icon="calendar"
        title="This period no longer exists"
        message="The project’s periods were changed. Go back and choose one again."
      />
    );
  }

  const screenProps = { project, period, costItem };
  return period.status === 'submitted' ? (
    <LockedCostItemScreen {...screenProps} />
  ) : (
    <CostItemFormScreen {...screenProps} initialCategory={category} />
  );
}
