import type { ExpenseCategory } from '@consorta/domain/expenseRules';
import type { IconName } from '../../components/AppIcon';

export const EXPENSE_CATEGORY_APPEARANCES: Record<
  ExpenseCategory,
  { label: string; icon: IconName }
> = {
  transport: { label: 'Transport', icon: 'airplane' },
  accommodation: { label: 'Accommodation', icon: 'bed' },
  subsistence: { label: 'Subsistence', icon: 'restaurant' },
  other: { label: 'Other', icon: 'pricetag' },
};
