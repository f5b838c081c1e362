import { useNavigation } from '@react-navigation/native';
import { ListCard } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useOrganisationId } from '../../hooks/organisations';
import { usePartners } from '../../hooks/partners';
import type { Schema } from '../../lib/apiContract';

/** Budgets are for the administrators of beneficiaries. */
export function useCanOpenBudget(project: Schema<'Project'>): boolean {
  const orgId = useOrganisationId();
  const ownPartner = usePartners(project.id).data?.find((partner) => partner.orgId === orgId);
  return project.role !== 'staff' && ownPartner?.kind !== 'associated';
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
