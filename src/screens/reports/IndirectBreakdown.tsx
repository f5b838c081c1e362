import { formatEuros } from '@consorta/domain/numberFormat';
import {
  INDIRECT_BASE_CATEGORIES,
  INDIRECT_COST_PERCENTAGE,
} from '@consorta/domain/statementFigures';
import { ListCard } from '../../components/Card';
import { ScreenScrollView } from '../../components/screen/ScreenScrollView';
import type { Schema } from '../../lib/apiContract';
import { ExplanationCard } from './ExplanationCard';
import { FigureRow } from './FigureRow';
import { LineRow } from './LineRow';
import { ROW_EXPLANATIONS } from './statementLines';

type Props = {
  statement: Schema<'FinancialStatement'>;
};

export function IndirectBreakdown({ statement }: Props) {
  return (
    <ScreenScrollView>
      <ExplanationCard {...ROW_EXPLANATIONS.indirect} />
      <ListCard>
        {INDIRECT_BASE_CATEGORIES.map((category) => (
          <LineRow key={category} figures={statement} lineKey={category} />
        ))}
        <FigureRow variant="subtotal" title="Base" value={formatEuros(statement.indirectBaseEur)} />
        <FigureRow
          variant="total"
          title={`${INDIRECT_COST_PERCENTAGE}% of the base`}
          value={formatEuros(statement.indirectEur)}
        />
      </ListCard>
    </ScreenScrollView>
  );
}
