import { CostItemsScreen } from './CostItemsScreen';
import { EditCostItemScreen } from './EditCostItemScreen';

export const costItemScreens = {
  CostItems: CostItemsScreen,
  EditCostItem: EditCostItemScreen,
};
