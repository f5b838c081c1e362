import { Fraction } from './fraction';

// The API holds a funding rate, a working-time factor and a share of use as a ratio ("0.7").
// Users read and type them as percentages.

export const RATIO_DECIMAL_PLACES = 4;
export const PERCENTAGE_DECIMAL_PLACES = 2;

/** `noun` names the value for the user: "a funding rate". */
export function validateRatio(ratio: string, noun: string): string | undefined {
  const value = Fraction.from(ratio);
  return value.isGreaterThan(0) && !value.isGreaterThan(1)
    ? undefined
    : `Enter ${noun} above 0% and at most 100%.`;
}

export function convertToPercentage(ratio: string): string {
  return Fraction.from(ratio).multiply(100).toDecimalString(PERCENTAGE_DECIMAL_PLACES);
}

export function convertToRatio(percentage: string): string {
  return Fraction.from(percentage).divide(100).toDecimalString(RATIO_DECIMAL_PLACES);
}

/** "0.7" becomes "70%". */
export function formatRatio(ratio: string): string {
  return `${convertToPercentage(ratio)}%`;
}
