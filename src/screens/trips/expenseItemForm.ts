import { containsDate, type DateRange } from '@consorta/domain/dateRange';
import { EXPENSE_CATEGORIES, EXPENSE_DESCRIPTION_RULE } from '@consorta/domain/expenseRules';
import { z } from 'zod';
import {
  currencyAmountFormSchema,
  toCurrencyAmountFormValues,
} from '../../components/forms/currencyAmountForm';
import { attachedFileSchema } from '../../lib/attachedFile';
import { getToday } from '../../lib/calendar';
import { createTextSchema } from '../../lib/formSchemas';
import type { ExpenseItem } from '../../offline/kinds/expenseReportKind';

export const expenseItemFormSchema = z
  .object({
    category: z.string().pipe(z.enum(EXPENSE_CATEGORIES, 'Choose a category.')),
    date: z.string(),
    description: createTextSchema(EXPENSE_DESCRIPTION_RULE),
    attachment: attachedFileSchema.nullable(),
  })
  .and(currencyAmountFormSchema);

/** A new item is dated today during the trip, and otherwise on the trip's first day. */
export function toItemFormValues(
  trip: DateRange,
  item: ExpenseItem | undefined,
): z.input<typeof expenseItemFormSchema> {
  const today = getToday();
  return {
    category: item?.category ?? '',
    date: item?.date ?? (containsDate(trip, today) ? today : trip.startDate),
    description: item?.description ?? '',
    attachment: item?.attachment ?? null,
    ...toCurrencyAmountFormValues(item),
  };
}

function serialiseItem(item: ExpenseItem): string {
  const { category, date, description, amount, currency, fxRate, attachment } = item;
  return JSON.stringify([category, date, description, amount, currency, fxRate, attachment?.id]);
}

/**
 * Replaces `oldItem` with `newItems`, or appends them. `oldItem` is matched by value, because
 * another device can reorder the list while the form is open.
 */
export function replaceItem(
  items: readonly ExpenseItem[],
  oldItem: ExpenseItem | undefined,
  newItems: readonly ExpenseItem[],
): ExpenseItem[] {
  const index = oldItem ? items.map(serialiseItem).indexOf(serialiseItem(oldItem)) : -1;
  return index === -1
    ? [...items, ...newItems]
    : [...items.slice(0, index), ...newItems, ...items.slice(index + 1)];
}

export function findLastFxRate(items: readonly ExpenseItem[], currency: string) {
  return items.filter((item) => item.currency === currency).at(-1)?.fxRate;
}
