import { AMOUNT_DECIMAL_PLACES, AMOUNT_INTEGER_DIGITS } from '@consorta/domain/currency';
import {
  MAX_RANGE_COUNT,
  validateDateOrder,
  validateHoursPerDay,
  validateNoOverlap,
  validateOutsideDays,
  validateWorkingTimeFactor,
} from '@consorta/domain/employmentRules';
import { validateAnnualCost } from '@consorta/domain/personnelCost';
import { RATIO_DECIMAL_PLACES } from '@consorta/domain/ratio';
import { z } from 'zod';
import {
  applyRule,
  calendarDateSchema,
  createDecimalSchema,
  decimalSchema,
  idSchema,
  versionSchema,
  yearParameterSchema,
} from '../../http/schemas';

export const personKeySchema = z.object({ orgId: idSchema, userId: idSchema });
export type PersonKey = z.infer<typeof personKeySchema>;

export const personYearKeySchema = personKeySchema.extend({ year: yearParameterSchema });
export type PersonYearKey = z.infer<typeof personYearKeySchema>;

const costSchema = createDecimalSchema(AMOUNT_INTEGER_DIGITS, AMOUNT_DECIMAL_PLACES).check(
  applyRule(validateAnnualCost),
);

// A contract can be much older than any project.
const contractDateSchema = z.iso
  .date('Enter a valid date.')
  .refine((date) => date >= '1950' && date < '2100', 'Choose a year from 1950 to 2099.');

const VERSION_DESCRIPTION = 'When given, a record that has changed since answers 409';
const recordVersionSchema = versionSchema.optional().describe(VERSION_DESCRIPTION);

function createRangeListSchema<Range extends { startDate: string; endDate?: string | null }>(
  rangeSchema: z.ZodType<Range>,
  pluralNoun: string,
) {
  return z
    .array(rangeSchema.check(applyRule<Range>(validateDateOrder)))
    .max(MAX_RANGE_COUNT, { error: `Enter at most ${MAX_RANGE_COUNT} ${pluralNoun}.`, abort: true })
    .check(applyRule((ranges: Range[]) => validateNoOverlap(ranges, pluralNoun)));
}

export const personnelRateSchema = z
  .object({
    orgId: idSchema,
    userId: idSchema,
    year: z.int(),
    annualCostEur: decimalSchema.describe("The sum of the year's cost entries"),
    divisorDays: decimalSchema.describe('The maximum declarable days of their dates'),
    dailyRateEur: decimalSchema
      .nullable()
      .describe('Rounded for display; costs use the exact rate. Null when divisorDays is 0'),
    isSingleFigure: z.boolean().describe('One entry covers the whole year'),
  })
  .meta({ id: 'PersonnelRate' });
export type PersonnelRate = z.infer<typeof personnelRateSchema>;

export const personnelRateInputSchema = z
  .object({ annualCostEur: costSchema, version: recordVersionSchema })
  .meta({ id: 'PersonnelRateInput' });
export type PersonnelRateInput = z.infer<typeof personnelRateInputSchema>;

export const rateDeletionQuerySchema = z.object({
  version: z.coerce.number().pipe(versionSchema).optional().describe(VERSION_DESCRIPTION),
});

export const memberRateSchema = z
  .object({
    userId: idSchema,
    displayName: z.string(),
    email: z.string(),
    isActive: z.boolean(),
    version: versionSchema.describe("Of the person's whole record"),
    hours: decimalSchema.describe("The year's hours in all projects and statuses"),
    hasHoursWithoutRate: z.boolean(),
    dayCap: decimalSchema,
    rate: z.union([personnelRateSchema, z.null()]),
  })
  .meta({ id: 'MemberRate' });
export type MemberRate = z.infer<typeof memberRateSchema>;

const employmentSchema = z
  .object({
    startDate: z.iso.date(),
    endDate: z.iso.date().nullable(),
    workingTimeFactor: decimalSchema.describe('"1" is full time'),
    hoursPerDay: decimalSchema.describe('The hours that make one day-equivalent'),
  })
  .meta({ id: 'Employment' });
