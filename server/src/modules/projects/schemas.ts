import {
  MAX_ACRONYM_LENGTH,
  MAX_DURATION_MONTHS,
  MAX_TITLE_LENGTH,
  PROJECT_ROLES,
  validateDurationMonths,
  validateGrantNumber,
} from '@consorta/domain/projectRules';
import { z } from 'zod';
import {
  applyRule,
  calendarDateSchema,
  createTextSchema,
  idSchema,
  timestampSchema,
  versionSchema,
} from '../../http/schemas';

export const reportingPeriodSchema = z
  .object({
    id: idSchema,
    projectId: idSchema,
    index: z.int().describe('Starts at 1'),
    startMonth: z.int(),
    endMonth: z.int(),
    startDate: z.iso.date(),
    endDate: z.iso.date(),
    dueDate: z.iso.date(),
    status: z.enum(['open', 'inReview', 'submitted']),
    submittedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'ReportingPeriod' });
export type ReportingPeriod = z.infer<typeof reportingPeriodSchema>;

const projectMonthSchema = z
  .object({
    number: z.int(),
    key: z.string().describe('The year and month in which it starts: YYYY-MM'),
    startDate: z.iso.date(),
    endDate: z.iso.date(),
  })
  .meta({ id: 'ProjectMonth' });

export const projectSchema = z
  .object({
    id: idSchema,
    acronym: z.string(),
    title: z.string(),
    grantNumber: z.string(),
    startDate: z.iso.date(),
    endDate: z.iso.date(),
    durationMonths: z.int(),
    coordinatorOrgId: idSchema,
    periodEndMonths: z.array(z.int()),
    createdBy: idSchema,
    version: versionSchema,
    role: z.enum(PROJECT_ROLES).describe("The signed-in user's role"),
    canApprove: z.boolean(),
    periods: z.array(reportingPeriodSchema),
    months: z.array(projectMonthSchema),
  })
  .meta({ id: 'Project' });
export type Project = z.infer<typeof projectSchema>;

export const projectInputSchema = z
  .object({
    acronym: createTextSchema({ maxLength: MAX_ACRONYM_LENGTH }),
    title: createTextSchema({ maxLength: MAX_TITLE_LENGTH, isRequired: false }).optional(),
    grantNumber: z.string().trim().check(applyRule(validateGrantNumber)),
    startDate: calendarDateSchema.optional(),
    durationMonths: z.number().check(applyRule(validateDurationMonths)),
    periodEndMonths: z.array(z.int()).max(MAX_DURATION_MONTHS).optional(),
  })
  .meta({ id: 'ProjectInput' });
export type ProjectInput = z.infer<typeof projectInputSchema>;

export const projectUpdateSchema = projectInputSchema
  .required()
  .extend({ version: versionSchema })
  .meta({ id: 'ProjectUpdate' });
export type ProjectUpdate = z.infer<typeof projectUpdateSchema>;

/** A project's input with every default applied. */
export type ProjectPlan = Required<ProjectInput>;
