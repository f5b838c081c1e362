import { CostItemsScreen } from '../costItems/CostItemsScreen';
import { EditCostItemScreen } from '../costItems/EditCostItemScreen';
import { PersonnelRatesScreen } from './PersonnelRatesScreen';

export const personnelScreens = {
  PersonnelRates: PersonnelRatesScreen,
  CostItems: CostItemsScreen,
  EditCostItem: EditCostItemScreen,
};
