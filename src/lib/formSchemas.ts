import { parseNumberInput } from '@consorta/domain/numberInput';
import { convertToRatio, PERCENTAGE_DECIMAL_PLACES } from '@consorta/domain/ratio';
import { validateText, type TextRule } from '@consorta/domain/textRules';
import { z } from 'zod';

/** Turns a validator from the domain package into a Zod check: `z.string().check(applyRule(…))`. */
export function applyRule<Value>(validate: (value: Value) => string | undefined) {
  return z.superRefine<Value>((value, context) => {
    const message = validate(value);
    if (message) {
      context.addIssue({ code: 'custom', message });
    }
  });
}

export function createTextSchema(rule: TextRule) {
  return z
    .string()
    .trim()
    .check(applyRule((text: string) => validateText(text, rule)));
}

/** Turns typed text ("64.500,00") into a canonical decimal string ("64500.00"). */
export function createDecimalSchema(maxDecimalPlaces: number) {
  return z.string().transform((text, context) => {
    const decimal = parseNumberInput(text, maxDecimalPlaces);
    if (decimal === undefined) {
      const message =
        text.trim() === ''
          ? 'Fill in this field.'
          : `Enter a number with at most ${maxDecimalPlaces} decimals.`;
      context.addIssue({ code: 'custom', message });
      return z.NEVER;
    }
    return decimal;
  });
}

/** Turns a typed percentage ("70") into a ratio ("0.7"). */
export const percentageSchema =
  createDecimalSchema(PERCENTAGE_DECIMAL_PLACES).transform(convertToRatio);

export const integerSchema = z
  .string()
  .trim()
  .regex(/^\d{1,9}$/, 'Enter a whole number.')
  .transform(Number);
