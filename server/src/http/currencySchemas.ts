import {
  AMOUNT_DECIMAL_PLACES,
  AMOUNT_INTEGER_DIGITS,
  findCurrencyAmountError,
  FX_RATE_DECIMAL_PLACES,
  FX_RATE_INTEGER_DIGITS,
  validateAmount,
  validateCurrency,
  type CurrencyAmountInput,
} from '@consorta/domain/currency';
import { z } from 'zod';
import { applyRule, createDecimalSchema } from './schemas';

/** Add a record's other fields with `safeExtend`, which keeps the check across fields. */
export const currencyAmountInputSchema = z
  .object({
    amount: createDecimalSchema(AMOUNT_INTEGER_DIGITS, AMOUNT_DECIMAL_PLACES).check(
      applyRule(validateAmount),
    ),
    currency: z.string().toUpperCase().check(applyRule(validateCurrency)).describe('ISO 4217'),
    fxRate: createDecimalSchema(FX_RATE_INTEGER_DIGITS, FX_RATE_DECIMAL_PLACES)
      .optional()
      .describe('The EUR value of one unit of the currency. Required unless that is EUR'),
  })
  .superRefine((input: CurrencyAmountInput, context) => {
    const error = findCurrencyAmountError(input);
    if (error) {
      context.addIssue({ code: 'custom', path: [error.fieldName], message: error.message });
    }
  });
