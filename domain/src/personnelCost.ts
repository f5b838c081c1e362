import { Fraction, type FractionInput } from './fraction';
import { formatEuros } from './numberFormat';

/** Model grant agreement, Article 6.2.A.1. */
export const DAYS_PER_YEAR = 215;
export const HOURS_PER_DAY = 8;
/** For display. Hours with two decimals, divided by 8, are exact at five. */
export const DAY_DECIMAL_PLACES = 5;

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

export function calculateDailyRate(
  costsEur: FractionInput,
  divisorDays: FractionInput = DAYS_PER_YEAR,
): Fraction {
  return Fraction.from(costsEur).divide(divisorDays);
}

/** Unrounded: the caller rounds once, at the total. By default for a full year at full time. */
export function calculatePersonnelCost(
  costsEur: FractionInput,
  hours: FractionInput,
  { divisorDays, hoursPerDay }: { divisorDays?: string; hoursPerDay?: string } = {},
): Fraction {
  return calculateDailyRate(costsEur, divisorDays).multiply(
    calculateDayEquivalents(hours, hoursPerDay),
  );
}
