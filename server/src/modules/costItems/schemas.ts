import {
  ACCOUNTING_REFERENCE_RULE,
  COST_CATEGORIES,
  COST_DESCRIPTION_RULE,
  SUPPLIER_RULE,
} from '@consorta/domain/costItemRules';
import { validateUsageShare, validateUsefulLife } from '@consorta/domain/equipmentCost';
import { RATIO_DECIMAL_PLACES } from '@consorta/domain/ratio';
import { z } from 'zod';
import { currencyAmountInputSchema } from '../../http/currencySchemas';
import {
  applyRule,
  calendarDateSchema,
  createDecimalSchema,
  createListSchema,
  createTextSchema,
  decimalSchema,
  idSchema,
  versionSchema,
} from '../../http/schemas';
import { attachedFileSchema } from '../attachments/schemas';

const costCategorySchema = z.enum(COST_CATEGORIES, 'Choose a category.');

export const depreciationSchema = z
  .object({
    startDate: calendarDateSchema.describe('The start of use, on or after the date of the cost'),
    endDate: calendarDateSchema
      .optional()
      .describe("The last day of use. It can change after the cost's own period is submitted"),
    usefulLifeMonths: z.int('Enter a whole number.').check(applyRule(validateUsefulLife)),
    usageShare: createDecimalSchema(1, RATIO_DECIMAL_PLACES)
      .check(applyRule(validateUsageShare))
      .describe('The share of its use that is for the project: "0.5"'),
  })
  .meta({ id: 'Depreciation' });

const optionalDepreciationSchema = z
  .union([depreciationSchema, z.null()])
  .describe('For equipment only');

export const costItemSchema = z
  .object({
    id: idSchema,
    projectId: idSchema,
    orgId: idSchema,
    category: costCategorySchema,
    date: z.iso.date(),
    description: z.string(),
    amount: decimalSchema,
    currency: z.string(),
    fxRate: decimalSchema,
    amountEur: decimalSchema.describe('Rounded for display. Totals use the exact value'),
    supplier: z.string(),
    accountingReference: z.string(),
    workPackageId: idSchema.nullable(),
    attachmentId: idSchema.nullable(),
    attachment: z.union([attachedFileSchema, z.null()]).describe('The invoice'),
    depreciation: optionalDepreciationSchema,
    version: versionSchema,
  })
  .meta({ id: 'CostItem' });
export type CostItem = z.infer<typeof costItemSchema>;

const listedCostItemSchema = z
  .object({
    ...costItemSchema.shape,
    countedEur: decimalSchema.describe('What counts in the period, or in the whole project'),
  })
  .meta({ id: 'ListedCostItem' });

export const costItemListSchema = createListSchema(listedCostItemSchema)
  .extend({
    totalEur: decimalSchema,
    roundingEur: decimalSchema.describe("totalEur minus the sum of the items' countedEur"),
  })
  .meta({ id: 'CostItemList' });
export type CostItemList = z.infer<typeof costItemListSchema>;

const costItemFieldsSchema = currencyAmountInputSchema.safeExtend({
  category: costCategorySchema,
  date: calendarDateSchema,
  description: createTextSchema(COST_DESCRIPTION_RULE),
  supplier: createTextSchema(SUPPLIER_RULE).optional(),
  accountingReference: createTextSchema(ACCOUNTING_REFERENCE_RULE).optional(),
  workPackageId: idSchema.nullable().optional(),
  attachmentId: idSchema.nullable().optional().describe('The invoice'),
  depreciation: optionalDepreciationSchema.optional(),
});

export const costItemInputSchema = costItemFieldsSchema.meta({ id: 'CostItemInput' });
export type CostItemInput = z.infer<typeof costItemInputSchema>;

/** A cost item's input with every default applied. */
export type CostItemValues = Required<CostItemInput>;

export const costItemUpdateSchema = costItemFieldsSchema
  .safeExtend({ version: versionSchema })
  .meta({ id: 'CostItemUpdate' });
export type CostItemUpdate = z.infer<typeof costItemUpdateSchema>;

export const costItemFilterSchema = z.object({
  periodId: idSchema.optional(),
  category: costCategorySchema.optional(),
});
export type CostItemFilter = z.infer<typeof costItemFilterSchema>;

export const costItemParamsSchema = z.object({ costItemId: idSchema });
