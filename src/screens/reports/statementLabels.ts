import { formatCount } from '@consorta/domain/numberFormat';
import { STATUSES, type StatusAppearance } from '../../components/statuses';
import type { Schema } from '../../lib/apiContract';

type Statement = Schema<'StatementResponse'>;

const EXCLUDED_STATUS: StatusAppearance = {
  label: 'Left out',
  icon: 'remove-circle',
  tone: 'neutral',
};

export function getStatementStatus({ status, isLocked, isExcluded }: Statement): StatusAppearance {
  if (isExcluded) {
    return EXCLUDED_STATUS;
  }
  return isLocked ? STATUSES.locked : STATUSES[status];
}

/** "Period 1". */
export function getPeriodName(project: Schema<'Project'>, periodId: string): string {
  const period = project.periods.find(({ id }) => id === periodId);
  return period ? `Period ${period.index}` : 'This period';
}

/** "GRIDX · Period 1 · Nordvik Energy". */
export function describeStatement(project: Schema<'Project'>, statement: Statement): string {
  const periodName = getPeriodName(project, statement.periodId);
  return `${project.acronym} · ${periodName} · ${statement.orgShortName}`;
}

/** "2 timesheets and 1 expense report", or an empty string when everything is approved. */
export function describeUnapprovedItems(statements: readonly Statement[]): string {
  let timesheetCount = 0;
  let reportCount = 0;
  for (const statement of statements) {
    if (statement.audience === 'partner') {
      timesheetCount += statement.unapproved.timesheets.count;
      reportCount += statement.unapproved.expenseReports.count;
    } else {
      timesheetCount += statement.unapprovedTimesheetCount;
      reportCount += statement.unapprovedExpenseReportCount;
    }
  }
  return [
    timesheetCount > 0 && formatCount(timesheetCount, 'timesheet'),
    reportCount > 0 && formatCount(reportCount, 'expense report'),
  ]
    .filter(Boolean)
    .join(' and ');
}
