import {
  getDefaultPeriodEndMonths,
  MAX_ACRONYM_LENGTH,
  MAX_TITLE_LENGTH,
  validateDurationMonths,
  validateGrantNumber,
  validatePeriodEndMonths,
} from '@consorta/domain/projectRules';
import { z } from 'zod';
import type { Schema } from '../../lib/apiContract';
import { applyRule, createTextSchema, integerSchema } from '../../lib/formSchemas';

export const durationSchema = integerSchema.check(applyRule(validateDurationMonths));

/** "12, 24, 36", or the default periods when `text` is empty. */
export function parsePeriodEndMonths(text: string, durationMonths: number): number[] {
  const endMonths = text.match(/\d+/g)?.map(Number);
  return endMonths ?? getDefaultPeriodEndMonths(durationMonths);
}

export const projectFormSchema = z
  .object({
    acronym: createTextSchema({ maxLength: MAX_ACRONYM_LENGTH }),
    title: createTextSchema({ maxLength: MAX_TITLE_LENGTH, isRequired: false }),
    grantNumber: z.string().trim().check(applyRule(validateGrantNumber)),
    startDate: z.string(),
    durationMonths: durationSchema,
    periodEndMonths: z.string().regex(/^[\d\s,;.]*$/, 'Enter month numbers, such as 12, 24, 36.'),
  })
  .transform((values, context) => {
    const periodEndMonths = parsePeriodEndMonths(values.periodEndMonths, values.durationMonths);
    const message = validatePeriodEndMonths(periodEndMonths, values.durationMonths);
    if (message) {
      context.addIssue({ code: 'custom', path: ['periodEndMonths'], message });
    }
    return { ...values, periodEndMonths };
  });

export type ProjectFormValues = z.input<typeof projectFormSchema>;
export type ProjectFormOutput = z.output<typeof projectFormSchema>;

export function getProjectValues(project: Schema<'Project'>): ProjectFormValues {
  return {
    acronym: project.acronym,
    title: project.title,
    grantNumber: project.grantNumber,
    startDate: project.startDate,
    durationMonths: String(project.durationMonths),
    periodEndMonths: project.periodEndMonths.join(', '),
  };
}
