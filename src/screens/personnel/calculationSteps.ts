import { Fraction } from '@consorta/domain/fraction';
import { formatEuros } from '@consorta/domain/numberFormat';
import {
  calculateDayEquivalents,
  DAY_DECIMAL_PLACES,
  DAYS_PER_YEAR,
} from '@consorta/domain/personnelCost';
import { formatRatio } from '@consorta/domain/ratio';
import type { Schema } from '../../lib/apiContract';
import { formatDateRange } from '../../lib/calendar';
import { formatCostDates, formatUnits } from './personnelLabels';

type Calculation = Schema<'PersonnelCalculation'>;

export interface RatedRow extends Schema<'StatementPersonnelRow'> {
  calculation: Calculation;
  dailyRateEur: string;
  amountEur: string;
}

export interface CalculationStep {
  title: string;
  value: string;
  explanation: string;
  terms: { title: string; value: string }[];
}

export function isRatedRow(row: Schema<'StatementPersonnelRow'>): row is RatedRow {
  return row.calculation !== null && row.dailyRateEur !== null && row.amountEur !== null;
}

function describeCosts({ calculation, year }: RatedRow): CalculationStep {
  const { method, costEntries, costsEur } = calculation;
  return {
    title: 'Personnel costs',
    value: formatEuros(costsEur),
    explanation:
      method === 'annual'
        ? `The costs recorded for ${year} whose dates overlap this period.`
        : 'The costs booked in this reporting period.',
    terms: costEntries.map((entry) => ({
      title:
        entry.countedEur === entry.costEur
          ? formatCostDates(entry)
          : `${formatCostDates(entry)}, the period’s part of ${formatEuros(entry.costEur)}`,
      value: formatEuros(entry.countedEur),
    })),
  };
}

function describeDivisor({
  method,
  workingTime,
  parentalLeaves,
  divisorDays,
}: Calculation): CalculationStep {
  const dates = method === 'annual' ? 'on the dates of those costs' : 'in the period';
  return {
    title: 'Maximum declarable days',
    value: formatUnits(divisorDays, 'day'),
    explanation: `${DAYS_PER_YEAR} ÷ 12 for each month employed ${dates}, times the working time, rounded to the nearest half day.`,
    terms: [
      ...workingTime.map((range) => ({
        title: formatCostDates(range),
        value: `${formatUnits(range.months, 'month')} × ${formatRatio(range.workingTimeFactor)}`,
      })),
      ...parentalLeaves.map((leave) => ({
        title: `Parental leave, ${formatDateRange(leave)}`,
        value: 'Not counted',
      })),
    ],
  };
}

function describeDays({ calculation, dayEquivalents }: RatedRow): CalculationStep {
  const { method, dayLengths, claimedDays, divisorDays } = calculation;
  const rounding = method === 'annual' ? 'not rounded' : 'rounded once to the nearest half day';
  const isLimited = Fraction.from(dayEquivalents).isGreaterThan(divisorDays);
  const limit = isLimited ? ' No more than the maximum declarable days can be claimed.' : '';
  return {
    title: 'Days claimed',
    value: formatUnits(claimedDays, 'day'),
    explanation: `Hours on approved timesheets, divided by the hours of a full working day, and ${rounding}.${limit}`,
    terms: dayLengths.map(({ hours, hoursPerDay }) => ({
      title: `${formatUnits(hours, 'hour')} ÷ ${hoursPerDay}`,
      value: formatUnits(
        calculateDayEquivalents(hours, hoursPerDay).toDecimalString(DAY_DECIMAL_PLACES),
        'day',
      ),
    })),
  };
}

export function listCalculationSteps(row: RatedRow): CalculationStep[] {
  const { costsEur, divisorDays, claimedDays } = row.calculation;
  const division = `${formatEuros(costsEur)} ÷ ${formatUnits(divisorDays, 'day')}`;
  return [
    describeCosts(row),
    describeDivisor(row.calculation),
    {
      title: 'Daily rate',
      value: formatEuros(row.dailyRateEur),
      explanation: `${division}. The rate is rounded here for reading only.`,
      terms: [],
    },
    describeDays(row),
    {
      title: 'Cost claimed',
      value: formatEuros(row.amountEur),
      explanation: `${division} × ${formatUnits(claimedDays, 'day')}.`,
      terms: [],
    },
  ];
}

/** The whole calculation in words. */
export function summariseCalculation({
  displayName,
  dailyRateEur,
  amountEur,
  calculation,
}: RatedRow) {
  const { costsEur, divisorDays, claimedDays } = calculation;
  return (
    `${displayName} cost ${formatEuros(costsEur)} for a maximum of ${formatUnits(divisorDays, 'day')}, ` +
    `which is ${formatEuros(dailyRateEur)} a day. We claim ${formatUnits(claimedDays, 'day')} ` +
    `from approved timesheets, so the cost is ${formatEuros(amountEur)}.`
  );
}
