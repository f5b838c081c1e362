import {
  validateUsageShare,
  validateUsefulLife,
  validateUseStart,
} from '@consorta/domain/equipmentCost';
import { convertToPercentage } from '@consorta/domain/ratio';
import { z } from 'zod';
import type { Schema } from '../../lib/apiContract';
import { applyRule, integerSchema, percentageSchema } from '../../lib/formSchemas';

const depreciationFieldsSchema = z.object({
  startDate: z.string(),
  usefulLifeMonths: integerSchema.check(applyRule(validateUsefulLife)),
  usageShare: percentageSchema.check(applyRule(validateUsageShare)),
});

/** Joined to the cost item's other fields with `.and()`. Hidden fields are not validated. */
export const depreciationFormSchema = z
  .object({
    category: z.string(),
    date: z.string(),
    equipmentClaim: z.enum(['fullAmount', 'depreciation']),
    depreciation: z.object({
      startDate: z.string(),
      usefulLifeMonths: z.string(),
      usageShare: z.string(),
    }),
  })
  .transform(({ category, date, equipmentClaim, depreciation }, context) => {
    if (category !== 'equipment' || equipmentClaim === 'fullAmount') {
      return { depreciation: null };
    }
    const startDate = depreciation.startDate || date;
    const { data, error } = depreciationFieldsSchema.safeParse({ ...depreciation, startDate });
    const startMessage = validateUseStart(startDate, date);
    const startIssues = startMessage ? [{ path: ['startDate'], message: startMessage }] : [];
    for (const { path, message } of [...startIssues, ...(error?.issues ?? [])]) {
      context.addIssue({ code: 'custom', path: ['depreciation', ...path], message });
    }
    return { depreciation: data ?? null };
  });

export function toDepreciationFormValues(depreciation: Schema<'Depreciation'> | null) {
  return {
    equipmentClaim: depreciation ? ('depreciation' as const) : ('fullAmount' as const),
    depreciation: {
      startDate: depreciation?.startDate ?? '',
      usefulLifeMonths: depreciation?.usefulLifeMonths.toString() ?? '',
      usageShare: convertToPercentage(depreciation?.usageShare ?? '1'),
    },
  };
}
