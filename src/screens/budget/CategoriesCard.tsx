import { calculateElapsedShare } from '@consorta/domain/budgetPace';
import { formatEuros } from '@consorta/domain/numberFormat';
import { listNonZeroLines, STATEMENT_LINE_KEYS } from '@consorta/domain/statementFigures';
import type { Budget } from '../../hooks/budgets';
import type { Schema } from '../../lib/apiContract';
import { getToday } from '../../lib/calendar';
import { STATEMENT_LINES } from '../reports/statementLines';
import { BudgetCard, LegendItem } from './BudgetCard';
import { formatShare } from './budgetLabels';
import { ElapsedMark, PlanMeter } from './PlanMeter';

type Props = {
  project: Schema<'Project'>;
  budget: Budget;
};

export function CategoriesCard({ project, budget: { planned, actual } }: Props) {
  const elapsedShare = calculateElapsedShare(project, getToday());
  const usedLines = [...listNonZeroLines(planned), ...listNonZeroLines(actual)];
  const legend = (
    <LegendItem label={`Time elapsed, ${formatShare(elapsedShare)}`}>
      <ElapsedMark />
    </LegendItem>
  );

  return (
    <BudgetCard title="By category" trailing={legend}>
      {STATEMENT_LINE_KEYS.filter((line) => usedLines.includes(line)).map((line) => (
        <PlanMeter
          key={line}
          title={STATEMENT_LINES[line].title}
          actual={actual[`${line}Eur`]}
          planned={planned[`${line}Eur`]}
          formatAmount={(amount) => formatEuros(amount, 0)}
          elapsedShare={elapsedShare.toNumber()}
        />
      ))}
    </BudgetCard>
  );
}
