import { Fraction, type FractionInput } from './fraction';
import { formatEuros } from './numberFormat';

/** Model grant agreement, Article 6.2.A.1. */
export const DAYS_PER_YEAR = 215;
export const HOURS_PER_DAY = 8;

const MAX_ANNUAL_COST_EUR = '99999999.99';

export function validateAnnualCost(annualCostEur: string): string | undefined {
  return Fraction.from(annualCostEur).isGreaterThan(MAX_ANNUAL_COST_EUR)
    ? `Enter at most ${formatEuros(MAX_ANNUAL_COST_EUR)}.`
    : undefined;
}

export function calculateDayEquivalents(
  hours: FractionInput,
  hoursPerDay: FractionInput = HOURS_PER_DAY,
): Fraction {
  return Fraction.from(hours).divide(hoursPerDay);
}

export function calculateDailyRate(annualCostEur: FractionInput): Fraction {
  return Fraction.from(annualCostEur).divide(DAYS_PER_YEAR);
}

/** Unrounded: the caller rounds once, at the total. */
export function calculatePersonnelCost(
  annualCostEur: FractionInput,
  hours: FractionInput,
): Fraction {
  return calculateDailyRate(annualCostEur).multiply(calculateDayEquivalents(hours));
}
