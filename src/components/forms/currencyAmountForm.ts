import {
  AMOUNT_DECIMAL_PLACES,
  EURO,
  findCurrencyAmountError,
  FX_RATE_DECIMAL_PLACES,
  invertFxRate,
  normaliseCurrencyAmount,
  validateAmount,
  validateCurrency,
  type CurrencyAmount,
} from '@consorta/domain/currency';
import { Fraction } from '@consorta/domain/fraction';
import { parseNumberInput } from '@consorta/domain/numberInput';
import { z } from 'zod';
import { applyRule, createDecimalSchema } from '../../lib/formSchemas';

/** The EUR value of one unit of the currency, or undefined when `text` is not a number. */
function parseFxRate(text: string, isInverted: boolean): string | undefined {
  const rate = parseNumberInput(text, FX_RATE_DECIMAL_PLACES);
  const canInvert = rate !== undefined && !Fraction.from(rate).isZero();
  return isInverted && canInvert ? invertFxRate(rate) : rate;
}

/** Join it to a form's other fields with `.and()`. Its output is a CurrencyAmount. */
export const currencyAmountFormSchema = z
  .object({
    amount: createDecimalSchema(AMOUNT_DECIMAL_PLACES).check(applyRule(validateAmount)),
    currency: z.string().check(applyRule(validateCurrency)),
    fxRate: z.string(),
    /** True when `fxRate` is typed as banks quote it: "1 EUR = … SEK". */
    isFxRateInverted: z.boolean(),
  })
  .transform(({ amount, currency, fxRate, isFxRateInverted }, context) => {
    const input = {
      amount,
      currency,
      fxRate: currency === EURO ? undefined : parseFxRate(fxRate, isFxRateInverted),
    };
    const error = findCurrencyAmountError(input);
    if (error) {
      context.addIssue({ code: 'custom', path: [error.fieldName], message: error.message });
      return z.NEVER;
    }
    return normaliseCurrencyAmount(input);
  });

export type CurrencyAmountFormValues = z.input<typeof currencyAmountFormSchema>;

/** A form's default values: those of `record`, or an empty amount in EUR. */
export function toCurrencyAmountFormValues(record?: CurrencyAmount): CurrencyAmountFormValues {
  const { amount = '', currency = EURO, fxRate = '' } = record ?? {};
  return { amount, currency, fxRate: currency === EURO ? '' : fxRate, isFxRateInverted: false };
}
