import type { StaticScreenProps } from '@react-navigation/native';
import { Screen } from '../../components/screen/Screen';
import { ScreenScrollView } from '../../components/screen/ScreenScrollView';
import { QueryFallbackScreen } from '../../components/states/QueryFallback';
import { useBudget } from '../../hooks/budgets';
import { useOrganisationId } from '../../hooks/organisations';
import { useProject } from '../../hooks/projects';
import type { Schema } from '../../lib/apiContract';
import { BudgetHeader } from './BudgetHeader';
import { isNonZero } from './budgetLabels';
import { BudgetNotices, NoBudgetPrompt } from './BudgetNotices';
import { CategoriesCard } from './CategoriesCard';
import { CumulativeSpendCard } from './CumulativeSpendCard';
import { PaceCard } from './PaceCard';
import { PartnerBudgetsSection } from './PartnerBudgetsSection';
import { PeriodTotalsSection } from './PeriodTotalsSection';
import { PersonMonthsCard } from './PersonMonthsCard';

type ViewProps = {
  project: Schema<'Project'>;
  /** Undefined for the consortium. */
  orgId: string | undefined;
};

function BudgetView({ project, orgId }: ViewProps) {
  const budgetQuery = useBudget(project.id, orgId);
  const budget = budgetQuery.data;
  if (!budget) {
    return <QueryFallbackScreen title="Budget" queries={[budgetQuery]} />;
  }

  const props = { project, budget };
  const hasPlan = isNonZero(budget.planned.totalEur);
  const hasFigures = hasPlan || isNonZero(budget.actual.totalEur);
  return (
    <Screen header={<BudgetHeader {...props} />}>
      <ScreenScrollView>
        {!hasPlan && <NoBudgetPrompt {...props} />}
        <BudgetNotices budget={budget} />
        {hasFigures && <CategoriesCard {...props} />}
        {hasFigures && <CumulativeSpendCard {...props} />}
        {hasPlan && <PaceCard {...props} />}
        <PersonMonthsCard {...props} />
        {budget.scope === 'consortium' && (
          <PartnerBudgetsSection project={project} budget={budget} />
        )}
        {hasFigures && <PeriodTotalsSection projectId={project.id} budget={budget} />}
      </ScreenScrollView>
    </Screen>
  );
}

/** Without `orgId`, the coordinator sees the consortium, and a partner its own budget. */
type Props = StaticScreenProps<{ projectId: string; orgId?: string }>;

export function BudgetScreen({ route: { params } }: Props) {
  const ownOrgId = useOrganisationId();
  const projectQuery = useProject(params.projectId);
  const project = projectQuery.data;
  if (!project) {
    return <QueryFallbackScreen title="Budget" queries={[projectQuery]} />;
  }
  const defaultOrgId = project.role === 'coordinator' ? undefined : ownOrgId;
  return <BudgetView project={project} orgId={params.orgId ?? defaultOrgId} />;
}
