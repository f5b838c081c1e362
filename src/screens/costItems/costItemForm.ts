import {
  ACCOUNTING_REFERENCE_RULE,
  COST_CATEGORIES,
  COST_DESCRIPTION_RULE,
  SUPPLIER_RULE,
} from '@consorta/domain/costItemRules';
import { containsDate, type DateRange } from '@consorta/domain/dateRange';
import type { Control } from 'react-hook-form';
import { z } from 'zod';
import {
  currencyAmountFormSchema,
  toCurrencyAmountFormValues,
} from '../../components/forms/currencyAmountForm';
import type { Schema } from '../../lib/apiContract';
import { attachedFileSchema } from '../../lib/attachedFile';
import { getToday } from '../../lib/calendar';
import { createTextSchema } from '../../lib/formSchemas';
import { depreciationFormSchema, toDepreciationFormValues } from './depreciationForm';

export const costItemFormSchema = z
  .object({
    category: z.string().pipe(z.enum(COST_CATEGORIES, 'Choose a category.')),
    date: z.string().min(1, 'Choose a date.'),
    description: createTextSchema(COST_DESCRIPTION_RULE),
    supplier: createTextSchema(SUPPLIER_RULE),
    accountingReference: createTextSchema(ACCOUNTING_REFERENCE_RULE),
    workPackageId: z.string().transform((id) => id || null),
    attachment: attachedFileSchema.nullable(),
  })
  .and(currencyAmountFormSchema)
  .and(depreciationFormSchema);

type CostItemFormValues = z.input<typeof costItemFormSchema>;

export type CostItemFormControl = Control<
  CostItemFormValues,
  unknown,
  z.output<typeof costItemFormSchema>
>;

export function findPeriodOfDate({ periods }: Schema<'Project'>, date: string) {
  return periods.find((period) => containsDate(period, date));
}

/** Outside `period`, the date stays empty: a guessed date could be saved unnoticed. */
export function getNewCostItemValues(period: DateRange, category = ''): CostItemFormValues {
  const today = getToday();
  return {
    category,
    date: containsDate(period, today) ? today : '',
    description: '',
    supplier: '',
    accountingReference: '',
    workPackageId: '',
    attachment: null,
    ...toCurrencyAmountFormValues(),
    ...toDepreciationFormValues(null),
  };
}

export function toCostItemFormValues(costItem: Schema<'CostItem'>): CostItemFormValues {
  return {
    category: costItem.category,
    date: costItem.date,
    description: costItem.description,
    supplier: costItem.supplier,
    accountingReference: costItem.accountingReference,
    workPackageId: costItem.workPackageId ?? '',
    attachment: costItem.attachment,
    ...toCurrencyAmountFormValues(costItem),
    ...toDepreciationFormValues(costItem.depreciation),
  };
}
