import { formatCount } from '@consorta/domain/numberFormat';
import { useNavigation } from '@react-navigation/native';
import { AppButton } from '../../components/AppButton';
import { Notice } from '../../components/Notice';
import { PromptCard } from '../../components/PromptCard';
import type { Budget } from '../../hooks/budgets';
import type { Schema } from '../../lib/apiContract';
import { isNonZero } from './budgetLabels';

type Props = {
  project: Schema<'Project'>;
  budget: Budget;
};

export function NoBudgetPrompt({ project, budget }: Props) {
  const navigation = useNavigation();
  const isPartner = budget.scope === 'partner';
  const orgId = isPartner ? budget.orgId : project.coordinatorOrgId;
  const hasOtherPartners = !isPartner && budget.partners.length > 1;
  const partnerHint = hasOtherPartners ? ' Choose a partner below to enter theirs.' : '';
  return (
    <PromptCard
      icon="wallet"
      title="No budget yet"
      message={`Enter the planned costs and person-months from the grant agreement, to see whether spending is on plan.${partnerHint}`}
    >
      <AppButton
        label={isPartner ? 'Enter budget' : 'Enter your budget'}
        onPress={() => navigation.navigate('EditBudget', { projectId: project.id, orgId })}
      />
    </PromptCard>
  );
}

/** Why the comparison is incomplete. */
export function BudgetNotices({ budget }: Pick<Props, 'budget'>) {
  const partners = budget.scope === 'consortium' ? budget.partners : [];
  const unplannedCount = partners.filter(({ plannedEur }) => !isNonZero(plannedEur)).length;
  return (
    <>
      {unplannedCount > 0 && unplannedCount < partners.length && (
        <Notice
          tone="info"
          title={`${formatCount(unplannedCount, 'partner has', 'partners have')} no budget yet`}
          message="Their costs count as spent, but add nothing to the plan."
        />
      )}
      {budget.hasMissingRates && (
        <Notice
          tone="warning"
          title="Some personnel costs are missing"
          message="Approved hours have no personnel rate yet, so the real spend is higher."
        />
      )}
    </>
  );
}
