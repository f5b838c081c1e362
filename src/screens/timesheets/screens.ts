import { TimesheetConflictScreen } from './TimesheetConflictScreen';
import { TimesheetScreen } from './TimesheetScreen';

export const timesheetScreens = {
  Timesheet: TimesheetScreen,
  TimesheetConflict: TimesheetConflictScreen,
};
