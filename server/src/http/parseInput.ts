import type { z } from 'zod';
import { HttpError, type FieldErrors } from './errors';

function getDefaultMessage(issue: z.core.$ZodRawIssue): string {
  return issue.input === undefined ? 'Fill in this field.' : 'This value is not valid.';
}

/** Throws 422 with the first message of each invalid field, keyed by its dotted path. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input, { error: getDefaultMessage });
  if (result.success) {
    return result.data;
  }
  const fieldErrors: FieldErrors = {};
  for (const issue of result.error.issues) {
    fieldErrors[issue.path.join('.')] ??= issue.message;
  }
  const [firstMessage = 'Check what you entered.'] = Object.values(fieldErrors);
  throw new HttpError(422, 'INVALID_INPUT', firstMessage, fieldErrors);
}
