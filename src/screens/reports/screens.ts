import { PeriodReportScreen } from './PeriodReportScreen';
import { ReportsScreen } from './ReportsScreen';
import { StatementBreakdownScreen } from './StatementBreakdownScreen';
import { StatementScreen } from './StatementScreen';

export const reportScreens = {
  Reports: ReportsScreen,
  Statement: StatementScreen,
  StatementBreakdown: StatementBreakdownScreen,
  PeriodReport: PeriodReportScreen,
};
