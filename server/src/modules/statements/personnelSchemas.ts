import { PERSONNEL_COST_METHODS, UNCOVERED_REASONS } from '@consorta/domain/personnelCostMethods';
import { z } from 'zod';
import { decimalSchema, idSchema } from '../../http/schemas';
import { costEntrySchema, dateRangeSchema } from '../personnel/schemas';

const calculationSchema = dateRangeSchema
  .extend({
    method: z.enum(PERSONNEL_COST_METHODS),
    costEntries: z.array(costEntrySchema.extend({ countedEur: decimalSchema })),
    costsEur: decimalSchema,
    workingTime: z
      .array(dateRangeSchema.extend({ months: decimalSchema, workingTimeFactor: decimalSchema }))
      .describe('The dates that count towards the divisor'),
    parentalLeaves: z.array(dateRangeSchema),
    divisorDays: decimalSchema,
    dayLengths: z.array(z.object({ hours: decimalSchema, hoursPerDay: decimalSchema })),
    claimedDays: decimalSchema,
  })
  .meta({
    id: 'PersonnelCalculation',
    description: 'amountEur = costsEur / divisorDays x claimedDays, for the hours of these dates',
  });
export type PersonnelCalculation = z.infer<typeof calculationSchema>;

/** One person's approved hours at one daily rate, or those of one year that have no rate. */
export const personnelRowSchema = z
  .object({
    userId: idSchema,
    displayName: z.string(),
    year: z.int().describe('The first calendar year of the row'),
    hours: decimalSchema,
    dayEquivalents: decimalSchema.describe('Worked; the calculation has the days claimed'),
    dailyRateEur: decimalSchema.nullable().describe('Rounded for display only'),
    amountEur: decimalSchema.nullable(),
    calculation: z.union([calculationSchema, z.null()]),
    uncoveredReason: z.enum(UNCOVERED_REASONS).nullable().describe('Why the hours have no rate'),
  })
  .meta({ id: 'StatementPersonnelRow' });
export type PersonnelRow = z.infer<typeof personnelRowSchema>;
