import { countElapsedMonths } from '@consorta/domain/budgetPace';
import { formatQuantity } from '@consorta/domain/numberFormat';
import { AppText } from '../../components/AppText';
import type { Budget } from '../../hooks/budgets';
import type { Schema } from '../../lib/apiContract';
import { getToday } from '../../lib/calendar';
import { getChartColor } from '../../theme/colors';
import { usePalette } from '../../theme/theme';
import { getMonthPosition } from '../timeline/monthScale';
import { BudgetCard, LegendItem } from './BudgetCard';
import { isNonZero } from './budgetLabels';
import { ElapsedMark, PlanMeter } from './PlanMeter';

function formatPersonMonths(personMonths: string): string {
  return formatQuantity(personMonths, 1);
}

type Props = {
  project: Schema<'Project'>;
  budget: Budget;
};

export function PersonMonthsCard({ project, budget }: Props) {
  const palette = usePalette();
  const elapsedMonths = countElapsedMonths(project, getToday()).toNumber();
  const workPackages = budget.workPackages.filter((workPackage) =>
    [workPackage.plannedPersonMonths, workPackage.actualPersonMonths].some(isNonZero),
  );
  if (workPackages.length === 0) {
    return null;
  }

  const hasPlan = isNonZero(budget.plannedPersonMonths);
  const planText = hasPlan ? ` of ${formatPersonMonths(budget.plannedPersonMonths)}` : '';
  const summary = (
    <AppText variant="caption" tone="muted">
      {`${formatPersonMonths(budget.actualPersonMonths)}${planText} used`}
    </AppText>
  );

  return (
    <BudgetCard title="Person-months" trailing={summary}>
      {workPackages.map((workPackage) => (
        <PlanMeter
          key={workPackage.id}
          title={`WP${workPackage.number} ${workPackage.title}`}
          actual={workPackage.actualPersonMonths}
          planned={workPackage.plannedPersonMonths}
          formatAmount={formatPersonMonths}
          elapsedShare={Math.min(Math.max(getMonthPosition(workPackage, elapsedMonths), 0), 1)}
          color={getChartColor(palette, workPackage.number - 1)}
        />
      ))}
      {hasPlan && (
        <LegendItem label="Time elapsed in the work package">
          <ElapsedMark />
        </LegendItem>
      )}
    </BudgetCard>
  );
}
