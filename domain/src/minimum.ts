import { Fraction, type FractionInput } from './fraction';

export function getMinimum(first: Fraction, second: FractionInput): Fraction {
  return first.isLessThan(second) ? first : Fraction.from(second);
}
