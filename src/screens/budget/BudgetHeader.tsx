import { Fraction } from '@consorta/domain/fraction';
import { formatEuros } from '@consorta/domain/numberFormat';
import { useNavigation } from '@react-navigation/native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { HeaderSummary } from '../../components/screen/HeaderSummary';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import type { Budget } from '../../hooks/budgets';
import type { Schema } from '../../lib/apiContract';
import { preventLineBreaks } from '../../lib/lineBreaks';
import { describeProgress } from '../../lib/projectProgress';
import { formatShare, isNonZero } from './budgetLabels';

type Props = {
  project: Schema<'Project'>;
  budget: Budget;
};

export function BudgetHeader({ project, budget }: Props) {
  const navigation = useNavigation();
  const plannedEur = budget.planned.totalEur;
  const actualEur = budget.actual.totalEur;
  const ownerName = budget.scope === 'partner' ? budget.orgShortName : 'All partners';
  const editButton = budget.scope === 'partner' && (
    <IconButton
      icon="create"
      label="Edit budget"
      variant="header"
      onPress={() =>
        navigation.navigate('EditBudget', { projectId: project.id, orgId: budget.orgId })
      }
    />
  );

  return (
    <ScreenHeader
      title="Budget"
      subtitle={`${project.acronym} · ${ownerName} · ${preventLineBreaks(describeProgress(project))}`}
      trailing={editButton}
    >
      <HeaderSummary
        leadingLabel="Total budget"
        leading={
          <AppText variant="title" tone="onGradient">
            {isNonZero(plannedEur) ? formatEuros(plannedEur, 0) : 'Not entered'}
          </AppText>
        }
        amountLabel={
          isNonZero(plannedEur)
            ? `Spent, ${formatShare(Fraction.from(actualEur).divide(plannedEur))}`
            : 'Spent'
        }
        amount={formatEuros(actualEur, 0)}
      />
    </ScreenHeader>
  );
}
