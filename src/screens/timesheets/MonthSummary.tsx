import { formatEuros, formatQuantity } from '@consorta/domain/numberFormat';
import { calculateDailyRate } from '@consorta/domain/personnelCost';
import {
  calculateTimesheetCost,
  calculateTimesheetDays,
  calculateUsedDays,
  sumHours,
  type TimesheetEntry,
} from '@consorta/domain/timesheetRules';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { SPACING } from '../../theme/metrics';
import { DayCapMeter } from './DayCapMeter';
import type { MonthBaseline } from './monthBaseline';

type FigureProps = {
  label: string;
  value: string;
  align?: 'right';
};

function Figure({ label, value, align }: FigureProps) {
  return (
    <View accessible style={align && styles.lastFigure}>
      <AppText variant="caption" tone="muted" align={align}>
        {label}
      </AppText>
      <AppText variant="amount" align={align}>
        {value}
      </AppText>
    </View>
  );
}

type Props = {
  entries: readonly TimesheetEntry[];
  baseline: MonthBaseline;
};

export function MonthSummary({ entries, baseline: { rates, years } }: Props) {
  const hours = sumHours(entries);
  const cost = calculateTimesheetCost(entries, rates);
  const [firstRate, secondRate] = new Set(
    rates.map((rate) => formatEuros(calculateDailyRate(rate.costsEur, rate.divisorDays))),
  );
  const costLabel = firstRate && !secondRate ? `Cost at ${firstRate} a day` : 'Cost';

  return (
    <Card>
      <View style={styles.figures}>
        <Figure label="Hours" value={formatQuantity(hours)} />
        <Figure label="Days" value={formatQuantity(calculateTimesheetDays(entries, years))} />
        {cost && <Figure label={costLabel} value={formatEuros(cost)} align="right" />}
      </View>
      <Divider bold />
      {years.map((limit) => (
        <DayCapMeter
          key={limit.year}
          year={limit.year}
          usedDays={calculateUsedDays(entries, limit)}
          dayCap={limit.dayCap}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xxl, rowGap: SPACING.sm },
  lastFigure: { flexGrow: 1 },
});
