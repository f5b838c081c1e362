import { validateText, type TextRule } from '@consorta/domain/textRules';
import { z } from 'zod';

const MIN_YEAR = 2000;
const MAX_YEAR = 2099;
const YEAR_MESSAGE = `Choose a year from ${MIN_YEAR} to ${MAX_YEAR}.`;

/** Turns a validator from the domain package into a Zod check: `z.string().check(applyRule(…))`. */
export function applyRule<Value>(validate: (value: Value) => string | undefined) {
  return z.superRefine<Value>((value, context) => {
    const message = validate(value);
    if (message) {
      context.addIssue({ code: 'custom', message });
    }
  });
}

// PostgreSQL returns UUIDs in lower case, and services compare them as strings.
export const idSchema = z.uuid('This is not a valid ID.').toLowerCase();

export const versionSchema = z.int32().min(0);

export const timestampSchema = z.iso.datetime();

export const calendarDateSchema = z.iso
  .date('Enter a valid date.')
  .refine((date) => date >= `${MIN_YEAR}-01-01` && date <= `${MAX_YEAR}-12-31`, YEAR_MESSAGE);

export const monthKeySchema = z.string().regex(/^20\d\d-(0[1-9]|1[0-2])$/, 'Choose a valid month.');

export const yearParameterSchema = z.coerce
  .number(YEAR_MESSAGE)
  .int(YEAR_MESSAGE)
  .min(MIN_YEAR, YEAR_MESSAGE)
  .max(MAX_YEAR, YEAR_MESSAGE);

/** A calculated figure in a response. */
export const decimalSchema = z.string().regex(/^-?\d+(\.\d+)?$/);

/** An unsigned decimal string in a request. It bounds the scale, which numeric(p, s) would round. */
export function createDecimalSchema(maxIntegerDigits: number, maxDecimalPlaces: number) {
  const pattern = `^(0|[1-9]\\d{0,${maxIntegerDigits - 1}})(\\.\\d{1,${maxDecimalPlaces}})?$`;
  return z.string().regex(new RegExp(pattern), {
    error: `Enter a number with at most ${maxIntegerDigits} digits and ${maxDecimalPlaces} decimals.`,
    abort: true,
  });
}

export function createTextSchema(rule: TextRule) {
  return z
    .string()
    .trim()
    .check(applyRule((text: string) => validateText(text, rule)))
    .meta({ maxLength: rule.maxLength });
}

export function createListSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ items: z.array(itemSchema) });
}

export const errorSchema = z
  .object({
    code: z.string(),
    message: z.string(),
    fieldErrors: z.record(z.string(), z.string()).optional(),
  })
  .meta({ id: 'ErrorResponse' });

export const projectParamsSchema = z.object({ projectId: idSchema });

export const organisationParamsSchema = z.object({ orgId: idSchema });
