import { CheckScreen } from './CheckScreen';
import { ChecksScreen } from './ChecksScreen';
import { ContributionScreen } from './ContributionScreen';
import { PeriodReportScreen } from './PeriodReportScreen';
import { ReportsScreen } from './ReportsScreen';
import { StatementBreakdownScreen } from './StatementBreakdownScreen';
import { StatementScreen } from './StatementScreen';

export const reportScreens = {
  Reports: ReportsScreen,
  Statement: StatementScreen,
  StatementBreakdown: StatementBreakdownScreen,
  StatementContribution: ContributionScreen,
  StatementChecks: ChecksScreen,
  StatementCheck: CheckScreen,
  PeriodReport: PeriodReportScreen,
};
