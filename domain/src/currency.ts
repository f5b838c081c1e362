import currencyNames from './currencyNames.json';
import { Fraction, type FractionInput } from './fraction';
import { formatEuros, formatQuantity, groupThousands } from './numberFormat';

export const EURO = 'EUR';
export const AMOUNT_INTEGER_DIGITS = 12;
export const AMOUNT_DECIMAL_PLACES = 2;
export const FX_RATE_INTEGER_DIGITS = 6;
export const FX_RATE_DECIMAL_PLACES = 10;
const MAX_EUR_VALUE = '999999999.99';

/** ISO 4217 codes with Unicode CLDR's English names. Hermes has no Intl.DisplayNames. */
export const CURRENCY_NAMES: ReadonlyMap<string, string> = new Map(Object.entries(currencyNames));

export interface CurrencyAmount {
  amount: string;
  currency: string;
  /** The EUR value of one unit of `currency`. */
  fxRate: string;
}

/** As a request or a form gives it: an amount in EUR needs no rate. */
export type CurrencyAmountInput = Omit<CurrencyAmount, 'fxRate'> & { fxRate?: string };

/** Unrounded: the caller rounds once, at the total. */
export function calculateEurValue({ amount, fxRate }: Omit<CurrencyAmount, 'currency'>): Fraction {
  return Fraction.from(amount).multiply(fxRate);
}

/** Turns "1 EUR = 12.5 SEK" into "1 SEK = 0.08 EUR", or back. `rate` must not be zero. */
export function invertFxRate(rate: FractionInput): string {
  return Fraction.from(1).divide(rate).toDecimalString(FX_RATE_DECIMAL_PLACES);
}

/** "SEK 1,250.00". */
export function formatCurrencyAmount({ amount, currency }: Omit<CurrencyAmount, 'fxRate'>): string {
  return `${currency} ${groupThousands(Fraction.from(amount).toFixed(AMOUNT_DECIMAL_PLACES))}`;
}

/** "1 SEK = 0.0875 EUR". */
export function formatFxRate({ currency, fxRate }: Omit<CurrencyAmount, 'amount'>): string {
  return `1 ${currency} = ${formatQuantity(fxRate, FX_RATE_DECIMAL_PLACES)} ${EURO}`;
}

export function validateCurrency(currency: string): string | undefined {
  return CURRENCY_NAMES.has(currency) ? undefined : 'Choose a currency.';
}

function validatePositiveNumber(value: string, noun: string, maxIntegerDigits: number) {
  const limit = 10 ** maxIntegerDigits;
  if (!Fraction.from(value).isGreaterThan(0)) {
    return `Enter ${noun} above 0.`;
  }
  return Fraction.from(value).isLessThan(limit)
    ? undefined
    : `Enter ${noun} below ${formatQuantity(limit)}.`;
}

export function validateAmount(amount: string): string | undefined {
  return validatePositiveNumber(amount, 'an amount', AMOUNT_INTEGER_DIGITS);
}

function validateFxRate(currency: string, fxRate: string | undefined): string | undefined {
  if (currency === EURO) {
    const isValid = fxRate === undefined || Fraction.from(fxRate).isEqualTo(1);
    return isValid ? undefined : 'The exchange rate for euros is 1.';
  }
  return fxRate === undefined
    ? `Enter the exchange rate for ${currency}.`
    : validatePositiveNumber(fxRate, 'an exchange rate', FX_RATE_INTEGER_DIGITS);
}

/** The canonical form of a valid `input`, with the rate 1 for EUR. */
export function normaliseCurrencyAmount(input: CurrencyAmountInput): CurrencyAmount {
  return {
    amount: Fraction.from(input.amount).toFixed(AMOUNT_DECIMAL_PLACES),
    currency: input.currency,
    fxRate: Fraction.from(input.fxRate ?? 1).toDecimalString(FX_RATE_DECIMAL_PLACES),
  };
}

/** The rules that span several fields. Returns the first broken one, with its field. */
export function findCurrencyAmountError(
  input: CurrencyAmountInput,
): { fieldName: 'amount' | 'fxRate'; message: string } | undefined {
  const message = validateFxRate(input.currency, input.fxRate);
  if (message) {
    return { fieldName: 'fxRate', message };
  }
  if (calculateEurValue(normaliseCurrencyAmount(input)).isGreaterThan(MAX_EUR_VALUE)) {
    return { fieldName: 'amount', message: `Enter at most ${formatEuros(MAX_EUR_VALUE)}.` };
  }
  return undefined;
}
