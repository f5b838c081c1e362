import { useNavigation } from '@react-navigation/native';
import { ListCard } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useIsAssociatedPartner } from '../../hooks/useIsAssociatedPartner';
import type { Schema } from '../../lib/apiContract';

/** Budgets are for the administrators of beneficiaries. */
export function useCanOpenBudget(project: Schema<'Project'>): boolean {
  const isAssociated = useIsAssociatedPartner(project.id);
  return project.role !== 'staff' && !isAssociated;
}

export function BudgetRow({ projectId }: { projectId: string }) {
  const navigation = useNavigation();
  return (
    <ListRow
      title="Budget"
      subtitle="Money and effort against the plan"
      leading={<IconTile icon="wallet" />}
      onPress={() => navigation.navigate('Budget', { projectId })}
    />
  );
}

export function BudgetLinkCard({ project }: { project: Schema<'Project'> }) {
  return useCanOpenBudget(project) ? (
    <ListCard>
      <BudgetRow projectId={project.id} />
    </ListCard>
  ) : null;
}
