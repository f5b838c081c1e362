import { Fraction } from './fraction';

const DEFAULT_FUNDING_RATE = '1';

/** `totalEur` is a statement's rounded total, and `fundingRate` its partner's: "0.70". */
export function calculateEuContribution(totalEur: string, fundingRate = DEFAULT_FUNDING_RATE) {
  return Fraction.from(totalEur).multiply(fundingRate).toFixed(2);
}