export type Employment = z.infer<typeof employmentSchema>;

export const dateRangeSchema = z.object({ startDate: z.iso.date(), endDate: z.iso.date() });
export type ParentalLeave = z.infer<typeof dateRangeSchema>;

export const employmentsSchema = z
  .object({
    items: z.array(employmentSchema).describe('Without any, the person is full time at 8 hours'),
    parentalLeaves: z.array(dateRangeSchema),
    version: versionSchema,
  })
  .meta({ id: 'Employments' });
export type Employments = z.infer<typeof employmentsSchema>;

export const employmentsInputSchema = z
  .object({
    items: createRangeListSchema(
      z.object({
        startDate: contractDateSchema,
        endDate: contractDateSchema.nullish(),
        workingTimeFactor: createDecimalSchema(1, RATIO_DECIMAL_PLACES).check(
          applyRule(validateWorkingTimeFactor),
        ),
        hoursPerDay: createDecimalSchema(2, 2).check(applyRule(validateHoursPerDay)).nullish(),
      }),
      'contracts',
    ),
    parentalLeaves: createRangeListSchema(
      z.object({ startDate: calendarDateSchema, endDate: calendarDateSchema }),
      'parental leaves',
    )
      .optional()
      .describe('Unchanged when omitted'),
    version: recordVersionSchema,
  })
  .meta({ id: 'EmploymentsInput' });
export type EmploymentsInput = z.infer<typeof employmentsInputSchema>;

export const costEntrySchema = dateRangeSchema
  .extend({ costEur: decimalSchema })
  .meta({ id: 'PersonnelCostEntry' });

export const costEntriesInputSchema = z
  .object({
    items: z
      .array(
        z.object({
          startDate: calendarDateSchema,
          endDate: calendarDateSchema,
          costEur: costSchema,
        }),
      )
      .max(MAX_RANGE_COUNT, `Enter at most ${MAX_RANGE_COUNT} cost entries.`)
      .describe('They lie in the year and do not overlap'),
    version: recordVersionSchema,
  })
  .meta({ id: 'CostEntriesInput' });

export const outsideDaysInputSchema = z.object({
  days: createDecimalSchema(3, 2).check(applyRule(validateOutsideDays)),
  version: recordVersionSchema,
});
export type OutsideDaysInput = z.infer<typeof outsideDaysInputSchema>;

export const personnelYearSchema = z
  .object({
    orgId: idSchema,
    userId: idSchema,
    year: z.int(),
    displayName: z.string(),
    version: versionSchema.describe("Of the person's whole record"),
    employments: z.array(employmentSchema).describe('Of all years'),
    parentalLeaves: z.array(dateRangeSchema).describe('Of all years'),
    costEntries: z.array(costEntrySchema),
    outsideDays: decimalSchema.describe('On EU grants outside the app'),
    dayCap: decimalSchema,
    usedDays: decimalSchema.describe('In all projects and statuses, outsideDays included'),
    rate: z.union([personnelRateSchema, z.null()]),
    proposedSplits: z.array(
      z.object({
        projectAcronym: z.string(),
        periodIndex: z.int(),
        entry: costEntrySchema,
        proposedEntries: z.array(costEntrySchema),
      }),
    ),
  })
  .meta({ id: 'PersonnelYear' });
export type PersonnelYear = z.infer<typeof personnelYearSchema>;

const methodResultSchema = z.object({
  personnelEur: decimalSchema,
  hasMissingRates: z.boolean(),
  entriesToSplitCount: z
    .int()
    .describe('personnelEur counts them as the app proposes to split them'),
});

export const methodComparisonSchema = z
  .object({
    periodId: idSchema,
    periodIndex: z.int(),
    annual: methodResultSchema,
    reportingPeriod: methodResultSchema,
  })
  .meta({ id: 'MethodComparison' });
export type MethodComparison = z.infer<typeof methodComparisonSchema>;
