import { formatEuros } from '@consorta/domain/numberFormat';
import { useNavigation } from '@react-navigation/native';
import { AppText } from '../../components/AppText';
import { ListCard } from '../../components/Card';
import { Section } from '../../components/Section';
import type { Budget } from '../../hooks/budgets';
import { FigureRow } from '../reports/FigureRow';

type Props = {
  projectId: string;
  budget: Budget;
};

/** The statements' totals to the cent. Each leads to its statement or period report. */
export function PeriodTotalsSection({ projectId, budget }: Props) {
  const navigation = useNavigation();

  function openPeriod(periodId: string) {
    if (budget.scope === 'partner') {
      navigation.navigate('Statement', { projectId, periodId, orgId: budget.orgId });
    } else {
      navigation.navigate('PeriodReport', { projectId, periodId });
    }
  }

  return (
    <Section title="By period">
      <ListCard>
        {budget.periods.map(({ periodId, actualEur }, index) => (
          <FigureRow
            key={periodId}
            title={`Period ${index + 1}`}
            value={formatEuros(actualEur)}
            onPress={() => openPeriod(periodId)}
          />
        ))}
        <FigureRow
          variant="total"
          title="Total spent"
          value={formatEuros(budget.actual.totalEur)}
          isInset
        />
      </ListCard>
      <AppText variant="caption" tone="muted">
        These are the totals of the financial statements, with their adjustments. Hours and expenses
        count once they are approved. Costs with a later date, such as depreciation, already count.
      </AppText>
    </Section>
  );
}
