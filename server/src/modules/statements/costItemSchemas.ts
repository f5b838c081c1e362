import { COST_CATEGORIES } from '@consorta/domain/costItemRules';
import { z } from 'zod';
import { decimalSchema, idSchema } from '../../http/schemas';
import { depreciationSchema } from '../costItems/schemas';

export const costItemRowSchema = z
  .object({
    id: idSchema,
    category: z.enum(COST_CATEGORIES),
    date: z.iso.date(),
    description: z.string(),
    supplier: z.string(),
    accountingReference: z.string(),
    amount: decimalSchema,
    currency: z.string(),
    fxRate: decimalSchema,
    attachmentIds: z.array(idSchema).describe('The invoice, if it has one'),
    amountEur: decimalSchema.describe('What counts in this period'),
    depreciation: z
      .object({
        ...depreciationSchema.omit({ endDate: true }).shape,
        priceEur: decimalSchema,
        monthsUsed: decimalSchema,
      })
      .nullable()
      .describe('amountEur = priceEur x monthsUsed / usefulLifeMonths x usageShare'),
  })
  .meta({ id: 'StatementCostItemRow' });
export type CostItemRow = z.infer<typeof costItemRowSchema>;
