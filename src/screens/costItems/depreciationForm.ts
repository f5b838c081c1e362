import {
  validateUsageShare,
  validateUsefulLife,
  validateUseEnd,
  validateUseStart,
} from '@consorta/domain/equipmentCost';
import { convertToPercentage } from '@consorta/domain/ratio';
import { z } from 'zod';
import type { Schema } from '../../lib/apiContract';
import { applyRule, integerSchema, percentageSchema } from '../../lib/formSchemas';

const depreciationFieldsSchema = z.object({
  startDate: z.string(),
  endDate: z.string().min(1, 'Choose a date.').optional(),
  usefulLifeMonths: integerSchema.check(applyRule(validateUsefulLife)),
  usageShare: percentageSchema.check(applyRule(validateUsageShare)),
});

/** Joined to the cost item's other fields with `.and()`. Hidden fields are not validated. */
export const depreciationFormSchema = z
  .object({
    category: z.string(),
    date: z.string(),
    equipmentClaim: z.enum(['fullAmount', 'depreciation']),
    equipmentUse: z.enum(['ongoing', 'ended']),
    depreciation: z.object({
      startDate: z.string(),
      endDate: z.string(),
      usefulLifeMonths: z.string(),
      usageShare: z.string(),
    }),
  })
  .transform(({ category, date, equipmentClaim, equipmentUse, depreciation }, context) => {
    if (category !== 'equipment' || equipmentClaim === 'fullAmount') {
      return { depreciation: null };
    }
    const startDate = depreciation.startDate || date;
    const endDate = equipmentUse === 'ended' ? depreciation.endDate : undefined;
    const { data, error } = depreciationFieldsSchema.safeParse({
      ...depreciation,
      startDate,
      endDate,
    });
    const issues = [
      { path: ['startDate'], message: validateUseStart(startDate, date) },
      { path: ['endDate'], message: endDate && validateUseEnd(endDate, startDate) },
      ...(error?.issues ?? []),
    ];
    for (const { path, message } of issues.filter((issue) => issue.message)) {
      context.addIssue({ code: 'custom', path: ['depreciation', ...path], message });
    }
    return { depreciation: data ?? null };
  });

export function toDepreciationFormValues(depreciation: Schema<'Depreciation'> | null) {
  return {
    equipmentClaim: depreciation ? ('depreciation' as const) : ('fullAmount' as const),
    equipmentUse: depreciation?.endDate ? ('ended' as const) : ('ongoing' as const),
    depreciation: {
      startDate: depreciation?.startDate ?? '',
      endDate: depreciation?.endDate ?? '',
      usefulLifeMonths: depreciation?.usefulLifeMonths.toString() ?? '',
      usageShare: convertToPercentage(depreciation?.usageShare ?? '1'),
    },
  };
}
