import { AdjustmentsScreen } from './AdjustmentsScreen';
import { EditAdjustmentScreen } from './EditAdjustmentScreen';

export const adjustmentScreens = {
  Adjustments: AdjustmentsScreen,
  EditAdjustment: EditAdjustmentScreen,
};
