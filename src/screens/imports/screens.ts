import { ImportHoursScreen, ImportPayrollScreen } from './ImportScreens';

export const importScreens = {
  ImportPayroll: ImportPayrollScreen,
  ImportHours: ImportHoursScreen,
};
