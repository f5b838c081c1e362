import {
  calculateProjectedTotal,
  getBudgetPace,
  MIN_PROJECTION_MONTHS,
} from '@consorta/domain/budgetPace';
import { Fraction } from '@consorta/domain/fraction';
import { formatEuros } from '@consorta/domain/numberFormat';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { StatusBadge } from '../../components/StatusBadge';
import { useIsNarrowWindow } from '../../components/useIsNarrowWindow';
import type { Budget } from '../../hooks/budgets';
import type { Schema } from '../../lib/apiContract';
import { getToday } from '../../lib/calendar';
import { RADII, SPACING } from '../../theme/metrics';
import { usePalette } from '../../theme/theme';
import { BudgetCard } from './BudgetCard';
import { formatShare, PACE_STATUSES } from './budgetLabels';

type TileProps = {
  label: string;
  value: string;
  caption: string;
};

function FigureTile({ label, value, caption }: TileProps) {
  const backgroundColor = usePalette().surfaceInput;
  const isNarrow = useIsNarrowWindow();
  return (
    <View
      accessible
      aria-label={`${label}, ${value}, ${caption}`}
      style={[styles.tile, { backgroundColor }]}
    >
      <AppText variant="caption" tone="secondary">
        {label}
      </AppText>
      <AppText variant={isNarrow ? 'strong' : 'title'} isFigure>
        {value}
      </AppText>
      <AppText variant="caption" tone="muted">
        {caption}
      </AppText>
    </View>
  );
}

type Props = {
  project: Schema<'Project'>;
  /** Its planned total is above zero. */
  budget: Budget;
};

export function PaceCard({ project, budget }: Props) {
  const today = getToday();
  const plannedEur = budget.planned.totalEur;
  const actualEur = budget.actual.totalEur;
  const pace = getBudgetPace({ plannedEur, actualEur }, project, today);
  const projectedEur = calculateProjectedTotal(actualEur, project, today);
  const isOverBudget = pace === 'overBudget';
  const differenceEur = Fraction.from(plannedEur)
    .subtract(actualEur)
    .multiply(isOverBudget ? -1 : 1);
  const describeShare = (amount: Fraction) => `${formatShare(amount.divide(plannedEur))} of budget`;

  return (
    <BudgetCard title="At this pace" trailing={<StatusBadge status={PACE_STATUSES[pace]} />}>
      <View style={styles.tiles}>
        <FigureTile
          label="Projected total"
          value={projectedEur ? formatEuros(projectedEur, 0) : '–'}
          caption={
            projectedEur ? describeShare(projectedEur) : `After month ${MIN_PROJECTION_MONTHS}`
          }
        />
        <FigureTile
          label={isOverBudget ? 'Overspent' : 'Left to spend'}
          value={formatEuros(differenceEur, 0)}
          caption={describeShare(differenceEur)}
        />
      </View>
    </BudgetCard>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: { flexGrow: 1, padding: SPACING.md, borderRadius: RADII.input },
});
