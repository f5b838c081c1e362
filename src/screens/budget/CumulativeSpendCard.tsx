import { calculatePlannedToDate } from '@consorta/domain/budgetPace';
import { formatEuros } from '@consorta/domain/numberFormat';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import type { Budget } from '../../hooks/budgets';
import type { Schema } from '../../lib/apiContract';
import { getToday } from '../../lib/calendar';
import { SPACING } from '../../theme/metrics';
import { usePalette } from '../../theme/theme';
import { BudgetCard, LegendItem } from './BudgetCard';
import { isNonZero } from './budgetLabels';
import { CHART_HEIGHT, PLAN_DASH_PATTERN, SpendChart } from './SpendChart';

const SAMPLE_WIDTH = 12;

function LineSample({ color, dashPattern }: { color: string; dashPattern?: string }) {
  return (
    <Svg width={SAMPLE_WIDTH} height={2}>
      <Line
        x2={SAMPLE_WIDTH}
        y1={1}
        y2={1}
        stroke={color}
        strokeWidth={2}
        strokeDasharray={dashPattern}
      />
    </Svg>
  );
}

function describeSpend(project: Schema<'Project'>, { planned, actual }: Budget): string {
  const spentText = `${formatEuros(actual.totalEur, 0)} spent so far.`;
  const plannedEur = calculatePlannedToDate(planned.totalEur, project, getToday());
  return isNonZero(planned.totalEur)
    ? `${spentText} Spread evenly, the budget allows ${formatEuros(plannedEur, 0)} by today.`
    : spentText;
}

type Props = {
  project: Schema<'Project'>;
  budget: Budget;
};

export function CumulativeSpendCard({ project, budget }: Props) {
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const legend = isNonZero(budget.planned.totalEur) && (
    <View aria-hidden style={styles.legend}>
      <LegendItem label="Actual">
        <LineSample color={palette.progressFill} />
      </LegendItem>
      <LegendItem label="Plan">
        <LineSample color={palette.textMuted} dashPattern={PLAN_DASH_PATTERN} />
      </LegendItem>
    </View>
  );

  return (
    <BudgetCard title="Cumulative spend" trailing={legend}>
      <View
        aria-hidden
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={styles.chart}
      >
        {width > 0 && <SpendChart project={project} budget={budget} width={width} />}
      </View>
      <AppText variant="secondary" tone="secondary">
        {describeSpend(project, budget)}
      </AppText>
    </BudgetCard>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', gap: SPACING.md },
  chart: { height: CHART_HEIGHT },
});
