import { AMOUNT_DECIMAL_PLACES, AMOUNT_INTEGER_DIGITS } from '@consorta/domain/currency';
import { validateAnnualCost } from '@consorta/domain/personnelCost';
import { z } from 'zod';
import {
  applyRule,
  createDecimalSchema,
  decimalSchema,
  idSchema,
  yearParameterSchema,
} from '../../http/schemas';

export const personnelRateKeySchema = z.object({
  orgId: idSchema,
  userId: idSchema,
  year: yearParameterSchema,
});
export type PersonnelRateKey = z.infer<typeof personnelRateKeySchema>;

export const personnelRateSchema = z
  .object({
    orgId: idSchema,
    userId: idSchema,
    year: z.int(),
    annualCostEur: decimalSchema,
    dailyRateEur: decimalSchema.describe('Rounded for display. Costs use the exact rate'),
  })
  .meta({ id: 'PersonnelRate' });
export type PersonnelRate = z.infer<typeof personnelRateSchema>;

export const personnelRateInputSchema = z
  .object({
    annualCostEur: createDecimalSchema(AMOUNT_INTEGER_DIGITS, AMOUNT_DECIMAL_PLACES).check(
      applyRule(validateAnnualCost),
    ),
  })
  .meta({ id: 'PersonnelRateInput' });

export const memberRateSchema = z
  .object({
    userId: idSchema,
    displayName: z.string(),
    email: z.string(),
    isActive: z.boolean(),
    hours: decimalSchema.describe("The year's hours in all projects and statuses"),
    hasHoursWithoutRate: z.boolean(),
    rate: z.union([personnelRateSchema, z.null()]),
  })
  .meta({ id: 'MemberRate' });
export type MemberRate = z.infer<typeof memberRateSchema>;
