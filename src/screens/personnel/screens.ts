import { EditPersonnelRangeScreen } from './EditPersonnelRangeScreen';
import { PersonnelCalculationScreen } from './PersonnelCalculationScreen';
import { PersonnelDetailsScreen } from './PersonnelDetailsScreen';
import { PersonnelRatesScreen } from './PersonnelRatesScreen';

export const personnelScreens = {
  PersonnelRates: PersonnelRatesScreen,
  PersonnelDetails: PersonnelDetailsScreen,
  EditPersonnelRange: EditPersonnelRangeScreen,
  PersonnelCalculation: PersonnelCalculationScreen,
};
