import type { CostCategory } from '@consorta/domain/costItemRules';
import type { IconName } from '../../components/AppIcon';

interface CategoryAppearance {
  label: string;
  icon: IconName;
  /** What belongs in the category, and where the statement shows it. */
  description: string;
}

export const COST_CATEGORY_APPEARANCES: Record<CostCategory, CategoryAppearance> = {
  subcontracting: {
    label: 'Subcontracting',
    icon: 'briefcase',
    description: 'Line B. Project tasks done by another firm. Adds no indirect costs.',
  },
  travel: {
    label: 'Travel',
    icon: 'airplane',
    description: 'Line C.1. Invoices paid centrally, which are in no expense report.',
  },
  equipment: {
    label: 'Equipment',
    icon: 'hardware-chip',
    description: 'Line C.2. Bought or rented, for the time used on the project.',
  },
  otherGoods: {
    label: 'Goods and services',
    icon: 'cube',
    description: 'Line C.3. Consumables, publication fees, catering and the like.',
  },
  otherCategory: {
    label: 'Other categories',
    icon: 'layers',
    description: 'Line D. For example support to third parties. Adds no indirect costs.',
  },
};
