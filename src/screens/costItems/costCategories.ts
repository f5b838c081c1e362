import { COST_CATEGORY_LABELS, type CostCategory } from '@consorta/domain/costItemRules';
import type { IconName } from '../../components/AppIcon';

interface CategoryAppearance {
  label: string;
  icon: IconName;
  /** What belongs in the category, and where the statement shows it. */
  description: string;
}

export const COST_CATEGORY_APPEARANCES: Record<CostCategory, CategoryAppearance> = {
  subcontracting: {
    label: COST_CATEGORY_LABELS.subcontracting,
    icon: 'briefcase',
    description: 'Line B. Project tasks done by another firm. Adds no indirect costs.',
  },
  travel: {
    label: COST_CATEGORY_LABELS.travel,
    icon: 'airplane',
    description: 'Line C.1. Invoices paid centrally, which are in no expense report.',
  },
  equipment: {
    label: COST_CATEGORY_LABELS.equipment,
    icon: 'hardware-chip',
    description: 'Line C.2. Bought or rented, for the time used on the project.',
  },
  otherGoods: {
    label: COST_CATEGORY_LABELS.otherGoods,
    icon: 'cube',
    description: 'Line C.3. Consumables, publication fees, catering and the like.',
  },
  otherCategory: {
    label: COST_CATEGORY_LABELS.otherCategory,
    icon: 'layers',
    description: 'Line D. For example support to third parties. Adds no indirect costs.',
  },
};
