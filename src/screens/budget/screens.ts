import { BudgetScreen } from './BudgetScreen';
import { EditBudgetScreen } from './EditBudgetScreen';

export const budgetScreens = {
  Budget: BudgetScreen,
  EditBudget: EditBudgetScreen,
};
