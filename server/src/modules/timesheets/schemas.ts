import { APPROVAL_STATUSES } from '@consorta/domain/approvalStatus';
import { MAX_COMMENT_LENGTH } from '@consorta/domain/textRules';
import { HOURS_DECIMAL_PLACES, MAX_APPROVAL_BATCH_SIZE } from '@consorta/domain/timesheetRules';
import { z } from 'zod';
import {
  createDecimalSchema,
  createTextSchema,
  decimalSchema,
  idSchema,
  monthKeySchema,
  projectParamsSchema,
  timestampSchema,
  versionSchema,
} from '../../http/schemas';
import { dateRangeSchema } from '../personnel/schemas';

// More than the daily limit needs, so that too many hours are refused by the rule that names it.
const MAX_HOURS_DIGITS = 4;

function isUnique(keys: readonly string[]): boolean {
  return new Set(keys).size === keys.length;
}

export const personParamsSchema = projectParamsSchema.extend({ userId: idSchema });

export const timesheetParamsSchema = personParamsSchema.extend({ month: monthKeySchema });
export type TimesheetParams = z.infer<typeof timesheetParamsSchema>;

const entrySchema = z
  .object({
    date: z.iso.date('Enter a valid date.'),
    wpId: idSchema,
    hours: createDecimalSchema(MAX_HOURS_DIGITS, HOURS_DECIMAL_PLACES),
  })
  .meta({ id: 'TimesheetEntry' });

export const versionInputSchema = z.object({ version: versionSchema });

export const versionQuerySchema = z.object({ version: z.coerce.number().pipe(versionSchema) });

export const timesheetInputSchema = versionInputSchema
  .extend({
    entries: z
      .array(entrySchema)
      .refine(
        (entries) => isUnique(entries.map(({ date, wpId }) => `${date}/${wpId}`)),
        'A day can have only one entry for each work package.',
      )
      .describe('Replaces all entries. Entries with zero hours are dropped'),
  })
  .meta({ id: 'TimesheetInput' });
export type TimesheetInput = z.infer<typeof timesheetInputSchema>;

export const returnInputSchema = versionInputSchema.extend({
  comment: createTextSchema({ maxLength: MAX_COMMENT_LENGTH }),
});
export type ReturnInput = z.infer<typeof returnInputSchema>;

const timesheetReferenceSchema = z
  .object({ userId: idSchema, month: monthKeySchema, version: versionSchema })
  .meta({ id: 'TimesheetReference' });
export type TimesheetReference = z.infer<typeof timesheetReferenceSchema>;

export const approvalBatchSchema = z.object({
  items: z
    .array(timesheetReferenceSchema)
    .min(1, 'Select at least one timesheet.')
    .max(MAX_APPROVAL_BATCH_SIZE, `Select at most ${MAX_APPROVAL_BATCH_SIZE} timesheets.`)
    .refine(
      (items) => isUnique(items.map(({ userId, month }) => `${userId}/${month}`)),
      'Select each timesheet only once.',
    ),
});

const dayLengthSchema = dateRangeSchema.extend({ hoursPerDay: decimalSchema });

const yearUsageSchema = z
  .object({
    year: z.int(),
    dayCap: decimalSchema,
    usedDays: decimalSchema.describe('In all projects and statuses, this timesheet included'),
    otherDays: decimalSchema.describe('Recorded outside this timesheet'),
    dayLengths: z.array(dayLengthSchema).describe('One for each employment. Other dates have 8'),
  })
  .meta({ id: 'YearUsage' });

const timesheetWithoutCostSchema = z
  .object({
    id: idSchema.nullable().describe('Null until the month is first saved'),
    projectId: idSchema,
    userId: idSchema,
    displayName: z.string(),
    year: z.int(),
    month: z.int().describe('The calendar month in which the project month starts, 1 to 12'),
    monthKey: z.string(),
    monthNumber: z.int(),
    startDate: z.iso.date(),
    endDate: z.iso.date(),
    entries: z.array(entrySchema),
    totalHours: decimalSchema,
    status: z.enum(APPROVAL_STATUSES),
    comment: z.string().describe('Why it was returned'),
    version: versionSchema,
    submittedAt: timestampSchema.nullable(),
    reviewedAt: timestampSchema.nullable().describe('When it was approved or returned'),
    reviewedBy: idSchema.nullable(),
    reviewerName: z.string().nullable(),
    isSelfApproved: z.boolean(),
    canApprove: z.boolean().describe('Whether the signed-in user can approve it now'),
    lockedByPeriodIndex: z.int().nullable(),
    years: z.array(yearUsageSchema).describe('Each calendar year that the month touches'),
    otherHoursByDate: z.record(z.string(), decimalSchema),
  })
  .meta({ id: 'TimesheetWithoutCost' });
export type TimesheetWithoutCost = z.infer<typeof timesheetWithoutCostSchema>;

const timesheetWithCostSchema = z
  .object({
    ...timesheetWithoutCostSchema.shape,
    rates: z
      .array(dayLengthSchema.extend({ costsEur: decimalSchema, divisorDays: decimalSchema }))
      .describe('Those that overlap the month. The daily rate is costsEur / divisorDays'),
    dailyRateEur: decimalSchema.nullable().describe('The first of the rates'),
    personnelCostEur: decimalSchema.nullable().describe('Null while a rate is missing'),
  })
  .meta({ id: 'TimesheetWithCost' });
export type TimesheetWithCost = z.infer<typeof timesheetWithCostSchema>;

export const timesheetMonthSchema = z
  .union([timesheetWithCostSchema, timesheetWithoutCostSchema])
  .meta({
    id: 'TimesheetMonth',
    description: 'With its cost for the person and their administrators, without for a supervisor',
  });
export type TimesheetMonth = z.infer<typeof timesheetMonthSchema>;

export const timesheetSummarySchema = z
  .object({
    userId: idSchema,
    monthKey: z.string(),
    status: z.enum(APPROVAL_STATUSES),
    totalHours: decimalSchema,
    version: versionSchema,
    isLocked: z.boolean(),
  })
  .meta({ id: 'TimesheetSummary' });
export type TimesheetSummary = z.infer<typeof timesheetSummarySchema>;

export const timesheetOverviewSchema = z
  .object({
    people: z.array(
      z.object({
        userId: idSchema,
        displayName: z.string(),
        isOnProject: z.boolean().describe('False for a former member who has timesheets'),
      }),
    ),
    items: z.array(timesheetSummarySchema),
    isSoleApprover: z.boolean().describe('Whether the signed-in user can approve their own months'),
  })
  .meta({ id: 'TimesheetOverview' });
export type TimesheetOverview = z.infer<typeof timesheetOverviewSchema>;
