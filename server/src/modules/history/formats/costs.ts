import { COST_CATEGORY_LABELS } from '@consorta/domain/costItemRules';
import { calculateEurValue, EURO, formatCurrencyAmount } from '@consorta/domain/currency';
import { formatCount, formatEuros } from '@consorta/domain/numberFormat';
import { formatRatio } from '@consorta/domain/ratio';
import { z } from 'zod';
import { formatCalendarDate } from '../../../calendar';
import {
  APPROVAL_ACTIONS,
  createEditActions,
  createStatusField,
  formatEnumValue,
  getReturnComment,
  getWorkPackageName,
  type EventFormat,
  type Field,
} from './eventFormat';

const costSchema = z.object({
  category: z.string(),
  date: z.string(),
  description: z.string(),
  amount: z.string(),
  currency: z.string(),
  fxRate: z.string(),
  attachmentId: z.string().nullish(),
});
type Cost = z.infer<typeof costSchema>;

const reportValuesSchema = z.object({
  items: z.array(costSchema).default([]),
  totalEur: z.string().optional(),
});

const costItemSchema = costSchema.extend({
  supplier: z.string(),
  accountingReference: z.string(),
  workPackageId: z.string().nullable(),
  depreciation: z
    .object({
      startDate: z.string(),
      endDate: z.string().optional(),
      usefulLifeMonths: z.number(),
      usageShare: z.string(),
    })
    .nullish(),
});

const CATEGORY_LABELS: Record<string, string> = {
  ...COST_CATEGORY_LABELS,
  indirect: 'Indirect costs',
};

export function formatCategory(category: string): string {
  return CATEGORY_LABELS[category] ?? formatEnumValue(category);
}

function formatAmount(cost: Cost): string {
  const euros = formatEuros(calculateEurValue(cost));
  return cost.currency === EURO
    ? euros
    : `${euros} (${formatCurrencyAmount(cost)} × ${cost.fxRate})`;
}

/** Items have no IDs, so they are paired by label and, among equal labels, by order. */
function listItemFields(items: readonly Cost[]): Field[] {
  const labelCounts = new Map<string, number>();
  return items.map((item) => {
    const label = `${formatCategory(item.category)} · ${formatCalendarDate(item.date)}${item.description && ` · ${item.description}`}`;
    const occurrence = (labelCounts.get(label) ?? 0) + 1;
    labelCounts.set(label, occurrence);
    return {
      key: `${occurrence}/${label}`,
      label,
      value: `${formatAmount(item)}, ${item.attachmentId ? 'with' : 'no'} receipt`,
      fileId: item.attachmentId,
    };
  });
}

export const expenseReportFormat: EventFormat = {
  actions: {
    ...APPROVAL_ACTIONS,
    created: { kind: 'created', title: 'Report started' },
    updated: { kind: 'changed', title: 'Items changed' },
  },
  getComment: getReturnComment,
  listFields(values) {
    const { items, totalEur } = reportValuesSchema.parse(values);
    return [
      createStatusField(values),
      { label: 'Total', value: totalEur && formatEuros(totalEur) },
      ...listItemFields(items),
    ];
  },
};

export const costItemFormat: EventFormat = {
  actions: createEditActions('Cost'),
  listFields(values, context) {
    const { data: cost } = costItemSchema.safeParse(values);
    if (!cost) {
      return [];
    }
    const { supplier, accountingReference, workPackageId, depreciation } = cost;
    return [
      { label: 'Description', value: cost.description },
      { label: 'Amount', value: formatAmount(cost) },
      { label: 'Category', value: formatCategory(cost.category) },
      { label: 'Date', value: formatCalendarDate(cost.date) },
      { label: 'Supplier', value: supplier },
      { label: 'Accounting reference', value: accountingReference },
      { label: 'Work package', value: workPackageId && getWorkPackageName(context, workPackageId) },
      { label: 'In use from', value: depreciation && formatCalendarDate(depreciation.startDate) },
      {
        label: 'In use until',
        value: depreciation?.endDate && formatCalendarDate(depreciation.endDate),
      },
      {
        label: 'Useful life',
        value: depreciation && formatCount(depreciation.usefulLifeMonths, 'month'),
      },
      { label: 'Share of use', value: depreciation && formatRatio(depreciation.usageShare) },
      { label: 'Invoice', value: cost.attachmentId && 'Attached', fileId: cost.attachmentId },
    ];
  },
};
