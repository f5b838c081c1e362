import { Fraction, type FractionInput } from './fraction';

/** "64500.5" becomes "64,500.5". */
export function groupThousands(decimal: string): string {
  return decimal.replace(/\d+/, (digits) => digits.replace(/\B(?=(\d{3})+$)/g, ','));
}

/** "€64,500.00", or "-€12.00". */
export function formatEuros(amount: FractionInput, decimalPlaces = 2): string {
  return groupThousands(Fraction.from(amount).toFixed(decimalPlaces)).replace(/^-?/, '$&€');
}

/** Hours, days and similar quantities: "1,720", "7.5". */
export function formatQuantity(quantity: FractionInput, maxDecimalPlaces = 2): string {
  return groupThousands(Fraction.from(quantity).toDecimalString(maxDecimalPlaces));
}

/** "1 project", "3 projects". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatQuantity(count)} ${count === 1 ? singular : plural}`;
}
